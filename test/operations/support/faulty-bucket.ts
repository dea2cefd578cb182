import type { Fault } from '@dev/authorities/serve-routes';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** A bucket that fails on demand. It checks no signature: the cluster run's real store does. */
export async function startFaultyBucket() {
  const objects = new Map<string, Buffer>();
  let fault: Fault = {};
  const server = createServer(async (request, response) => {
    const { down, delayMs, nonsense } = fault;
    const body = await buffer(request).catch(() => null);
    if (down || !body) return response.destroy();
    if (nonsense) return response.end('<html>Welcome</html>');
    await sleep(delayMs, undefined, { ref: false });

    const key = request.url!.slice(1);
    if (request.method === 'PUT') objects.set(key, body);
    if (request.method === 'DELETE') objects.delete(key);
    const object = request.method === 'PUT' ? Buffer.of() : objects.get(key);
    if (!object) return response.writeHead(request.method === 'DELETE' ? 204 : 404).end();
    response.writeHead(200, { etag: '"1"', 'content-length': object.length }).end(object);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    env: {
      LACRE_STORAGE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      LACRE_STORAGE_ACCESS_KEY: 'lacre',
      LACRE_STORAGE_SECRET_KEY: 'secret',
    },
    setFault: (next: Fault) => void (fault = next),
    close: () => server.close().closeAllConnections(),
  };
}
