import type { Translated } from '@core/locale';
import type { Envelope } from '@core/schemas/envelope';
import { ENVELOPE_TEXTS } from './envelope';

/** Who or what voided an envelope, and why. */
export function voidReasonText(envelope: Envelope): Translated {
  if (envelope.voidCause === 'deadline') return ENVELOPE_TEXTS.expired;
  const rejecter = envelope.participants.find(({ status }) => status === 'rejected');
  return rejecter
    ? ENVELOPE_TEXTS.rejectedBy(rejecter.name, rejecter.rejectReason ?? '')
    : ENVELOPE_TEXTS.voidedBy(
        envelope.voidedByName || envelope.ownerEmail,
        envelope.voidReason ?? '',
      );
}
