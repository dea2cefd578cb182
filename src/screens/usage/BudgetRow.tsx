import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { mayInTeam } from '@core/rules/team-roles';
import type { Team } from '@core/schemas/team';
import type { Usage } from '@core/schemas/usage';
import { FieldSheet } from '@/components/FieldSheet';
import { Row } from '@/components/Row';
import { useTexts } from '@/contexts/language';
import { useTeamWrite } from '@/features/teams/use-team-write';
import { COMMON_TEXTS } from '@/lang/common';
import { USAGE_TEXTS } from '@/lang/usage';

/** Blank is no limit. "1.500" and "1,5" are refused, as each could mean two things. */
function typedLimit(message: string): v.GenericSchema<string | null, number | null> {
  return v.pipe(
    v.nullable(v.string(), ''),
    v.trim(),
    v.regex(/^(\d{0,9}|\d{1,3}([, ]\d{3}){1,2})$/, message),
    v.transform(typed => (typed ? Number(typed.replace(/\D/g, '')) : null)),
  );
}

interface Props {
  team: Team;
  usage: Usage;
}

export function BudgetRow({ team, usage }: Props): ReactNode {
  const t = useTexts(USAGE_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const saving = useTeamWrite((write, monthlyRecordLimit: number | null) =>
    write('updateTeam', { id: team.id, body: { monthlyRecordLimit } }),
  );
  const [editing, setEditing] = useState(false);
  const { monthlyRecordLimit: limit, recordsLeft } = usage;
  const mayEdit = mayInTeam('administer', team.role);

  return (
    <>
      <Row
        icon="wallet-outline"
        title={t.budget}
        subtitle={limit === null ? t.noBudget : t.left(recordsLeft ?? 0, limit)}
        subtitleTone={recordsLeft === 0 ? 'bad' : undefined}
        chevron={mayEdit}
        onPress={mayEdit ? () => setEditing(true) : undefined}
      />
      <FieldSheet
        visible={editing}
        title={t.budget}
        field={{ label: t.budgetField, hint: t.budgetHint, inputMode: 'numeric' }}
        schema={typedLimit(t.notACount)}
        value={limit?.toString()}
        submitLabel={common.save}
        onSubmit={typed => saving.mutateAsync(typed)}
        onClose={() => setEditing(false)}
      />
    </>
  );
}
