import type { TEAM_CALLS } from '@core/api/team-calls';
import { downloadLogo } from '@server/features/teams/download-logo';
import type { Handlers } from '@server/http/handler';

export const TEAM_HANDLERS: Handlers<keyof typeof TEAM_CALLS> = {
  downloadLogo,
};
