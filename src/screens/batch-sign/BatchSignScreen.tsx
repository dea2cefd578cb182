import type { ReactNode } from 'react';
import { useSigningTurnedOff } from '@/api/signing-capability';
import { PendingScreen } from '@/components/PendingScreen';
import { SigningTurnedOff } from '../credential/SigningTurnedOff';
import { useCredential } from '../credential/use-credential';
import { useSigning } from '../sign/use-signing';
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
