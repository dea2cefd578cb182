import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '@core/limits';
import { trimAndRefreshInbox, useInbox, type InboxTab } from '@/api/inbox';
import { layout } from '@/components/Frame';
import { QueryState } from '@/components/QueryState';
import { RoundButton } from '@/components/RoundButton';
import { TabScreen } from '@/components/TabScreen';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { useSystemBack } from '@/device/use-system-back';
import { INBOX_TEXTS } from '@/lang/inbox';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { routes } from '@/routes';
import { space } from '@/theme';
import { EmptyInbox } from './EmptyInbox';
import { EnvelopeList } from './EnvelopeList';
import { FilterBar } from './FilterBar';
import { SelectionBar } from './SelectionBar';
import { SelectionFooter } from './SelectionFooter';
import { useSearch } from './use-search';
import { useSelection } from './use-selection';

export function InboxScreen(): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const titles = useTexts(NAVIGATION_TEXTS);
  const router = useRouter();
  const [tab, setTab] = useState<InboxTab>('all');
  const { typed, setTyped, searchTerm } = useSearch();
  const inbox = useInbox(useAccount(), tab, searchTerm);
  const selection = useSelection(inbox);
  const asked = searchTerm ? 'search' : tab;
  const closeSearch = (): void => setTyped(null);
  useSystemBack(selection.active ? selection.end : typed !== null && closeSearch);

  return (
    <TabScreen
      title={titles.inbox}
      actions={
        <>
          {typed === null ? (
            <RoundButton icon="search" label={t.search} onPress={() => setTyped('')} />
          ) : (
            <RoundButton icon="close" label={t.closeSearch} onPress={closeSearch} />
          )}
          <RoundButton
            icon="qr-code-outline"
            label={t.verify}
            onPress={() => router.navigate(routes.verify)}
          />
          <RoundButton
            variant="primary"
            icon="add"
            label={t.newEnvelope}
            onPress={() => router.navigate(routes.newDraft)}
          />
        </>
      }
    >
      {typed !== null && (
        <View style={[layout.column, styles.search]}>
          <TextField
            role="searchbox"
            label={t.search}
            hideLabel
            placeholder={t.searchBy}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_TITLE_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      )}
      <FilterBar
        tab={tab}
        toActCount={inbox.toActCount}
        onChange={next => {
          selection.end();
          setTab(next);
        }}
      />
      {tab === 'to_act' && <SelectionBar selection={selection} />}
      <QueryState query={{ ...inbox.pages, data: inbox.envelopes }}>
        {envelopes => (
          <EnvelopeList
            key={`${tab} ${searchTerm}`}
            inbox={inbox}
            envelopes={selection.active ? selection.signable : envelopes}
            selection={selection}
            empty={
              <EmptyInbox reason={inbox.savedOnly && !inbox.pages.data ? 'not_saved' : asked} />
            }
            onTopReached={() => selection.active || trimAndRefreshInbox(tab, searchTerm)}
          />
        )}
      </QueryState>
      {selection.active && <SelectionFooter selection={selection} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: space.sm } });
