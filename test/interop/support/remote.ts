import type { Env } from '@test/operations/support/command';
import type { Site } from '@test/operations/support/site';
import { expect } from 'vitest';
import { tls } from './programs';

export const WITHOUT_CA = {
  NODE_OPTIONS: `--import=${new URL('loopback-dns.js', import.meta.url)}`,
};
export const WITH_CA = { ...WITHOUT_CA, NODE_EXTRA_CA_CERTS: tls.ca };

const UNKNOWN_ISSUER = /^FAIL.*(unable to verify the first|self-signed) certificate/;

/** A loopback address under a name, which the server takes for another machine's. */
export function asRemote(url: string, hostname = 'service.lacre.test') {
  return url.replace('127.0.0.1', hostname);
}

/** What `lacre doctor` says of one subject. */
export async function diagnosis(site: Site, subject: string, env: Env, ...args: string[]) {
  const { stdout, stderr } = await site.lacre(['doctor', ...args], env);
  return stdout.split('\n').find(line => line.slice(6).startsWith(subject)) ?? stderr;
}

/** The diagnoses of a service under the private CA, for comparing with `VERIFIED`. */
export async function tryTls(site: Site, subject: string, variable: string, url: string, env = {}) {
  const ask = (trust: Env, hostname?: string) =>
    diagnosis(site, subject, { ...env, ...trust, [variable]: asRemote(url, hostname) });
  return {
    withCa: await ask(WITH_CA),
    withoutCa: await ask(WITHOUT_CA),
    underAnotherName: await ask(WITH_CA, 'another.test'),
  };
}

export const VERIFIED = {
  withCa: expect.stringMatching(/^ok/),
  withoutCa: expect.stringMatching(UNKNOWN_ISSUER),
  underAnotherName: expect.stringMatching(/^FAIL.*does not match certificate/),
};
