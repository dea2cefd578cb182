import { newRsaKey } from '@dev/authorities/identity';
import { startAuthorities } from '@dev/authorities/start-authorities';
import { createAuthorities } from '@evidence/authorities/authorities';
import type { AuthoritySettings } from '@evidence/authorities/settings';
import { loadTrust } from '@evidence/trust/trust-store';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { freePorts } from '../../scripts/cluster/daemon';

export const XOCHILT = {
  taxId: 'CACX7605101P8',
  name: 'XOCHILT CASAS CHAVEZ',
  password: '12345678a',
};

export const minutesAfter = (time: Date, minutes: number) =>
  new Date(time.getTime() + minutes * 60_000);

/** A folder for one test file, with stock openssl running in it. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'lacre-pki-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  const at = (...names: string[]) => path.join(folder, ...names);
  return {
    at,
    read: (name: string) => readFileSync(at(name)),
    write(name: string, contents: Uint8Array | string) {
      writeFileSync(at(name), contents);
      return at(name);
    },
    openssl(command: string) {
      const run = spawnSync('openssl', command.trim().split(/\s+/), {
        cwd: folder,
        encoding: 'utf8',
      });
      if (run.status !== 0) throw new Error(`openssl ${command}\n${run.error ?? run.stderr}`);
      return run.stdout + run.stderr;
    },
  };
}

/** The sandbox's authorities for one test file, with a client of them. */
export async function testAuthorities(clock = () => new Date(), extraTrustFolder?: string) {
  const scratch = scratchFolder();
  const sandbox = await startAuthorities({ dataDir: scratch.at('data'), clock, extraTrustFolder });
  afterAll(sandbox.close);
  const [trust, privateKey] = await Promise.all([loadTrust(sandbox.trustFolder), newRsaKey()]);
  const client = (changes: Partial<AuthoritySettings> = {}, store = trust) =>
    createAuthorities({ ...sandbox.settings, ...changes }, store, clock);
  const issue = (request = {}) => sandbox.issueCredential({ ...XOCHILT, privateKey, ...request });
  return { scratch, sandbox, trust, client, issue, privateKey };
}

/** A loopback service for one test. Where `answer` returns nothing, it owns the response. */
export async function answering(
  answer: (body: Buffer, response: ServerResponse, request: IncomingMessage) => unknown,
) {
  const server = createServer(async (request, response) => {
    const reply = answer(Buffer.concat(await request.toArray()), response, request);
    if (reply instanceof Uint8Array || typeof reply === 'string') response.end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A loopback address where nothing listens. */
export async function unusedUrl() {
  const [port] = await freePorts(1);
  return `http://127.0.0.1:${port}`;
}

/** "code: cause" of a refusal, or "accepted". */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    error => [error.code, error.cause?.message].filter(Boolean).join(': '),
  );
