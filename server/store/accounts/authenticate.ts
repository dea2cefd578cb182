import { LacreError } from '@core/errors';
import type { Identity } from '@server/http/handler';
import type { Services } from '@server/platform/services';
import type { TokenKind } from '@server/schema/tables';
import { HOUR_MS, later } from '@server/platform/time';
import { expiryOf, hashSecret } from './tokens';

export async function authenticate(
  { database, clock }: Services,
  authorization: string | undefined,
  requiredKind?: TokenKind,
): Promise<Identity> {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new LacreError('unauthenticated');
  const row = await database
    .selectFrom('accessTokens as token')
    .innerJoin('users', 'users.id', 'token.userId')
    .selectAll('users')
    .select([
      'token.id as tokenId',
      'token.createdAt as issuedAt',
      'kind',
      'lastUsedAt',
      'expiresAt',
    ])
    .where('tokenHash', '=', hashSecret(token))
    .executeTakeFirstOrThrow(() => new LacreError('unauthenticated'));

  const { tokenId, issuedAt, kind, lastUsedAt, expiresAt, ...caller } = row;
  const now = clock().toISOString();
  if (expiresAt !== null && expiresAt <= now) throw new LacreError('unauthenticated');
  if (requiredKind && kind !== requiredKind) throw new LacreError('session_required');

  // At most hourly, so that reads stay reads.
  if (lastUsedAt === null || later(lastUsedAt, HOUR_MS) <= now) {
    await database
      .updateTable('accessTokens')
      .set({ lastUsedAt: now, expiresAt: expiryOf({ kind, createdAt: issuedAt }, now) })
      .where('id', '=', tokenId)
      .execute();
  }
  return { caller, tokenId };
}
