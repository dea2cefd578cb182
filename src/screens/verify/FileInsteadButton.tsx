import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { SCAN_TEXTS } from '@/lang/scan';
import { routes } from '@/routes';

export function FileInsteadButton(): ReactNode {
  const t = useTexts(SCAN_TEXTS);
  return <TextButton label={t.useFile} onPress={() => router.dismissTo(routes.verify)} />;
}
