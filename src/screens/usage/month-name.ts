import type { Locale } from '@core/locale';

const NAMES = {
  en: 'January February March April May June July August September October November December',
  es: 'Enero Febrero Marzo Abril Mayo Junio Julio Agosto Septiembre Octubre Noviembre Diciembre',
};

/** `January 2027` for `2027-01`, whatever the device's zone and calendar. */
export function monthName(month: string, locale: Locale): string {
  const [year, number] = month.split('-');
  return `${NAMES[locale].split(' ')[Number(number) - 1]} ${year}`;
}
