import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useErrorText, useTexts } from '@/contexts/language';
import { makeStyles, useColors } from '@/contexts/theme';
import { COMMENT_TEXTS } from '@/lang/comments';
import { COMMON_TEXTS } from '@/lang/common';
import { radius, space } from '@/theme';
import type { Outgoing } from './use-outgoing-comment';

/** A comment on its way to the server, or one that could not be confirmed. */
export function OutgoingCommentRow({ comment, error, retry, discard }: Outgoing): ReactNode {
  const t = useTexts(COMMENT_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const errorText = useErrorText();
  const styles = useStyles();
  const colors = useColors();
  const online = useOnline();
  if (!comment) return null;

  return (
    <View style={styles.row}>
      {error ? (
        <Icon name="alert-circle-outline" tone="bad" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      <View style={styles.words}>
        <Text selectable variant="detail" numberOfLines={2}>
          {comment.body}
        </Text>
        <Text aria-live="polite" variant="caption" tone={error ? 'bad' : 'neutral'}>
          {error ? errorText(error) : common.sending}
        </Text>
        {error ? (
          <View style={styles.actions}>
            <TextButton label={common.retry} disabled={!online} onPress={() => retry(comment)} />
            <TextButton label={t.discard} tone="neutral" onPress={() => discard(comment)} />
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.innerCard,
  },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    marginLeft: -space.xs,
    marginBottom: -space.md,
  },
}));
