import { useState, type ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import type { Envelope } from '@core/schemas/envelope';
import { useEnvelope } from '@/api/envelopes';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { QueryScreen } from '@/components/QueryScreen';
import { useAccount } from '@/contexts/account';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { useCredentials } from '@/features/credential/use-credentials';
import { useKeyring } from '@/features/credential/use-keyring';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { CannotAct } from '@/features/signing/CannotAct';
import { signerIn } from '@/features/signing/hindrance';
import { useSigning } from '@/features/signing/use-signing';
import { ProgressSheet } from './ProgressSheet';
import { SignForm } from './SignForm';

export function SignScreen({ id }: { id: string }): ReactNode {
  const envelope = useEnvelope(id);
  const credentials = useCredentials();
  if (useSigningTurnedOff()) return <SigningTurnedOff />;
  return (
    <QueryScreen query={envelope}>
      {latest => (
        <QueryScreen query={credentials}>
          {saved => <SignFlow latest={latest} saved={saved} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function SignFlow({ latest, saved }: { latest: Envelope; saved: LocalCredential[] }): ReactNode {
  const leave = useReturnToEnvelope(latest.id);
  const signing = useSigning();
  const [sheetOpen, setSheetOpen] = useState(false);
  // Behind the sheet, the screen stays as it was signed.
  const [asSigned, setAsSigned] = useState<Envelope | null>(null);
  const envelope = asSigned ?? latest;
  const participant = signerIn(envelope, useAccount());
  const keyring = useKeyring(saved, participant);
  const [job] = signing.jobs;

  return (
    <>
      {participant ? (
        <SignForm
          envelope={envelope}
          participant={participant}
          keyring={keyring}
          lastJob={job}
          onSign={order => {
            signing.start([order]);
            setAsSigned(order.envelope);
            setSheetOpen(true);
          }}
        />
      ) : (
        <CannotAct envelope={envelope} />
      )}
      {job && (
        <ProgressSheet
          visible={sheetOpen}
          job={job}
          saveFailed={keyring.saveFailed}
          onRetry={signing.retry}
          onClose={() => setSheetOpen(false)}
          onClosed={() => (job.stage === 'done' ? leave() : setAsSigned(null))}
        />
      )}
    </>
  );
}
