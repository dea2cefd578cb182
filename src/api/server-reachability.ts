import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { routeOf } from '@core/api/call';
import { authorizedFetch, updateRequestContext } from './client';
import { queryClient } from './query-client';
import { useOnline } from './use-online';

const CHECK_TIMEOUT_MS = 10_000;
const CHECK_AGAIN_MS = 2000;

let isAnswering = true;
let isChecking = false;
const listeners = new Set<() => void>();

function setAnswering(answering: boolean): void {
  if (answering === isAnswering) return;
  isAnswering = answering;
  listeners.forEach(listener => listener());
  if (answering) void queryClient.refetchQueries({ type: 'active', stale: true });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function askServer(): Promise<boolean> {
  const signal = AbortSignal.timeout(CHECK_TIMEOUT_MS);
  return authorizedFetch(routeOf('getCapabilities').path, { signal }).then(
    () => true,
    () => false,
  );
}

/** One lost request is no outage, so the server counts as down only when it misses this one too. */
async function checkUntilAnswered(): Promise<void> {
  if (isChecking) return;
  isChecking = true;
  while (!(await askServer()) && onlineManager.isOnline() && focusManager.isFocused()) {
    setAnswering(false);
    await new Promise(resolve => setTimeout(resolve, CHECK_AGAIN_MS));
  }
  isChecking = false;
}

export function watchServer(): void {
  updateRequestContext({
    onAnswered: () => setAnswering(true),
    onUnanswered: () => void checkUntilAnswered(),
  });
}

/** False without a network, and also with one over which the server does not answer. */
export function useServerReachable(): boolean {
  const answering = useSyncExternalStore(subscribe, () => isAnswering);
  return useOnline() && answering;
}
