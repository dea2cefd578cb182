import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/contexts/account';
import { useLocale, useTexts } from '@/contexts/language';
import { useReturnToEnvelope } from '@/features/envelope/use-return-to-envelope';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { SIGN_TEXTS } from '@/lang/sign';
import { voidReasonText } from '@/lang/void-reason';
import { routes } from '@/routes';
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
  const { replaced, openReplacement } = useTexts(CORRECTION_TEXTS);
  const locale = useLocale();
  const leave = useReturnToEnvelope(envelope.id);
  const hindrance = hindranceOf(envelope, useAccount());
  const { replacedById, voidReason } = envelope;
  const onward = replacedById
    ? { label: openReplacement, onPress: () => router.replace(routes.envelope(replacedById)) }
    : { label: t.backToEnvelope, onPress: leave };
  const whyVoided = replacedById ? (
    <Notice tone="waiting" message={replaced(voidReason ?? '')} />
  ) : (
    <Notice tone="bad" message={voidReasonText(envelope)[locale]} />
  );
  return (
    <Screen leading="close" onLeave={leave} footer={<Button {...onward} />}>
      <EmptyState {...LOOKS[hindrance]} title={t[hindrance]} message={envelope.title}>
        {hindrance === 'voided' && whyVoided}
      </EmptyState>
    </Screen>
  );
}
