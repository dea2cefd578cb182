import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { routes } from '@/routes';

export function EndedLink(): ReactNode {
  const t = useTexts(INVITATION_TEXTS);
  const router = useRouter();
  return (
    <Screen leading="none">
      <EmptyState icon="unlink" tone="neutral" title={t.ended} message={t.endedHint}>
        <Button
          variant="secondary"
          label={t.myEnvelopes}
          onPress={() => router.dismissTo(routes.inbox)}
        />
      </EmptyState>
    </Screen>
  );
}
