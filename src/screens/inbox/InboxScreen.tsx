import type { ReactNode } from 'react';
import { trimAndRefreshInbox, useInbox } from '@/api/inbox';
import { QueryState } from '@/components/QueryState';
import { TabScreen } from '@/components/TabScreen';
import { useSheets } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { useLayout } from '@/contexts/layout';
import { useSystemBack } from '@/device/use-system-back';
import { DropToSend } from '@/features/files/DropToSend';
import { TeamSwitch } from '@/features/teams/TeamSwitch';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { ActiveFilters } from './ActiveFilters';
import { EmptyInbox } from './EmptyInbox';
import { EnvelopeList } from './EnvelopeList';
import { FilterBar } from './FilterBar';
import { InboxButtons } from './InboxButtons';
import { InboxSheets, sheetFor, type InboxSheet } from './InboxSheets';
import { SearchBar } from './SearchBar';
import { SelectionBar } from './SelectionBar';
import { SelectionFooter } from './SelectionFooter';
import { useInboxFilters } from './use-inbox-filters';
import { useInboxTools } from './use-inbox-tools';
import { useSelection } from './use-selection';

export function InboxScreen(): ReactNode {
  const titles = useTexts(NAVIGATION_TEXTS);
  const filters = useInboxFilters();
  const { view, tab, typed, setTyped } = filters;
  const inbox = useInbox(useAccount(), view);
  const selection = useSelection(view);
  const sheets = useSheets<InboxSheet>();
  const tools = useInboxTools({
    filter: () => sheets.open({ kind: 'filter' }),
    select: () => selection.start('chase'),
    export: () => sheets.open({ kind: 'export', query: view }),
  });
  const hasRail = useLayout() === 'rail';
  const isChoosing = selection.purpose !== null;
  const isSearching = typed !== null;
  const isReadWhole = inbox.pages.data && !inbox.pages.hasNextPage;
  const openMenu = (): void => sheets.open({ kind: 'menu' });
  useSystemBack(isChoosing ? selection.end : isSearching && (() => setTyped(null)));

  function header(): ReactNode {
    if (isChoosing) return <SelectionBar selection={selection} />;
    if (isSearching) return <SearchBar typed={typed} onType={setTyped} onMenu={openMenu} />;
    return <InboxButtons tools={tools} onSearch={() => setTyped('')} onMenu={openMenu} />;
  }

  return (
    <TabScreen title={titles.inbox} hideTitle={isChoosing || isSearching} actions={header()}>
      {!hasRail && !isChoosing && <TeamSwitch />}
      <FilterBar tab={tab} toActCount={inbox.toActCount} onChange={filters.setTab} />
      <ActiveFilters filters={filters} showsSearch={isChoosing} />
      <QueryState query={{ ...inbox.pages, data: inbox.envelopes }}>
        {envelopes => (
          <EnvelopeList
            key={JSON.stringify(view)}
            inbox={inbox}
            envelopes={envelopes.filter(selection.takes)}
            selection={selection}
            offersSigning={tab === 'to_act'}
            empty={<EmptyInbox view={view} isUnknown={inbox.savedOnly && !isReadWhole} />}
            onTopReached={() => isChoosing || trimAndRefreshInbox(view)}
          />
        )}
      </QueryState>
      {isChoosing && (
        <SelectionFooter
          selection={selection}
          onAct={action => sheets.open(sheetFor(action, selection, view))}
        />
      )}
      <InboxSheets
        sheets={sheets}
        filters={filters}
        selection={selection}
        menu={isSearching ? [...tools.inHeader, ...tools.inMenu] : tools.inMenu}
      />
      <DropToSend />
    </TabScreen>
  );
}
