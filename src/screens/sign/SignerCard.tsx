import type { ReactNode } from 'react';
import { fileNamesOf, hasWaitingFile, type PickedFiles } from '@core/credential/picked-files';
import { signerProblem } from '@core/credential/signer-checks';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import type { Candidate } from '@/features/credential/candidates';
import { CredentialSummaryRow } from '@/features/credential/CredentialSummaryRow';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SigningAs } from './SigningAs';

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
  const { bundle, key } = useTexts(CREDENTIAL_TEXTS);
  const choosing = { chevron: onChoose !== undefined, onPress: onChoose };
  return (
    <SigningAs envelope={envelope} participant={participant}>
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
    </SigningAs>
  );
}
