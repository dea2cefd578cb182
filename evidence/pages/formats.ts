const DAY = new Intl.DateTimeFormat('es-MX', { dateStyle: 'medium', timeZone: 'UTC' });
const MEXICO_CITY = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Mexico_City',
  timeZoneName: 'shortOffset',
});

export function formatTime(time: Date | string): string {
  const date = new Date(time);
  return `${DAY.format(date)}, ${date.toISOString().slice(11, 19)} UTC`;
}

/** Such as "UTC-6". */
export function mexicoCityOffset(time: string): string {
  return MEXICO_CITY.format(new Date(time)).replace(/.*GMT/, 'UTC');
}
