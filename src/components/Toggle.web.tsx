import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { opacity, radius, TOUCH_TARGET } from '@/theme';
import type { ToggleProps } from './Toggle';
import { Touchable } from './Touchable';

/** Drawn here, because the web's stock switch is too small for a thumb. */
export function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.full },
  pressed: { opacity: opacity.pressed },
  track: { width: 51, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: { width: 27, height: 27, borderRadius: radius.full, backgroundColor: colors.onFill },
}));
