import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/Frame';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import { space } from '@/theme';
import { MAX_BATCH, type Selection } from './use-selection';

export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { active, signable, chosenIds, chooseAll, chooseNone, end } = selection;
  const allChosen = chosenIds.length === Math.min(signable.length, MAX_BATCH);

  if (!active && signable.length < 2) return null;
  return (
    <View style={[layout.column, styles.bar]}>
      {active ? (
        <>
          <TextButton
            label={allChosen ? t.selectNone : t.selectAll}
            onPress={allChosen ? chooseNone : chooseAll}
          />
          <TextButton label={common.cancel} onPress={end} />
        </>
      ) : (
        <TextButton icon="checkmark-done" label={t.signSeveral} onPress={chooseNone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -space.xs },
});
