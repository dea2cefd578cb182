import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { SIGN_TEXTS } from '@/lang/sign';
import type { Hindrance } from './standing';

const LOOKS = {
  alreadySigned: { icon: 'checkmark-circle', tone: 'good' },
  alreadyApproved: { icon: 'checkmark-circle', tone: 'good' },
  voided: { icon: 'close-circle', tone: 'bad' },
  notYet: { icon: 'time', tone: 'waiting' },
  notAsked: { icon: 'information-circle', tone: 'neutral' },
} as const;

interface Props {
  envelope: Envelope;
  hindrance: Hindrance;
}

export function CannotAct({ envelope, hindrance }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const leave = useReturnToEnvelope(envelope.id);
  return (
    <Screen leading="close" onLeave={leave}>
      <EmptyState {...LOOKS[hindrance]} title={t[hindrance]} message={envelope.title}>
        <Button label={t.backToEnvelope} onPress={leave} />
      </EmptyState>
    </Screen>
  );
}
