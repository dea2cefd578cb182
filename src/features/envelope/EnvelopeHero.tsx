import type { ReactNode } from 'react';
import { isCreator } from '@core/rules/state';
import type { Envelope } from '@core/schemas/envelope';
import { EnvelopeStatusPill } from '@/components/EnvelopeStatusPill';
import { Hero } from '@/components/Hero';
import { TestEvidencePill } from '@/components/TestEvidencePill';
import { useAccount } from '@/contexts/account';
import { useFormat, useTexts } from '@/contexts/language';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { SENDER_TEXTS } from '@/lang/sender';
import { signingProgress } from './signing-progress';

const NO_BREAK_SPACE = '\u00A0';

const DISCS = {
  draft: { icon: 'pencil', tone: 'neutral' },
  in_progress: { icon: 'mail', tone: 'primary' },
  completed: { icon: 'shield-checkmark', tone: 'good' },
  voided: { icon: 'ban', tone: 'bad' },
} as const;

export function EnvelopeHero({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const { sender, you } = useTexts(SENDER_TEXTS);
  const date = useFormat()
    .date(envelope.sentAt ?? envelope.createdAt)
    .replaceAll(' ', NO_BREAK_SPACE);
  const mine = isCreator(envelope, useAccount());
  const { done, required } = signingProgress(envelope);
  return (
    <Hero
      {...DISCS[envelope.status]}
      logoUrl={envelope.teamLogoUrl}
      title={envelope.title}
      subtitle={t.sentBy(mine ? you(envelope) : sender(envelope), date)}
    >
      <EnvelopeStatusPill envelope={envelope} raised detail={t.signedCount(done, required)} />
      {envelope.signatures.some(signature => signature.testEvidence) && <TestEvidencePill />}
    </Hero>
  );
}
