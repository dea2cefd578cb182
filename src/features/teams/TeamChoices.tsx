import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Team } from '@core/schemas/team';
import { useTeams } from '@/api/teams';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';

interface Props {
  label: string;
  /** The choice of no team, where there is one. */
  own?: { title: string; subtitle: string };
  describe?: (team: Team) => string;
  teamId: string | null;
  onChoose: (teamId: string | null) => void;
}

/** The account's teams, as choices on a sheet. */
export function TeamChoices({ label, own, describe, teamId, onChoose }: Props): ReactNode {
  const teams = useTeams();
  return (
    <View role="radiogroup" aria-label={label}>
      <Card inner>
        {own && (
          <Row {...own} icon="person-outline" checked={!teamId} onPress={() => onChoose(null)} />
        )}
        {teams.map(team => (
          <Row
            key={team.id}
            icon="business-outline"
            title={team.name}
            subtitle={describe?.(team)}
            checked={team.id === teamId}
            onPress={() => onChoose(team.id)}
          />
        ))}
      </Card>
    </View>
  );
}
