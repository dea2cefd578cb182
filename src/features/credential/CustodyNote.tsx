import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components/Notice';
import { useTexts } from '@/contexts/language';
import { CREDENTIAL_TEXTS } from '@/lang/credential';

export function CustodyNote(): ReactNode {
  const t = useTexts(CREDENTIAL_TEXTS);
  const message = Platform.OS === 'web' ? t.keptInTab : t.keptOnPhone;
  return <Notice tone="primary" icon="lock-closed" message={message} />;
}
