import { memo, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import { useErrorText, useLocale, useTexts } from '@/contexts/language';
import type { SigningJob } from '@/features/signing/signing-run';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { SIGN_TEXTS } from '@/lang/sign';
import { joinWithDots } from '@/lang/texts';
import type { BatchEntry } from './use-batch';

type Outcome = Pick<TimelineStep, 'state' | 'detail'>;

function OutcomeRow(step: Outcome & { title: string }): ReactNode {
  return (
    <Card>
      <Timeline steps={[{ key: step.title, ...step }]} />
    </Card>
  );
}

interface Props {
  job: SigningJob;
  running: boolean;
}

export const JobRow = memo(function JobRow({ job, running }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const errorText = useErrorText();
  const { envelope, stage, error, unconfirmed } = job;

  function outcome(): Outcome {
    if (stage === 'done') return { state: 'done', detail: t.signed };
    if (!error && stage !== 'queued') return { state: 'working', detail: t[stage] };
    if (unconfirmed) return { state: 'unknown', detail: t.unconfirmed };
    if (error) return { state: 'failed', detail: errorText(error) };
    return { state: 'pending', detail: running ? t.queued : t.notSigned };
  }

  return <OutcomeRow title={envelope.title} {...outcome()} />;
});

export function LeftOutRow({ envelope, obstacle, alreadySigned }: BatchEntry): ReactNode {
  const t = useTexts(BATCH_SIGN_TEXTS);
  const locale = useLocale();
  return (
    <OutcomeRow
      title={envelope?.title ?? t.unknownEnvelope}
      state={alreadySigned ? 'done' : 'pending'}
      detail={joinWithDots(!alreadySigned && t.wasLeftOut, obstacle?.reason[locale])}
    />
  );
}
