import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { mayInTeam } from '@core/rules/team-roles';
import { useTeam } from '@/api/teams';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { useTexts } from '@/contexts/language';
import { TEAM_TEXTS } from '@/lang/team';

/** Shows a screen about the route's team for only as long as the account is one of its admins. */
export function ForAdmins({ children }: { children: (teamId: string) => ReactNode }): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useTeam(id)}>
      {({ role }) =>
        mayInTeam('administer', role) ? (
          children(id)
        ) : (
          <Screen title={t.team}>
            <EmptyState icon="eye-off" tone="neutral" title={t.adminsOnly} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
