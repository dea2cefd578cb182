import type { Translated } from '../locale';
import type { TeamRole } from '../rules/team-roles';

export const TEAM_ROLE_NAMES: Record<TeamRole, Translated> = {
  member: { en: 'Member', es: 'Integrante' },
  manager: { en: 'Manager', es: 'Supervisor' },
  admin: { en: 'Admin', es: 'Administrador' },
};

export const TEAM_ROLE_RIGHTS: Record<TeamRole, Translated> = {
  member: {
    en: 'Sends for the team, and sees only their own envelopes',
    es: 'Envía a nombre del equipo y solo ve sus propios sobres',
  },
  manager: {
    en: 'Sends, and sees, corrects and voids all that the team has sent',
    es: 'Envía, y ve, corrige y anula todo lo que envía el equipo',
  },
  admin: {
    en: 'Sees all that the team has sent, and runs its members and settings',
    es: 'Ve todo lo que envía el equipo y gestiona integrantes y ajustes',
  },
};
