import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { typography } from '@/theme';
import { Fact } from './Fact';

/** In ems: four groups fit and five do not, so a SHA-256 makes two even lines. */
const LINE_WIDTH = 24;

/** In groups of eight, so that two hashes can be compared by eye. */
export function Hash({ label, value }: { label: string; value: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ maxWidth: LINE_WIDTH * typography.mono.fontSize * fontScale }}>
      <Fact mono label={label} value={value.replace(/.{8}(?=.)/g, '$& ')} />
    </View>
  );
}
