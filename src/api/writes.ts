import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { CallInput, CallName, Parsed } from '@core/api/call';
import type { Call } from '@core/api/call-shape';
import { CALLS } from '@core/api/calls';
import type { ApiClient } from '@core/api/client';
import { Envelope } from '@core/schemas/envelope';
import { callServer, currentToken, ensureSessionIs } from './client';
import { refreshEnvelope, storeEnvelope } from './envelopes';
import { refreshInbox } from './inbox-updates';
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
  for (let repeats = 0; ; repeats++) {
    try {
      ensureSessionIs(token);
      const reply = await attempt();
      ensureSessionIs(token);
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

/** A change of membership, or a move of all one's envelopes, can alter any row of the Inbox. */
function reachesManyEnvelopes(name: CallName, input: unknown): boolean {
  if (name === 'moveEnvelopes') return Boolean((input as CallInput<typeof name>).body?.all);
  return name === 'joinTeam' || name === 'updateMember' || name === 'removeMember';
}

/**
 * The server does a write once for each key. Deleting what is already gone succeeds. Whatever comes
 * of a write to an envelope, every screen then shows that envelope as the server has it.
 */
export async function writeWithKey<Name extends CallName>(
  key: string,
  name: Name,
  input?: CallInput<Name>,
): Promise<Parsed<Name, 'reply'>> {
  const { route, reply: replySchema }: Call = CALLS[name];
  const id = route.includes(' /envelopes/:id') ? (input as { id: string }).id : undefined;
  const refresh = (): void => void (id && refreshEnvelope(id));
  try {
    const reply = await untilAnswered(() => callServer(name, input, writeHeaders(key)));
    const returned = replySchema === Envelope ? (reply as Envelope) : undefined;
    if (returned) storeEnvelope(returned);
    if (returned?.id !== id) refresh();
    return reply;
  } catch (error) {
    refresh();
    if (!route.startsWith('DELETE') || !hasCode(error, 'not_found')) throw error;
    return undefined as Parsed<Name, 'reply'>;
  } finally {
    if (reachesManyEnvelopes(name, input)) void refreshInbox();
  }
}

/**
 * A client for the writes of one form or button. Until a request has succeeded, sending it again,
 * by a second tap or by Retry, is the same write under the same key.
 */
export function createWriter(): ApiClient {
  let unfinished: { request: string; key: string } | undefined;

  return async (name, ...[input]) => {
    const request = JSON.stringify([currentToken(), name, input]);
    const write = unfinished?.request === request ? unfinished : { request, key: newWriteKey() };
    unfinished = write;
    const reply = await writeWithKey(write.key, name, input);
    if (unfinished === write) unfinished = undefined;
    return reply;
  };
}

export function useWriter(): ApiClient {
  return useState(createWriter)[0];
}
