import type { Locale } from '@core/locale';
import { companyOf } from '@core/messages/company';
import { senderText } from '@core/messages/sender';
import { CHARACTER_NAMES } from '@core/messages/terms';
import { effectiveStatusOf } from '@core/rules/state';
import { participantsInTurn } from '@core/rules/turn';
import type { MailOccasion } from '@core/schemas/participant';
import type { Letter } from '@server/platform/mail/render-letter';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import { addressesOf } from '@server/store/envelopes/people';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { ENVELOPE_WORDS, type Facts } from './envelope-words';

interface Addressing {
  to: string;
  locale: Locale;
  url: string;
  /** The link leads to the corrected copy that took this envelope's place. */
  linksToReplacement: boolean;
}

/** Whoever has a closed account's address now is someone else. */
export function participantAt(
  { participants }: StoredEnvelope,
  address: string,
): ParticipantRow | undefined {
  return participants.find(({ email, accountClosed }) => email === address && !accountClosed);
}

function factsOf(envelope: StoredEnvelope, locale: Locale, reader?: ParticipantRow): Facts {
  const { deadlineAt, participants } = envelope;
  const format = {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'America/Mexico_City',
  } as const;
  return {
    title: envelope.title,
    sender: senderText(envelope.ownerName, envelope.teamName)[locale],
    senderEmail: envelope.ownerEmail,
    documentCount: envelope.documents.length,
    character: reader?.character ? CHARACTER_NAMES[reader.character][locale] : '',
    company: (reader && companyOf(reader)) ?? '',
    deadline: deadlineAt ? new Date(deadlineAt).toLocaleString(locale, format) : '',
    voider: envelope.voidedByName ?? '',
    rejecter: participants.find(({ status }) => status === 'rejected')?.name ?? '',
  };
}

/** Null where the envelope has moved on since the mail was queued, and it would mislead. */
export function envelopeLetter(
  occasion: MailOccasion,
  envelope: StoredEnvelope,
  { to, locale, url, linksToReplacement }: Addressing,
): Letter | null {
  if (!addressesOf(envelope).includes(to)) return null;
  const reader = participantAt(envelope, to);
  const words = ENVELOPE_WORDS[locale](factsOf(envelope, locale, reader));

  if (occasion === 'completed') {
    const { label, note, ...text } = words.completed;
    return { ...text, action: { label, url }, notes: [words.sentBy, note, words.signIn] };
  }
  if (occasion === 'voided' && linksToReplacement) {
    // They never heard of this one.
    if (reader?.status === 'pending') return null;
    const { label, again, note, ...text } = words.replaced;
    const notes = [reader?.status === 'done' ? again : note, words.sentBy];
    return { ...text, quote: envelope.voidReason, action: { label, url }, notes };
  }
  if (occasion === 'voided') {
    const { subject, label, note, [envelope.voidCause ?? 'creator']: opening } = words.voided;
    const quote = envelope.voidCause === 'deadline' ? null : envelope.voidReason;
    return { subject, opening, quote, action: { label, url }, notes: [note, words.sentBy] };
  }

  if (effectiveStatusOf(envelope) !== 'in_progress') return null;
  if (!reader || reader.status === 'done') return null;
  if (occasion === 'deadline' && !envelope.deadlineAt) return null;
  const { label, note, ...invitation } = words.invitation[reader.role];
  const { subject, opening } =
    occasion === 'turn' || occasion === 'deadline' ? words[occasion] : invitation;
  const isSimple = reader.method === 'autograph';
  const mustWait = reader.role === 'signatory' && !participantsInTurn(envelope).includes(reader);
  return {
    subject: occasion === 'reminder' ? `${words.reminder}: ${subject}` : subject,
    opening,
    quote: envelope.message,
    action: { label, url },
    notes: [
      ...(mustWait ? [words.afterReview] : []),
      ...(envelope.deadlineAt && occasion !== 'deadline' ? [words.deadlineNote] : []),
      isSimple ? words.simpleSignature : note,
      ...(reader.representedTaxId && !isSimple ? [words.companyCredential] : []),
      words.signIn,
    ],
  };
}
