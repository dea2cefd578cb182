import type { ReactNode } from 'react';
import { OutdatedAppError } from '@/api/fetch-code';
import { hasCode } from '@/api/unreachable-error';
import { useErrorText, useTexts } from '@/contexts/language';
import { reloadApp } from '@/device/app-update';
import { APP_UPDATE_TEXTS } from '@/lang/app-update';
import { COMMON_TEXTS } from '@/lang/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useTexts(COMMON_TEXTS);
  const update = useTexts(APP_UPDATE_TEXTS);
  const errorText = useErrorText();
  if (error instanceof OutdatedAppError) {
    return (
      <EmptyState icon="refresh" title={update.title} message={update.help}>
        <Button label={update.reload} onPress={reloadApp} />
      </EmptyState>
    );
  }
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
