import type { Translated } from '@core/locale';
import { participantOf } from '@core/rules/state';
import { changeEnvelope, type CallersWrite } from '@server/consequences/change-envelope';
import { localeOf } from '@server/store/accounts/locale-of';
import { nameIn } from '@server/store/envelopes/people';
import { saveAsVoided, saveParticipant } from '@server/store/envelopes/save-envelope';
import { loadEnvelope } from '@server/store/envelopes/stored-envelope';
import { deleteDraft } from '@server/workflows/delete-draft';
import { findOpenWork } from './closing-effects';

const VOID_REASON: Translated = {
  en: 'The sender’s account was closed',
  es: 'Se dio de baja la cuenta del remitente',
};

async function voidAbandoned(call: CallersWrite, id: string, reason: string): Promise<void> {
  await changeEnvelope(call, id, 'manage', async locked => {
    await saveAsVoided(locked, 'creator', reason, nameIn(locked.envelope, call.caller));
    return [{ type: 'voided', details: { reason } }];
  });
}

/**
 * Deletes the account's drafts and voids what it alone could follow up. Each place that it has in a
 * sent envelope, opened or not, stays this account's for good, whoever gets its address later.
 */
export async function leaveEnvelopes(call: CallersWrite): Promise<void> {
  const { transaction, caller } = call;
  const { drafts, abandoned, joined } = await findOpenWork(transaction, caller);
  for (const id of drafts) await deleteDraft(call, await loadEnvelope(transaction, id));
  const reason = VOID_REASON[await localeOf(transaction, [caller.email])];
  for (const id of abandoned) await voidAbandoned(call, id, reason);

  const closed = { userId: caller.id, accountClosed: 1 };
  for (const { envelopeId, isAwaited } of joined) {
    await changeEnvelope(call, envelopeId, 'read', async ({ envelope }) => {
      const place = participantOf(envelope, caller);
      if (!place) return [];
      await saveParticipant(transaction, place.id, closed);
      const notice = { type: 'account_closed', details: { subject: place.name } } as const;
      return [{ type: 'edited' }, ...(isAwaited ? [notice] : [])];
    });
  }

  await transaction
    .updateTable('participants')
    .set(closed)
    .where('email', '=', caller.email)
    .where('accountClosed', '=', 0)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('envelopes')
          .select('envelopes.id')
          .whereRef('envelopes.id', '=', 'participants.envelopeId')
          .where('envelopes.status', 'in', ['completed', 'voided']),
      ),
    )
    .execute();
}
