import type { Translated } from '../locale';
import type { ParticipantWarning } from '../schemas/participant';

export const WARNING_MESSAGES = {
  tax_id_check_digit: {
    en: 'The tax ID may be mistyped: its last character does not fit the rest.',
    es: 'El RFC podría tener un error: su último carácter no corresponde con los demás.',
  },
  company_check_digit: {
    en: 'The company’s tax ID may be mistyped: its last character does not fit the rest.',
    es: 'El RFC de la empresa podría tener un error: su último carácter no corresponde con los demás.',
  },
  shared_tax_id: {
    en: 'More than one signatory has this tax ID, so one person could sign as two.',
    es: 'Más de un firmante tiene este RFC, así que una persona podría firmar por dos.',
  },
  account_closed: {
    en: 'Their account was closed, so they can no longer open this envelope.',
    es: 'Su cuenta se dio de baja, así que ya no puede abrir este sobre.',
  },
} satisfies Record<ParticipantWarning, Translated>;
