import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import { LacreError } from '@core/errors';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '@core/limits';
import { sha256Hex } from '@evidence/pki/digest';
import type { Database } from '@server/platform/database/database';
import { runTransaction } from '@server/platform/database/run-transaction';
import {
  bearerToken,
  ensureStillSignedIn,
  type Identity,
} from '@server/store/accounts/authenticate';
import { findReply, lockReply, saveReply, type ReplyKey } from '@server/store/idempotent-replies';
import * as v from 'valibot';
import type { CallContext } from './handler';

const KEY_HEADER = 'Idempotency-Key';
const Key = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_IDEMPOTENCY_KEY_LENGTH));

/** Runs a call's writes in one transaction. What they return is the call's reply. */
export type Commit<Reply> = (write: (transaction: Database) => Promise<Reply>) => Promise<Reply>;

type SignedInCall = CallContext & Identity & { params: unknown; body: unknown };

function keyOf({ name, caller, request }: SignedInCall): ReplyKey | null {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return null;
  if (!v.is(Key, key)) throw new LacreError('invalid_request', { field: KEY_HEADER });
  const { revealsSecret }: Call = CALLS[name];
  // A key may be easy to guess, so it is not left to guard a secret alone.
  const token = revealsSecret ? bearerToken(request.headers.authorization) : '';
  // A team's token must not be answered with what its maker did outside the team.
  const scoped = caller.onlyTeamId ? `${caller.onlyTeamId}\n${key}` : key;
  return { userId: caller.id, key: scoped, token };
}

/** Whether a call of this kind, with this one's key, has succeeded already. */
export async function isRepeat(call: SignedInCall): Promise<boolean> {
  const key = keyOf(call);
  const { database, clock } = call.services;
  return key !== null && (await findReply(database, key, clock()))?.callName === call.name;
}

/** An account's writes take turns, so that they never hold all of a server's connections. */
function transact<Reply>(
  call: SignedInCall,
  write: (transaction: Database) => Promise<Reply>,
): Promise<Reply> {
  const { database, limiter } = call.services;
  return limiter.oneAtATime(call.caller.id, () =>
    runTransaction(database, async transaction => {
      // The token was checked before the body was read, which can take minutes.
      await ensureStillSignedIn(transaction, call);
      return write(transaction);
    }),
  );
}

/**
 * Does a write once for each `Idempotency-Key`, and answers a repeat with the first reply. That
 * reply is stored by the transaction that does the work, so no crash can part the two. A call that
 * fails stores nothing, and can be tried again under its key.
 *
 * `content` is what makes two requests to one path the same.
 */
export async function writeOnce<Reply>(
  call: SignedInCall,
  run: (commit: Commit<Reply>) => Promise<Reply>,
  content: unknown = call.body,
): Promise<Reply> {
  const { database, clock } = call.services;
  const key = keyOf(call);
  if (!key) return run(write => transact(call, write));

  const requestSha256 = sha256Hex(Buffer.from(JSON.stringify([call.name, call.params, content])));
  const unlessAnswered = async (on: Database, work: () => Promise<Reply>): Promise<Reply> => {
    const first = await findReply(on, key, clock());
    if (!first) return work();
    if (first.requestSha256 !== requestSha256) throw new LacreError('idempotency_conflict');
    return first.reply as Reply;
  };
  const commit: Commit<Reply> = write =>
    transact(call, async transaction => {
      await lockReply(transaction, key);
      return unlessAnswered(transaction, async () => {
        const reply = await write(transaction);
        await saveReply(transaction, key, { callName: call.name, requestSha256, reply }, clock());
        return reply;
      });
    });

  return unlessAnswered(database, () =>
    // Of two calls at once, one may be refused only because the other has just succeeded.
    run(commit).catch((error: unknown) => unlessAnswered(database, () => Promise.reject(error))),
  );
}

/** For a write that needs nothing but the database: all of it is one transaction, done once. */
export function inTransaction<Input extends SignedInCall, Reply>(
  handler: (call: Input & { transaction: Database }) => Promise<Reply>,
): (call: Input) => Promise<Reply> {
  return call =>
    writeOnce<Reply>(call, commit => commit(transaction => handler({ ...call, transaction })));
}
