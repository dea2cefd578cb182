import type { Locale } from '@core/locale';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function requestLocale({ headers }: Pick<FastifyRequest, 'headers'>): Locale {
  // The first one offered is the answer to a request that accepts any.
  return new Negotiator({ headers }).language(['en', 'es']) === 'es' ? 'es' : 'en';
}
