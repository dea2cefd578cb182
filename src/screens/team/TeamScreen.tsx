import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { useTeamList } from '@/api/teams';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { TEAM_TEXTS } from '@/lang/team';
import { Invitation } from './Invitation';
import { TeamSettings } from './TeamSettings';

/** An invitation's mail links here too. */
export function TeamScreen(): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { email } = useAccount();
  const { data, error, fetchStatus, isFetchedAfterMount, refetch } = useTeamList();

  const team = data?.items.find(each => each.id === id);
  if (team) return <TeamSettings team={team} />;
  const invitation = data?.invitations.find(({ teamId }) => teamId === id);
  if (invitation) return <Invitation invitation={invitation} />;
  // A saved list may be older than the invitation.
  if (!isFetchedAfterMount || error) {
    return <PendingScreen query={{ data: undefined, error, fetchStatus, refetch }} />;
  }
  return (
    <Screen title={t.team}>
      <EmptyState
        icon="eye-off"
        tone="neutral"
        title={t.notYours}
        message={t.notYoursHint(displayEmail(email))}
      />
    </Screen>
  );
}
