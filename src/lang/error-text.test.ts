import { expect, it } from 'vitest';
import { LacreError } from '@core/errors';
import { errorText } from './error-text';
import { ExplainedError } from './explained-error';

it('words a refusal by its most exact cause', () => {
  expect(errorText(new LacreError('pdf_locked_against_changes')).es).toMatch(/contra cambios/);
});

it('lets an error bring its own words', () => {
  const translated = { en: 'The file is empty', es: 'El archivo está vacío' };
  expect(errorText(new ExplainedError(translated))).toEqual(translated);
});

it.each([new TypeError('x is undefined'), 'text', null, { translated: 'half' }])(
  'shows nothing raw of %s',
  thrown => {
    expect(errorText(thrown).en).toBe('Something went wrong, try again');
  },
);
