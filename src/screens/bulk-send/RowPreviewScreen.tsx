import type { ReactNode } from 'react';
import { useBulkSend } from '@/api/bulk-sends';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { DocumentsPreview } from '@/features/templates/DocumentsPreview';
import { rowDocuments } from '@/features/templates/pdf-sources';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';

export function RowPreviewScreen({ id, row }: { id: string; row: number }): ReactNode {
  return (
    <Screen title={useTexts(BULK_SEND_TEXTS).row(row)} scroll={false} wide>
      <QueryState query={useBulkSend(id)}>
        {({ documents }) => (
          <DocumentsPreview documents={documents} sourceOf={rowDocuments(id, row)} />
        )}
      </QueryState>
    </Screen>
  );
}
