import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import { NewTeam } from '@core/schemas/team';
import { useTeamList } from '@/api/teams';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldSheet } from '@/components/FieldSheet';
import { Footnote } from '@/components/Footnote';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSheets } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { hasNoTeams, TeamRows } from '@/features/teams/TeamRows';
import { useChooseTeam } from '@/features/teams/use-current-team';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { COMMON_TEXTS } from '@/lang/common';
import { TEAM_TEXTS } from '@/lang/team';
import { routes } from '@/routes';

export function TeamsScreen(): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const toJoin = t.toJoin(displayEmail(useAccount().email));
  const online = useOnline();
  const query = useTeamList();
  const sheet = useSheets<'name'>();
  const chooseTeam = useChooseTeam();
  const founding = useTeamWrite((write, name: string) => write('createTeam', { body: { name } }));

  async function found(name: string): Promise<void> {
    const { id } = await founding.mutateAsync(name);
    chooseTeam(id);
    sheet.close(() => router.replace(routes.team(id)));
  }

  return (
    <Screen
      title={t.teams}
      onRefresh={query.refetch}
      footer={
        query.data?.mayFound && (
          <Button
            icon="add"
            label={t.found}
            disabledReason={online ? null : needsConnection}
            onPress={() => sheet.open('name')}
          />
        )
      }
    >
      <QueryState query={query}>
        {list =>
          hasNoTeams(list) ? (
            <EmptyState icon="people" title={t.pitchTitle} message={t.pitch}>
              <Text variant="caption" tone="neutral" center>
                {toJoin}
              </Text>
            </EmptyState>
          ) : (
            <>
              <TeamRows list={list} />
              <Footnote>{`${t.pitch} ${toJoin}`}</Footnote>
            </>
          )
        }
      </QueryState>
      <FieldSheet
        {...sheet.props}
        title={t.found}
        field={{ label: t.name, hint: t.nameHint, autoCapitalize: 'words' }}
        schema={NewTeam.entries.name}
        submitLabel={t.create}
        onSubmit={found}
      />
    </Screen>
  );
}
