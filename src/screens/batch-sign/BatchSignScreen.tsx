import { useState, type ReactNode } from 'react';
import type { LocalCredential } from '@core/credential/local-credential';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { QueryScreen } from '@/components/QueryScreen';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { useCredentials } from '@/features/credential/use-credentials';
import { useKeyring } from '@/features/credential/use-keyring';
import { useSigning } from '@/features/signing/use-signing';
import { BatchProgress } from './BatchProgress';
import { BatchReview } from './BatchReview';
import type { BatchEntry } from './use-batch';

interface Props {
  ids: readonly string[];
}

export function BatchSignScreen({ ids }: Props): ReactNode {
  const credentials = useCredentials();
  if (useSigningTurnedOff()) return <SigningTurnedOff />;
  return (
    <QueryScreen query={credentials}>{saved => <BatchFlow ids={ids} saved={saved} />}</QueryScreen>
  );
}

function BatchFlow({ ids, saved }: Props & { saved: LocalCredential[] }): ReactNode {
  const keyring = useKeyring(saved);
  const signing = useSigning();
  const [remaining, setRemaining] = useState<readonly string[]>();
  // Null until the signing starts.
  const [leftOut, setLeftOut] = useState<BatchEntry[] | null>(null);

  return leftOut ? (
    <BatchProgress
      signing={signing}
      leftOut={leftOut}
      saveFailed={keyring.saveFailed}
      onReview={some => {
        setRemaining(some);
        setLeftOut(null);
      }}
    />
  ) : (
    <BatchReview
      ids={remaining ?? ids}
      keyring={keyring}
      onSign={(orders, others) => {
        signing.start(orders);
        setLeftOut(others);
      }}
    />
  );
}
