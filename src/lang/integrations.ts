import type { Texts } from './texts';

export const SECRET_TEXTS = {
  shownOnce: {
    en: 'Copy it now and keep it safe. It will not be shown again.',
    es: 'Cópialo ahora y guárdalo bien. No se volverá a mostrar.',
  },
  copy: { en: 'Copy', es: 'Copiar' },
  copied: { en: 'Copied', es: 'Copiado' },
} satisfies Texts;

export const INTEGRATION_STATE_TEXTS = {
  created: (date: string) => ({ en: `Created ${date}`, es: `Creado el ${date}` }),
  lastUsed: (time: string) => ({ en: `Last used ${time}`, es: `Último uso: ${time}` }),
  neverUsed: { en: 'Never used', es: 'Sin usar' },
  delivered: (time: string) => ({ en: `Last delivered ${time}`, es: `Última entrega: ${time}` }),
  failed: (time: string) => ({ en: `Delivery failed ${time}`, es: `Falló la entrega: ${time}` }),
  answered: (status: number | null) => ({
    en: `It answered with HTTP status ${status}`,
    es: `Respondió con el estado HTTP ${status}`,
  }),
  timeout: { en: 'It took too long to answer', es: 'Tardó demasiado en responder' },
  unreachable: { en: 'It could not be reached', es: 'No se pudo conectar' },
  certificate: { en: 'Its TLS certificate is not valid', es: 'Su certificado TLS no es válido' },
  private_address: { en: 'Its address is not public', es: 'Su dirección no es pública' },
  nothingSent: { en: 'Nothing sent yet', es: 'Aún sin envíos' },
} satisfies Texts;

export const API_TOKEN_TEXTS = {
  title: { en: 'API tokens', es: 'Tokens de API' },
  purpose: {
    en: 'A token lets your own systems create, send, track and download envelopes as you. Signing always needs your key.',
    es: 'Con un token, tus sistemas pueden crear, enviar, seguir y descargar sobres en tu nombre. Para firmar siempre hace falta tu clave privada.',
  },
  none: { en: 'No tokens yet', es: 'Aún no hay tokens' },
  add: { en: 'New token', es: 'Nuevo token' },
  field: { en: 'Name', es: 'Nombre' },
  fieldHint: { en: 'The system that will use it.', es: 'El sistema que lo va a usar.' },
  create: { en: 'Create token', es: 'Crear token' },
  secret: { en: 'Your new token', es: 'Tu nuevo token' },
  remove: { en: 'Revoke', es: 'Revocar' },
  removeQuestion: { en: 'Revoke this token?', es: '¿Revocar este token?' },
  removeWarning: (name: string) => ({
    en: `Whatever uses “${name}” will lose access at once.`,
    es: `Lo que use “${name}” perderá el acceso de inmediato.`,
  }),
} satisfies Texts;

export type IntegrationTexts = typeof API_TOKEN_TEXTS;

export const WEBHOOK_TEXTS: IntegrationTexts = {
  title: { en: 'Webhooks', es: 'Webhooks' },
  purpose: {
    en: 'Lacre calls your address at each event of your envelopes, and signs every call as Standard Webhooks describes.',
    es: 'Lacre llama a tu dirección con cada evento de tus sobres y firma cada llamada según Standard Webhooks.',
  },
  none: { en: 'No webhooks yet', es: 'Aún no hay webhooks' },
  add: { en: 'New webhook', es: 'Nuevo webhook' },
  field: { en: 'Address', es: 'Dirección' },
  fieldHint: {
    en: 'A public address that starts with https://',
    es: 'Una dirección pública que empiece con https://',
  },
  create: { en: 'Create webhook', es: 'Crear webhook' },
  secret: { en: 'Its signing secret', es: 'Su secreto de firma' },
  remove: { en: 'Delete', es: 'Eliminar' },
  removeQuestion: { en: 'Delete this webhook?', es: '¿Eliminar este webhook?' },
  removeWarning: url => ({
    en: `${url} will get no more events.`,
    es: `${url} dejará de recibir eventos.`,
  }),
};

export const TEAM_API_TOKEN_TEXTS: IntegrationTexts = {
  ...API_TOKEN_TEXTS,
  title: { en: 'Team’s API tokens', es: 'Tokens del equipo' },
  purpose: {
    en: 'A team’s token creates, sends, tracks and downloads the team’s envelopes, and no others. It ends when whoever made it stops being an admin.',
    es: 'Un token del equipo crea, envía, sigue y descarga los sobres del equipo, y ningún otro. Deja de servir cuando quien lo creó deja de ser administrador.',
  },
};

export const TEAM_WEBHOOK_TEXTS: IntegrationTexts = {
  ...WEBHOOK_TEXTS,
  title: { en: 'Team’s webhooks', es: 'Webhooks del equipo' },
  purpose: {
    en: 'Lacre calls your address at each event of the team’s envelopes. A webhook ends when whoever made it stops being an admin.',
    es: 'Lacre llama a tu dirección con cada evento de los sobres del equipo. El webhook se elimina cuando quien lo creó deja de ser administrador.',
  },
};
