import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '@/theme';

/** Lies below the pages, so that it covers none. */
export function ViewerFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaView edges={['bottom']} style={styles.footer}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.sm, paddingBottom: space.md } });
