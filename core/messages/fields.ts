import type { BaseIssue } from 'valibot';
import { SIGN_IN_CODE_DIGITS } from '../limits';
import type { Locale, Translated } from '../locale';

export const FIELD_MESSAGES = {
  required: { en: 'This is required', es: 'Este dato es obligatorio' },
  invalid: { en: 'This value is not valid', es: 'Este valor no es válido' },
  email: {
    en: 'Enter an e-mail such as name@example.com',
    es: 'Escribe un correo como nombre@ejemplo.com',
  },
  code: {
    en: `Enter the ${SIGN_IN_CODE_DIGITS} digits of the code`,
    es: `Escribe los ${SIGN_IN_CODE_DIGITS} dígitos del código`,
  },
  tax_id: {
    en: 'Enter a tax ID (RFC): 13 characters for a person, 12 for a company',
    es: 'Escribe un RFC: 13 caracteres para persona física, 12 para persona moral',
  },
  representative_tax_id: {
    en: 'Enter the representative’s own tax ID (13 characters), not the company’s',
    es: 'Escribe el RFC del representante (13 caracteres), no el de la empresa',
  },
  time: {
    en: 'Enter a date and time in ISO 8601, with its zone',
    es: 'Escribe fecha y hora en ISO 8601, con su zona',
  },
  url: {
    en: 'Enter a full address that starts with https://',
    es: 'Escribe una dirección completa que empiece con https://',
  },
} satisfies Record<string, Translated>;

/** A valibot message in the language that the caller passes as `lang`. */
export function says(key: keyof typeof FIELD_MESSAGES): (issue: BaseIssue<unknown>) => string {
  return issue => FIELD_MESSAGES[key][issue.lang === 'es' ? 'es' : 'en'];
}

export function saysTooLong(issue: BaseIssue<unknown>): string {
  const limit = Number(issue.requirement).toLocaleString('en-US');
  return issue.lang === 'es' ? `Usa hasta ${limit} caracteres` : `Use at most ${limit} characters`;
}

export interface ValidationConfig {
  lang: Locale;
  message: (issue: BaseIssue<unknown>) => string;
}

/** How forms and the server both run a schema, so that they word a fault alike. */
export function validationIn(locale: Locale): ValidationConfig {
  return {
    lang: locale,
    message: issue =>
      says(issue.input === undefined || issue.input === null ? 'required' : 'invalid')(issue),
  };
}
