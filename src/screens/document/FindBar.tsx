import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Findings } from '@viewer/protocol';
import { layout } from '@/components/Frame';
import { RoundButton } from '@/components/RoundButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useTexts } from '@/contexts/language';
import type { Viewer } from '@/features/viewer/use-viewer';
import { FIND_TEXTS } from '@/lang/find';
import { joinWithDots, type InOneLanguage } from '@/lang/texts';
import { space } from '@/theme';

const MAX_QUERY_LENGTH = 200;

function summaryOf(
  findings: Findings,
  pageCount: number,
  t: InOneLanguage<typeof FIND_TEXTS>,
): string {
  const { current, total, pagesWithoutText, isComplete } = findings;
  if (!isComplete) return joinWithDots(total > 0 && t.match(current, total), t.searching);
  if (pagesWithoutText === pageCount) return t.noText;
  return joinWithDots(
    total > 0 ? t.match(current, total) : t.noMatch,
    pagesWithoutText > 0 && t.pagesWithoutText(pagesWithoutText),
  );
}

export function FindBar({ viewer, pageCount }: { viewer: Viewer; pageCount: number }): ReactNode {
  const t = useTexts(FIND_TEXTS);
  const [query, setQuery] = useState('');
  const findings = viewer.findings?.query === query ? viewer.findings : null;
  const step = (by: 1 | -1): void => viewer.send({ type: 'step-match', by });
  const find = useEffectEvent((words: string) => viewer.send({ type: 'find', query: words }));

  useEffect(() => find(query), [query]);
  useEffect(() => () => find(''), []);

  return (
    <View style={[layout.column, styles.bar]}>
      <Text role="status" aria-live="polite" variant="caption" tone="neutral">
        {findings ? summaryOf(findings, pageCount, t) : query.trim() ? t.searching : t.hint}
      </Text>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t.field}
            hideLabel
            placeholder={t.field}
            value={query}
            onChangeText={setQuery}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            blurOnSubmit={false}
            onSubmitEditing={() => step(1)}
          />
        </View>
        <RoundButton
          icon="chevron-up"
          label={t.previous}
          repeatable
          disabled={!findings?.total}
          onPress={() => step(-1)}
        />
        <RoundButton
          icon="chevron-down"
          label={t.next}
          repeatable
          disabled={!findings?.total}
          onPress={() => step(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
});
