import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { useTexts } from '@/lang/use-texts';

export function NotFoundScreen(): ReactNode {
  const t = useTexts(NAVIGATION_TEXTS);
  const router = useRouter();
  return (
    <Screen leading="none">
      <EmptyState icon="compass" title={t.notFound} message={t.checkTheLink}>
        <Button label={t.goToInbox} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
