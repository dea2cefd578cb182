import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { opacity, ROW_HEIGHT, space, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | null;
  subtitleTone?: Tone;
  icon?: IconName;
  iconTone?: Tone;
  /** Colours the title and the icon: the row is an action. */
  tone?: Tone;
  /** A state, shown inside the row's own target. */
  status?: ReactNode;
  /** Controls, kept beside the row's target so that each can be reached by itself. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** Makes the row one of several choices. */
  checked?: boolean;
  /** The row opens and closes what follows it. */
  expanded?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Row(props: Props): ReactNode {
  const { title, subtitle, icon, tone, trailing, onPress, checked, expanded, disabled } = props;
  const styles = useStyles();
  const body = [styles.body, Boolean(trailing) && styles.beforeTrailing];

  const content = (
    <>
      {icon && <Icon name={icon} tone={props.iconTone ?? tone ?? 'neutral'} />}
      <View style={styles.words}>
        <Text tone={tone}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone={props.subtitleTone ?? 'neutral'}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {props.status}
      {checked && <Icon name="checkmark" tone="primary" />}
      {expanded !== undefined && (
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} tone="neutral" />
      )}
      {props.chevron && <Icon name="chevron-forward" size={18} tone="neutral" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={checked === undefined ? 'button' : 'radio'}
          aria-checked={checked}
          aria-expanded={expanded}
          aria-label={props.accessibilityLabel}
          disabled={disabled}
          onPress={onPress}
          style={({ pressed }) => [body, pressed && styles.pressed, disabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={body}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + 2,
    // The card clips whatever is drawn outside its rows.
    outlineOffset: -space.xs,
  },
  beforeTrailing: { paddingRight: space.sm },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
