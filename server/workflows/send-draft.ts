import { LacreError, refuseIf } from '@core/errors';
import { MAX_BULK_RECIPIENTS_AN_HOUR, MAX_RECIPIENTS_AN_HOUR } from '@core/limits';
import { sendProblem } from '@core/rules/contents';
import type { Envelope } from '@core/schemas/envelope';
import { changeEnvelope, type CallersWrite } from '@server/consequences/change-envelope';
import { HOUR_MS } from '@server/platform/time';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveEnvelope } from '@server/store/envelopes/save-envelope';
import { ensureWithinBudget } from '@server/store/teams/budget';

/** An account's allowances, counted in participants, since each is mailed. */
const ONE_BY_ONE = { name: 'sending', max: MAX_RECIPIENTS_AN_HOUR, windowMs: HOUR_MS };
export const IN_BULK = { name: 'bulk', max: MAX_BULK_RECIPIENTS_AN_HOUR, windowMs: HOUR_MS };

export async function sendDraft(
  call: CallersWrite,
  id: string,
  seenRevision?: number,
  allowance = ONE_BY_ONE,
): Promise<Envelope> {
  const { services, transaction, caller } = call;
  const sent = await changeEnvelope(call, id, 'edit', async ({ envelope, now }) => {
    const { revision, participants } = envelope;
    await ensureMaySend(call, envelope.teamId);
    if ((seenRevision ?? revision) !== revision) throw new LacreError('draft_changed');
    refuseIf(sendProblem(envelope, new Date(now)));
    await ensureWithinBudget(transaction, envelope, now);
    const cost = { transaction, uses: participants.length };
    await services.limiter.hit(`${allowance.name}:${caller.id}`, allowance, cost);

    await saveEnvelope(transaction, id, {
      status: 'in_progress',
      sentAt: now,
      reminderEveryDays: envelope.sendMail ? envelope.reminderEveryDays : null,
      senderName: envelope.ownerName,
      senderEmail: envelope.ownerEmail,
      senderTeamName: envelope.teamName,
      senderLogoId: envelope.logoId,
    });
    return [{ type: 'sent' }];
  });
  return presentEnvelope(sent, call);
}
