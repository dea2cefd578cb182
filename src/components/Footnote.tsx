import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { space } from '@/theme';

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" tone="neutral" style={{ paddingHorizontal: space.lg }}>
      {children}
    </Text>
  );
}
