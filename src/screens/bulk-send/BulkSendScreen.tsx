import type { ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { useBulkSend } from '@/api/bulk-sends';
import { QueryScreen } from '@/components/QueryScreen';
import { useSheets } from '@/components/use-sheets';
import { DiscardSheet } from './DiscardSheet';
import { SendingProgress } from './SendingProgress';
import { SheetReview } from './SheetReview';
import { StartSheet } from './StartSheet';

type Question =
  { kind: 'start'; batch: BulkSend; skipRepeated?: boolean } | { kind: 'discard'; batch: BulkSend };

export function BulkSendScreen({ id }: { id: string }): ReactNode {
  const query = useBulkSend(id);
  // They outlast the review, which gives way to the progress while they close.
  const sheets = useSheets<Question>();
  const { current } = sheets;

  return (
    <>
      <QueryScreen query={query}>
        {batch => {
          const onDiscard = (): void => sheets.open({ kind: 'discard', batch });
          return batch.status === 'ready' || batch.status === 'has_problems' ? (
            <SheetReview
              key={batch.id}
              batch={batch}
              onSend={skipRepeated => sheets.open({ kind: 'start', batch, skipRepeated })}
              onDiscard={onDiscard}
            />
          ) : (
            <SendingProgress
              batch={batch}
              onRefresh={query.refetch}
              onResume={() => sheets.open({ kind: 'start', batch })}
              onDiscard={onDiscard}
            />
          );
        }}
      </QueryScreen>
      {current?.kind === 'start' && <StartSheet sheet={sheets} {...current} />}
      {current?.kind === 'discard' && <DiscardSheet sheet={sheets} batch={current.batch} />}
    </>
  );
}
