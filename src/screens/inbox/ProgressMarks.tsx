import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '@core/rules/turn';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { makeStyles } from '@/contexts/theme';
import { ROW_TEXTS } from '@/lang/inbox-row';
import { radius, space } from '@/theme';

const MAX_MARKS = 5;

/** A mark for each signatory or, where they are many, one bar. */
export function ProgressMarks({ done, required }: Progress): ReactNode {
  const t = useTexts(ROW_TEXTS);
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      {required > MAX_MARKS ? (
        <View style={[styles.mark, styles.bar]}>
          <View style={[styles.mark, styles.done, { width: `${(100 * done) / required}%` }]} />
        </View>
      ) : (
        Array.from({ length: required }, (_, index) => (
          <View key={index} style={[styles.mark, index < done && styles.done]} />
        ))
      )}
      <Text variant="caption" tone="neutral" style={styles.count}>
        {t.progress(done, required)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  mark: { width: 15, height: 5, borderRadius: radius.full, backgroundColor: colors.hairline },
  bar: { width: space.xxl * 2 },
  done: { backgroundColor: colors.good },
  count: { marginLeft: space.xs },
}));
