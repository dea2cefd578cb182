import type { Translated } from '@core/locale';
import { participantOf, type Caller } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { SIGN_TEXTS } from '@/lang/sign';
import { voidReasonText } from '@/lang/void-reason';

export type Hindrance = 'alreadySigned' | 'alreadyApproved' | 'voided' | 'notYet' | 'notAsked';

/** Whom the caller would sign as, if the server says that they may sign now. */
export function signerIn(envelope: Envelope, caller: Caller): Participant | undefined {
  return envelope.myAction === 'sign' ? participantOf(envelope, caller) : undefined;
}

/** Only the words for a refusal: the server has decided it. */
export function hindranceOf(envelope: Envelope, caller: Caller): Hindrance {
  const { status, myAction, myPermissions } = envelope;
  if (status === 'voided') return 'voided';
  if (!myAction && myPermissions.includes('reject')) return 'notYet';
  const me = participantOf(envelope, caller);
  if (me?.status !== 'done') return 'notAsked';
  return me.role === 'signatory' ? 'alreadySigned' : 'alreadyApproved';
}

export function hindranceText(envelope: Envelope, hindrance: Hindrance): Translated {
  return hindrance === 'voided' ? voidReasonText(envelope) : SIGN_TEXTS[hindrance];
}
