import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { routes } from '@/routes';

export function NotFoundScreen(): ReactNode {
  const t = useTexts(NAVIGATION_TEXTS);
  const router = useRouter();
  return (
    <Screen leading="none">
      <EmptyState icon="compass" title={t.notFound} message={t.checkTheLink}>
        <Button label={t.goToInbox} onPress={() => router.dismissTo(routes.inbox)} />
      </EmptyState>
    </Screen>
  );
}
