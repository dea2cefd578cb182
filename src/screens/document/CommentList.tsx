import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { DocumentComment } from '@core/schemas/comment';
import type { EnvelopeDocument } from '@core/schemas/document';
import { useDeleteComment } from '@/api/comments';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Icon } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { COMMENT_TEXTS } from '@/lang/comments';
import { COMMON_TEXTS } from '@/lang/common';
import { useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { CommentRow } from './CommentRow';

interface Props {
  document: EnvelopeDocument;
  query: UseQueryResult<DocumentComment[]>;
  /** Null for the comments of every page. */
  page: number | null;
  mayDelete: boolean;
  onGoTo: (page: number) => void;
}

function NoComments({ query, page }: Pick<Props, 'query' | 'page'>): ReactNode {
  const t = useTexts(COMMENT_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  if (query.isLoading) return <LoadingState />;
  if (query.isLoadingError) {
    const retry = <TextButton label={common.retry} onPress={() => void query.refetch()} />;
    return <ErrorNotice error={query.error} action={retry} />;
  }
  const none = page === null ? t.none : t.noneOnPage;
  return (
    <View style={styles.none}>
      <Icon
        name={query.data ? 'chatbubbles-outline' : 'cloud-offline-outline'}
        size={28}
        tone="neutral"
      />
      <Text variant="detail" tone="neutral" center>
        {query.data ? none : t.notKept}
      </Text>
    </View>
  );
}

export function CommentList({ document, query, page, mayDelete, onGoTo }: Props): ReactNode {
  const t = useTexts(COMMENT_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const account = useAccount();
  const hasOutgoing = useAppSelector(state => document.id in state.outgoingComments);
  const list = useRef<ScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const deletion = useDeleteComment(document);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const comments = (query.data ?? [])
    .filter(comment => page === null || comment.page === page)
    .sort((a, b) => a.page - b.page);
  const newest = comments.reduce<DocumentComment | undefined>(
    (latest, comment) => (latest && latest.createdAt > comment.createdAt ? latest : comment),
    undefined,
  );

  function showNewest(): void {
    const y = newest && tops.current.get(newest.id);
    if (y !== undefined) list.current?.scrollTo({ y, animated: false });
  }

  function measure({ id }: DocumentComment, { nativeEvent }: LayoutChangeEvent): void {
    tops.current.set(id, nativeEvent.layout.y);
    if (id === newest?.id) showNewest();
  }

  function closeSheet(): void {
    setIdToDelete(null);
    deletion.reset();
  }

  return (
    <>
      <ScrollView
        ref={list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        onLayout={showNewest}
        onContentSizeChange={showNewest}
      >
        {comments.length === 0 && !(hasOutgoing && query.data) && (
          <NoComments query={query} page={page} />
        )}
        {comments.map(comment => {
          const isMine = comment.authorId === account.id;
          return (
            <View key={comment.id} onLayout={event => measure(comment, event)}>
              <CommentRow
                comment={comment}
                author={isMine ? t.you : comment.authorName}
                onGoTo={page === null ? onGoTo : undefined}
                onDelete={isMine && mayDelete ? setIdToDelete : undefined}
              />
            </View>
          );
        })}
      </ScrollView>
      <ConfirmSheet
        visible={idToDelete !== null}
        title={t.deleteTitle}
        message={t.deleteHelp}
        confirmLabel={common.delete}
        destructive
        needsConnection
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => idToDelete && deletion.mutate(idToDelete, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  none: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
