import type { ReactNode } from 'react';
import type { DownloadRequest } from '@/api/download';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useFormat, useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { EXPORT_TEXTS } from '@/lang/export';
import { DownloadMeter } from './DownloadMeter';
import type { Download } from './use-download';

export interface DownloadChoice extends DownloadRequest {
  icon: IconName;
  title: string;
  hint: string;
}

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  onClosed?: () => void;
}

interface Props extends SheetProps {
  title: string;
  choices: DownloadChoice[];
  download: Download;
}

/** Offers files, shows one's progress, and hands it to the share sheet or the browser's downloads. */
export function DownloadSheet({ choices, download, ...sheet }: Props): ReactNode {
  const t = useTexts(EXPORT_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const format = useFormat();
  const online = useOnline();
  const { state } = download;

  function footer(): ReactNode {
    if (state.step === 'downloading') {
      return <Button variant="secondary" label={common.cancel} onPress={download.reset} />;
    }
    if (state.step === 'ready') {
      return (
        <>
          <ErrorNotice error={state.error} />
          <Button
            variant="secondary"
            label={t.save}
            onPress={() => download.handOver(state.file)}
          />
          <Button label={common.done} onPress={sheet.onClose} />
        </>
      );
    }
    if (online && !state.error) return null;
    return (
      <>
        <ErrorNotice error={state.error} />
        {!online && <Notice tone="waiting" icon="cloud-offline" message={common.needsConnection} />}
      </>
    );
  }

  return (
    <Sheet
      {...sheet}
      footer={footer()}
      dismissible={state.step !== 'downloading'}
      onClosed={() => {
        download.reset();
        sheet.onClosed?.();
      }}
    >
      {state.step === 'choosing' && (
        <Card inner>
          {choices.map(choice => (
            <Row
              key={choice.path}
              icon={choice.icon}
              tone="primary"
              title={choice.title}
              subtitle={choice.hint}
              disabled={!online}
              onPress={() => download.start(choice)}
            />
          ))}
        </Card>
      )}
      {state.step === 'downloading' && <DownloadMeter progress={state.progress} />}
      {state.step === 'ready' && (
        <>
          <Notice tone="good" message={t.ready} />
          <Card inner>
            <Row
              icon="document-outline"
              title={state.file.name}
              subtitle={format.size(state.file.size)}
            />
          </Card>
          {state.progress?.totalFiles === 1 && state.progress.files === 1 && (
            <Notice tone="waiting" message={t.onlyIndex} />
          )}
        </>
      )}
    </Sheet>
  );
}
