import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { SIGN_TEXTS } from '@/lang/sign';
import { voidReasonText } from '@/lang/void-reason';
import { hindranceOf } from './hindrance';

const LOOKS = {
  alreadySigned: { icon: 'checkmark-circle', tone: 'good' },
  alreadyApproved: { icon: 'checkmark-circle', tone: 'good' },
  voided: { icon: 'close-circle', tone: 'bad' },
  notYet: { icon: 'time', tone: 'waiting' },
  notAsked: { icon: 'information-circle', tone: 'neutral' },
} as const;

/** In place of Sign or Approve, when that is not the envelope's `myAction`. */
export function CannotAct({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const locale = useLocale();
  const leave = useReturnToEnvelope(envelope.id);
  const hindrance = hindranceOf(envelope, useAccount());
  return (
    <Screen
      leading="close"
      onLeave={leave}
      footer={<Button label={t.backToEnvelope} onPress={leave} />}
    >
      <EmptyState {...LOOKS[hindrance]} title={t[hindrance]} message={envelope.title}>
        {hindrance === 'voided' && <Notice tone="bad" message={voidReasonText(envelope)[locale]} />}
      </EmptyState>
    </Screen>
  );
}
