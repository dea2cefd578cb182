import { dayOf, mexicoCityClock } from '../mexico-city';

const DAY_MS = 24 * 60 * 60 * 1000;

/** In Mexico City's calendar days, and at least one. */
export function daysUntil(deadlineAt: string, from: Date): number {
  return Math.max(1, (Date.parse(dayOf(deadlineAt)) - Date.parse(dayOf(from))) / DAY_MS);
}

/** People have all of the last day. */
export function deadlineAfter(days: number, now: Date): string {
  const midnight = now.getTime() - (mexicoCityClock(now).getTime() % DAY_MS);
  return new Date(midnight + (days + 1) * DAY_MS - 1000).toISOString();
}
