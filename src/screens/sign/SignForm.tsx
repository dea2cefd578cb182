import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import { signerProblem } from '@core/credential/signer-checks';
import type { Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import { Card } from '@/components/Card';
import { Hero } from '@/components/Hero';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { AddCredentialButton } from '@/features/credential/AddCredentialButton';
import type { Signer } from '@/features/credential/credential-crypto';
import { ValidityNotice } from '@/features/credential/ValidityNotice';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { documentHashesQuery } from '@/features/signing/document-hashes';
import { DocumentHash } from '@/features/signing/DocumentHash';
import type { SigningJob } from '@/features/signing/signing-run';
import { SIGN_TEXTS } from '@/lang/sign';
import { SignerCard } from './SignerCard';
import { SignFooter } from './SignFooter';

interface Props {
  envelope: Envelope;
  participant: Participant;
  credential: LocalCredential | null;
  onSign: (job: SigningJob, signer: Signer) => void;
}

export function SignForm({ envelope, participant, credential, onSign }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const leave = useReturnToEnvelope(envelope.id);
  const hashes = useQuery(documentHashesQuery(envelope));
  const problem = credential && signerProblem(credential.facts, participant);
  const sender = envelope.ownerName || envelope.ownerEmail;

  return (
    <Screen
      leading="close"
      onLeave={leave}
      footer={
        <SignFooter
          credential={credential}
          problem={problem}
          hashes={hashes}
          documentCount={envelope.documents.length}
          onUnlocked={(signer, documentHashes) =>
            onSign({ envelope, participantId: participant.id, documentHashes }, signer)
          }
        />
      }
    >
      <Hero icon="create" tone="primary" title={envelope.title} subtitle={t.sentBy(sender)}>
        <Pill raised icon="create" tone="primary" label={t.yourTurn} />
      </Hero>
      {credential && !problem && <ValidityNotice facts={credential.facts} />}
      <SignerCard participant={participant} facts={credential?.facts} />
      {problem === 'tax_id_mismatch' && <Notice tone="neutral" message={t.askToCorrect(sender)} />}
      <Section title={t.documents} icon="finger-print">
        {envelope.documents.map(document => (
          <Card padded key={document.id}>
            <DocumentHash
              document={document}
              hash={hashes.data?.[document.id]}
              computing={hashes.isFetching}
            />
          </Card>
        ))}
      </Section>
      <Text variant="caption" tone="neutral" center>
        {t.hashesExplained}
      </Text>
      {credential && !problem && <AddCredentialButton replacing variant="secondary" />}
    </Screen>
  );
}
