import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnvelopeStatus } from '@core/schemas/envelope';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { COMMENT_TEXTS } from '@/lang/comments';
import { draftChanged } from '@/store/comment-drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { space } from '@/theme';
import { OutgoingCommentRow } from './OutgoingCommentRow';
import { useOutgoingComment } from './use-outgoing-comment';

interface Props {
  documentId: string;
  status: EnvelopeStatus;
}

/** Says why there is no field, and shows a draft that the envelope's end overtook. */
export function ClosedComments({ documentId, status }: Props): ReactNode {
  const t = useTexts(COMMENT_TEXTS);
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.commentDrafts[documentId]);
  const outgoing = useOutgoingComment(documentId);
  const hasEnded = status === 'completed' || status === 'voided';

  return (
    <View style={styles.closed}>
      <OutgoingCommentRow {...outgoing} />
      {draft && (
        <View style={styles.draft}>
          <View style={styles.words}>
            <Text variant="caption" tone="neutral">
              {t.unposted}
            </Text>
            <Text selectable variant="detail" numberOfLines={4}>
              {draft.body}
            </Text>
          </View>
          <TextButton
            label={t.discard}
            tone="bad"
            onPress={() => dispatch(draftChanged({ ...draft, documentId, body: '' }))}
          />
        </View>
      )}
      <Notice
        tone="neutral"
        icon={hasEnded ? 'lock-closed-outline' : 'eye-outline'}
        message={hasEnded ? t[status] : t.observerReadsOnly}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  closed: { gap: space.md },
  draft: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.xs },
  words: { flex: 1 },
});
