import { systemClock, type Clock } from '@core/clock';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { registerApi } from './api';
import { JOB_HANDLERS } from './job-handlers';
import { closeServices, openServices } from './open-services';
import { startJobRunner } from './platform/jobs/job-runner';
import { createLog, type Log } from './platform/log';
import { startCertificateWatch } from './platform/seals/certificate-watch';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings/settings';
import { startScratchSweep } from './platform/storage/scratch';
import { createWebServer, drainWebServer } from './web/web-server';

const SHUTDOWN_GRACE_MS = 20_000;

export interface RunningServer {
  /** Where it listens, which behind a proxy is not the public URL. */
  url: string;
  services: Services;
  /** Resolves when no job is due or running. */
  runDueJobs(): Promise<void>;
  /** Lets the calls and jobs in hand finish, within a grace period. */
  close(): Promise<void>;
}

async function serve(services: Services): Promise<RunningServer> {
  const { settings, log, wakeups } = services;
  const fastify = await createWebServer(services, registerApi);
  const url = await fastify.listen({ host: settings.host, port: settings.port });
  // Port 0 asks for any free one, which is known only now.
  const { port } = fastify.server.address() as AddressInfo;
  settings.publicUrl = settings.publicUrl.replace(/:0$/, `:${port}`);

  const jobs = await startJobRunner(services, JOB_HANDLERS);
  const stopSweeping = startScratchSweep(settings, log);
  const stopWatching = startCertificateWatch(services);

  async function shutDown(): Promise<void> {
    stopSweeping();
    await Promise.race([
      Promise.all([drainWebServer(fastify), wakeups.close(), jobs.stop(), stopWatching()]),
      sleep(SHUTDOWN_GRACE_MS, undefined, { ref: false }),
    ]);
    fastify.server.closeAllConnections();
    await closeServices(services);
  }

  let closing: Promise<void> | undefined;
  return { url, services, runDueJobs: jobs.runDue, close: () => (closing ??= shutDown()) };
}

export async function startServer(
  settings: Settings,
  { clock = systemClock, log = createLog(settings.logLevel) }: { clock?: Clock; log?: Log } = {},
): Promise<RunningServer> {
  const services = await openServices({ ...settings }, { clock, log });
  try {
    return await serve(services);
  } catch (error) {
    await closeServices(services);
    throw error;
  }
}
