import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Person } from './people';

/** A webhook on loopback. One that `hangs` answers nothing until it is closed. */
export async function addReceiver(owner: Person, { hangs = false } = {}) {
  const types: string[] = [];
  const server = createServer(async (request, response) => {
    types.push(((await json(request)) as { type: string }).type);
    if (!hangs) response.writeHead(204).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const { id } = await owner.api('createWebhook', { body: { url } });
  return {
    id,
    types,
    nextDelivery: () => once(server, 'request'),
    close: () => server.close().closeAllConnections(),
  };
}
