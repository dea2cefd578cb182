import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/api/use-online';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { SELECTION_TEXTS } from '@/lang/inbox-selection';
import type { Selection } from './use-selection';

/** Stands in the title's place while envelopes are being chosen. */
export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const t = useTexts(SELECTION_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const online = useOnline();
  const { purpose, reach, chosen } = selection;
  const canTakeMore = reach === 'some' || reach === 'failed';
  return (
    <>
      <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.3} style={styles.count}>
        {t.chosen(chosen.length)}
      </Text>
      <TextButton
        label={canTakeMore ? t.selectAll : t.selectNone}
        disabled={canTakeMore && !online}
        onPress={() => (canTakeMore ? selection.chooseAll() : purpose && selection.start(purpose))}
      />
      <RoundButton icon="close" label={common.cancel} onPress={selection.end} />
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
