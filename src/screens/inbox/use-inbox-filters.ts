import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Sender } from '@core/schemas/inbox';
import type { InboxTab, InboxView } from '@/api/inbox-view';
import { useSettledSearch } from '@/api/use-settled-search';
import { useChooseTeam, useCurrentTeam } from '@/features/teams/use-current-team';
import type { Period } from './periods';

/** What the filter sheet chooses. */
export interface Narrowing {
  period?: Period;
  sender?: Sender;
}

export interface InboxFilters {
  view: InboxView;
  /** Changes with the team that is shown, and with the account's role in it. */
  access: string;
  tab: InboxTab;
  setTab: (tab: InboxTab) => void;
  /** Null while the search field is closed. */
  typed: string | null;
  setTyped: (typed: string | null) => void;
  narrowing: Narrowing;
  narrow: (narrowing: Narrowing) => void;
  leaveBulkSend: () => void;
}

type BulkSendParams = Partial<Record<'bulkSendId' | 'bulkTeamId', string>>;

export function useInboxFilters(): InboxFilters {
  const { bulkSendId, bulkTeamId } = useLocalSearchParams<BulkSendParams>();
  const navigation = useNavigation<{ setParams: (params: BulkSendParams) => void }>();
  const { id: teamId, role } = useCurrentTeam() ?? {};
  const chooseTeam = useEffectEvent(useChooseTeam());
  const [tab, setTab] = useState<InboxTab>('all');
  const [typed, setTyped] = useState<string | null>(null);
  const [narrowing, narrow] = useState<Narrowing>({});
  const q = useSettledSearch(typed);

  // One team's senders are not another's. The new view also starts any selection over.
  const access = `${teamId}:${role}`;
  const [shownAccess, setShownAccess] = useState(access);
  if (access !== shownAccess) {
    setShownAccess(access);
    narrow({ period: narrowing.period });
  }

  // A link to a bulk send shows all of it, whatever was being looked at before.
  const [shownBulkSendId, setShownBulkSendId] = useState(bulkSendId);
  if (bulkSendId !== shownBulkSendId) {
    setShownBulkSendId(bulkSendId);
    if (bulkSendId) {
      setTab('all');
      setTyped(null);
      narrow({});
    }
  }
  useEffect(() => {
    if (bulkSendId) chooseTeam(bulkTeamId || null);
  }, [bulkSendId, bulkTeamId]);

  const view = useMemo(
    (): InboxView => ({
      filter: tab === 'all' ? undefined : tab,
      // What waits for someone is never hidden by the team that they are looking at.
      teamId: (tab !== 'to_act' && teamId) || undefined,
      q: q || undefined,
      ...narrowing.period,
      senderId: narrowing.sender?.id,
      bulkSendId: bulkSendId || undefined,
    }),
    [tab, teamId, q, narrowing, bulkSendId],
  );
  const leaveBulkSend = (): void =>
    navigation.setParams({ bulkSendId: undefined, bulkTeamId: undefined });
  return { view, access, tab, setTab, typed, setTyped, narrowing, narrow, leaveBulkSend };
}
