import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Timeline } from '@/components/Timeline';
import { useTexts } from '@/contexts/language';
import { canRetry, type SigningJob } from '@/features/signing/signing-run';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';
import { useStageSteps } from './use-stage-steps';

interface Props {
  visible: boolean;
  job: SigningJob;
  saveFailed: boolean;
  onRetry: () => void;
  onClose: () => void;
  onClosed: () => void;
}

export function ProgressSheet({ job, saveFailed, onRetry, ...sheet }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { notKept } = useTexts(CREDENTIAL_TEXTS);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const steps = useStageSteps(job);
  const voided = job.stage !== 'done' && job.envelope.status === 'voided';
  const failure = voided ? t.voided : t.notSigned;

  function ending(): { title: string; footer: ReactNode } | null {
    if (job.stage === 'done') {
      return {
        title: t.signed,
        footer: <Button label={t.backToEnvelope} onPress={sheet.onClose} />,
      };
    }
    if (!job.error) return null;
    return {
      title: job.unconfirmed ? t.unconfirmed : failure,
      footer: canRetry(job) ? (
        <Button label={common.retry} disabledReason={offlineReason} onPress={onRetry} />
      ) : (
        <Button variant="secondary" label={common.close} onPress={sheet.onClose} />
      ),
    };
  }

  /** The stages show only where they are known, and are what matters. */
  function body(): ReactNode {
    if (voided) return <ErrorNotice error={job.error} />;
    if (job.unconfirmed && job.error) return <Notice tone="waiting" message={t.outcomeUnknown} />;
    return (
      <Card inner>
        <Timeline steps={steps} />
      </Card>
    );
  }

  const ended = ending();
  return (
    <Sheet
      {...sheet}
      title={t.signing(job.envelope.documents.length)}
      dismissible={ended !== null}
      {...ended}
    >
      <View aria-live="polite">{body()}</View>
      {saveFailed && <Notice tone="waiting" message={notKept} />}
    </Sheet>
  );
}
