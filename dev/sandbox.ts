import { systemClock, type Clock } from '@core/clock';
import { readSettings } from '@server/platform/settings/read-settings';
import { startServer, type RunningServer } from '@server/start-server';
import { builtWorkers } from '../scripts/build-server';
import { startConsole } from './console/start-console';
import { lanSettings } from './lan';
import { startStandIns, type StandIns } from './stand-ins';

export interface SandboxOptions {
  dataDir: string;
  /** The console takes the next one. With 0, each takes any free port. */
  port: number;
  clock?: Clock;
  extraTrustFolder?: string;
  lan?: boolean;
  /** More of the server's settings. */
  env?: Record<string, string>;
  start?: typeof startServer;
}

export interface Sandbox extends StandIns {
  url: string;
  consoleUrl: string;
  server: RunningServer;
}

/** The real server, with its ordinary settings pointed at local stand-ins. */
export async function startSandbox(options: SandboxOptions): Promise<Sandbox> {
  const { dataDir, port, clock = systemClock, extraTrustFolder, start = startServer } = options;
  const standIns = await startStandIns({ dataDir, clock, extraTrustFolder });
  const env = {
    ...standIns.env,
    LACRE_PORT: String(port),
    LACRE_PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...(options.lan ? await lanSettings(standIns.authorities, dataDir, port) : {}),
    ...options.env,
  };
  const server = await start(
    { ...readSettings(env), workerFolder: await builtWorkers() },
    { clock },
  );
  const url = server.services.settings.publicUrl;
  const sandboxConsole = await startConsole(standIns, server.services, port === 0 ? 0 : port + 1);

  return {
    ...standIns,
    env,
    url,
    consoleUrl: sandboxConsole.url,
    server,
    async close() {
      await Promise.all([sandboxConsole.close(), server.close()]);
      await standIns.close();
    },
  };
}
