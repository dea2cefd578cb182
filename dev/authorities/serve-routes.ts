import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const AUTHORITY_SERVICES = ['ocsp', 'timestamp', 'conservation'] as const;
export type AuthorityService = (typeof AUTHORITY_SERVICES)[number];

export interface Fault {
  down?: boolean;
  delayMs?: number;
  nonsense?: boolean;
}

interface AuthorityFault extends Fault {
  /** Each request waits for this, so that a test can act while a call is under way. */
  waitFor?: () => Promise<void>;
}

export interface Route {
  service: AuthorityService;
  contentType: string;
  answer(body: Buffer, request: IncomingMessage): Buffer | string;
}

/** Thrown by a route that replies with something other than what was asked for. */
export class Declined extends Error {
  constructor(
    readonly status: number,
    readonly body = '',
  ) {
    super(`HTTP ${status}`);
  }
}

export interface RouteServer {
  url: string;
  /** Replaces the service's fault; an empty one mends it. */
  setFault(service: AuthorityService, fault: AuthorityFault): void;
  /** How many true answers each service has given. */
  counts(): Record<AuthorityService, number>;
  close(): Promise<void>;
}

type Reply = [status: number, body: Buffer | string, contentType?: string];

/** A route's key is its method and path. A last `*` stands for any name. */
export async function serveRoutes(routes: Record<string, Route>, port = 0): Promise<RouteServer> {
  const faults = new Map<AuthorityService, AuthorityFault>();
  const counts = { ocsp: 0, timestamp: 0, conservation: 0 };

  async function replyTo(request: IncomingMessage): Promise<Reply> {
    const body = Buffer.concat(await request.toArray());
    const key = `${request.method} ${request.url}`;
    const route = routes[key] ?? routes[key.replace(/[^/]+$/, '*')];
    if (!route) return [404, 'Not found'];
    const { down, delayMs, nonsense, waitFor } = faults.get(route.service) ?? {};
    await waitFor?.();
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (down) return [503, 'Service unavailable'];
    if (nonsense) return [200, '<html><body>Sitio en mantenimiento</body></html>', 'text/html'];
    const answer = route.answer(body, request);
    counts[route.service] += 1;
    return [200, answer, route.contentType];
  }

  const server = createServer(async (request, response) => {
    const [status, body, contentType = 'text/plain'] = await replyTo(request).catch(
      (error: unknown): Reply =>
        error instanceof Declined ? [error.status, error.body] : [400, String(error)],
    );
    response.statusCode = status;
    response.setHeader('content-type', contentType).end(body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setFault: (service, fault) => void faults.set(service, fault),
    counts: () => ({ ...counts }),
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
