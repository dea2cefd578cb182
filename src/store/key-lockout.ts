import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_PASSWORD_ATTEMPTS = 5;
export const LOCKOUT_SECONDS = 60;

export interface KeyLockout {
  /** Wrong passwords in a row, on any screen. */
  failures: number;
  /** In milliseconds since the epoch. */
  lockedAt: number | null;
}

const UNLOCKED: KeyLockout = { failures: 0, lockedAt: null };

export const keyLockoutSlice = createSlice({
  name: 'keyLockout',
  initialState: UNLOCKED,
  reducers: {
    passwordRefused: ({ failures }, { payload }: PayloadAction<{ at: number }>) =>
      failures + 1 < MAX_PASSWORD_ATTEMPTS
        ? { failures: failures + 1, lockedAt: null }
        : { failures: 0, lockedAt: payload.at },
    passwordAccepted: () => UNLOCKED,
  },
});

export const { passwordRefused, passwordAccepted } = keyLockoutSlice.actions;

export function secondsLocked({ lockedAt }: KeyLockout, now: number): number {
  if (lockedAt === null) return 0;
  // The distance either way, so that setting the clock back cannot lock someone out for days.
  return Math.max(LOCKOUT_SECONDS - Math.floor(Math.abs(now - lockedAt) / 1000), 0);
}
