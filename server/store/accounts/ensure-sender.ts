import { LacreError } from '@core/errors';
import type { Settings } from '@server/platform/settings/settings';

/** Each envelope spends the operator's storage, mail and paid records. */
export function ensureSender({ senders }: Settings, email: string): void {
  const domain = email.slice(email.lastIndexOf('@'));
  if (senders && !senders.includes(email) && !senders.includes(domain)) {
    throw new LacreError('sender_not_allowed');
  }
}
