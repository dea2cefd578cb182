import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '@core/schemas/inbox';
import { RoundButton } from '@/components/RoundButton';
import { TextField } from '@/components/TextField';
import { useTexts } from '@/contexts/language';
import { INBOX_TEXTS } from '@/lang/inbox';
import { radius, TOUCH_TARGET } from '@/theme';

interface Props {
  typed: string;
  /** Null closes the search. */
  onType: (typed: string | null) => void;
  onMenu: () => void;
}

/** Stands in the title's place. What is found can be filtered, chosen and exported too. */
export function SearchBar({ typed, onType, onMenu }: Props): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  return (
    <>
      <View style={styles.field}>
        <TextField
          role="searchbox"
          label={t.search}
          hideLabel
          placeholder={t.searchBy}
          value={typed}
          onChangeText={onType}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onType(null)}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus={typed === ''}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
      </View>
      {typed !== '' && (
        <RoundButton icon="ellipsis-horizontal" label={t.options} onPress={onMenu} />
      )}
      <RoundButton icon="close" label={t.closeSearch} onPress={() => onType(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: TOUCH_TARGET, paddingVertical: 0, borderRadius: radius.full },
});
