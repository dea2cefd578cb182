import type { ReactNode } from 'react';
import { useErrorText, useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const errorText = useErrorText();
  return (
    <EmptyState icon="alert-circle" tone="bad" title={t.couldNotLoad} message={errorText(error)}>
      <Button variant="secondary" icon="refresh" label={t.retry} onPress={onRetry} />
    </EmptyState>
  );
}
