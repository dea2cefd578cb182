import type { ReactNode } from 'react';
import { pathOf } from '@core/api/call';
import { useTexts } from '@/contexts/language';
import { DownloadRow } from '@/features/exports/DownloadRow';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';

interface Props {
  templateId: string;
  templateName: string;
}

export function SampleSheetRow({ templateId, templateName }: Props): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  return (
    <DownloadRow
      icon="download-outline"
      title={t.sample}
      hint={t.sampleHint}
      path={pathOf('downloadSampleSheet', { id: templateId })}
      name={`${templateName}.xlsx`}
    />
  );
}
