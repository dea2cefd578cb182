import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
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
  search: 'search',
  not_saved: 'cloud-offline',
} as const;

export function EmptyInbox({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const titles = useTexts(EMPTY_INBOX_TITLES);
  const help = useTexts(EMPTY_INBOX_HELP);
  const router = useRouter();
  return (
    <EmptyState icon={ICONS[reason]} title={titles[reason]} message={help[reason]}>
      {reason !== 'search' && reason !== 'not_saved' && (
        <Button
          variant={reason === 'all' ? 'primary' : 'secondary'}
          icon="add"
          label={t.createEnvelope}
          onPress={() => router.navigate(routes.newDraft)}
        />
      )}
    </EmptyState>
  );
}
