import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useOpenBeside } from '@/contexts/open-beside';
import { makeStyles } from '@/contexts/theme';
import { routes } from '@/routes';
import { radius, space, tint } from '@/theme';
import { CardSummary } from './CardSummary';
import { DenseSummary } from './DenseSummary';

export const ROW_TEST_ID = 'inbox-row';

export interface EnvelopeRowProps {
  envelope: EnvelopeSummary;
  /** One of the rows of a single card, rather than a card of its own. */
  dense: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** Given while envelopes are being chosen: a tap then toggles the row instead of opening it. */
  checked?: boolean;
  onToggle?: (envelope: EnvelopeSummary) => void;
  disabled?: boolean;
}

export const EnvelopeRow = memo(function EnvelopeRow(props: EnvelopeRowProps): ReactNode {
  const { envelope, dense, isFirst, isLast, checked, onToggle, disabled } = props;
  const styles = useStyles();
  const { openId, open } = useOpenBeside();
  const isOpen = envelope.id === openId;
  const routeTo = envelope.status === 'draft' ? routes.draft : routes.envelope;
  const choosing = checked !== undefined;

  return (
    <Touchable
      testID={ROW_TEST_ID}
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={checked}
      aria-current={isOpen || undefined}
      disabled={disabled}
      onPress={() => (choosing ? onToggle?.(envelope) : open(routeTo(envelope.id)))}
      style={({ pressed }) => [
        styles.ground,
        (!dense || isFirst) && styles.top,
        !dense || isLast ? styles.bottom : styles.ruled,
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.row,
          dense ? styles.dense : styles.card,
          !dense && checked && styles.ringed,
          dense && (checked ?? isOpen) && styles.marked,
        ]}
      >
        {choosing && (
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            tone={checked ? 'primary' : 'neutral'}
          />
        )}
        {dense ? <DenseSummary envelope={envelope} /> : <CardSummary envelope={envelope} />}
        {isOpen && !choosing && <View style={styles.openMark} />}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  ground: { overflow: 'hidden', backgroundColor: colors.card, outlineOffset: -2 },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  pressed: { backgroundColor: colors.pressed },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  card: {
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.md - 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  ringed: { borderColor: colors.primary },
  dense: { paddingHorizontal: space.lg, paddingVertical: space.sm - 2 },
  marked: { backgroundColor: tint(colors.primary) },
  openMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
}));
