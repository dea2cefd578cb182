import type { Database } from '@server/platform/database/database';
import { DAY_MS, later } from '@server/platform/time';
import type { TokenKind } from '@server/schema/account-rows';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

const SESSION_IDLE_MS = 30 * DAY_MS;
const SESSION_LIFE_MS = 90 * DAY_MS;

interface NewToken {
  userId: string;
  teamId?: string | null;
  kind: TokenKind;
  name: string;
  createdAt: string;
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** An API token lasts until it is revoked. */
export function expiryOf(
  { kind, createdAt }: Pick<NewToken, 'kind' | 'createdAt'>,
  usedAt: string,
): string | null {
  if (kind === 'api') return null;
  const [whenIdle, atLatest] = [later(usedAt, SESSION_IDLE_MS), later(createdAt, SESSION_LIFE_MS)];
  return whenIdle < atLatest ? whenIdle : atLatest;
}

export async function issueToken(
  database: Database,
  fields: NewToken,
): Promise<{ id: string; token: string }> {
  const id = randomUUID();
  const token = `lacre_${fields.kind}_${randomBytes(32).toString('base64url')}`;
  const expiresAt = expiryOf(fields, fields.createdAt);
  await database
    .insertInto('accessTokens')
    .values({ ...fields, id, tokenHash: hashSecret(token), expiresAt })
    .execute();
  return { id, token };
}
