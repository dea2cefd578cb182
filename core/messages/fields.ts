import type { BaseIssue } from 'valibot';
import { SIGN_IN_CODE_DIGITS } from '../limits';
import type { Locale, Translated } from '../locale';
import { wrongCharacterIn } from '../tax-id-typos';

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
  company_tax_id: {
    en: 'Enter the company’s tax ID, which has 12 characters',
    es: 'Escribe el RFC de la empresa, que tiene 12 caracteres',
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

const KINDS_OF_CHARACTER = {
  letter: { en: 'a letter with no accent', es: 'una letra sin acento' },
  digit: { en: 'a digit', es: 'un número' },
  either: { en: 'a digit or a letter from A to Z', es: 'un número o una letra de la A a la Z' },
};

/** In words, since O and 0 look the same in a message too. */
function spelledOut(character: string): Translated {
  if (/\d/.test(character)) return { en: `the digit ${character}`, es: `el número ${character}` };
  if (/\p{L}/u.test(character))
    return { en: `the letter ${character}`, es: `la letra ${character}` };
  return { en: `“${character}”`, es: `“${character}”` };
}

/** Names the character at fault, where there is one. */
export function saysWhyNoTaxId(issue: BaseIssue<string>): string {
  const wrong = wrongCharacterIn(issue.input);
  if (!wrong) return says('tax_id')(issue);
  const { position, lookalike = '' } = wrong;
  const found = spelledOut(wrong.found);
  const wanted = KINDS_OF_CHARACTER[wrong.wanted];
  const meant = spelledOut(lookalike);
  const [fault, guess] =
    issue.lang === 'es'
      ? [`El carácter ${position} es ${found.es} y debe ser ${wanted.es}`, `¿Es ${meant.es}?`]
      : [`Character ${position} is ${found.en} and must be ${wanted.en}`, `Is it ${meant.en}?`];
  return lookalike ? `${fault}. ${guess}` : fault;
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
