const DAY_MS = 24 * 60 * 60 * 1000;
/** Central Mexico is six hours behind UTC all year. */
const OFFSET_MS = DAY_MS / 4;

const dayNumberOf = (time: Date): number => Math.floor((time.getTime() - OFFSET_MS) / DAY_MS);

/** In calendar days, and at least one. */
export function daysUntil(deadlineAt: string, from: Date): number {
  return Math.max(1, dayNumberOf(new Date(deadlineAt)) - dayNumberOf(from));
}

/** People have all of the last day. */
export function deadlineAfter(days: number, now: Date): string {
  return new Date((dayNumberOf(now) + days + 1) * DAY_MS + OFFSET_MS - 1000).toISOString();
}
