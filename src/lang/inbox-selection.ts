import { formatNumber, plural, type Texts } from './texts';

const inEnglish = (count: number): string => plural(count, 'envelope', 'envelopes');
const inSpanish = (count: number): string => plural(count, 'sobre', 'sobres');

export const SELECTION_TEXTS = {
  signSeveral: { en: 'Sign several', es: 'Firmar varios' },
  selectAll: { en: 'Select all', es: 'Elegir todos' },
  selectNone: { en: 'Select none', es: 'Quitar todos' },
  chooseToSign: { en: 'Choose the envelopes to sign', es: 'Elige los sobres que vas a firmar' },
  signChosen: (count: number) => ({
    en: `Sign ${inEnglish(count)}`,
    es: `Firmar ${inSpanish(count)}`,
  }),
  chosen: (count: number) => ({
    en: `${formatNumber(count)} selected`,
    es: plural(count, 'elegido', 'elegidos'),
  }),
  loading: { en: 'Selecting the rest of the list…', es: 'Eligiendo el resto de la lista…' },
  failed: {
    en: 'Not all are selected: the rest of the list could not be loaded',
    es: 'No se eligieron todos: no se pudo cargar el resto de la lista',
  },
  limit: (limit: number) => ({
    en: `Up to ${inEnglish(limit)} at a time. The list has more`,
    es: `Hasta ${inSpanish(limit)} a la vez. La lista tiene más`,
  }),
  downloadLimit: (limit: number) => ({
    en: `To download more than ${formatNumber(limit)}, select the whole list or use Export`,
    es: `Para descargar más de ${formatNumber(limit)}, elige toda la lista o usa Exportar`,
  }),
  remind: { en: 'Remind', es: 'Recordar' },
  void: { en: 'Void', es: 'Anular' },
  download: { en: 'Download', es: 'Descargar' },
} satisfies Texts;

export const CHASE_TEXTS = {
  remindTitle: { en: 'Send reminders', es: 'Enviar recordatorios' },
  remindHint: {
    en: 'Whoever must act next in each envelope is sent a mail.',
    es: 'Se envía un correo a quien tiene el turno en cada sobre.',
  },
  remindConfirm: (count: number) => ({
    en: `Send ${plural(count, 'reminder', 'reminders')}`,
    es: `Enviar ${plural(count, 'recordatorio', 'recordatorios')}`,
  }),
  remindDone: (count: number) => ({
    en: plural(count, 'reminder on its way', 'reminders on their way'),
    es: `${plural(count, 'recordatorio', 'recordatorios')} en camino`,
  }),
  remindNone: {
    en: 'None of these can be reminded now.',
    es: 'Por ahora ninguno admite un recordatorio.',
  },
  voidTitle: { en: 'Void envelopes', es: 'Anular sobres' },
  voidHint: {
    en: 'No one will be able to sign them, and everyone in each will see your reason. This cannot be undone.',
    es: 'Nadie podrá firmarlos y todos sus participantes verán tu motivo. Esto no se puede deshacer.',
  },
  voidConfirm: (count: number) => ({
    en: `Void ${inEnglish(count)}`,
    es: `Anular ${inSpanish(count)}`,
  }),
  voidDone: (count: number) => ({
    en: `${inEnglish(count)} voided`,
    es: plural(count, 'sobre anulado', 'sobres anulados'),
  }),
  voidNone: { en: 'None of these can be voided.', es: 'Ninguno se puede anular.' },
  leftOut: (count: number) => ({
    en: `${formatNumber(count)} left out`,
    es: plural(count, 'queda fuera', 'quedan fuera'),
  }),
  unconfirmed: (count: number) => ({
    en: `${formatNumber(count)} not confirmed`,
    es: `${formatNumber(count)} sin confirmar`,
  }),
  notTried: (count: number) => ({
    en: `${formatNumber(count)} still to do`,
    es: plural(count, 'pendiente', 'pendientes'),
  }),
  progress: (done: number, total: number) => ({
    en: `${formatNumber(done)} of ${formatNumber(total)}. Keep Lacre open`,
    es: `${formatNumber(done)} de ${formatNumber(total)}. Mantén Lacre abierto`,
  }),
  andMore: (count: number) => ({
    en: `and ${formatNumber(count)} more`,
    es: `y ${formatNumber(count)} más`,
  }),
  stop: { en: 'Stop', es: 'Detener' },
  resume: { en: 'Continue', es: 'Continuar' },
} satisfies Texts;
