import type { Team } from '@core/schemas/team';
import type { Settings } from '@server/platform/settings/settings';
import { logoUrlOf } from './logo-url';
import type { CallersTeam } from './team-access';

export function presentTeam(team: CallersTeam, settings: Pick<Settings, 'publicUrl'>): Team {
  return {
    id: team.id,
    name: team.name,
    role: team.role,
    logoUrl: logoUrlOf(team.logoId, settings),
    monthlyRecordLimit: team.monthlyRecordLimit,
    suspended: team.suspendedAt !== null,
    createdAt: team.createdAt,
  };
}
