import { MAX_BULK_RECIPIENTS_AN_HOUR, MAX_MESSAGE_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import type { Translated } from '../locale';

const figure = (count: number): string => count.toLocaleString('en-US');
const AN_HOUR = figure(MAX_BULK_RECIPIENTS_AN_HOUR);

export const ENTRY_FAULTS = {
  sharedAddress: (other: string): Translated => ({
    en: `“${other}” has this e-mail too. Each person in an envelope needs their own`,
    es: `“${other}” también tiene este correo. Cada persona del sobre necesita el suyo`,
  }),
  longTitle: {
    en: `With this value the title is longer than ${MAX_TITLE_LENGTH} characters`,
    es: `Con este valor el título pasa de ${MAX_TITLE_LENGTH} caracteres`,
  },
  longMessage: {
    en: `With this value the message is longer than ${figure(MAX_MESSAGE_LENGTH)} characters`,
    es: `Con este valor el mensaje pasa de ${figure(MAX_MESSAGE_LENGTH)} caracteres`,
  },
};

export const BATCH_MESSAGES = {
  overBudget: (needed: number, left: number): Translated => ({
    en: `These envelopes take ${figure(needed)} records, and the team’s budget has ${figure(left)} left this month`,
    es: `Estos sobres usan ${figure(needed)} constancias y al presupuesto del equipo le quedan ${figure(left)} este mes`,
  }),
  repeated: (row: number): Translated => ({
    en: `It is the same as row ${row}`,
    es: `Es igual a la fila ${row}`,
  }),
  refusedRow: (row: number): Translated => ({
    en: `The envelope of row ${row} could not be made. You can still send any other rows`,
    es: `No se pudo preparar el sobre de la fila ${row}. Si quedan otras filas, puedes enviarlas`,
  }),
  alreadySent: {
    en: 'This template has already been sent with these people and values',
    es: 'Esta plantilla ya se envió con estas personas y estos datos',
  },
  overAnHour: {
    en: `Up to ${AN_HOUR} people are invited in an hour. The rest follow by themselves`,
    es: `Se invita hasta a ${AN_HOUR} personas por hora. El resto se envía después, sin que hagas nada`,
  },
};

/** Where the error's own message would not say why a batch halted. */
export const HALT_MESSAGES: Partial<Record<string, Translated>> = {
  rate_limited: BATCH_MESSAGES.overAnHour,
  forbidden: {
    en: 'Its sender is no longer in the team',
    es: 'Quien lo enviaba ya no está en el equipo',
  },
  account_suspended: {
    en: 'Its sender’s account was suspended',
    es: 'Se suspendió la cuenta de quien lo enviaba',
  },
};
