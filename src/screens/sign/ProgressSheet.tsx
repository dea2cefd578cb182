import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UnreachableError } from '@/api/unreachable-error';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Timeline } from '@/components/Timeline';
import { useTexts } from '@/contexts/language';
import { canRetry, type JobProgress } from '@/features/signing/signing-run';
import { COMMON_TEXTS } from '@/lang/common';
import { SIGN_TEXTS } from '@/lang/sign';
import { useStageSteps } from './use-stage-steps';

interface Props {
  visible: boolean;
  job: JobProgress;
  onRetry: () => void;
  onClose: () => void;
  onClosed: () => void;
}

export function ProgressSheet({ job, onRetry, ...sheet }: Props): ReactNode {
  const t = useTexts(SIGN_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const offlineReason = useOnline() ? null : common.needsConnection;
  const steps = useStageSteps(job);

  function ending(): { title: string; footer: ReactNode } | null {
    if (job.stage === 'done') {
      return {
        title: t.signed,
        footer: <Button label={t.backToEnvelope} onPress={sheet.onClose} />,
      };
    }
    if (!job.error) return null;
    return {
      // With no answer, the server may have recorded the signature all the same.
      title: job.error instanceof UnreachableError ? t.unconfirmed : t.notSigned,
      footer: canRetry(job) ? (
        <Button label={common.retry} disabledReason={offlineReason} onPress={onRetry} />
      ) : (
        <Button variant="secondary" label={common.close} onPress={sheet.onClose} />
      ),
    };
  }

  const ended = ending();
  return (
    <Sheet
      {...sheet}
      title={t.signing(job.envelope.documents.length)}
      dismissible={ended !== null}
      {...ended}
    >
      <View aria-live="polite">
        <Card inner>
          <Timeline steps={steps} />
        </Card>
      </View>
    </Sheet>
  );
}
