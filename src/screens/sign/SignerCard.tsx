import type { ReactNode } from 'react';
import { fileNamesOf, hasWaitingFile, type PickedFiles } from '@core/credential/picked-files';
import { signerProblem } from '@core/credential/signer-checks';
import { CHARACTER_NAMES } from '@core/messages/terms';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useLocale, useTexts } from '@/contexts/language';
import type { Candidate } from '@/features/credential/candidates';
import { CredentialSummaryRow } from '@/features/credential/CredentialSummaryRow';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';

interface Props {
  envelope: Envelope;
  participant: Participant;
  candidate: Candidate | undefined;
  picked: PickedFiles;
  /** Given when another e.firma at hand fits too. */
  onChoose?: () => void;
}

/** What is signed, as whom, and with which e.firma. */
export function SignerCard(props: Props): ReactNode {
  const { envelope, participant, candidate, picked, onChoose } = props;
  const t = useTexts(SIGN_TEXTS);
  const { bundle, key } = useTexts(CREDENTIAL_TEXTS);
  const locale = useLocale();
  const { character, expectedTaxId } = participant;
  const choosing = { chevron: onChoose !== undefined, onPress: onChoose };
  return (
    <Card>
      <Row
        icon="mail-outline"
        iconTone="primary"
        title={envelope.title}
        subtitle={t.sentBy(envelope.ownerName || envelope.ownerEmail)}
      />
      {character && (
        <Row
          icon="person-outline"
          iconTone="primary"
          title={t.signAs(CHARACTER_NAMES[character][locale])}
          subtitle={expectedTaxId && t.taxId(expectedTaxId)}
        />
      )}
      {candidate && (
        <CredentialSummaryRow
          {...choosing}
          credential={candidate}
          unfit={signerProblem(candidate.facts, participant) !== null}
        />
      )}
      {hasWaitingFile(picked) && (
        <Row
          {...choosing}
          icon="document-lock-outline"
          iconTone="primary"
          title={fileNamesOf([...picked.bundles, ...picked.spareKeys])}
          subtitle={picked.bundles.length > 0 ? bundle : key}
        />
      )}
    </Card>
  );
}
