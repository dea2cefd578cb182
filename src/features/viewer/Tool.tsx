import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/contexts/theme';
import { opacity, radius, TOUCH_TARGET, type Tone } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

/** A plain icon on a card. */
export function Tool({ icon, label, tone, ...control }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={label}
      {...control}
      style={({ pressed }) => [
        styles.tool,
        pressed && styles.pressed,
        control.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={20} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  tool: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
