import { LacreError } from '@core/errors';
import type { Caller } from '@core/rules/state';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import { lockName } from '@server/platform/database/lock-name';
import type { Services } from '@server/platform/services';
import { HOUR_MS, MINUTE_MS } from '@server/platform/time';
import type { TokenKind, UserRow } from '@server/schema/account-rows';
import { signalKeepers } from '../teams/integration-owner';
import { expiryOf, hashSecret } from './tokens';

export interface Identity {
  caller: UserRow & Caller;
  tokenId: string;
}

export function bearerToken(authorization: string | undefined): string {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw new LacreError('unauthenticated');
  return token;
}

/**
 * Noting every use would make a write of every read. An API token's last use is shown to the
 * minute, and a session's only puts off its expiry.
 */
function isUseWorthNoting(kind: TokenKind, lastUsedAt: string | null, now: string): boolean {
  const period = (time: string): number =>
    Math.floor(Date.parse(time) / (kind === 'api' ? MINUTE_MS : HOUR_MS));
  return lastUsedAt === null || period(lastUsedAt) < period(now);
}

const selectHolder = compiledOnce((database, tokenHash: string) =>
  database
    .selectFrom('accessTokens as token')
    .innerJoin('users', 'users.id', 'token.userId')
    .selectAll('users')
    .select([
      'token.id as tokenId',
      'token.createdAt as issuedAt',
      'token.teamId as onlyTeamId',
      'kind',
      'lastUsedAt',
      'expiresAt',
    ])
    .where('tokenHash', '=', tokenHash)
    // A sign-in that raced with the suspension may have left a token.
    .where('suspendedAt', 'is', null),
);

export async function authenticate(
  services: Services,
  authorization: string | undefined,
  requiredKind?: TokenKind,
): Promise<Identity> {
  const { database, clock } = services;
  const [row] = await selectHolder(database, hashSecret(bearerToken(authorization)));
  if (!row) throw new LacreError('unauthenticated');

  const { tokenId, issuedAt, kind, lastUsedAt, expiresAt, ...caller } = row;
  const now = clock().toISOString();
  if (expiresAt !== null && expiresAt <= now) throw new LacreError('unauthenticated');
  if (requiredKind && kind !== requiredKind) throw new LacreError('session_required');

  if (isUseWorthNoting(kind, lastUsedAt, now)) {
    await database.transaction().execute(async transaction => {
      await transaction
        .updateTable('accessTokens')
        .set({ lastUsedAt: now, expiresAt: expiryOf({ kind, createdAt: issuedAt }, now) })
        .where('id', '=', tokenId)
        .execute();
      if (kind !== 'api') return;
      const owner = { teamId: caller.onlyTeamId, email: caller.email };
      await signalKeepers({ services, transaction }, owner, 'api_tokens');
    });
  }
  return { caller, tokenId };
}

/** An account's writes take turns on every server, so that none commits behind its closing. */
export function lockAccount(transaction: Database, userId: string): Promise<void> {
  return lockName(transaction, `account:${userId}`);
}

const selectToken = compiledOnce((database, id: string) =>
  database.selectFrom('accessTokens').select('id').where('id', '=', id),
);

/** A token can be revoked while its call's body is still arriving, which can take minutes. */
export async function ensureStillSignedIn(
  transaction: Database,
  { caller, tokenId }: Identity,
): Promise<void> {
  await lockAccount(transaction, caller.id);
  const [token] = await selectToken(transaction, tokenId);
  if (!token) throw new LacreError('unauthenticated');
}
