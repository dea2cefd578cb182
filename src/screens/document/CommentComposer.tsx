import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { validationIn } from '@core/messages/fields';
import { NewComment } from '@core/schemas/comment';
import type { EnvelopeDocument } from '@core/schemas/document';
import { useOnline } from '@/api/use-online';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TextField } from '@/components/TextField';
import { useLocale, useTexts } from '@/contexts/language';
import { COMMENT_TEXTS } from '@/lang/comments';
import { draftChanged } from '@/store/comment-drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { space, TOUCH_TARGET } from '@/theme';
import { OutgoingCommentRow } from './OutgoingCommentRow';
import { useOutgoingComment } from './use-outgoing-comment';

interface Props {
  document: EnvelopeDocument;
  page: number;
  onGoTo: (page: number) => void;
}

/** A draft keeps the page on which it was begun, however far its writer then scrolls. */
export function CommentComposer({ document, page, onGoTo }: Props): ReactNode {
  const t = useTexts(COMMENT_TEXTS);
  const outgoing = useOutgoingComment(document.id);
  const online = useOnline();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.commentDrafts[document.id]) ?? { page, body: '' };
  const parsed = v.safeParse(NewComment, draft, validationIn(useLocale()));
  const isBlank = draft.body.trim() === '';

  function change(changes: Partial<NewComment>): void {
    dispatch(draftChanged({ documentId: document.id, ...draft, ...changes }));
  }

  function post(comment: NewComment): void {
    outgoing.post({ ...comment, envelopeId: document.envelopeId });
    if (comment.page !== page) onGoTo(comment.page);
  }

  const validationError = isBlank ? undefined : parsed.issues?.[0].message;

  return (
    <View>
      <OutgoingCommentRow {...outgoing} />
      {draft.page !== page && (
        <View style={styles.otherPage}>
          <Text variant="caption" tone="neutral" style={styles.fill}>
            {t.draftPage(draft.page)}
          </Text>
          <TextButton label={t.moveDraft(page)} onPress={() => change({ page })} />
        </View>
      )}
      <View style={styles.composer}>
        <View style={styles.fill}>
          <TextField
            label={t.add}
            hideLabel
            placeholder={t.add}
            multiline
            value={draft.body}
            onChangeText={body => change({ body })}
            error={validationError}
            hint={online ? null : t.keptAsDraft}
            style={styles.input}
          />
        </View>
        <View style={styles.post}>
          <RoundButton
            icon="arrow-up"
            variant="primary"
            label={t.post}
            disabled={!online || !parsed.success || outgoing.comment !== undefined}
            onPress={() => parsed.success && post(parsed.output)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  otherPage: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.md,
    paddingLeft: space.xs,
  },
  composer: { flexDirection: 'row', gap: space.sm },
  input: {
    minHeight: TOUCH_TARGET + space.xs,
    maxHeight: TOUCH_TARGET * 2,
    // A browser's field grows with its text, as a phone's does, only when told to.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  post: { paddingTop: space.xs / 2 },
});
