import type { CertificateFacts } from '@core/credential/certificate';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { useFormat, useTexts } from '@/lang/use-texts';
import { validityOf, type Validity } from './validity';

const LOOKS = {
  saved: { tone: 'good', icon: 'checkmark-circle' },
  expiring: { tone: 'waiting', icon: 'time' },
  expired: { tone: 'bad', icon: 'close-circle' },
  early: { tone: 'waiting', icon: 'time' },
} as const;

interface ValidityWords {
  look: (typeof LOOKS)[Validity];
  /** Expiring */
  word: string;
  /** Expires on 8 May 2027 */
  dated: string;
  /** What to do about it, if anything. */
  advice: string | null;
}

export function useValidity(): (facts: CertificateFacts) => ValidityWords {
  const t = useTexts(CREDENTIAL_TEXTS);
  const format = useFormat();
  return facts => {
    const validity = validityOf(facts, new Date());
    const date = format.date(validity === 'early' ? facts.notBefore : facts.notAfter);
    return {
      look: LOOKS[validity],
      word: t[validity],
      dated: t[`${validity}Date`](date),
      advice: validity === 'saved' ? null : t[`${validity}Advice`](date),
    };
  };
}
