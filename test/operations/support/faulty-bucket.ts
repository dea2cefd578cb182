import type { Fault } from '@dev/authorities/serve-routes';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const NO_CHECKSUM =
  'Content-MD5 OR x-amz-checksum- HTTP header is required for Put Object requests with Object Lock parameters';

/**
 * A bucket with Object Lock that fails on demand. It checks no signature: the cluster run's real
 * store does.
 */
export async function startFaultyBucket() {
  const objects = new Map<string, Buffer>();
  let fault: Fault = {};
  const refusals: number[] = [];
  const server = createServer(async (request, response) => {
    const { down, delayMs, nonsense } = fault;
    const body = await buffer(request).catch(() => null);
    if (down || !body) return response.destroy();
    if (nonsense) return response.end('<html>Welcome</html>');
    await sleep(delayMs, undefined, { ref: false });

    const key = request.url!.slice(1);
    const refuse = (status: number, code: string, message: string) =>
      response
        .writeHead(status, { 'content-type': 'application/xml' })
        .end(`<Error><Code>${code}</Code><Message>${message}</Message><Key>${key}</Key></Error>`);
    if (refusals.length > 0) return refuse(refusals.shift()!, 'Refused', 'On demand.');
    if (request.method === 'PUT') {
      const checksum = request.headers['content-md5'];
      if (!checksum) return refuse(400, 'InvalidRequest', NO_CHECKSUM);
      if (checksum !== createHash('md5').update(body).digest('base64')) {
        return refuse(400, 'BadDigest', 'The Content-MD5 did not match.');
      }
      objects.set(key, body);
    }
    if (request.method === 'DELETE') {
      objects.delete(key);
      return response.writeHead(204).end();
    }
    const object = request.method === 'PUT' ? Buffer.of() : objects.get(key);
    if (!object) return refuse(404, 'NoSuchKey', 'The specified key does not exist.');
    response.writeHead(200, { etag: '"1"', 'content-length': object.length }).end(object);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    env: {
      LACRE_STORAGE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      LACRE_STORAGE_ACCESS_KEY: 'lacre',
      LACRE_STORAGE_SECRET_KEY: 'secret',
    },
    /** The statuses of its next answers. */
    refusals,
    setFault: (next: Fault) => void (fault = next),
    close: () => server.close().closeAllConnections(),
  };
}
