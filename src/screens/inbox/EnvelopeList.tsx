import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { EnvelopeSummary } from '@core/schemas/summary';
import type { Inbox } from '@/api/inbox';
import { settleDoubts, useSettlingError } from '@/api/inbox-updates';
import { ListEnd } from '@/components/ListEnd';
import { useColumnAboveTabBar } from '@/components/TabScreen';
import { TextButton } from '@/components/TextButton';
import { useRefreshControl } from '@/components/use-refresh-control';
import { useTexts } from '@/contexts/language';
import { useLayout } from '@/contexts/layout';
import { arrowKeysBetween } from '@/device/arrow-keys';
import { ExpiryWarning } from '@/features/credential/ExpiryWarning';
import { SELECTION_TEXTS } from '@/lang/inbox-selection';
import { space } from '@/theme';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { DraftRow } from './DraftRow';
import { EnvelopeRow, ROW_TEST_ID } from './EnvelopeRow';
import type { Selection } from './use-selection';

interface Props {
  inbox: Inbox;
  envelopes: EnvelopeSummary[];
  selection: Selection;
  offersSigning: boolean;
  empty: ReactElement;
  onTopReached: () => void;
}

function CardGap(): ReactNode {
  return <View style={styles.gap} />;
}

export function EnvelopeList({
  inbox: { pages: query, savedOnly },
  envelopes,
  selection,
  offersSigning,
  empty,
  onTopReached,
}: Props): ReactNode {
  const t = useTexts(SELECTION_TEXTS);
  const dense = useLayout() !== 'column';
  const column = useColumnAboveTabBar();
  const refreshControl = useRefreshControl(query.refetch);
  const settlingError = useSettlingError();
  const refreshError = query.isRefetchError ? query.error : settlingError;
  const [draftToDelete, setDraftToDelete] = useState<EnvelopeSummary | null>(null);
  const canSignSeveral =
    offersSigning &&
    !selection.purpose &&
    envelopes.filter(({ myAction }) => myAction === 'sign').length > 1;

  // Rows leave, or are left out of a choice. FlatList asks for more only when its height changes.
  const { hasNextPage, fetchNextPage, fetchStatus, isError } = query;
  const screenful = dense ? 14 : 8;
  const runsDry = envelopes.length < screenful && hasNextPage && fetchStatus === 'idle' && !isError;
  const pageCount = query.data?.pages.length;
  useEffect(() => {
    if (runsDry) void fetchNextPage({ cancelRefetch: false });
  }, [runsDry, pageCount, fetchNextPage]);

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // A refresh that is under way finishes first: cutting it short would leave stale rows.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  function renderRow({ item, index }: { item: EnvelopeSummary; index: number }): ReactElement {
    const row = {
      envelope: item,
      dense,
      isFirst: index === 0,
      isLast: index === envelopes.length - 1,
    };
    if (selection.purpose) {
      return <EnvelopeRow {...row} checked={selection.has(item.id)} onToggle={selection.toggle} />;
    }
    if (item.status === 'draft') return <DraftRow {...row} onDelete={setDraftToDelete} />;
    return <EnvelopeRow {...row} />;
  }

  return (
    <View style={styles.frame} {...arrowKeysBetween(ROW_TEST_ID)}>
      <FlatList
        testID="inbox-list"
        data={envelopes}
        renderItem={renderRow}
        windowSize={7}
        initialNumToRender={screenful}
        ItemSeparatorComponent={dense ? undefined : CardGap}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, styles.list]}
        refreshControl={refreshControl}
        onStartReached={onTopReached}
        onEndReached={() => query.isFetchNextPageError || loadMore()}
        onEndReachedThreshold={2}
        ListEmptyComponent={hasNextPage && !savedOnly ? null : empty}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {refreshError && !savedOnly && (
              <ListEnd
                error={refreshError}
                onRetry={query.isRefetchError ? query.refetch : settleDoubts}
              />
            )}
            <ExpiryWarning />
            {/* Earns the gap below a notice, and takes no room while it is empty. */}
            <View style={styles.offer}>
              {canSignSeveral && (
                <TextButton
                  icon="checkmark-done"
                  label={t.signSeveral}
                  onPress={() => selection.start('sign')}
                />
              )}
            </View>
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
      {draftToDelete && (
        <DeleteDraftSheet draft={draftToDelete} onClosed={() => setDraftToDelete(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  list: { flexGrow: 1, paddingTop: space.xs },
  header: { gap: space.md },
  offer: { alignItems: 'flex-start' },
  gap: { height: space.sm },
});
