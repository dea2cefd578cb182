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

interface MemberState {
  id: string;
  /** Null for someone who is only invited. */
  userId: string | null;
  role: TeamRole;
}

/** The first admin beside this member. Without one, they can neither leave nor step down. */
export function otherAdminOf<M extends MemberState>(
  members: M[],
  { id }: MemberState,
): M | undefined {
  return members.find(each => each.id !== id && each.userId && mayInTeam('administer', each.role));
}

/** Who takes over a leaver's envelopes unless another is chosen: whoever removes them, or an admin. */
export function defaultHeirOf<M extends MemberState>(
  members: M[],
  leaver: MemberState,
  removerId: string,
): M | undefined {
  const remover = members.find(({ id, userId }) => userId === removerId && id !== leaver.id);
  return remover ?? otherAdminOf(members, leaver);
}
