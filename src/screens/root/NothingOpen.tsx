import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '@/components/Disc';
import { Text } from '@/components/Text';
import { useTexts } from '@/contexts/language';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { space } from '@/theme';

export function NothingOpen(): ReactNode {
  const t = useTexts(NAVIGATION_TEXTS);
  return (
    <View style={styles.pane}>
      <Disc icon="documents-outline" tone="neutral" />
      <Text variant="detail" tone="neutral" center>
        {t.opensHere}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
