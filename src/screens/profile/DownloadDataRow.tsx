import type { ReactNode } from 'react';
import { pathOf } from '@core/api/call';
import { ACCOUNT_EXPORT_NAME } from '@core/messages/account';
import { useLocale, useTexts } from '@/contexts/language';
import { DownloadRow } from '@/features/exports/DownloadRow';
import { PROFILE_TEXTS } from '@/lang/profile';

export function DownloadDataRow({ subtitle }: { subtitle?: string }): ReactNode {
  const t = useTexts(PROFILE_TEXTS);
  const locale = useLocale();
  return (
    <DownloadRow
      icon="download-outline"
      title={t.downloadData}
      hint={subtitle ?? t.downloadDataHint}
      path={pathOf('exportAccount', {})}
      name={`${ACCOUNT_EXPORT_NAME[locale]}.zip`}
    />
  );
}
