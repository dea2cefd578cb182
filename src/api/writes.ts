import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { routeOf, type CallInput, type CallName, type Parsed } from '@core/api/call';
import type { ApiClient } from '@core/api/client';
import { LacreError } from '@core/errors';
import { clientWithHeaders, currentToken } from './client';
import { hasCode, UnconfirmedError, UnreachableError } from './unreachable-error';

const PAUSES_BEFORE_REPEAT_MS = [300, 1500];

function leavesOutcomeUnknown(error: unknown): boolean {
  return error instanceof UnreachableError || hasCode(error, 'internal_error');
}

/**
 * Repeats a write until the server says what became of it, so the write must be safe to repeat.
 * Nothing is repeated or returned once the session that began it has ended.
 */
export async function untilAnswered<Reply>(attempt: () => Promise<Reply>): Promise<Reply> {
  const token = currentToken();
  const ensureSameSession = (): void => {
    if (currentToken() !== token) throw new LacreError('unauthenticated');
  };
  for (let repeats = 0; ; repeats++) {
    try {
      ensureSameSession();
      const reply = await attempt();
      ensureSameSession();
      return reply;
    } catch (error) {
      if (!leavesOutcomeUnknown(error)) throw error;
      const pause = PAUSES_BEFORE_REPEAT_MS[repeats];
      if (!pause) throw error instanceof UnreachableError ? new UnconfirmedError(error) : error;
      await new Promise(resolve => setTimeout(resolve, pause));
    }
  }
}

export const newWriteKey: () => string = randomUUID;

export function writeHeaders(key: string): Record<string, string> {
  return { 'idempotency-key': key };
}

/** The server does a write once for each key. Deleting what is already gone succeeds. */
export async function writeWithKey<Name extends CallName>(
  key: string,
  name: Name,
  input: CallInput<Name>,
): Promise<Parsed<Name, 'reply'>> {
  const send = clientWithHeaders(writeHeaders(key)) as (
    name: Name,
    input: CallInput<Name>,
  ) => Promise<Parsed<Name, 'reply'>>;
  return untilAnswered(() => send(name, input)).catch((error: unknown) => {
    if (routeOf(name).method !== 'DELETE' || !hasCode(error, 'not_found')) throw error;
    return undefined as Parsed<Name, 'reply'>;
  });
}

/**
 * A client for the writes of one form or button. Until a request has succeeded, sending it again,
 * by a second tap or by Retry, is the same write under the same key.
 */
export function createWriter(): ApiClient {
  let unfinished: { request: string; key: string } | undefined;

  return async <Name extends CallName>(name: Name, ...[input]: [CallInput<Name>?]) => {
    const request = JSON.stringify([currentToken(), name, input]);
    const write = unfinished?.request === request ? unfinished : { request, key: newWriteKey() };
    unfinished = write;
    const reply = await writeWithKey(write.key, name, input as CallInput<Name>);
    if (unfinished === write) unfinished = undefined;
    return reply;
  };
}

export function useWriter(): ApiClient {
  return useState(createWriter)[0];
}
