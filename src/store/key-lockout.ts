import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_PASSWORD_ATTEMPTS = 5;
export const LOCKOUT_SECONDS = 60;

export interface KeyLockout {
  /**
   * Wrong passwords in a row for each key, so that opening one buys no guesses at another. Version
   * 1.0.0 stored a single number, which passes to the key that is tried next.
   */
  failures: Record<string, number> | number;
  /** In milliseconds since the epoch. The wait holds for every key. */
  lockedAt: number | null;
}

const UNLOCKED: KeyLockout = { failures: {}, lockedAt: null };

function failuresOf({ failures }: KeyLockout, keyId: string): number {
  return typeof failures === 'number' ? failures : (failures[keyId] ?? 0);
}

function failuresOfOthers({ failures }: KeyLockout, keyId: string): Record<string, number> {
  const { [keyId]: own, ...others } = typeof failures === 'number' ? { [keyId]: 0 } : failures;
  return others;
}

export const keyLockoutSlice = createSlice({
  name: 'keyLockout',
  initialState: UNLOCKED,
  reducers: {
    passwordRefused(lockout, { payload }: PayloadAction<{ keyId: string; at: number }>) {
      const others = failuresOfOthers(lockout, payload.keyId);
      const count = failuresOf(lockout, payload.keyId) + 1;
      return count < MAX_PASSWORD_ATTEMPTS
        ? { failures: { ...others, [payload.keyId]: count }, lockedAt: null }
        : { failures: others, lockedAt: payload.at };
    },
    passwordAccepted: (lockout, { payload }: PayloadAction<{ keyId: string }>) => ({
      failures: failuresOfOthers(lockout, payload.keyId),
      lockedAt: null,
    }),
  },
});

export const { passwordRefused, passwordAccepted } = keyLockoutSlice.actions;

export function attemptsLeft(lockout: KeyLockout, keyId: string): number {
  return MAX_PASSWORD_ATTEMPTS - failuresOf(lockout, keyId);
}

export function secondsLocked({ lockedAt }: KeyLockout, now: number): number {
  if (lockedAt === null) return 0;
  // The distance either way, so that setting the clock back cannot lock someone out for days.
  return Math.max(LOCKOUT_SECONDS - Math.floor(Math.abs(now - lockedAt) / 1000), 0);
}
