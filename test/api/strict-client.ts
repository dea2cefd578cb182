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

/** A client that shows statuses and headers, and holds every reply to its schema exactly. */
export function strictClientOf(url: string, token?: string) {
  function request(name, input = {}, headers = {}) {
    return fetch(url + pathOf(name, input), {
      method: routeOf(name).method,
      body: input.form ?? JSON.stringify(input.body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(input.body && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  async function call(name, input?, headers?) {
    const response = await request(name, input, headers);
    await throwIfRefused(response);
    if (!CALLS[name].reply) return Buffer.from(await response.arrayBuffer());
    const reply = await response.json();
    assert.deepEqual(reply, v.parse(CALLS[name].reply, reply));
    return reply;
  }

  return {
    request,
    call,
    outcome: (name, input?, headers?) => request(name, input, headers).then(outcomeOf),
  };
}
