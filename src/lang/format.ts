import type { Locale } from '@core/locale';
import { formatNumber } from './texts';

type Moment = string | Date;

/** Times are in the device's zone. */
export interface Format {
  /** 8 May 2027 */
  date: (moment: Moment) => string;
  /** 7 Jan, 10:42 CST, with the year when it is another. */
  dateTime: (moment: Moment) => string;
  /** 7 Jan 2027, 11:31:08 CST */
  exactTime: (moment: Moment) => string;
  /** 10:42, Yesterday, 4 Jan or 18 Dec 2025: the shortest that is clear in a list. */
  recent: (moment: Moment) => string;
  /** 1.4 MB, with a space that no line breaks at. */
  size: (bytes: number) => string;
}

// Day before month in both languages, as on every Mexican document.
const LANGUAGE_TAGS = { es: 'es-MX', en: 'en-GB' };
const YESTERDAY = { es: 'Ayer', en: 'Yesterday' };

const DAY = { day: 'numeric', month: 'short' } as const;
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const KILOBYTE = 1024;

/** Making a formatter is slow on a phone, so each is made once, at its first use. */
function formatter(tag: string, options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  let made: Intl.DateTimeFormat | undefined;
  return moment => (made ??= new Intl.DateTimeFormat(tag, options)).format(new Date(moment));
}

function isDaysAgo(moment: Moment, days: number): boolean {
  const day = new Date();
  day.setDate(day.getDate() - days);
  return new Date(moment).toDateString() === day.toDateString();
}

function size(bytes: number): string {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  return kilobytes < 1000
    ? `${kilobytes}\u00a0KB`
    : `${formatNumber(kilobytes / KILOBYTE)}\u00a0MB`;
}

export function formatIn(locale: Locale): Format {
  const date = formatter(LANGUAGE_TAGS[locale], { ...DAY, year: 'numeric' });
  const dayOfThisYear = formatter(LANGUAGE_TAGS[locale], DAY);
  // This locale names Mexico's zones (CST), where British English writes GMT-6.
  const clock = formatter('en-US', CLOCK);
  const zonedClock = formatter('en-US', { ...CLOCK, timeZoneName: 'short' });
  const exactClock = formatter('en-US', { ...CLOCK, second: '2-digit', timeZoneName: 'short' });

  const day = (moment: Moment): string =>
    new Date(moment).getFullYear() === new Date().getFullYear()
      ? dayOfThisYear(moment)
      : date(moment);

  return {
    date,
    dateTime: moment => `${day(moment)}, ${zonedClock(moment)}`,
    exactTime: moment => `${date(moment)}, ${exactClock(moment)}`,
    recent(moment) {
      if (isDaysAgo(moment, 0)) return clock(moment);
      return isDaysAgo(moment, 1) ? YESTERDAY[locale] : day(moment);
    },
    size,
  };
}
