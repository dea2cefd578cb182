import { useSyncExternalStore } from 'react';
import { secondsUntilReminder } from '@core/rules/schedule';
import type { Envelope } from '@core/schemas/envelope';

const TICK_MS = 10_000;

function followClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Counts down to 0, when the sender may remind again. */
export function useMinutesUntilReminder(envelope: Envelope): number {
  return useSyncExternalStore(followClock, () =>
    Math.ceil(secondsUntilReminder(envelope, new Date()) / 60),
  );
}
