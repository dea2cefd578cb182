import { useEffect, useState } from 'react';
import { SIGN_IN_CODE_MINUTES } from '@core/limits';
import { api } from '@/api/client';
import { storedValue } from '@/device/stored-value';

/** Whom a code is for: an address that they typed, or the one behind an invitation's token. */
export interface Addressee {
  email?: string;
  invitation?: string;
}

// A phone's browser often reloads the page while its owner fetches the code from their mail.
const lastSent = storedValue<{ to: Addressee; expiresAt: number }>('sent-code');

export async function sendCode(to: Addressee): Promise<Addressee> {
  const { email = '', invitation: token } = to;
  await (token ? api('requestInvitationCode', { token }) : api('requestCode', { body: { email } }));
  await lastSent.save({ to, expiresAt: Date.now() + SIGN_IN_CODE_MINUTES * 60_000 });
  return to;
}

export const forgetSentCode = lastSent.clear;

interface SentCode {
  isKnown: boolean;
  /** Empty where no code is waiting to be typed. */
  to: Addressee;
  onSent: (to: Addressee) => void;
  abandon: () => void;
}

export function useSentCode(): SentCode {
  const [to, setTo] = useState<Addressee>();
  useEffect(() => {
    void lastSent.load().then(sent => setTo(sent && sent.expiresAt > Date.now() ? sent.to : {}));
  }, []);

  return {
    isKnown: to !== undefined,
    to: to ?? {},
    onSent: addressee => setTo(addressee),
    abandon() {
      setTo({});
      void forgetSentCode();
    },
  };
}
