import { useState, type ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import { participantOf } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { QueryScreen } from '@/components/QueryScreen';
import { useAccount } from '@/contexts/account';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { useCredentials } from '@/features/credential/use-credentials';
import { useKeyring } from '@/features/credential/use-keyring';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { CannotAct } from '@/features/signing/CannotAct';
import { hindranceOf } from '@/features/signing/hindrance';
import { useCompanyConfirmation } from '@/features/signing/use-company-confirmation';
import { useSigning } from '@/features/signing/use-signing';
import { ProgressSheet } from './ProgressSheet';
import { SignForm } from './SignForm';

/** Sign, for a signatory by e.firma. Before their turn it only checks the e.firma. */
export function CredentialSign({ latest }: { latest: Envelope }): ReactNode {
  const credentials = useCredentials();
  if (useSigningTurnedOff()) return <SigningTurnedOff />;
  return (
    <QueryScreen query={credentials}>
      {saved => <SignFlow latest={latest} saved={saved} />}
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
  const account = useAccount();
  const participant = participantOf(envelope, account);
  const awaited = envelope.myAction === 'sign' || hindranceOf(envelope, account) === 'notYet';
  const keyring = useKeyring(saved, participant);
  const [job] = signing.jobs;
  const confirmation = useCompanyConfirmation(orders => {
    signing.start(orders);
    setAsSigned(envelope);
    setSheetOpen(true);
  });

  return (
    <>
      {awaited && participant?.role === 'signatory' ? (
        <SignForm
          envelope={envelope}
          participant={participant}
          keyring={keyring}
          lastJob={job}
          onSign={order => confirmation.sign([order])}
        />
      ) : (
        <CannotAct envelope={envelope} />
      )}
      {confirmation.sheet}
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
