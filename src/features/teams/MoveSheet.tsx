import { useState, type ReactNode } from 'react';
import { refreshEnvelope } from '@/api/envelopes';
import { useTeams } from '@/api/teams';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { MOVE_TEXTS } from '@/lang/team';
import { TeamChoices } from './TeamChoices';
import { useCurrentTeam } from './use-current-team';
import { useTeamWrite } from './use-team-write';

interface Props {
  sheet: SheetControl;
  envelopeId: string;
}

/** Gives one of the account's own envelopes to a team. */
export function MoveSheet({ sheet, envelopeId }: Props): ReactNode {
  const t = useTexts(MOVE_TEXTS);
  const teams = useTeams();
  const suggested = useCurrentTeam() ?? teams[0];
  // Kept even if they leave it meanwhile, so that the envelope never goes to a team unseen.
  const [team, setTeam] = useState(suggested);
  const move = useTeamWrite(
    async (write, id: string) => {
      await write('moveEnvelopes', { id, body: { envelopeId } });
      await refreshEnvelope(envelopeId);
    },
    () => sheet.close(haptics.success),
  );
  if (!team) return null;

  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.moveOne}
      message={t.oneWarning(team.name)}
      confirmLabel={t.confirmOne}
      needsConnection
      busy={move.isPending || move.isSuccess}
      error={move.error}
      onConfirm={() => move.mutate(team.id)}
    >
      {teams.length > 1 && (
        <TeamChoices
          label={t.moveOne}
          teamId={team.id}
          onChoose={teamId => setTeam(teams.find(({ id }) => id === teamId))}
        />
      )}
    </ConfirmSheet>
  );
}
