import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/contexts/theme';
import { radius, space } from '@/theme';

interface Props {
  /** What is under way, for screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: { borderRadius: radius.full, backgroundColor: colors.track, overflow: 'hidden' },
  done: { height: space.sm, backgroundColor: colors.fill },
}));
