import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { formatIn } from './format';
import { badgeText, joinWithDots, plural, textsIn } from './texts';

const en = formatIn('en');
const es = formatIn('es');

beforeAll(() => {
  vi.stubEnv('TZ', 'America/Mexico_City');
  vi.setSystemTime('2027-01-07T18:00:00Z');
});

afterAll(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

it("gives times in the device's zone, and names it", () => {
  expect(en.exactTime('2027-01-07T17:31:08Z')).toBe('7 Jan 2027, 11:31:08 CST');
  expect(es.exactTime('2027-01-07T06:00:00Z')).toBe('7 ene 2027, 00:00:00 CST');
  expect(en.dateTime('2027-01-07T16:42:00Z')).toBe('7 Jan, 10:42 CST');
  expect(en.dateTime('2027-01-01T05:00:00Z')).toBe('31 Dec 2026, 23:00 CST');
});

it('shortens a recent time by the local calendar, not by UTC', () => {
  expect(en.recent('2027-01-07T06:00:00Z')).toBe('00:00');
  expect(en.recent('2027-01-07T05:59:00Z')).toBe('Yesterday');
  expect(es.recent('2027-01-07T05:59:00Z')).toBe('Ayer');
  expect(en.recent('2027-01-04T18:00:00Z')).toBe('4 Jan');
  expect(en.recent('2026-01-07T18:00:00Z')).toBe('7 Jan 2026');
});

it('gives sizes as the upload limit counts them', () => {
  const sizes = [1, 999 * 1024, 1000 * 1024, 1_468_006, 25 * 1024 * 1024];
  const unbroken = (words: string) => words.replace(' ', '\u00a0');
  expect(sizes.map(en.size)).toEqual(['1 KB', '999 KB', '1 MB', '1.4 MB', '25 MB'].map(unbroken));
});

it('picks one language of a table, blanks and all', () => {
  const t = textsIn('es', {
    title: { en: 'Envelope', es: 'Sobre' },
    pages: (count: number) => ({ en: '', es: plural(count, 'página', 'páginas') }),
  });
  expect(joinWithDots(t.title, null, t.pages(1), false, t.pages(2000))).toBe(
    'Sobre · 1 página · 2,000 páginas',
  );
});

it('fits any count in a badge', () => {
  expect([0, 99, 100].map(badgeText)).toEqual([undefined, '99', '99+']);
});
