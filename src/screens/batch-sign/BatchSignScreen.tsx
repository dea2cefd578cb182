import type { ReactNode } from 'react';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { PendingScreen } from '@/components/PendingScreen';
import { SigningTurnedOff } from '@/features/credential/SigningTurnedOff';
import { useCredential } from '@/features/credential/use-credential';
import { useSigning } from '@/features/signing/use-signing';
import { BatchProgress } from './BatchProgress';
import { BatchReview } from './BatchReview';

export function BatchSignScreen({ ids }: { ids: readonly string[] }): ReactNode {
  const credential = useCredential();
  const turnedOff = useSigningTurnedOff();
  const signing = useSigning();

  if (turnedOff) return <SigningTurnedOff />;
  if (signing.jobs.length > 0) return <BatchProgress {...signing} />;
  if (credential.data === undefined) return <PendingScreen query={credential} />;
  return <BatchReview ids={ids} credential={credential.data} onSign={signing.start} />;
}
