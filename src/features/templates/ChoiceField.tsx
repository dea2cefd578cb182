import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chips } from '@/components/Chips';
import type { ChoiceProps } from '@/components/ChoiceOptions';
import { Text } from '@/components/Text';
import { space } from '@/theme';

/** Chips under a label like a text field's. */
export function ChoiceField<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="caption" tone="neutral">
        {props.label}
      </Text>
      <Chips {...props} />
    </View>
  );
}
