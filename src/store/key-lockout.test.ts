import { expect, it } from 'vitest';
import {
  attemptsLeft,
  keyLockoutSlice,
  passwordAccepted,
  passwordRefused,
  secondsLocked,
} from './key-lockout';

const NOW = Date.UTC(2027, 0, 7);
const wrong = (count, at = NOW) =>
  Array.from({ length: count }, () => passwordRefused({ keyId: 'hers', at }));
const after = (...actions) =>
  actions.flat().reduce(keyLockoutSlice.reducer, keyLockoutSlice.getInitialState());

it('locks at the fifth wrong password, for exactly 60 s', () => {
  expect(secondsLocked(after(wrong(4)), NOW)).toBe(0);
  const elapsed = [0, 1000, 59_999, 60_000];
  expect(elapsed.map(ms => secondsLocked(after(wrong(5)), NOW + ms))).toEqual([60, 59, 1, 0]);
});

it('starts counting again after the right password', () => {
  expect(secondsLocked(after(wrong(4), passwordAccepted({ keyId: 'hers' }), wrong(4)), NOW)).toBe(
    0,
  );
});

it('locks again after five more', () => {
  const later = NOW + 70_000;
  expect(secondsLocked(after(wrong(5), wrong(4, later)), later)).toBe(0);
  expect(secondsLocked(after(wrong(5), wrong(5, later)), later)).toBe(60);
});

it('does not last a day because the clock was set back a day', () => {
  expect(secondsLocked(after(wrong(5)), NOW - 86_400_000)).toBe(0);
});

it('gives no more guesses at one key for opening another', () => {
  const lockout = after(wrong(4), passwordAccepted({ keyId: 'his' }));
  expect(['hers', 'his'].map(keyId => attemptsLeft(lockout, keyId))).toEqual([1, 5]);
});

it('goes on from what version 1.0.0 stored', () => {
  const stored = { failures: 4, lockedAt: null };
  expect(attemptsLeft(stored, 'hers')).toBe(1);
  expect(secondsLocked(wrong(1).reduce(keyLockoutSlice.reducer, stored), NOW)).toBe(60);
  expect(secondsLocked({ failures: 0, lockedAt: NOW }, NOW + 20_000)).toBe(40);
});
