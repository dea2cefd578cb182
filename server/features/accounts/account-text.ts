import type { Locale, Translated } from '@core/locale';
import { companyOf } from '@core/messages/company';
import { EVENT_NAMES } from '@core/messages/events';
import { senderText } from '@core/messages/sender';
import { CHARACTER_NAMES, ROLE_NAMES } from '@core/messages/terms';
import { TEAM_ROLE_NAMES } from '@core/messages/team';
import { formatTime } from '@evidence/pages/formats';
import type { TokenKind } from '@server/schema/account-rows';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { AccountData, OwnActivity } from './account-data';

const WORDS = {
  opening: {
    en: 'Your data in Lacre\n\nThis file lists what is kept of your account. The CSV file lists your envelopes, and each has a folder with its documents and your part in it. The JSON files say the same for programs. Your e.firma’s key and password are not here: Lacre never receives them.',
    es: 'Tus datos en Lacre\n\nEste archivo enumera lo que se guarda de tu cuenta. El archivo CSV enumera tus sobres, y cada uno tiene una carpeta con sus documentos y tu participación. Los archivos JSON dicen lo mismo, para programas. La clave y la contraseña de tu e.firma no están aquí: Lacre nunca las recibe.',
  },
  nothing: { en: 'Nothing', es: 'Nada' },
  profile: { en: 'Profile', es: 'Perfil' },
  sessions: { en: 'Open sessions', es: 'Sesiones abiertas' },
  apiTokens: { en: 'API tokens', es: 'Tokens de API' },
  lastUsed: { en: 'last used', es: 'último uso' },
  webhooks: { en: 'Webhooks', es: 'Webhooks' },
  teams: { en: 'Teams', es: 'Equipos' },
  notAccepted: { en: 'invitation not accepted', es: 'invitación sin aceptar' },
  templates: { en: 'Templates', es: 'Plantillas' },
  bulkSends: { en: 'Bulk sends', es: 'Envíos masivos' },
  notifications: { en: 'Notifications', es: 'Notificaciones' },
  sender: { en: 'Sender', es: 'Remitente' },
  place: { en: 'How you are listed', es: 'Cómo figuras' },
  events: { en: 'What you did', es: 'Qué hiciste' },
  comments: { en: 'Your comments', es: 'Tus comentarios' },
  page: { en: 'page', es: 'página' },
  deleted: { en: 'deleted', es: 'eliminado' },
} satisfies Record<string, Translated>;

/** The parts of one line. Those that are missing are left out. */
type Line = (string | null | false)[];
type Sections = Partial<Record<keyof typeof WORDS, Line[]>>;

function textOf(opening: string, sections: Sections, locale: Locale): string {
  const passages = Object.entries(sections).map(([title, lines]) => {
    const items = lines.map(parts => `- ${parts.filter(Boolean).join(' · ')}`);
    const heading = WORDS[title as keyof Sections][locale].toUpperCase();
    return `${heading}\n${items.join('\n') || WORDS.nothing[locale]}`;
  });
  return `${[opening, ...passages].join('\n\n')}\n`;
}

function dated<Row extends { createdAt: string }>(rows: Row[], lineOf: (row: Row) => Line): Line[] {
  return rows.map(row => [formatTime(row.createdAt), ...lineOf(row)]);
}

export function accountText(data: AccountData, locale: Locale): string {
  const tokens = (wanted: TokenKind): Line[] =>
    dated(
      data.tokens.filter(({ kind }) => kind === wanted),
      ({ name, lastUsedAt }) => [
        name,
        lastUsedAt && `${WORDS.lastUsed[locale]} ${formatTime(lastUsedAt)}`,
      ],
    );
  const sections: Sections = {
    profile: dated(data.profile ? [data.profile] : [], user => [
      user.fullName,
      user.email,
      user.taxId,
    ]),
    sessions: tokens('session'),
    apiTokens: tokens('api'),
    webhooks: dated(data.webhooks, ({ url }) => [url]),
    teams: data.teams.map(({ name, role, invitedAt, joinedAt }) => [
      formatTime(joinedAt ?? invitedAt),
      name,
      TEAM_ROLE_NAMES[role][locale],
      !joinedAt && WORDS.notAccepted[locale],
    ]),
    templates: dated(data.templates, ({ name }) => [name]),
    bulkSends: dated(data.bulkSends, row => [
      row.templateName,
      row.fileName,
      `${row.sentCount} / ${row.rowCount}`,
    ]),
    notifications: dated(data.notifications, row => [EVENT_NAMES[row.type][locale], row.title]),
  };
  return textOf(WORDS.opening[locale], sections, locale);
}

export function ownPartText(
  { title, ownerName, ownerEmail, teamName }: StoredEnvelope,
  place: ParticipantRow | undefined,
  { events, comments }: OwnActivity,
  locale: Locale,
): string {
  const listing: Line | undefined = place && [
    place.name,
    place.email,
    place.expectedTaxId,
    ROLE_NAMES[place.role][locale],
    place.character && CHARACTER_NAMES[place.character][locale],
    companyOf(place),
  ];
  const sections: Sections = {
    sender: [[senderText(ownerName, teamName)[locale], ownerEmail]],
    ...(listing && { place: [listing] }),
    events: dated(events, ({ type }) => [EVENT_NAMES[type][locale]]),
    comments: dated(comments, ({ fileName, page, body, deletedAt }) => [
      `${fileName}, ${WORDS.page[locale]} ${page}`,
      deletedAt && WORDS.deleted[locale],
      body.replaceAll('\n', '\n  '),
    ]),
  };
  return textOf(title, sections, locale);
}
