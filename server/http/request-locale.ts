import { LOCALES, type Locale } from '@core/locale';
import type { FastifyRequest } from 'fastify';

export function requestLocale({ headers }: Pick<FastifyRequest, 'headers'>): Locale {
  const accepted = (headers['accept-language'] ?? '')
    .toLowerCase()
    .split(',')
    .map(range => ({
      locale: LOCALES.find(locale => locale === range.trim().split(/[-_; ]/)[0]),
      weight: Number(/q=([\d.]+)/.exec(range)?.[1] ?? 1),
    }));
  const known = accepted.filter(({ locale, weight }) => locale && weight > 0);
  return known.sort((a, b) => b.weight - a.weight)[0]?.locale ?? 'en';
}
