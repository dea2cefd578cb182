import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DocumentComment } from '@core/schemas/comment';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat, useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { COMMENT_TEXTS } from '@/lang/comments';
import { joinWithDots } from '@/lang/texts';
import { opacity, radius, space, TOUCH_TARGET } from '@/theme';

interface Props {
  comment: DocumentComment;
  author: string;
  /** Given where the row is listed away from its page. */
  onGoTo?: (page: number) => void;
  onDelete?: (id: string) => void;
}

export function CommentRow({ comment, author, onGoTo, onDelete }: Props): ReactNode {
  const t = useTexts(COMMENT_TEXTS);
  const format = useFormat();
  const styles = useStyles();
  const content = (
    <>
      <Icon name="chatbubble-ellipses-outline" tone="neutral" />
      <View style={styles.words}>
        <Text selectable={!onGoTo}>{comment.body}</Text>
        <Text variant="caption" tone="neutral">
          {onGoTo && (
            <Text variant="tag" tone="primary">
              {`${t.pageNumber(comment.page)} · `}
            </Text>
          )}
          {joinWithDots(author, format.recent(comment.createdAt))}
        </Text>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onGoTo ? (
        <Touchable
          role="button"
          onPress={() => onGoTo(comment.page)}
          style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {onDelete && (
        <Touchable
          role="button"
          aria-label={t.delete}
          onPress={() => onDelete(comment.id)}
          style={({ pressed }) => [styles.delete, pressed && styles.pressed]}
        >
          <Icon name="trash-outline" size={18} tone="neutral" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.innerCard },
  body: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md },
  words: { flex: 1 },
  delete: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
}));
