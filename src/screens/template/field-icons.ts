import type { FieldKind } from '@core/schemas/template-field';
import type { IconName } from '@/components/Icon';

export const FIELD_ICONS: Record<FieldKind, IconName> = {
  text: 'text-outline',
  date: 'calendar-outline',
  amount: 'cash-outline',
};
