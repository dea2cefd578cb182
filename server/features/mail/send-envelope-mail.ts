import { localeOf } from '@server/store/accounts/locale-of';
import { lockEnvelope, type Change } from '@server/store/envelopes/access';
import { loadEnvelope } from '@server/store/envelopes/stored-envelope';
import { recordEvents } from '../feed/record-events';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import { MINUTE_MS } from '@server/platform/time';
import { envelopeLetter, type Occasion } from './envelope-letter';
import { renderLetter } from '@server/platform/mail/render-letter';

interface QueuedMail {
  occasion: Occasion;
  envelopeId: string;
  to: string;
}

function noteDelivery(
  services: Services,
  { envelopeId, to }: QueuedMail,
  failed: boolean,
): Promise<void> {
  return lockEnvelope({ services }, envelopeId, async change => {
    const { participants, ownerEmail } = change.envelope;
    const participant = participants.find(({ email }) => email === to);
    if (!participant || Boolean(participant.mailUndelivered) === failed) return;
    await change.transaction
      .updateTable('participants')
      .set({ mailUndelivered: Number(failed) })
      .where('id', '=', participant.id)
      .execute();
    if (!failed) return;
    const details = { subject: participant.name, email: to };
    await recordEvents(change, [{ type: 'mail_undelivered', details, readers: [ownerEmail] }]);
  });
}

export const sendEnvelopeMail: Job<QueuedMail> = {
  kind: 'send-envelope-mail',
  concurrency: 8,
  // About two days of tries.
  maxAttempts: 600,
  maxBackoffMs: 5 * MINUTE_MS,
  async run(services, mail) {
    const { database, mailer, settings } = services;
    const { occasion, envelopeId, to } = mail;
    const envelope = await loadEnvelope(database, envelopeId);
    const locale = await localeOf(database, [to, envelope.ownerEmail]);
    const url = `${settings.publicUrl}/envelope/${envelopeId}`;
    const letter = envelopeLetter(occasion, envelope, { to, locale, url });
    if (!letter) return;

    const failed = (await mailer.send({ to, ...renderLetter(letter, locale) })) === 'undeliverable';
    const failedBefore = envelope.participants.some(
      each => each.email === to && each.mailUndelivered,
    );
    if (failed !== failedBefore) await noteDelivery(services, mail, failed);
  },
  giveUp: (services, mail) => noteDelivery(services, mail, true),
};

export async function queueMail(
  { services, transaction, envelope }: Change,
  occasion: Occasion,
  recipients: string[],
): Promise<void> {
  for (const to of recipients) {
    await services.jobs.enqueue(transaction, sendEnvelopeMail, {
      occasion,
      envelopeId: envelope.id,
      to,
    });
  }
}
