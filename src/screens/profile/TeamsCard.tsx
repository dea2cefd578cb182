import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTeamList } from '@/api/teams';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { hasNoTeams, TeamRows } from '@/features/teams/TeamRows';
import { TEAM_TEXTS } from '@/lang/team';
import { routes } from '@/routes';

/** Someone with no team sees one row. */
export function TeamsCard(): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const { data: list } = useTeamList();
  const open = (): void => router.navigate(routes.teams);
  return (
    <TeamRows list={list}>
      {!list || hasNoTeams(list) ? (
        <Row icon="people-outline" title={t.team} subtitle={t.noneHint} chevron onPress={open} />
      ) : (
        list.mayFound && <Row icon="add" title={t.found} chevron onPress={open} />
      )}
    </TeamRows>
  );
}
