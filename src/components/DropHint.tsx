import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { useLayout } from '@/contexts/layout';
import { FORM_FACTOR } from '@/device/form-factor';
import { COMMON_TEXTS } from '@/lang/common';
import { Text } from './Text';

/** Below a button that picks files, where they can be dragged in too. */
export function DropHint(): ReactNode {
  const { orDrop } = useTexts(COMMON_TEXTS);
  if (useLayout() === 'column' || FORM_FACTOR !== 'desk') return null;
  return (
    <Text variant="caption" tone="neutral" center>
      {orDrop}
    </Text>
  );
}
