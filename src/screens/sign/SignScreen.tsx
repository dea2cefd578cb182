import { useState, type ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import type { Envelope } from '@core/schemas/envelope';
import { useEnvelope } from '@/api/envelopes';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { QueryScreen } from '@/components/QueryScreen';
import { useAccount } from '@/contexts/account';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { useCredential } from '@/features/credential/use-credential';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { CannotAct } from '@/features/signing/CannotAct';
import type { SigningJob } from '@/features/signing/signing-run';
import { standingIn } from '@/features/signing/standing';
import { useSigning } from '@/features/signing/use-signing';
import { ProgressSheet } from './ProgressSheet';
import { SignForm } from './SignForm';

export function SignScreen({ id }: { id: string }): ReactNode {
  const envelope = useEnvelope(id);
  const credential = useCredential();
  if (useSigningTurnedOff()) return <SigningTurnedOff />;
  return (
    <QueryScreen query={envelope}>
      {latest => (
        <QueryScreen query={credential}>
          {saved => <SignFlow latest={latest} credential={saved} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface Props {
  latest: Envelope;
  credential: LocalCredential | null;
}

function SignFlow({ latest, credential }: Props): ReactNode {
  const account = useAccount();
  const leave = useReturnToEnvelope(latest.id);
  const signing = useSigning();
  const [sheetOpen, setSheetOpen] = useState(false);
  // Behind the sheet, the screen stays as it was signed.
  const [shown, setShown] = useState<SigningJob | null>(null);
  const envelope = shown?.envelope ?? latest;
  const [job] = signing.jobs;

  const { participant, hindrance } = standingIn(envelope, account, 'sign');
  return (
    <>
      {participant ? (
        <SignForm
          envelope={envelope}
          participant={participant}
          credential={credential}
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
