import type { ErrorCode } from '../errors';

/** Each may do all that those before it may. */
export const TEAM_ROLES = ['member', 'manager', 'admin'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

const LEAST_ROLE = {
  /** Send in its name and use its templates. */
  send: 'member',
  /** Read, chase, correct, void and export all that it has sent, and edit its templates. */
  oversee: 'manager',
  /** Its members, tokens, webhooks, name, logo and budget. */
  administer: 'admin',
} as const satisfies Record<string, TeamRole>;
export type TeamPermission = keyof typeof LEAST_ROLE;

export function rolesThatMay(permission: TeamPermission): TeamRole[] {
  return TEAM_ROLES.slice(TEAM_ROLES.indexOf(LEAST_ROLE[permission]));
}

export function mayInTeam(permission: TeamPermission, role: TeamRole): boolean {
  return rolesThatMay(permission).includes(role);
}

/** To anyone without a role in it, a team does not exist. */
export function teamRefusalOf(permission: TeamPermission, role?: TeamRole): ErrorCode | null {
  if (!role) return 'not_found';
  return mayInTeam(permission, role) ? null : 'forbidden';
}
