import { hex } from '@scure/base';
import { focusManager, onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useSyncExternalStore } from 'react';
import type { SessionEndCause } from '@core/schemas/account';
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

interface Status {
  /** This device has left a session that may still be open on the server. */
  isDelayed: boolean;
  /** What the server says ended this device's last session from afar. */
  cause: SessionEndCause | null;
}

let status: Status = { isDelayed: false, cause: null };
const listeners = new Set<() => void>();

export function updateSessionEnd(changes: Partial<Status>): void {
  status = { ...status, ...changes };
  listeners.forEach(listener => listener());
}

const setDelayed = (isDelayed: boolean): void => updateSessionEnd({ isDelayed });

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

type EndedFromAfar = (tokenHash: string, cause: SessionEndCause) => Promise<void>;
let onEndedFromAfar: EndedFromAfar | undefined;

/** A session stays queued until this has succeeded, so it runs again after a restart. */
export function whenEndedFromAfar(handler: EndedFromAfar): void {
  onEndedFromAfar = handler;
}

export async function hashOfToken(token: string): Promise<string> {
  return hex.encode(await sha256(new TextEncoder().encode(token)));
}

function editStoredHashes(edit: (hashes: string[]) => string[]): Promise<void> {
  return oneEditAtATime(async () => storedHashes.save(edit((await storedHashes.load()) ?? [])));
}

async function sendHash(tokenHash: string): Promise<void> {
  const slowTimer = setTimeout(() => setDelayed(true), SLOW_ANSWER_MS);
  const ending = api('endSession', { body: { tokenHash } });
  const { cause } = await ending.finally(() => clearTimeout(slowTimer));
  if (cause) await onEndedFromAfar?.(tokenHash, cause);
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
  const tokenHash = await hashOfToken(token);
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

export function useSessionEnd(): Status {
  return useSyncExternalStore(subscribe, () => status);
}
