import type { ReactNode } from 'react';
import type { CertificateFacts } from '@core/credential/certificate';
import { signedWithCompanyCredential } from '@core/credential/signer-checks';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import { whomToAsk } from '@/lang/sender';
import { SIGN_TEXTS } from '@/lang/sign';

interface Props {
  envelope: Envelope;
  participant: Participant;
  /** Of the e.firma on screen, if there is one. */
  facts: CertificateFacts | undefined;
}

/** Sets what the sender typed beside what the certificate says, and tells who can mend it. */
export function MismatchAdvice({ envelope, participant, facts }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const { expectedTaxId, representedTaxId } = participant;

  function difference({ taxId, representativeTaxId }: CertificateFacts): string {
    if (representativeTaxId && representedTaxId && representedTaxId !== taxId) {
      return t.companyDiffers(representedTaxId, taxId);
    }
    return representativeTaxId && signedWithCompanyCredential(participant, taxId)
      ? t.representativeDiffers(expectedTaxId ?? '', representativeTaxId)
      : t.taxIdDiffers(expectedTaxId ?? '', taxId);
  }

  const remedy = t.askToCorrect(whomToAsk(envelope));
  return <Notice tone="waiting" message={facts ? `${difference(facts)} ${remedy}` : remedy} />;
}
