import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { CannotAct } from '@/features/signing/CannotAct';
import { AutographForm } from './AutographForm';
import { AutographSheet } from './AutographSheet';
import type { Purpose } from './purpose';
import type { Stroke } from './strokes';

// A stroke from left to right must not be taken for a swipe back.
const NO_SWIPE_BACK = { gestureEnabled: false };

interface Drawn {
  envelope: Envelope;
  purpose: Purpose;
  strokes: readonly Stroke[];
}

interface Props {
  latest: Envelope;
  purpose: Purpose;
  abovePad?: ReactNode;
  belowPad?: ReactNode;
}

export function AutographFlow({ latest, purpose, ...aroundPad }: Props): ReactNode {
  const leave = useReturnToEnvelope(latest.id);
  const [sheetOpen, setSheetOpen] = useState(false);
  // Behind the sheet, the screen stays as it was when they drew.
  const [drawn, setDrawn] = useState<Drawn | null>(null);
  const envelope = drawn?.envelope ?? latest;

  if (envelope.myAction !== purpose.action) return <CannotAct envelope={envelope} />;

  return (
    <>
      <Stack.Screen options={NO_SWIPE_BACK} />
      <AutographForm
        {...aroundPad}
        envelope={envelope}
        purpose={purpose}
        onDrawn={strokes => {
          setDrawn({ envelope, purpose, strokes });
          setSheetOpen(true);
        }}
      />
      {drawn && (
        <AutographSheet
          latest={latest}
          purpose={drawn.purpose}
          strokes={drawn.strokes}
          visible={sheetOpen}
          onClose={() => setSheetOpen(false)}
          onClosed={sent => (sent ? leave() : setDrawn(null))}
        />
      )}
    </>
  );
}
