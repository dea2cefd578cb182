import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';

/** The last button is the main one and takes the spare room. They stack when they don't fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {Children.map(buttons, (button, index) => (
        <View style={index === buttons.length - 1 ? styles.main : styles.other}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.md },
  other: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 100, maxWidth: '100%' },
});
