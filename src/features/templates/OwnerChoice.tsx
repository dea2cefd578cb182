import type { ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { ChoiceField } from './ChoiceField';
import { useTemplateTeams } from './use-template-teams';

interface Props {
  teamId: string | null;
  onChange: (teamId: string | null) => void;
}

/** Shows nothing to someone who can edit no team's templates. */
export function OwnerChoice({ teamId, onChange }: Props): ReactNode {
  const t = useTexts(TEMPLATE_TEXTS);
  const teams = useTemplateTeams();
  if (teams.length === 0) return null;

  return (
    <ChoiceField
      label={t.whose}
      options={[
        { value: null, label: t.onlyMe },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={teamId}
      onChange={onChange}
    />
  );
}
