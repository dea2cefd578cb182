/** Mexico City keeps this offset all year. */
const OFFSET_MS = -6 * 60 * 60 * 1000;

/** A date whose UTC fields read as a clock there does. */
export function mexicoCityClock(time: Date | string): Date {
  return new Date(new Date(time).getTime() + OFFSET_MS);
}

/** `2027-01-31` */
export function dayOf(time: Date | string): string {
  return mexicoCityClock(time).toISOString().slice(0, 10);
}

/** `2027-01` */
export function monthOf(time: Date | string): string {
  return dayOf(time).slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return first.toISOString().slice(0, 7);
}
