import { DAY_MS, HOUR_MS, MINUTE_MS } from '@server/platform/time';
import { afterAll, expect, it } from 'vitest';
import { outcomeOf } from '@test/support/client';
import { openOffice } from './office';

const office = await openOffice();
afterAll(() => office.close());
const { nobody } = office;
const verify = (email, code) => nobody.outcome('verifyCode', { body: { email, code } });

it('takes an address and a code as people type them, once', async () => {
  const code = await office.codeFor('typed@example.com');
  const body = { email: ' Typed@Example.COM ', code: `${code.slice(0, 4)} ${code.slice(4)}\n` };
  const { user } = await nobody.api('verifyCode', { body }, { 'accept-language': 'es-MX' });
  expect(user).toMatchObject({ email: 'typed@example.com', fullName: '', locale: 'es' });
  expect(await verify(user.email, code)).toBe('401 invalid_code');
});

it.each([
  [4, '200'],
  [5, '401 invalid_code'],
])('after %i wrong tries at once, the right code gets %s', async (tries, outcome) => {
  const email = `tries${tries}@example.com`;
  const code = await office.codeFor(email);
  const wrong = await Promise.all(Array.from({ length: tries }, () => verify(email, 'wrong')));
  expect(new Set(wrong)).toEqual(new Set(['401 invalid_code']));
  expect(await verify(email, code)).toBe(outcome);
});

it('lets a code expire after ten minutes, and sweeps it', async () => {
  const code = await office.codeFor('late@example.com');
  await office.advance(10 * MINUTE_MS);
  expect(await verify('late@example.com', code)).toBe('401 invalid_code');
  await office.advance(HOUR_MS);
  expect(await office.services.database.selectFrom('signInCodes').selectAll().execute()).toEqual(
    [],
  );
});

it('sends an address ten codes an hour', async () => {
  const body = { email: 'eager@example.com' };
  for (let sent = 0; sent < 10; sent++) await nobody.api('requestCode', { body });
  const refused = await nobody.request('requestCode', { body });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);
  expect(await outcomeOf(refused)).toBe('429 rate_limited');
  await office.advance(HOUR_MS);
  expect(await nobody.outcome('requestCode', { body })).toBe('204');
});

it('stores neither codes nor tokens', async () => {
  const { token } = await office.signIn('Creator');
  const code = await office.codeFor('stored@example.com');
  const rowsOf = table => office.services.database.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify(
    await Promise.all(['signInCodes', 'accessTokens', 'jobs'].map(rowsOf)),
  );
  expect(stored).toContain('stored@example.com');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(code);
});

it('ends one session at sign-out, and leaves the others', async () => {
  const phone = await office.signIn('Creator');
  const browser = await office.signIn('Creator', { email: phone.email });
  await phone.api('signOut');
  expect(await phone.outcome('getMe')).toBe('401 unauthenticated');
  expect((await browser.api('getMe')).id).toBe(phone.id);
});

it('ends a session after 30 idle days, or 90 in all', async () => {
  const [idle, busy] = [await office.signIn('Idle'), await office.signIn('Busy')];
  const outcomes = [];
  for (let month = 1; month <= 4; month++) {
    await office.advance(29 * DAY_MS);
    outcomes.push(await busy.outcome('getMe'));
    if (month === 2) expect(await idle.outcome('getMe')).toBe('401 unauthenticated');
  }
  expect(outcomes).toEqual(['200', '200', '200', '401 unauthenticated']);
});

it('tidies a profile, and names a bad field in the caller’s language', async () => {
  const person = await office.signIn('Creator');
  const saved = await person.api('updateMe', { body: { taxId: ' can\u0303f-770131-pa3' } });
  expect(saved).toMatchObject({ fullName: 'Creator', taxId: 'CAÑF770131PA3' });
  const refused = await person.request(
    'updateMe',
    { body: { fullName: ' ' } },
    { 'accept-language': 'es' },
  );
  expect(await refused.json()).toEqual({
    error: {
      code: 'invalid_request',
      field: 'fullName',
      message: 'fullName: Este dato es obligatorio',
    },
  });
  expect(await person.api('updateMe', { body: {} })).toEqual(saved);
});

it.each([
  [
    'a byte order mark',
    'application/json; charset=utf-8',
    '\uFEFF{"email":"bom@example.com"}',
    '204',
  ],
  ['broken JSON', 'application/json', '{"email":', '400 invalid_request'],
  ['no text', 'application/json', '', '400 invalid_request'],
  ['a form', 'application/x-www-form-urlencoded', 'email=a@example.com', '400 invalid_request'],
])('answers a body with %s', async (_, type, body, outcome) => {
  const response = await fetch(`${office.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(await outcomeOf(response)).toBe(outcome);
});
