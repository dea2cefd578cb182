import type { CertificateFacts } from '@core/credential/certificate';
import { useFormat, useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { validityOf, type Validity } from './validity';

const LOOKS = {
  saved: { tone: 'good', icon: 'checkmark-circle' },
  expiring: { tone: 'waiting', icon: 'time' },
  expired: { tone: 'bad', icon: 'close-circle' },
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

export function useValidity(): (facts: CertificateFacts) => ValidityLabels {
  const t = useTexts(CREDENTIAL_TEXTS);
  const format = useFormat();
  return facts => {
    const validity = validityOf(facts, new Date());
    const date = format.date(validity === 'early' ? facts.notBefore : facts.notAfter);
    return {
      look: LOOKS[validity],
      word: t[validity],
      labelWithDate: t[`${validity}Date`](date),
      advice: validity === 'saved' ? null : t[`${validity}Advice`](date),
    };
  };
}
