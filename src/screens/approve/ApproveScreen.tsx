import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useEnvelope } from '@/api/envelopes';
import { QueryScreen } from '@/components/QueryScreen';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { CannotAct } from '@/features/signing/CannotAct';
import { ApprovalSheet } from './ApprovalSheet';
import { ApproveForm } from './ApproveForm';
import type { Stroke } from './strokes';

// A stroke from left to right must not be taken for a swipe back.
const NO_SWIPE_BACK = { gestureEnabled: false };

interface Approval {
  envelope: Envelope;
  strokes: readonly Stroke[];
}

export function ApproveScreen({ id }: { id: string }): ReactNode {
  return (
    <QueryScreen query={useEnvelope(id)}>{latest => <ApproveFlow latest={latest} />}</QueryScreen>
  );
}

function ApproveFlow({ latest }: { latest: Envelope }): ReactNode {
  const leave = useReturnToEnvelope(latest.id);
  const [sheetOpen, setSheetOpen] = useState(false);
  // Behind the sheet, the screen stays as it was approved.
  const [approval, setApproval] = useState<Approval | null>(null);
  const envelope = approval?.envelope ?? latest;

  if (envelope.myAction !== 'approve') return <CannotAct envelope={envelope} />;

  return (
    <>
      <Stack.Screen options={NO_SWIPE_BACK} />
      <ApproveForm
        envelope={envelope}
        onApprove={strokes => {
          setApproval({ envelope, strokes });
          setSheetOpen(true);
        }}
      />
      {approval && (
        <ApprovalSheet
          {...approval}
          visible={sheetOpen}
          onClose={() => setSheetOpen(false)}
          onClosed={approved => (approved ? leave() : setApproval(null))}
        />
      )}
    </>
  );
}
