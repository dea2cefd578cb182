import type { TeamRole } from '@core/rules/team-roles';
import type { TeamLogType } from '@core/schemas/team';
import type { Generated } from 'kysely';

export interface TeamRow {
  id: string;
  name: string;
  founderId: string;
  logoId: string | null;
  monthlyRecordLimit: number | null;
  suspendedAt: string | null;
  createdAt: string;
}

export interface MemberRow {
  id: string;
  teamId: string;
  email: string;
  /** Null until the invited person accepts. Only then does the role count. */
  userId: string | null;
  role: TeamRole;
  inviterId: string;
  invitedAt: string;
  joinedAt: string | null;
}

export interface TeamLogRow {
  teamId: string;
  type: TeamLogType;
  actorName: string;
  actorEmail: string;
  /** A JSON object of strings. */
  details: string;
  createdAt: string;
}

/** It never changes, so an envelope keeps the logo that it was sent under. */
export interface LogoRow {
  /** The picture's SHA-256. */
  id: string;
  png: Uint8Array;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    teams: TeamRow;
    members: MemberRow;
    teamLog: TeamLogRow & { sequence: Generated<number> };
    logos: LogoRow;
  }
}
