import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { InboxView } from '@/api/inbox-view';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTexts } from '@/contexts/language';
import { EMPTY_INBOX_HELP, EMPTY_INBOX_TITLES, INBOX_TEXTS } from '@/lang/inbox';
import { routes } from '@/routes';

const ICONS = {
  all: 'mail-open',
  to_act: 'checkmark-done',
  waiting: 'time',
  completed: 'shield-checkmark',
  drafts: 'pencil',
  voided: 'archive',
  team: 'people',
  narrowed: 'options',
  search: 'search',
  not_saved: 'cloud-offline',
} as const;

type Reason = keyof typeof ICONS;

const MAY_HIDE_OTHERS: Reason[] = ['narrowed', 'search', 'not_saved'];

function reasonOf({ filter, teamId, q, ...narrowing }: InboxView): Reason {
  if (q) return 'search';
  if (Object.values(narrowing).some(Boolean)) return 'narrowed';
  return filter ?? (teamId ? 'team' : 'all');
}

interface Props {
  view: InboxView;
  /** This list is not saved to its end, and the server cannot be asked. */
  isUnknown: boolean;
}

export function EmptyInbox({ view, isUnknown }: Props): ReactNode {
  const reason = isUnknown ? 'not_saved' : reasonOf(view);
  const t = useTexts(INBOX_TEXTS);
  const titles = useTexts(EMPTY_INBOX_TITLES);
  const help = useTexts(EMPTY_INBOX_HELP);
  const router = useRouter();
  return (
    <EmptyState icon={ICONS[reason]} title={titles[reason]} message={help[reason]}>
      {!MAY_HIDE_OTHERS.includes(reason) && (
        <Button
          variant={view.filter ? 'secondary' : 'primary'}
          icon="add"
          label={t.createEnvelope}
          onPress={() => router.navigate(routes.newDraft)}
        />
      )}
    </EmptyState>
  );
}
