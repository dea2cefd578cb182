import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** For serials and IDs. */
  mono?: boolean;
}

export function Fact({ label, value, mono }: Props): ReactNode {
  return (
    <View>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text selectable variant={mono ? 'mono' : 'strong'}>
        {value}
      </Text>
    </View>
  );
}
