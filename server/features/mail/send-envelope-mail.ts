import { changeEnvelopeAsService, type Operation } from '@server/consequences/change-envelope';
import type { Job } from '@server/platform/jobs/job';
import type { JobPayloads } from '@server/platform/jobs/job-queue';
import { renderLetter } from '@server/platform/mail/render-letter';
import type { Services } from '@server/platform/services';
import { MINUTE_MS } from '@server/platform/time';
import { localeOf } from '@server/store/accounts/locale-of';
import { isCreatorSuspended } from '@server/store/accounts/suspension';
import { invitationUrlOf } from '@server/store/envelopes/invitations';
import { saveParticipant } from '@server/store/envelopes/save-envelope';
import { loadEnvelope } from '@server/store/envelopes/stored-envelope';
import { findLogo } from '@server/store/teams/logos';
import { envelopeLetter, participantAt } from './envelope-letter';

type QueuedMail = JobPayloads['send-envelope-mail'];

/** Notes what became of a mail, for the creator to see. Null means that it was no longer needed. */
function noteResult(
  services: Services,
  { envelopeId, occasion, to }: QueuedMail,
  result: 'sent' | 'failed' | null,
): Promise<void> {
  const note: Operation = async ({ transaction, envelope }) => {
    const participant = envelope.participants.find(({ email }) => email === to);
    if (!participant) return [];
    const { id, name, mailOccasion, mailStatus, mailUndelivered } = participant;
    await saveParticipant(transaction, id, {
      // A mail that was queued later may still be waiting.
      mailStatus: mailOccasion === occasion ? result : mailStatus,
      mailUndelivered: result === null ? mailUndelivered : Number(result === 'failed'),
    });
    return result === 'failed' && !mailUndelivered
      ? [{ type: 'mail_undelivered', details: { subject: name, email: to } }]
      : [{ type: 'mail_settled' }];
  };
  return services.limiter.oneAtATime(envelopeId, () =>
    changeEnvelopeAsService(services, envelopeId, note),
  );
}

export const sendEnvelopeMail: Job<'send-envelope-mail'> = {
  kind: 'send-envelope-mail',
  concurrency: 8,
  // About two days of tries.
  maxAttempts: 600,
  maxBackoffMs: 5 * MINUTE_MS,

  // People get what they have signed, whatever has become of its sender.
  isHeld: async (services, mail) =>
    mail.occasion !== 'completed' && isCreatorSuspended(services, mail),

  async run(services, mail) {
    const { database, mailer, settings } = services;
    const { occasion, envelopeId, to } = mail;
    const envelope = await loadEnvelope(database, envelopeId);
    const locale = await localeOf(database, [to, envelope.ownerEmail]);
    const { replacedById } = envelope;
    const replacement = replacedById ? await loadEnvelope(database, replacedById) : undefined;
    const inReplacement = replacement && participantAt(replacement, to);
    const participant = inReplacement ?? participantAt(envelope, to);
    const url = participant
      ? invitationUrlOf(participant, settings)
      : `${settings.publicUrl}/envelope/${envelopeId}`;
    const linksToReplacement = inReplacement !== undefined;
    const letter = envelopeLetter(occasion, envelope, { to, locale, url, linksToReplacement });
    if (!letter) return noteResult(services, mail, null);

    const logo = await findLogo(database, envelope.logoId);
    const answer = await mailer.send({ to, ...renderLetter({ ...letter, logo }, locale) });
    if (!envelope.participants.some(({ email }) => email === to)) return;
    await noteResult(services, mail, answer === 'sent' ? 'sent' : 'failed');
  },

  giveUp: (services, mail) => noteResult(services, mail, 'failed'),
};
