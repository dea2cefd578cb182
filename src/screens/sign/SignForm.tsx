import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { signerProblem } from '@core/credential/signer-checks';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { ChoiceSheet } from '@/features/credential/ChoiceSheet';
import type { UnlockedCredential } from '@/features/credential/credential-crypto';
import { CustodyNote } from '@/features/credential/CustodyNote';
import { toUnlock, type Keyring } from '@/features/credential/use-keyring';
import { ValidityNotice } from '@/features/credential/ValidityNotice';
import { useRecordFirstView } from '@/features/envelope/use-record-first-view';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { documentHashesQuery, type DocumentHashes } from '@/features/signing/document-hashes';
import { DocumentToSign } from '@/features/signing/DocumentToSign';
import type { SigningJob } from '@/features/signing/signing-run';
import type { SigningOrder } from '@/features/signing/use-signing';
import { useDocumentPane } from '@/features/viewer/use-document-pane';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';
import { MismatchAdvice } from './MismatchAdvice';
import { SignerCard } from './SignerCard';
import { SignFooter } from './SignFooter';
import { useSignerCredential } from './use-signer-credential';

interface Props {
  envelope: Envelope;
  participant: Participant;
  keyring: Keyring;
  lastJob: SigningJob | undefined;
  onSign: (order: SigningOrder) => void;
}

export function SignForm({ envelope, participant, keyring, lastJob, onSign }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const credentialTexts = useTexts(CREDENTIAL_TEXTS);
  const leave = useReturnToEnvelope(envelope.id);
  const hashes = useQuery(documentHashesQuery(envelope));
  const signer = useSignerCredential(keyring, participant, lastJob);
  const [choosing, setChoosing] = useState(false);
  const documentPane = useDocumentPane(envelope);
  useRecordFirstView(envelope);

  const early = envelope.myAction !== 'sign';
  const { candidate, problem, fitting } = signer;
  const hasAlternative = fitting.some(({ id }) => id !== candidate?.id);
  const noneFits = keyring.candidates.every(({ facts }) => signerProblem(facts, participant));
  const asksForPassword = !problem && toUnlock(keyring, candidate) !== null;

  function sign(credential: UnlockedCredential, documentHashes: DocumentHashes): void {
    // A .pfx shows only now whose it is. The footer says so, and nothing is sent.
    if (credential.revoked || signerProblem(credential.facts, participant)) return;
    onSign({ envelope, participant, documentHashes, credential });
  }

  return (
    <Screen
      aside={documentPane}
      title={early ? t.checkEarly : t.title}
      leading="close"
      onLeave={leave}
      footer={
        <SignFooter
          envelope={envelope}
          keyring={keyring}
          signer={signer}
          hashes={hashes}
          early={early}
          onLeave={leave}
          onChoose={() => setChoosing(true)}
          onUnlocked={sign}
        />
      }
    >
      {Boolean(problem) && noneFits ? (
        <MismatchAdvice envelope={envelope} participant={participant} facts={candidate?.facts} />
      ) : (
        early && <Notice tone="primary" icon="time" message={t.checkEarlyHint} />
      )}
      <SignerCard
        envelope={envelope}
        participant={participant}
        candidate={candidate}
        picked={keyring.picked}
        onChoose={hasAlternative ? () => setChoosing(true) : undefined}
      />
      {candidate && !problem && <ValidityNotice credential={candidate} />}
      <Section title={t.documents} icon="documents-outline">
        <Card>
          {envelope.documents.map(document => (
            <DocumentToSign
              key={document.id}
              document={document}
              envelope={envelope}
              hash={{ value: hashes.data?.[document.id], computing: hashes.isFetching }}
            />
          ))}
        </Card>
      </Section>
      <Text variant="caption" tone="neutral" center>
        {t.hashesExplained}
      </Text>
      {!candidate?.saved && <CustodyNote />}
      {(asksForPassword || hasAlternative) && !problem && (
        <TextButton icon="key-outline" label={credentialTexts.useAnother} onPress={keyring.pick} />
      )}
      <ChoiceSheet
        visible={choosing}
        candidates={fitting}
        chosenId={candidate?.id}
        onChoose={signer.choose}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
