import type { Locale, Translated } from '@core/locale';
import { TEAM_ROLE_NAMES } from '@core/messages/team';
import type { TeamRole } from '@core/rules/team-roles';
import type { TeamLogEntry, TeamLogType } from '@core/schemas/team';
import { formatNumber, plural } from './texts';

type Details = TeamLogEntry['details'];

function roleIn({ role }: Details): Translated {
  const { en, es } = TEAM_ROLE_NAMES[role as TeamRole];
  return { en: en.toLowerCase(), es: es.toLowerCase() };
}

const ACTS: Record<TeamLogType, (details: Details) => Translated> = {
  founded: () => ({ en: 'Created the team', es: 'Creó el equipo' }),
  renamed: ({ name, earlierName }) => ({
    en: `Changed its name from “${earlierName}” to “${name}”`,
    es: `Cambió el nombre de “${earlierName}” a “${name}”`,
  }),
  budget_changed: ({ limit }) =>
    limit
      ? {
          en: `Set the monthly budget of records to ${formatNumber(Number(limit))}`,
          es: `Fijó el presupuesto mensual de constancias en ${formatNumber(Number(limit))}`,
        }
      : { en: 'Removed the monthly budget', es: 'Quitó el presupuesto mensual' },
  logo_changed: () => ({ en: 'Changed the logo', es: 'Cambió el logotipo' }),
  logo_removed: () => ({ en: 'Removed the logo', es: 'Quitó el logotipo' }),
  invited: details => ({
    en: `Invited ${details.email} as ${roleIn(details).en}`,
    es: `Invitó a ${details.email} como ${roleIn(details).es}`,
  }),
  invitation_withdrawn: ({ email }) => ({
    en: `Withdrew the invitation to ${email}`,
    es: `Retiró la invitación a ${email}`,
  }),
  invitation_declined: () => ({ en: 'Declined the invitation', es: 'Rechazó la invitación' }),
  joined: details => ({
    en: `Joined as ${roleIn(details).en}`,
    es: `Se unió como ${roleIn(details).es}`,
  }),
  role_changed: details => ({
    en: `Changed the role of ${details.name} to ${roleIn(details).en}`,
    es: `Cambió el rol de ${details.name} a ${roleIn(details).es}`,
  }),
  removed: ({ name }) => ({ en: `Removed ${name}`, es: `Dio de baja a ${name}` }),
  left: () => ({ en: 'Left the team', es: 'Salió del equipo' }),
  envelopes_moved: ({ envelopes }) => ({
    en: `Moved ${plural(Number(envelopes), 'envelope', 'envelopes')} to the team`,
    es: `Pasó ${plural(Number(envelopes), 'sobre', 'sobres')} al equipo`,
  }),
  token_created: ({ name }) => ({
    en: `Created the API token “${name}”`,
    es: `Creó el token de API “${name}”`,
  }),
  token_revoked: ({ name }) => ({
    en: `Revoked the API token “${name}”`,
    es: `Revocó el token de API “${name}”`,
  }),
  webhook_created: ({ host }) => ({
    en: `Created a webhook to ${host}`,
    es: `Creó un webhook a ${host}`,
  }),
  webhook_deleted: ({ host }) => ({
    en: `Deleted a webhook to ${host}`,
    es: `Eliminó un webhook a ${host}`,
  }),
};

/** For an act that only a newer server knows. */
const OTHER_ACT: Translated = { en: 'Changed the team', es: 'Hizo un cambio en el equipo' };

/** What followed from a removal or a change of role, by the detail that counts it. */
const RESULTS: Record<string, (count: number, details: Details) => Translated | null> = {
  envelopes: (count, { heirName }) =>
    heirName
      ? {
          en: `${plural(count, 'envelope', 'envelopes')} passed to ${heirName}`,
          es: `${plural(count, 'sobre pasó', 'sobres pasaron')} a ${heirName}`,
        }
      : null,
  apiTokens: count => ({
    en: `${plural(count, 'API token', 'API tokens')} revoked`,
    es: plural(count, 'token de API revocado', 'tokens de API revocados'),
  }),
  webhooks: count => ({
    en: `${plural(count, 'webhook', 'webhooks')} deleted`,
    es: plural(count, 'webhook eliminado', 'webhooks eliminados'),
  }),
  invitations: count => ({
    en: `${plural(count, 'invitation', 'invitations')} withdrawn`,
    es: plural(count, 'invitación retirada', 'invitaciones retiradas'),
  }),
};

export function actText({ type, details }: TeamLogEntry, locale: Locale): string {
  return (ACTS[type]?.(details) ?? OTHER_ACT)[locale];
}

export function resultTexts({ details }: TeamLogEntry, locale: Locale): string[] {
  return Object.entries(RESULTS).flatMap(([name, describe]) => {
    const count = Number(details[name]);
    return (count > 0 && describe(count, details)?.[locale]) || [];
  });
}
