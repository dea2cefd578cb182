import type { ReactNode } from 'react';
import { pathOf } from '@core/api/call';
import type { Envelope } from '@core/schemas/envelope';
import { useTexts } from '@/contexts/language';
import { safeFileName } from '@/device/file-name';
import { EXPORT_TEXTS } from '@/lang/export';
import { DownloadRow } from './DownloadRow';

export function DownloadAllRow({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(EXPORT_TEXTS);
  const { id, teamId, title } = envelope;
  return (
    <DownloadRow
      icon="download-outline"
      title={t.downloadAll}
      hint={t.downloadAllHint}
      path={pathOf('exportArchive', { query: { ids: id, teamId } })}
      name={safeFileName(`${title}.zip`)}
    />
  );
}
