import { LacreError, refuseIf } from '@core/errors';
import { MAX_RECIPIENTS_AN_HOUR } from '@core/limits';
import { sendProblem } from '@core/rules/contents';
import type { Envelope } from '@core/schemas/envelope';
import { changeEnvelope, type CallersWrite } from '@server/consequences/change-envelope';
import { HOUR_MS } from '@server/platform/time';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveEnvelope } from '@server/store/envelopes/save-envelope';

/** Counted in participants, since each is mailed. */
const SENDING_PER_ACCOUNT = { max: MAX_RECIPIENTS_AN_HOUR, windowMs: HOUR_MS };

export async function sendDraft(
  call: CallersWrite,
  id: string,
  seenRevision?: number,
): Promise<Envelope> {
  const { services, transaction, caller } = call;
  const sent = await changeEnvelope(call, id, 'edit', async ({ envelope, now }) => {
    const { revision, participants } = envelope;
    await ensureMaySend(call, envelope.teamId);
    if ((seenRevision ?? revision) !== revision) throw new LacreError('draft_changed');
    refuseIf(sendProblem(envelope, new Date(now)));
    const cost = { transaction, uses: participants.length };
    await services.limiter.hit(`sending:${caller.id}`, SENDING_PER_ACCOUNT, cost);

    await saveEnvelope(transaction, id, {
      status: 'in_progress',
      sentAt: now,
      senderName: envelope.ownerName,
      senderEmail: envelope.ownerEmail,
      senderTeamName: envelope.teamName,
      senderLogoId: envelope.logoId,
    });
    return [{ type: 'sent' }];
  });
  return presentEnvelope(sent, call);
}
