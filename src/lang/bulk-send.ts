import { MAX_SHEET_BYTES, MAX_SHEET_ROWS } from '@core/fields/sheet';
import { UNSENT_ROW_DAYS } from '@core/schemas/bulk-send';
import { formatNumber, plural, type Texts } from './texts';

const MEGABYTES = MAX_SHEET_BYTES / 1024 / 1024;
const rows = (count: number): string => plural(count, 'row', 'rows');
const filas = (count: number): string => plural(count, 'fila', 'filas');
const envelopes = (count: number): string => plural(count, 'envelope', 'envelopes');
const sobres = (count: number): string => plural(count, 'sobre', 'sobres');

export const BULK_STATUS_TEXTS = {
  has_problems: { en: 'To fix', es: 'Por corregir' },
  ready: { en: 'Not sent yet', es: 'Sin enviar' },
  sending: { en: 'Sending', es: 'Enviando' },
  stopped: { en: 'Stopped', es: 'Detenido' },
  halted: { en: 'On hold', es: 'En pausa' },
  done: { en: 'Finished', es: 'Terminado' },
  discarded: { en: 'Discarded', es: 'Descartado' },
} satisfies Texts;

export const BULK_SEND_TEXTS = {
  bulkSends: { en: 'Sent to many', es: 'Envíos masivos' },
  showMore: { en: 'Show more', es: 'Mostrar más' },

  oneRowEach: { en: 'One row, one envelope', es: 'Una fila, un sobre' },
  oneRowEachHelp: {
    en: 'Every row is checked, and nothing is sent until you confirm.',
    es: 'Se revisa cada fila y nada se envía hasta que lo confirmes.',
  },
  sample: { en: 'Download the sample sheet', es: 'Descargar la hoja de ejemplo' },
  sampleHint: {
    en: 'For Excel, with this template’s columns',
    es: 'Para Excel, con las columnas de esta plantilla',
  },
  choose: { en: 'Choose a spreadsheet', es: 'Elegir hoja de cálculo' },
  drop: { en: 'Drop the spreadsheet here', es: 'Suelta aquí la hoja de cálculo' },
  limits: {
    en: `XLSX or CSV, of up to ${rows(MAX_SHEET_ROWS)}`,
    es: `XLSX o CSV, de hasta ${filas(MAX_SHEET_ROWS)}`,
  },
  tooLarge: {
    en: `The file is over ${MEGABYTES}\u00a0MB. Save only the sheet with the rows, or split it`,
    es: `El archivo pesa más de ${MEGABYTES}\u00a0MB. Guarda solo la hoja con las filas, o divídela`,
  },
  oneAtATime: { en: 'Choose one spreadsheet at a time', es: 'Elige una sola hoja de cálculo' },
  checking: { en: 'Checking every row…', es: 'Revisando cada fila…' },
  replace: { en: 'Replace', es: 'Cambiar' },
  rowCount: (count: number) => ({ en: rows(count), es: filas(count) }),

  rowsToFix: (count: number) => ({
    en: count > 0 ? `${rows(count)} to fix` : 'To fix before sending',
    es: count > 0 ? `${filas(count)} por corregir` : 'Por corregir',
  }),
  warnings: (count: number) => ({
    en: plural(count, 'warning', 'warnings'),
    es: plural(count, 'aviso', 'avisos'),
  }),
  row: (row: number) => ({ en: `Row ${row}`, es: `Fila ${row}` }),
  wholeSheet: { en: 'The whole sheet', es: 'Toda la hoja' },
  more: (count: number) => ({
    en: `${formatNumber(count)} more`,
    es: `${formatNumber(count)} más`,
  }),
  unlisted: (count: number) => ({
    en: `And ${formatNumber(count)} more, which will show once these are fixed.`,
    es: `Y ${formatNumber(count)} más, que verás al corregir lo anterior.`,
  }),
  skipRepeated: (count: number) => ({
    en: `Leave out ${rows(count)}`,
    es: `Omitir ${filas(count)}`,
  }),
  skipRepeatedHint: { en: 'Repeated or already sent', es: 'Por repetirse o haberse enviado ya' },

  rowOf: (row: number, last: number) => ({
    en: `Row ${row} of ${last}`,
    es: `Fila ${row} de ${last}`,
  }),
  previousRow: { en: 'Previous row', es: 'Fila anterior' },
  nextRow: { en: 'Next row', es: 'Fila siguiente' },
  goToRow: { en: 'Go to a row', es: 'Ir a una fila' },
  rowNumber: { en: 'Row number', es: 'Número de fila' },
  show: { en: 'Show', es: 'Mostrar' },
  noSuchRow: {
    en: 'The sheet has nothing to send in that row',
    es: 'La hoja no tiene nada que enviar en esa fila',
  },

  envelopeCount: (count: number) => ({ en: envelopes(count), es: sobres(count) }),
  recordCount: (count: number) => ({
    en: plural(count, 'NOM-151 record', 'NOM-151 records'),
    es: plural(count, 'constancia NOM-151', 'constancias NOM-151'),
  }),
  recordsHint: {
    en: 'Paid for as the envelopes are signed',
    es: 'Se pagan conforme se firman los sobres',
  },
  fixToSend: (count: number) => ({
    en: count > 0 ? `fix ${rows(count)} to send` : 'Fix the above to send',
    es: count > 0 ? `corrige ${filas(count)} para enviar` : 'Corrige lo anterior para enviar',
  }),
  nothingNew: {
    en: 'Every row is repeated or already sent',
    es: 'Todas las filas están repetidas o ya se enviaron',
  },
  send: (count: number) => ({
    en: count > 0 ? `Send ${envelopes(count)}` : 'Send',
    es: count > 0 ? `Enviar ${sobres(count)}` : 'Enviar',
  }),
  sendQuestion: (count: number) => ({
    en: `Send ${envelopes(count)}?`,
    es: `¿Enviar ${sobres(count)}?`,
  }),
  sendWarning: {
    en: 'Invitations start going out at once. You can stop the rest, but what has gone can only be voided.',
    es: 'Las invitaciones empiezan a salir de inmediato. Puedes detener el resto, pero lo enviado solo se puede anular.',
  },
  repeatsGoToo: (count: number) => ({
    en: `This includes ${rows(count)} repeated or already sent.`,
    es: `Incluye ${plural(count, 'fila repetida o ya enviada', 'filas repetidas o ya enviadas')}.`,
  }),
  templateChanged: {
    en: 'The template has changed, and these rows would go without the change. To include it, choose the spreadsheet again.',
    es: 'La plantilla cambió y estas filas saldrían sin el cambio. Para incluirlo, elige de nuevo la hoja de cálculo.',
  },
  templateGone: {
    en: 'The template is no longer available. These rows would go as they were checked.',
    es: 'La plantilla ya no está disponible. Estas filas saldrían tal como se revisaron.',
  },

  sentOf: (sent: number, total: number) => ({
    en: `${formatNumber(sent)} of ${formatNumber(total)} sent`,
    es: `${formatNumber(sent)} de ${plural(total, 'enviado', 'enviados')}`,
  }),
  goesOn: {
    en: 'You can close Lacre: sending goes on. You will find it under Templates.',
    es: 'Puedes cerrar Lacre: el envío continúa. Lo encontrarás en Plantillas.',
  },
  allGone: {
    en: 'Follow their signatures, and send reminders, from the Inbox.',
    es: 'Sigue las firmas y envía recordatorios desde la bandeja.',
  },
  noneSent: { en: 'No envelope has gone', es: 'No ha salido ningún sobre' },
  keptFor: {
    en: `Rows that have not gone are kept for ${UNSENT_ROW_DAYS} days.`,
    es: `Las filas sin enviar se conservan ${UNSENT_ROW_DAYS} días.`,
  },
  neverSent: (count: number) => ({
    en: `${rows(count)} discarded without being sent.`,
    es: `${plural(count, 'fila descartada', 'filas descartadas')} sin enviarse.`,
  }),
  skipped: (count: number) => ({
    en: `${rows(count)} left out as repeated or already sent.`,
    es: `${plural(count, 'fila omitida', 'filas omitidas')} por repetirse o haberse enviado ya.`,
  }),
  resumesAt: (time: string) => ({
    en: `It goes on by itself on ${time}.`,
    es: `Continuará por sí solo el ${time}.`,
  }),
  started: (time: string) => ({ en: `started ${time}`, es: `inició el ${time}` }),
  stop: { en: 'Stop', es: 'Detener' },
  resume: { en: 'Send the rest', es: 'Enviar el resto' },
  discardRest: { en: 'Discard the rest', es: 'Descartar el resto' },
  discardSheet: { en: 'Discard this sheet', es: 'Descartar esta hoja' },
  discard: { en: 'Discard', es: 'Descartar' },
  discardQuestion: { en: 'Discard the unsent rows?', es: '¿Descartar las filas sin enviar?' },
  discardWarning: {
    en: 'To send them later, you will have to choose the spreadsheet again.',
    es: 'Para enviarlas después, tendrás que elegir de nuevo la hoja de cálculo.',
  },
  seeInInbox: { en: 'See them in the Inbox', es: 'Ver en la bandeja' },
} satisfies Texts;
