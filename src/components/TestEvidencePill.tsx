import type { ReactNode } from 'react';
import { TEST_EVIDENCE } from '@core/messages/terms';
import { useLocale } from '@/contexts/language';
import { Pill } from './Pill';

export function TestEvidencePill(): ReactNode {
  return <Pill tone="bad" icon="flask" label={TEST_EVIDENCE[useLocale()]} />;
}
