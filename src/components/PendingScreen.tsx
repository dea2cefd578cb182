import type { ComponentProps, ReactNode } from 'react';
import { QueryState } from './QueryState';
import { Screen } from './Screen';

/** A whole screen for a read that has no data yet: loading, offline or failed. */
export function PendingScreen({
  query,
}: Pick<ComponentProps<typeof QueryState>, 'query'>): ReactNode {
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
