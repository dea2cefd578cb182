import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { describeError } from './describe-error';

export type Log = Logger;

/** One JSON object a line. Requests and errors are reduced to fields that hold no secret. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  const serializers = {
    // The route's pattern and not its URL, which may hold a token or a search.
    req: (request: FastifyRequest) => ({
      method: request.method,
      route: request.routeOptions.url,
      address: request.ip,
    }),
    // Drivers hang rows and whole messages on their errors' other properties.
    err: (error: unknown) => ({
      message: describeError(error),
      stack: error instanceof Error ? error.stack : undefined,
    }),
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
