import { TextButton } from '@/components/TextButton';
import { SCAN_TEXTS } from '@/lang/scan';
import { useTexts } from '@/lang/use-texts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

export function FileInsteadButton(): ReactNode {
  const t = useTexts(SCAN_TEXTS);
  return <TextButton label={t.useFile} onPress={() => router.dismissTo('/verify')} />;
}
