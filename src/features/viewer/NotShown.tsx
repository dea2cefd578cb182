import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { OutdatedAppError } from '@/api/fetch-code';
import { useServerReachable } from '@/api/server-reachability';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { useAppOutdated } from './use-app-outdated';

interface Props {
  onShare: () => void;
  onRetry: () => void;
}

/** In place of the pages. In a browser, the viewer itself may be what did not arrive. */
export function NotShown({ onShare, onRetry }: Props): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const { retry } = useTexts(COMMON_TEXTS);
  const help = useServerReachable() ? t.notShownHelp : t.notShownOffline;
  const isOutdated = useAppOutdated(true);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isOutdated ? (
        <ErrorState error={new OutdatedAppError()} onRetry={onRetry} />
      ) : (
        <EmptyState icon="alert-circle" tone="bad" title={t.notShown} message={help}>
          <Button variant="secondary" icon="share-outline" label={t.shareFile} onPress={onShare} />
          <TextButton label={retry} onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
