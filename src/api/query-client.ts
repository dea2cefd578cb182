import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { ERROR_STATUS, LacreError } from '@core/errors';
import { KEPT_OFFLINE } from './offline-reads';
import { UnreachableError } from './unreachable-error';

/** Whether asking again may go better. A refusal will not. */
export function isTransient(error: unknown): boolean {
  return (
    error instanceof UnreachableError ||
    (error instanceof LacreError && ERROR_STATUS[error.code] >= 500)
  );
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && isTransient(error) },
    // A write that waited for the network would go out later, unasked.
    mutations: { networkMode: 'always' },
  },
});

for (const kind of KEPT_OFFLINE) queryClient.setQueryDefaults([kind], { gcTime: Infinity });

/** Marks a read as out of date, and makes it again if it is on screen. */
export function readAgain(queryKey: QueryKey): Promise<void> {
  // Invalidating alone leaves a first load running, and its answer may predate the change.
  void queryClient.cancelQueries({ queryKey, type: 'active' });
  return queryClient.invalidateQueries({ queryKey });
}
