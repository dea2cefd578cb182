import { useCallback, useSyncExternalStore } from 'react';
import { useAppSelector } from '@/store/hooks';
import { attemptsLeft, secondsLocked } from '@/store/key-lockout';

const TICK_MS = 250;

export interface Lockout {
  /** Counts down to 0. */
  secondsLeft: number;
  attemptsLeft: number;
}

export function useLockout(keyId: string): Lockout {
  const lockout = useAppSelector(state => state.keyLockout);
  const followClock = useCallback(
    (onTick: () => void) => {
      const timer = lockout.lockedAt === null ? undefined : setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [lockout.lockedAt],
  );
  return {
    secondsLeft: useSyncExternalStore(followClock, () => secondsLocked(lockout, Date.now())),
    attemptsLeft: attemptsLeft(lockout, keyId),
  };
}
