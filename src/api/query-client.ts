import { QueryClient } from '@tanstack/react-query';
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
