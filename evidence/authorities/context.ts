import type { Clock } from '@core/clock';
import { ensure } from '../pki/ensure';
import type { TrustStore } from '../trust/trust-store';
import type { AuthoritySettings } from './settings';

const MAX_CLOCK_GAP_MINUTES = 5;

export interface AuthorityContext {
  settings: AuthoritySettings;
  trust: TrustStore;
  clock: Clock;
}

export function checkFreshness(answeredAt: Date, clock: Clock): void {
  ensure(
    Math.abs(clock().getTime() - answeredAt.getTime()) <= MAX_CLOCK_GAP_MINUTES * 60_000,
    `The answer is dated ${answeredAt.toISOString()}, over ${MAX_CLOCK_GAP_MINUTES} minutes from this server’s clock`,
  );
}
