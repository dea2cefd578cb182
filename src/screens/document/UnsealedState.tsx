import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTexts } from '@/contexts/language';
import { DOCUMENT_TEXTS } from '@/lang/document';

export function UnsealedState({ isPreparing }: { isPreparing: boolean }): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  return (
    <EmptyState
      icon={isPreparing ? 'hourglass-outline' : 'document-outline'}
      title={isPreparing ? t.preparingTitle : t.noSignedCopyTitle}
      message={isPreparing ? t.preparingHelp : t.noSignedCopyHelp}
    >
      <Button
        label={t.viewOriginal}
        variant="secondary"
        onPress={() => router.setParams({ copy: 'original' })}
      />
    </EmptyState>
  );
}
