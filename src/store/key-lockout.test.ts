import { expect, it } from 'vitest';
import { keyLockoutSlice, passwordAccepted, passwordRefused, secondsLocked } from './key-lockout';

const NOW = Date.UTC(2027, 0, 7);
const wrong = (count, at = NOW) => Array.from({ length: count }, () => passwordRefused({ at }));
const after = (...actions) =>
  actions.flat().reduce(keyLockoutSlice.reducer, keyLockoutSlice.getInitialState());

it('locks at the fifth wrong password, for exactly 60 s', () => {
  expect(secondsLocked(after(wrong(4)), NOW)).toBe(0);
  const elapsed = [0, 1000, 59_999, 60_000];
  expect(elapsed.map(ms => secondsLocked(after(wrong(5)), NOW + ms))).toEqual([60, 59, 1, 0]);
});

it('starts counting again after the right password', () => {
  expect(secondsLocked(after(wrong(4), passwordAccepted(), wrong(4)), NOW)).toBe(0);
});

it('locks again after five more', () => {
  const later = NOW + 70_000;
  expect(secondsLocked(after(wrong(5), wrong(4, later)), later)).toBe(0);
  expect(secondsLocked(after(wrong(5), wrong(5, later)), later)).toBe(60);
});

it('does not last a day because the clock was set back a day', () => {
  expect(secondsLocked(after(wrong(5)), NOW - 86_400_000)).toBe(0);
});
