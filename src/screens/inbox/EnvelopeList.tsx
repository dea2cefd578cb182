import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Envelope } from '@core/schemas/envelope';
import type { Inbox } from '@/api/inbox';
import { ListEnd } from '@/components/ListEnd';
import { useColumnAboveTabBar } from '@/components/TabScreen';
import { useRefreshControl } from '@/components/use-refresh-control';
import { ExpiryWarning } from '@/features/credential/ExpiryWarning';
import { space } from '@/theme';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { DraftRow } from './DraftRow';
import { EnvelopeRow } from './EnvelopeRow';
import type { Selection } from './use-selection';

interface Props {
  inbox: Inbox;
  envelopes: Envelope[];
  selection: Selection;
  empty: ReactElement;
  onTopReached: () => void;
}

export function EnvelopeList({
  inbox: { pages: query, savedOnly },
  envelopes,
  selection,
  empty,
  onTopReached,
}: Props): ReactNode {
  const column = useColumnAboveTabBar();
  const refreshControl = useRefreshControl(query.refetch);
  const [doomed, setDoomed] = useState<Envelope | null>(null);

  async function loadMore(): Promise<void> {
    if (!query.hasNextPage) return;
    // A refresh that is under way finishes first: cutting it short would leave stale rows.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item }: { item: Envelope }): ReactElement {
    if (item.status === 'draft') return <DraftRow draft={item} onDelete={setDoomed} />;
    const checked = selection.active ? selection.chosenIds.includes(item.id) : undefined;
    return <EnvelopeRow envelope={item} checked={checked} onToggle={selection.toggle} />;
  }

  return (
    <>
      <FlatList
        testID="inbox-list"
        data={envelopes}
        renderItem={renderRow}
        windowSize={7}
        initialNumToRender={8}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.list]}
        refreshControl={refreshControl}
        onStartReached={onTopReached}
        onEndReached={() => query.isFetchNextPageError || loadMore()}
        onEndReachedThreshold={2}
        ListEmptyComponent={empty}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {query.isRefetchError && !savedOnly && (
              <ListEnd error={query.error} onRetry={query.refetch} />
            )}
            <ExpiryWarning />
            {/* Earns the gap below a notice, and takes no room without one. */}
            <View />
          </>
        }
        ListFooterComponent={
          <ListEnd
            loading={query.isFetchingNextPage}
            error={query.isFetchNextPageError && query.error}
            onRetry={loadMore}
          />
        }
      />
      {doomed && <DeleteDraftSheet draft={doomed} onClosed={() => setDoomed(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: space.xs },
  header: { gap: space.md },
});
