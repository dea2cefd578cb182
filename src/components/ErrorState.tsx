import type { ReactNode } from 'react';
import { hasCode } from '@/api/unreachable-error';
import { useErrorText, useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const errorText = useErrorText();
  if (hasCode(error, 'not_found')) {
    return (
      <EmptyState icon="eye-off" tone="neutral" title={t.notAvailable} message={errorText(error)} />
    );
  }
  return (
    <EmptyState icon="alert-circle" tone="bad" title={t.couldNotLoad} message={errorText(error)}>
      <Button variant="secondary" icon="refresh" label={t.retry} onPress={onRetry} />
    </EmptyState>
  );
}
