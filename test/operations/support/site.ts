import { systemClock } from '@core/clock';
import { newRsaKey } from '@dev/authorities/identity';
import { startStandIns } from '@dev/stand-ins';
import type { Place } from '@test/support/people';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePorts } from '../../../scripts/cluster/daemon';
import { runLacre, serveLacre, type Env, type ServerProcess } from './command';

/** An operator's machine: stand-ins in this process, and the command in processes of its own. */
export async function startSite(bin: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'lacre-site-'));
  const dataDir = path.join(folder, 'data');
  const standIns = await startStandIns({ dataDir, clock: systemClock });
  const privateKey = await newRsaKey();
  const [port] = await freePorts(1);
  const place: Place = {
    url: `http://127.0.0.1:${port}`,
    mailTo: async address => standIns.mailbox.mailTo(address),
    issueCredential: request => standIns.authorities.issueCredential({ privateKey, ...request }),
  };
  const env = { ...standIns.env, LACRE_PORT: String(port), LACRE_PUBLIC_URL: place.url };
  const servers: ServerProcess[] = [];

  return {
    ...standIns,
    ...place,
    folder,
    dataDir,
    lacre: (args: string[], changes: Env = {}) => runLacre(bin, args, { ...env, ...changes }),
    async serve(changes: Env = {}) {
      const server = await serveLacre(bin, { ...env, ...changes });
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map(server => server.stop()));
      await standIns.close();
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
