import type { ReactNode } from 'react';
import { NewTeam, type Team } from '@core/schemas/team';
import { FieldSheet } from '@/components/FieldSheet';
import { Row } from '@/components/Row';
import { useSheets } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { COMMON_TEXTS } from '@/lang/common';
import { TEAM_TEXTS } from '@/lang/team';

export function NameRow({ team }: { team: Team }): ReactNode {
  const t = useTexts(TEAM_TEXTS);
  const { save } = useTexts(COMMON_TEXTS);
  const sheet = useSheets<'name'>();
  const renaming = useTeamWrite((write, name: string) =>
    write('updateTeam', { id: team.id, body: { name } }),
  );
  return (
    <>
      <Row
        icon="create-outline"
        title={t.name}
        subtitle={team.name}
        chevron
        onPress={() => sheet.open('name')}
      />
      <FieldSheet
        {...sheet.props}
        title={t.name}
        field={{ label: t.name, hint: t.nameHint, autoCapitalize: 'words' }}
        schema={NewTeam.entries.name}
        value={team.name}
        submitLabel={save}
        onSubmit={name => renaming.mutateAsync(name)}
      />
    </>
  );
}
