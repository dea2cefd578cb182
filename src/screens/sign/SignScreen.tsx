import { useState, type ReactNode } from 'react';
import { useEnvelope } from '@/api/envelopes';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { PendingScreen } from '@/components/PendingScreen';
import { useAccount } from '@/contexts/account';
import { SigningTurnedOff } from '../credential/SigningTurnedOff';
import { useCredential } from '../credential/use-credential';
import { CannotAct } from './CannotAct';
import { ProgressSheet } from './ProgressSheet';
import { SignForm } from './SignForm';
import type { SigningJob } from './signing-run';
import { standingIn } from './standing';
import { useReturnToEnvelope } from './use-return-to-envelope';
import { useSigning } from './use-signing';

export function SignScreen({ id }: { id: string }): ReactNode {
  const account = useAccount();
  const query = useEnvelope(id);
  const credential = useCredential();
  const turnedOff = useSigningTurnedOff();
  const leave = useReturnToEnvelope(id);
  const signing = useSigning();
  const [sheetOpen, setSheetOpen] = useState(false);
  // Behind the sheet, the screen stays as it was signed.
  const [shown, setShown] = useState<SigningJob | null>(null);
  const envelope = shown?.envelope ?? query.data;
  const [job] = signing.jobs;

  if (turnedOff) return <SigningTurnedOff />;
  if (!envelope) return <PendingScreen query={query} />;
  if (credential.data === undefined) return <PendingScreen query={credential} />;

  const { participant, hindrance } = standingIn(envelope, account, 'sign');
  return (
    <>
      {participant ? (
        <SignForm
          envelope={envelope}
          participant={participant}
          credential={credential.data}
          onSign={(chosen, signer) => {
            signing.start([chosen], signer);
            setShown(chosen);
            setSheetOpen(true);
          }}
        />
      ) : (
        <CannotAct envelope={envelope} hindrance={hindrance} />
      )}
      {job && (
        <ProgressSheet
          visible={sheetOpen}
          job={job}
          onRetry={signing.retry}
          onClose={() => setSheetOpen(false)}
          onClosed={() => (job.stage === 'done' ? leave() : setShown(null))}
        />
      )}
    </>
  );
}
