import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { SetupError } from '../setup-error';
import { readSettings } from './read-settings';
import { VARIABLES } from './variables';

const REQUIRED = {
  LACRE_PUBLIC_URL: 'https://firma.example.com',
  LACRE_DATA_DIR: '/var/lib/lacre',
  LACRE_SMTP_URL: 'smtp://mail.example.com',
  LACRE_MAIL_FROM: 'Lacre <firma@example.com>',
  LACRE_OCSP_URL: 'https://ocsp.example.com',
  LACRE_TIMESTAMP_URL: 'http://tsa.example.com',
  LACRE_RECORD_URL: 'https://psc.example.com',
  LACRE_RECORD_POLICY: '2.999.1',
  LACRE_SENDERS: '@example.com',
};
const GOOD = { ...REQUIRED, LACRE_TRUSTED_PROXIES: '127.0.0.1' };

function problemsOf(env: NodeJS.ProcessEnv) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    return error.message.split('\n  ').slice(1);
  }
}

describe('settings', () => {
  it('lists every missing one at once, so no outside address is a default', () => {
    expect(problemsOf({}).map(problem => problem.split(' ')[0])).toEqual(Object.keys(REQUIRED));
  });

  it('defaults to loopback, SQLite, the disk and no private webhooks', () => {
    expect(readSettings(GOOD)).toMatchObject({
      host: '127.0.0.1',
      database: { kind: 'sqlite' },
      storage: { kind: 'disk' },
      allowPrivateWebhooks: false,
    });
  });

  it('reads values as people type them', () => {
    const typed = {
      LACRE_PUBLIC_URL: ' HTTPS://Firma.Example.com/\r',
      LACRE_BROWSER_SIGNING: 'Off',
      LACRE_TRUSTED_PROXIES: '10.0.0.0/8, ::1,',
      LACRE_DATABASE_URL: '',
      LACRE_LOG_LEVEL: 'WARN',
    };
    expect(readSettings({ ...GOOD, ...typed })).toMatchObject({
      publicUrl: 'https://firma.example.com',
      browserSigning: false,
      trustedProxies: ['10.0.0.0/8', '::1'],
      database: { kind: 'sqlite' },
      logLevel: 'warn',
    });
  });

  it.each([
    ['*', null],
    ['*@Example.com, ana@example.org', ['@example.com', 'ana@example.org']],
    ['@example.com;*@Muñoz.example', ['@example.com', '@xn--muoz-hqa.example']],
  ])('reads the senders %s', (LACRE_SENDERS, senders) => {
    expect(readSettings({ ...GOOD, LACRE_SENDERS }).senders).toEqual(senders);
  });

  it.each([
    [{ LACRE_TRUSTED_PROXIES: '' }, 'plain HTTP is for loopback only'],
    [
      { LACRE_TRUSTED_PROXIES: '', LACRE_PUBLIC_URL: 'http://localhost', LACRE_HOST: '0.0.0.0' },
      'plain HTTP is for loopback only',
    ],
    [{ LACRE_PUBLIC_URL: 'http://firma.example.com' }, 'must use https://'],
    [{ LACRE_PUBLIC_URL: 'http://127.0.0.1.example.com' }, 'must use https://'],
    [{ LACRE_PUBLIC_URL: 'https://example.com/firma' }, 'must have no path'],
    [{ LACRE_PUBLIC_URL: 'firma.example.com' }, 'starts with https://'],
    [{ LACRE_TIMESTAMP_HEADERS: '{"X-Key":"a"}' }, 'must use https:// to carry headers'],
    [{ LACRE_RECORD_HEADERS: 'X-Key: a' }, 'must be a JSON object'],
    [{ LACRE_SEAL_P12: '/no/such/file' }, 'readable file'],
    [{ LACRE_PORT: '80a' }, 'whole number'],
    [{ LACRE_SENDERS: 'example.com' }, 'e-mail addresses, @domains or *'],
    [{ LACRE_SENDERS: '@*.example.com' }, 'e-mail addresses, @domains or *'],
    [{ LACRE_SENDERS: '"@example.com"' }, 'e-mail addresses, @domains or *'],
    [{ LACRE_SENDERS: ',' }, 'must name someone'],
    [{ LACRE_SENDERS: ' ' }, 'LACRE_SENDERS is required'],
    [{ LACRE_BROWSER_SIGNING: 'maybe' }, 'true or false'],
  ])('refuses %o', (changes, why) => {
    expect(problemsOf({ ...GOOD, ...changes })).toEqual([expect.stringContaining(why)]);
  });

  it('meets any value with a list of problems that never repeats it', () => {
    const name = fc.constantFrom(...Object.keys(VARIABLES));
    const keepsSecret = fc.property(name, fc.string(), (variable, text) => {
      const problems = problemsOf({ ...GOOD, [variable]: `${text}hunter2` });
      expect(problems.join()).not.toMatch(/hunter2/i);
    });
    fc.assert(keepsSecret, { numRuns: 400 });
  });

  it('are all in the manual, which names no other', () => {
    const documented = readFileSync('docs/settings.md', 'utf8').match(/LACRE_\w+/g);
    expect(new Set(documented)).toEqual(new Set(Object.keys(VARIABLES)));
  });
});
