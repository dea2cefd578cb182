import { hex } from '@scure/base';
import { focusManager, onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useSyncExternalStore } from 'react';
import { sha256 } from '@/device/crypto';
import { storedValue } from '@/device/stored-value';
import { api } from './client';

const RETRY_MS = 30_000;
/** An answer that takes longer than this is reported as a delay. */
const SLOW_ANSWER_MS = 3000;

// Only each token's hash is kept: it can end the session, and can sign nobody in.
const storedHashes = storedValue<string[]>('sessions-to-end');
/** Hashes that storage had no room for. They are sent for as long as the app runs. */
const unsavedHashes = new Set<string>();

const oneEditAtATime = pLimit(1);
const oneAttemptAtATime = pLimit(1);
let retryTimer: ReturnType<typeof setTimeout> | undefined;

let isDelayed = false;
const delayListeners = new Set<() => void>();

function setDelayed(delayed: boolean): void {
  isDelayed = delayed;
  delayListeners.forEach(listener => listener());
}

function subscribeToDelay(listener: () => void): () => void {
  delayListeners.add(listener);
  return () => void delayListeners.delete(listener);
}

function editStoredHashes(edit: (hashes: string[]) => string[]): Promise<void> {
  return oneEditAtATime(async () => storedHashes.save(edit((await storedHashes.load()) ?? [])));
}

async function sendHash(tokenHash: string): Promise<void> {
  const slowTimer = setTimeout(() => setDelayed(true), SLOW_ANSWER_MS);
  await api('endSession', { body: { tokenHash } }).finally(() => clearTimeout(slowTimer));
  if (unsavedHashes.has(tokenHash)) unsavedHashes.delete(tokenHash);
  else await editStoredHashes(hashes => hashes.filter(hash => hash !== tokenHash));
}

function attemptToSend(): void {
  void oneAttemptAtATime(async () => {
    clearTimeout(retryTimer);
    const stored = await storedHashes.load().catch(() => null);
    try {
      for (const tokenHash of [...unsavedHashes, ...(stored ?? [])]) await sendHash(tokenHash);
      setDelayed(false);
    } catch {
      setDelayed(true);
      retryTimer = setTimeout(attemptToSend, RETRY_MS);
    }
  });
}

/** Has the server end the token's session, now or once it can be reached. Waits for no network. */
export async function queueSessionEnd(token: string): Promise<void> {
  const tokenHash = hex.encode(await sha256(new TextEncoder().encode(token)));
  await editStoredHashes(hashes => [...hashes, tokenHash]).catch(() =>
    unsavedHashes.add(tokenHash),
  );
  attemptToSend();
}

/**
 * Sends what an earlier run left queued, and tries again when the network or the person comes
 * back, until the returned function is called.
 */
export function keepEndingSessions(): () => void {
  attemptToSend();
  const subscriptions = [
    onlineManager.subscribe(online => online && attemptToSend()),
    focusManager.subscribe(focused => focused && attemptToSend()),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Whether this device has left a session that may still be open on the server. */
export function useSessionEndDelayed(): boolean {
  return useSyncExternalStore(subscribeToDelay, () => isDelayed);
}
