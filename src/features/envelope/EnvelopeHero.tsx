import type { ReactNode } from 'react';
import { isCreator } from '@core/rules/state';
import { signingProgress } from '@core/rules/summary';
import type { Envelope } from '@core/schemas/envelope';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { EnvelopeStatusPill } from '@/components/EnvelopeStatusPill';
import { Hero } from '@/components/Hero';
import { TestEvidencePill } from '@/components/TestEvidencePill';
import { useAccount } from '@/contexts/account';
import { useFormat, useTexts } from '@/contexts/language';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { SENDER_TEXTS } from '@/lang/sender';

const NO_BREAK_SPACE = '\u00A0';

const DISCS = {
  draft: { icon: 'pencil', tone: 'neutral' },
  in_progress: { icon: 'mail', tone: 'primary' },
  completed: { icon: 'shield-checkmark', tone: 'good' },
  voided: { icon: 'ban', tone: 'bad' },
} as const;

export function EnvelopeHero({ envelope }: { envelope: Envelope | EnvelopeSummary }): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const { sender, you } = useTexts(SENDER_TEXTS);
  const date = useFormat()
    .date(envelope.sentAt ?? envelope.updatedAt)
    .replaceAll(' ', NO_BREAK_SPACE);
  const mine = isCreator(envelope, useAccount());
  const isWhole = 'signatures' in envelope;
  const { done, required } = isWhole ? signingProgress(envelope) : envelope.signed;
  const isTest = isWhole && envelope.signatures.some(signature => signature.testEvidence);
  return (
    <Hero
      {...DISCS[envelope.status]}
      logoUrl={envelope.teamLogoUrl}
      title={envelope.title}
      subtitle={t.sentBy(mine ? you(envelope) : sender(envelope), date)}
    >
      <EnvelopeStatusPill envelope={envelope} raised detail={t.signedCount(done, required)} />
      {isTest && <TestEvidencePill />}
    </Hero>
  );
}
