const MEXICO_CITY_TIME = new Intl.DateTimeFormat('es-MX', {
  timeZone: 'America/Mexico_City',
  dateStyle: 'medium',
  timeStyle: 'medium',
  hourCycle: 'h23',
});

export function formatMexicoCityTime(time: Date): string {
  return MEXICO_CITY_TIME.format(time);
}
