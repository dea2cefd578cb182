import { expect, it } from 'vitest';
import { LacreError } from '@core/errors';
import { UnreachableError } from '@/api/unreachable-error';
import { errorText } from './error-text';

it('words a refusal by its most exact cause', () => {
  expect(errorText(new LacreError('pdf_locked_against_changes')).es).toMatch(/contra cambios/);
});

it('lets an error bring its own words', () => {
  expect(errorText(new UnreachableError()).en).toMatch(/^Could not reach the server/);
});

it.each([new TypeError('x is undefined'), 'text', null, { translated: 'half' }])(
  'shows nothing raw of %s',
  thrown => {
    expect(errorText(thrown).en).toBe('Something went wrong, try again');
  },
);
