import type { CredentialStatus } from '@core/credential/local-credential';
import { useFormat, useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { validityOf, type Validity } from './validity';

const LOOKS = {
  saved: { tone: 'good', icon: 'checkmark-circle' },
  expiring: { tone: 'waiting', icon: 'time' },
  expired: { tone: 'bad', icon: 'close-circle' },
  revoked: { tone: 'bad', icon: 'close-circle' },
  early: { tone: 'waiting', icon: 'time' },
} as const;

interface ValidityLabels {
  look: (typeof LOOKS)[Validity];
  /** Expiring */
  word: string;
  /** Expires on 8 May 2027 */
  labelWithDate: string;
  /** What to do about it, if anything. */
  advice: string | null;
}

export function useValidity(): (credential: CredentialStatus) => ValidityLabels {
  const t = useTexts(CREDENTIAL_TEXTS);
  const format = useFormat();
  return credential => {
    const { facts } = credential;
    const validity = validityOf(credential, new Date());
    const labels = { look: LOOKS[validity], word: t[validity] };
    if (validity === 'revoked') {
      return { ...labels, labelWithDate: t.revoked, advice: t.revokedAdvice };
    }
    const date = format.date(validity === 'early' ? facts.notBefore : facts.notAfter);
    return {
      ...labels,
      labelWithDate: t[`${validity}Date`](date),
      advice: validity === 'saved' ? null : t[`${validity}Advice`](date),
    };
  };
}
