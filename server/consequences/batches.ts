import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import { senderSideOf } from '@server/store/envelopes/people';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { hasHappened, type Outcome } from './outcome';

const selectStatus = compiledOnce((database, id: string) =>
  database.selectFrom('bulkSends').select('status').where('id', '=', id),
);

async function isBatchSending(
  database: Database,
  { bulkSendId }: StoredEnvelope,
): Promise<boolean> {
  if (!bulkSendId) return false;
  const [batch] = await selectStatus(database, bulkSendId);
  return batch?.status === 'sending';
}

/**
 * Those who get no signal and no notice of this step of a bulk send, which would be one of
 * thousands. The batch signals its own progress to them instead.
 */
export async function toldByBatch(outcome: Outcome): Promise<string[]> {
  const { transaction, after, caller } = outcome;
  const isSent = hasHappened(outcome, 'sent');
  if (!isSent && !hasHappened(outcome, 'mail_settled')) return [];
  if (!(await isBatchSending(transaction, after))) return [];
  const invited = isSent ? after.participants.map(({ email }) => email) : [];
  return senderSideOf(after).filter(email => email === caller?.email || !invited.includes(email));
}
