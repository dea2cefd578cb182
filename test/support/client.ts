import { pathOf, routeOf } from '@core/api/call';
import { CALLS } from '@core/api/calls';
import { throwIfRefused } from '@core/api/client';
import assert from 'node:assert/strict';
import * as v from 'valibot';

/** "200", or a refusal such as "409 not_draft". */
export async function outcomeOf(response: Response) {
  const text = await response.text();
  return response.ok ? `${response.status}` : `${response.status} ${JSON.parse(text).error.code}`;
}

export function formOf(fields: Record<string, string>, file: Uint8Array, name = 'contract.pdf') {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([file]), name);
  return form;
}

/**
 * `send` is fetch with the server's address and the token, and `request` makes a call by name.
 * `api` gives its reply, held to its schema exactly, and `outcome` its status. Benchmarks time
 * `unchecked`, which leaves the schema out.
 */
export function clientOf({ url }: { url: string }, token?: string) {
  const send = (path: string, init: RequestInit = {}) =>
    fetch(url + path, {
      ...init,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...init.headers },
    });

  const request = (name, input = {}, headers = {}) =>
    send(pathOf(name, input), {
      method: routeOf(name).method,
      body: input.form ?? JSON.stringify(input.body),
      headers: { ...(input.body && { 'content-type': 'application/json' }), ...headers },
    });

  async function unchecked(name, input?, headers?) {
    const response = await request(name, input, headers);
    await throwIfRefused(response);
    return CALLS[name].reply ? response.json() : Buffer.from(await response.arrayBuffer());
  }

  async function api(name, input?, headers?) {
    const reply = await unchecked(name, input, headers);
    if (CALLS[name].reply) assert.deepEqual(reply, v.parse(CALLS[name].reply, reply));
    return reply;
  }

  return {
    send,
    request,
    unchecked,
    api,
    outcome: (name, input?, headers?) => request(name, input, headers).then(outcomeOf),
  };
}
