import { memo, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Timeline, type TimelineStep } from '@/components/Timeline';
import { useErrorText, useTexts } from '@/contexts/language';
import type { JobProgress } from '@/features/signing/signing-run';
import { SIGN_TEXTS } from '@/lang/sign';

interface Props {
  job: JobProgress;
  running: boolean;
}

export const JobRow = memo(function JobRow({ job, running }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const errorText = useErrorText();
  const { envelope, stage, error } = job;

  function standing(): Pick<TimelineStep, 'state' | 'detail'> {
    if (error) return { state: 'failed', detail: errorText(error) };
    if (stage === 'done') return { state: 'done', detail: t.signed };
    if (stage === 'queued') return { state: 'pending', detail: running ? t.queued : t.notSigned };
    return { state: 'working', detail: t[stage] };
  }

  return (
    <Card>
      <Timeline steps={[{ key: envelope.id, title: envelope.title, ...standing() }]} />
    </Card>
  );
});
