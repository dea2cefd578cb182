import { LacreError } from '@core/errors';
import { sha256 } from '@evidence/pki/digest';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import { lockName } from '@server/platform/database/lock-name';
import type { Tables } from '@server/platform/database/platform-tables';
import type { Job } from '@server/platform/jobs/job';
import { DAY_MS, later, MINUTE_MS } from '@server/platform/time';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Finds a stored reply and opens it. None of it is stored but as a hash. */
export interface ReplyKey {
  userId: string;
  key: string;
  /** Where given, only this same token opens the reply. */
  token: string;
}

export interface StoredReply {
  callName: string;
  requestSha256: string;
  reply: unknown;
}

const digestOf = (...parts: string[]): Buffer => sha256(Buffer.from(JSON.stringify(parts)));
const idOf = ({ userId, key }: ReplyKey): string => digestOf('id', userId, key).toString('hex');
const secretOf = ({ userId, key, token }: ReplyKey): Buffer =>
  digestOf('secret', userId, key, token);

function encrypt(stored: StoredReply, key: ReplyKey): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secretOf(key), iv);
  const body = [cipher.update(JSON.stringify(stored), 'utf8'), cipher.final()];
  return Buffer.concat([iv, ...body, cipher.getAuthTag()]);
}

function decrypt(bytes: Uint8Array, key: ReplyKey): StoredReply {
  const decipher = createDecipheriv(CIPHER, secretOf(key), bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const json = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  try {
    decipher.final();
  } catch (cause) {
    // The key was used from another session, for a reply that holds a secret.
    throw new LacreError('idempotency_conflict', { cause });
  }
  return JSON.parse(json.toString()) as StoredReply;
}

/** Makes calls with one key take turns, until the transaction ends. */
export function lockReply(transaction: Database, key: ReplyKey): Promise<void> {
  return lockName(transaction, `reply:${idOf(key)}`);
}

const selectReply = compiledOnce((database, id: string, now: string) =>
  database
    .selectFrom('idempotentReplies')
    .select('ciphertext')
    .where('id', '=', id)
    .where('expiresAt', '>', now),
);

export async function findReply(
  database: Database,
  key: ReplyKey,
  now: Date,
): Promise<StoredReply | null> {
  const [row] = await selectReply(database, idOf(key), now.toISOString());
  return row ? decrypt(row.ciphertext, key) : null;
}

const upsertReply = compiledOnce((database, row: Tables['idempotentReplies']) =>
  database
    .insertInto('idempotentReplies')
    .values(row)
    // One that has expired may not have been swept yet.
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ ciphertext: row.ciphertext, expiresAt: row.expiresAt }),
    ),
);

export async function saveReply(
  transaction: Database,
  key: ReplyKey,
  stored: StoredReply,
  now: Date,
): Promise<void> {
  const fields = { ciphertext: encrypt(stored, key), expiresAt: later(now, DAY_MS) };
  await upsertReply(transaction, { id: idOf(key), userId: key.userId, ...fields });
}

export const sweepIdempotentReplies: Job<'sweep-idempotent-replies'> = {
  kind: 'sweep-idempotent-replies',
  everyMs: 10 * MINUTE_MS,
  async run({ database, clock }) {
    const now = clock().toISOString();
    await database.deleteFrom('idempotentReplies').where('expiresAt', '<=', now).execute();
  },
};
