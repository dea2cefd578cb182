import type { Translated } from '@core/locale';
import { runOperation, type CallersWrite } from '@server/consequences/change-envelope';
import type { Happening } from '@server/consequences/outcome';
import { runTransaction } from '@server/platform/database/run-transaction';
import type { Job } from '@server/platform/jobs/job';
import type { ClosingStepRow } from '@server/schema/account-rows';
import { localeOf } from '@server/store/accounts/locale-of';
import { nameIn } from '@server/store/envelopes/people';
import { saveAsVoided, type LockedEnvelope } from '@server/store/envelopes/save-envelope';
import { loadEnvelopes } from '@server/store/envelopes/stored-envelope';
import { deleteDraft } from '@server/workflows/delete-draft';
import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { findOpenWork, placesOf } from './closing-effects';

/** Keeps each transaction short. */
export const ENVELOPES_LEFT_AT_ONCE = 25;

const VOID_REASON: Translated = {
  en: 'The sender’s account was closed',
  es: 'Se dio de baja la cuenta del remitente',
};

async function leave(
  locked: LockedEnvelope,
  { caller }: CallersWrite,
  { isAbandoned, reason }: Pick<ClosingStepRow, 'isAbandoned'> & { reason: string },
): Promise<Happening[]> {
  const { envelope } = locked;
  const isOpen = envelope.status === 'in_progress';
  if (isOpen && isAbandoned) {
    await saveAsVoided(locked, 'creator', reason, nameIn(envelope, caller));
    return [{ type: 'voided', details: { reason } }];
  }
  const place = envelope.participants.find(({ userId }) => userId === caller.id);
  // Its sender has given the place to someone else meanwhile.
  if (!place) return [];
  const isAwaited = isOpen && place.role !== 'observer' && !place.actedAt;
  const notice = { type: 'account_closed', details: { subject: place.name } } as const;
  return [{ type: 'edited' }, ...(isAwaited ? [notice] : [])];
}

/** Takes a few steps, open envelopes first, and leaves the rest to a job. */
async function takeSteps(call: CallersWrite, reason: string): Promise<void> {
  const { services, transaction, caller } = call;
  const next = transaction
    .selectFrom('closingSteps')
    .select(['accountId', 'isFinished', 'envelopeId'])
    .where('accountId', '=', caller.id)
    .orderBy('isFinished')
    .orderBy('envelopeId')
    .limit(ENVELOPES_LEFT_AT_ONCE);
  const steps = await transaction
    .deleteFrom('closingSteps')
    .where(sql<boolean>`(account_id, is_finished, envelope_id) in ${next}`)
    .returningAll()
    .execute();
  if (steps.length === 0) return;

  const ids = steps.map(({ envelopeId }) => envelopeId);
  const envelopes = transaction.selectFrom('envelopes').select('id').where('id', 'in', ids);
  await envelopes.orderBy('id').forUpdate().execute();
  for (const envelope of await loadEnvelopes(transaction, ids)) {
    const isAbandoned = steps.find(step => step.envelopeId === envelope.id)?.isAbandoned ?? 0;
    if (envelope.status === 'draft') await deleteDraft(call, envelope);
    else await runOperation(call, envelope, locked => leave(locked, call, { isAbandoned, reason }));
  }
  if (steps.length < ENVELOPES_LEFT_AT_ONCE) return;
  const payload = { accountId: caller.id, email: caller.email, reason };
  await services.jobs.enqueue(transaction, 'leave-envelopes', payload, { accountId: caller.id });
}

/**
 * Each place that the account has in a sent envelope, opened or not, stays this account's for good,
 * whoever gets its address later. That is settled at once. Deleting its drafts, voiding what it alone
 * could follow up and telling each envelope's readers are steps, which outlast a crash.
 */
export async function leaveEnvelopes(call: CallersWrite): Promise<void> {
  const { transaction, caller } = call;
  const { abandoned } = await findOpenWork(transaction, caller);
  const joined = placesOf(transaction, caller);
  for (const [envelopes, isAbandoned] of [
    [abandoned, 1],
    [joined, 0],
  ] as const) {
    const steps = sql`select ${caller.id}, id, ${sql.lit(isAbandoned)},
        case when status in ('draft', 'in_progress') then 0 else 1 end
      from envelopes where id in ${envelopes}`;
    await transaction
      .insertInto('closingSteps')
      .columns(['accountId', 'envelopeId', 'isAbandoned', 'isFinished'])
      .expression(steps)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  const steps = transaction.selectFrom('closingSteps').where('accountId', '=', caller.id);
  await transaction
    .updateTable('participants')
    .set({ userId: caller.id, accountClosed: 1 })
    .where('email', '=', caller.email)
    .where('accountClosed', '=', 0)
    .where('envelopeId', 'in', steps.select('envelopeId'))
    .execute();
  await takeSteps(call, VOID_REASON[await localeOf(transaction, [caller.email])]);
}

export const leaveRemainingEnvelopes: Job<'leave-envelopes'> = {
  kind: 'leave-envelopes',

  async run(services, { accountId, email, reason }) {
    const start = performance.now();
    await runTransaction(services.database, transaction =>
      takeSteps({ services, transaction, caller: { id: accountId, email } }, reason),
    );
    // Rests as long as it worked, which leaves the database to those who are waiting for a reply.
    await sleep(performance.now() - start);
  },
};
