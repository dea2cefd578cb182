import { LacreError } from '@core/errors';
import type { Acting } from '../envelopes/access';

/** Each envelope spends the operator's storage, mail and paid records. */
export function ensureSender({ services, caller: { email } }: Acting): void {
  const { senders } = services.settings;
  const domain = email.slice(email.lastIndexOf('@'));
  if (senders && !senders.includes(email) && !senders.includes(domain)) {
    throw new LacreError('sender_not_allowed');
  }
}
