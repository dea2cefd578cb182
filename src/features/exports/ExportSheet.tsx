import { useState, type ReactNode } from 'react';
import { pathOf } from '@core/api/call';
import { dayOf } from '@core/mexico-city';
import type { EnvelopeQueryInput } from '@core/schemas/inbox';
import { useTexts } from '@/contexts/language';
import { EXPORT_TEXTS } from '@/lang/export';
import { DownloadSheet, type SheetProps } from './DownloadSheet';
import { useDownload } from './use-download';

interface Props extends SheetProps {
  query: EnvelopeQueryInput;
  /** Of the envelopes that were chosen. Without it, the query is a list's. */
  count?: number;
}

/** Exports every envelope that the query selects, as a CSV or a ZIP. */
export function ExportSheet({ query, count, ...sheet }: Props): ReactNode {
  const t = useTexts(EXPORT_TEXTS);
  const download = useDownload();
  const [today] = useState(() => dayOf(new Date()));
  return (
    <DownloadSheet
      {...sheet}
      title={count ? t.exportChosen(count) : t.exportList}
      download={download}
      choices={[
        {
          icon: 'grid-outline',
          title: t.csv,
          hint: t.csvHint,
          path: pathOf('exportIndex', { query }),
          name: `${t.fileStem(today)}.csv`,
        },
        {
          icon: 'archive-outline',
          title: t.zip,
          hint: t.zipHint,
          path: pathOf('exportArchive', { query }),
          name: `${t.fileStem(today)}.zip`,
        },
      ]}
    />
  );
}
