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

/** Each follows the name of whoever did it. */
const ACTS: Record<TeamLogType, (details: Details) => Translated> = {
  founded: () => ({ en: 'created the team', es: 'creó el equipo' }),
  renamed: ({ name, earlierName }) => ({
    en: `changed its name from “${earlierName}” to “${name}”`,
    es: `cambió el nombre de “${earlierName}” a “${name}”`,
  }),
  budget_changed: ({ limit }) =>
    limit
      ? {
          en: `set the monthly budget of records to ${formatNumber(Number(limit))}`,
          es: `fijó el presupuesto mensual de constancias en ${formatNumber(Number(limit))}`,
        }
      : { en: 'removed the monthly budget', es: 'quitó el presupuesto mensual' },
  logo_changed: () => ({ en: 'changed the logo', es: 'cambió el logotipo' }),
  logo_removed: () => ({ en: 'removed the logo', es: 'quitó el logotipo' }),
  invited: details => ({
    en: `invited ${details.email} as ${roleIn(details).en}`,
    es: `invitó a ${details.email} como ${roleIn(details).es}`,
  }),
  invitation_withdrawn: ({ email }) => ({
    en: `withdrew the invitation to ${email}`,
    es: `retiró la invitación a ${email}`,
  }),
  invitation_declined: () => ({ en: 'declined the invitation', es: 'rechazó la invitación' }),
  joined: details => ({
    en: `joined as ${roleIn(details).en}`,
    es: `se unió como ${roleIn(details).es}`,
  }),
  role_changed: details => ({
    en: `changed the role of ${details.name} to ${roleIn(details).en}`,
    es: `cambió el rol de ${details.name} a ${roleIn(details).es}`,
  }),
  removed: ({ name, email }) => ({
    en: `removed ${name} (${email})`,
    es: `dio de baja a ${name} (${email})`,
  }),
  left: () => ({ en: 'left the team', es: 'salió del equipo' }),
  envelopes_moved: ({ envelopes }) => ({
    en: `moved ${plural(Number(envelopes), 'envelope', 'envelopes')} to the team`,
    es: `pasó ${plural(Number(envelopes), 'sobre', 'sobres')} al equipo`,
  }),
  token_created: ({ name }) => ({
    en: `created the API token “${name}”`,
    es: `creó el token de API “${name}”`,
  }),
  token_revoked: ({ name }) => ({
    en: `revoked the API token “${name}”`,
    es: `revocó el token de API “${name}”`,
  }),
  webhook_created: ({ host }) => ({
    en: `created a webhook to ${host}`,
    es: `creó un webhook a ${host}`,
  }),
  webhook_deleted: ({ host }) => ({
    en: `deleted a webhook to ${host}`,
    es: `eliminó un webhook a ${host}`,
  }),
};

/** For an act that only a newer server knows. */
const OTHER_ACT: Translated = { en: 'changed the team', es: 'hizo un cambio en el equipo' };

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

export function teamLogText({ type, actorName, details }: TeamLogEntry, locale: Locale): string {
  const act = ACTS[type]?.(details) ?? OTHER_ACT;
  const results = Object.entries(RESULTS).flatMap(([name, describe]) => {
    const count = Number(details[name]);
    return (count > 0 && describe(count, details)?.[locale]) || [];
  });
  return [`${actorName} ${act[locale]}`, ...results].join('. ');
}
