import { formatNumber, type Texts } from './texts';

const VIEWED_LATELY = [
  { en: 'viewed today', es: 'visto hoy' },
  { en: 'viewed yesterday', es: 'visto ayer' },
];

export const STANDING_TEXTS = {
  from: (sender: string) => ({ en: `From ${sender}`, es: `De ${sender}` }),
  andMore: (name: string, count: number) => ({
    en: `${name} and ${count} more`,
    es: `${name} y ${count} más`,
  }),
  with: (names: string) => ({ en: `with ${names}`, es: `con ${names}` }),
  nobodyYet: { en: 'No participants yet', es: 'Aún sin participantes' },
  nobodyElse: { en: 'No one else takes part', es: 'Nadie más participa' },
  waitingFor: (names: string) => ({ en: `waiting for ${names}`, es: `en espera de ${names}` }),
  notOpened: { en: 'not opened', es: 'sin abrir' },
  notOpenedBy: (count: number) => ({ en: `not opened by ${count}`, es: `${count} sin abrir` }),
  viewed: (daysAgo: number) =>
    VIEWED_LATELY[daysAgo] ?? {
      en: `viewed ${formatNumber(daysAgo)} days ago`,
      es: `visto hace ${formatNumber(daysAgo)} días`,
    },
  undelivered: { en: 'mail not delivered', es: 'correo no entregado' },
  accountClosed: { en: 'account closed', es: 'cuenta dada de baja' },
  rejected: { en: 'rejected it', es: 'lo rechazó' },
  expired: { en: 'deadline passed', es: 'plazo vencido' },
} satisfies Texts;

export const ROW_TEXTS = {
  creator: { en: 'Creator', es: 'Creador' },
  sentBy: (name: string) => ({ en: `Sent by ${name}`, es: `Envió ${name}` }),
  progress: (done: number, required: number) => ({
    en: `${done} of ${required}`,
    es: `${done} de ${required}`,
  }),
} satisfies Texts;
