import { participantOf, type Caller } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';

export type Hindrance = 'alreadySigned' | 'alreadyApproved' | 'voided' | 'notYet' | 'notAsked';

/** Whom the caller would act as or, when they cannot act now, why. */
export type Standing =
  | { participant: Participant; hindrance?: undefined }
  | { participant?: undefined; hindrance: Hindrance };

export function standingIn(
  envelope: Envelope,
  caller: Caller,
  action: 'sign' | 'approve',
): Standing {
  const participant = participantOf(envelope, caller);
  const signs = action === 'sign';
  if (participant && envelope.myAction === action) return { participant };
  if (envelope.status === 'voided') return { hindrance: 'voided' };
  if (participant?.role !== (signs ? 'signatory' : 'reviewer')) return { hindrance: 'notAsked' };
  if (participant.status !== 'done') return { hindrance: 'notYet' };
  return { hindrance: signs ? 'alreadySigned' : 'alreadyApproved' };
}
