import { newRsaKey } from '@dev/authorities/identity';
import { startSandbox, type SandboxOptions } from '@dev/sandbox';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startTestServer } from './cluster';
import type { Place } from './people';

export const WEB_BUILD = { LACRE_WEB_DIR: process.env.LACRE_WEB_DIR ?? path.resolve('dist/web') };

/** The whole sandbox in this process, on free ports. Its clock starts at `now` and runs on. */
export async function startTestSandbox({
  now,
  env,
  ...options
}: Partial<SandboxOptions> & { now?: string } = {}) {
  const dataDir = options.dataDir ?? (await mkdtemp(path.join(tmpdir(), 'lacre-')));
  let offset = now ? Date.parse(now) - Date.now() : 0;
  const clock = () => new Date(Date.now() + offset);
  const sandbox = await startSandbox({
    dataDir,
    port: 0,
    clock,
    start: startTestServer,
    env: { LACRE_LOG_LEVEL: process.env.LACRE_LOG_LEVEL ?? 'error', ...env },
    ...options,
  });

  // Making an RSA key for each person would take most of a test's time.
  let sharedKey: ReturnType<typeof newRsaKey> | undefined;
  const place: Place = {
    url: sandbox.url,
    mailTo: async address => sandbox.mailbox.mailTo(address),
    issueCredential: async request =>
      sandbox.authorities.issueCredential({
        privateKey: await (sharedKey ??= newRsaKey()),
        ...request,
      }),
  };

  return {
    ...sandbox,
    ...place,
    dataDir,
    clock,
    /** Moves the clock of server and authorities alike, and runs the jobs that fall due. */
    async advance(milliseconds: number) {
      // A job that failed across the jump would count its wait from the new time, and not be due.
      await sandbox.server.runDueJobs();
      offset += milliseconds;
      await sandbox.server.runDueJobs();
    },
    async close() {
      await sandbox.close();
      if (!options.dataDir) await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type TestSandbox = Awaited<ReturnType<typeof startTestSandbox>>;
