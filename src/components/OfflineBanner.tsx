import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/use-online';
import { COMMON_TEXTS } from '@/lang/common';
import { useTexts } from '@/lang/use-texts';
import { space } from '@/theme';
import { Pill } from './Pill';

export function OfflineBanner(): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Pill tone="waiting" icon="cloud-offline" label={t.offlineBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', paddingHorizontal: space.sm, paddingTop: space.sm },
});
