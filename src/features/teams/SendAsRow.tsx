import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTeamList } from '@/api/teams';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useSheets } from '@/components/use-sheets';
import { useAccount } from '@/contexts/account';
import { useTexts } from '@/contexts/language';
import { TEAM_SWITCH_TEXTS } from '@/lang/team-switch';
import { TeamChoices } from './TeamChoices';

interface Props {
  teamId: string | null;
  onChange: (teamId: string | null) => Promise<unknown>;
}

/** In whose name a draft goes out: the account's own, or one of its teams'. */
export function SendAsRow({ teamId, onChange }: Props): ReactNode {
  const t = useTexts(TEAM_SWITCH_TEXTS);
  const { fullName } = useAccount();
  const { data: list } = useTeamList();
  const sheet = useSheets<'choices'>();
  const change = useMutation({
    mutationFn: (chosen: string | null) => onChange(chosen),
    onSuccess: () => sheet.close(),
  });
  const team = list?.items.find(({ id }) => id === teamId);

  return (
    <>
      <Row
        icon={team ? 'business-outline' : 'person-outline'}
        title={t.sendAs}
        subtitle={team?.name ?? fullName}
        chevron
        onPress={() => {
          change.reset();
          sheet.open('choices');
        }}
      />
      <Sheet {...sheet.props} title={t.sendAs} dismissible={!change.isPending}>
        <TeamChoices
          label={t.sendAs}
          own={list?.mayFound ? { title: fullName, subtitle: t.ownName } : undefined}
          describe={() => t.teamsName}
          teamId={teamId}
          onChoose={change.mutate}
        />
        <ErrorNotice error={change.error} />
      </Sheet>
    </>
  );
}
