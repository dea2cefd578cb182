import { memo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTexts } from '@/contexts/language';
import { makeStyles, useColors } from '@/contexts/theme';
import { Swipeable, type SwipeableMethods } from '@/device/swipeable';
import { INBOX_TEXTS } from '@/lang/inbox';
import { radius, space, TOUCH_TARGET } from '@/theme';
import { EnvelopeRow, type EnvelopeRowProps } from './EnvelopeRow';

interface Props extends EnvelopeRowProps {
  onDelete: (draft: EnvelopeSummary) => void;
}

/** Only a draft can be deleted: by a swipe, or by its button. */
export const DraftRow = memo(function DraftRow({ onDelete, ...row }: Props): ReactNode {
  const draft = row.envelope;
  const t = useTexts(INBOX_TEXTS);
  const styles = useStyles();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a mouse drag with a click, which must not open the draft.
  const [swiping, setSwiping] = useState(false);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete(draft);
      }}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash" color={colors.onFill} />
        </View>
      )}
    >
      <EnvelopeRow {...row} disabled={swiping} />
      <Touchable
        role="button"
        aria-label={t.deleteDraft(draft.title)}
        onPress={() => onDelete(draft)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name="trash-outline" size={20} tone="neutral" />
      </Touchable>
    </Swipeable>
  );
});

const useStyles = makeStyles(colors => ({
  behind: {
    width: TOUCH_TARGET * 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.badFill,
  },
  button: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { backgroundColor: colors.pressed },
}));
