import { startServer, type RunningServer } from '@server/start-server';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { onCluster, placeData } from './cluster-data';

const members = new WeakMap<RunningServer, RunningServer[]>();

/** Those that may take a call or a job: on the cluster, both. */
export const serversBehind = (server: RunningServer) => members.get(server) ?? [server];

/** Two servers that share only the database and the bucket, taking calls strictly in turn. */
const startTwoServers: typeof startServer = async (given, options) => {
  let turn = 0;
  const balancer = createServer((incoming, outgoing) => {
    const { method, headers, url: path } = incoming;
    const forwarded = request(servers[turn++ % 2]!.url, { method, headers, path }, reply => {
      outgoing.writeHead(reply.statusCode!, reply.headers).flushHeaders();
      pipeline(reply, outgoing, () => undefined);
    });
    forwarded.on('error', () => outgoing.headersSent || outgoing.destroy());
    forwarded.on('close', () => incoming.resume());
    outgoing.on('close', () => outgoing.writableFinished || forwarded.destroy());
    incoming.pipe(forwarded);
  });
  balancer.keepAliveTimeout = 72_000;
  await once(balancer.listen(given.port, '127.0.0.1'), 'listening');
  const { port } = balancer.address() as AddressInfo;

  const publicUrl = given.publicUrl.replace(/:0$/, `:${port}`);
  const shared = { ...(await placeData(given)), publicUrl, port: 0 };
  const servers = await Promise.all(
    ['a', 'b'].map(name => startServer({ ...shared, dataDir: join(given.dataDir, name) }, options)),
  );
  const pair: RunningServer = {
    url: `http://127.0.0.1:${port}`,
    services: servers[0]!.services,
    runDueJobs: async () => void (await Promise.all(servers.map(server => server.runDueJobs()))),
    async close() {
      await Promise.all(servers.map(server => server.close()));
      balancer.close().closeAllConnections();
    },
  };
  members.set(pair, servers);
  return pair;
};

export const startTestServer = onCluster ? startTwoServers : startServer;
