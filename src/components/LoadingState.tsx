import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTexts } from '@/contexts/language';
import { useColors } from '@/contexts/theme';
import { COMMON_TEXTS } from '@/lang/common';
import { space } from '@/theme';

export function LoadingState(): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const { primary } = useColors();
  return (
    <ActivityIndicator aria-label={t.loading} size="large" color={primary} style={styles.state} />
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1, padding: space.xl } });
