import type * as v from 'valibot';
import type { Call } from './call-shape';
import { CALLS } from './calls';

export type Method = Call['route'] extends `${infer Name} /${string}` ? Name : never;

type Calls = typeof CALLS;
export type CallName = keyof Calls;

type ParamNames<Route> = Route extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Route extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends CallName> = Record<ParamNames<Calls[Name]['route']>, string>;

/** A call's query, body or reply once its schema has run. */
export type Parsed<Name extends CallName, Part extends 'query' | 'body' | 'reply'> =
  Calls[Name] extends Record<Part, infer Schema extends v.GenericSchema>
    ? v.InferOutput<Schema>
    : undefined;

type Sent<Name extends CallName, Part extends 'query' | 'body'> =
  Calls[Name] extends Record<Part, infer Schema extends v.GenericSchema>
    ? object extends v.InferInput<Schema>
      ? Partial<Record<Part, v.InferInput<Schema>>>
      : Record<Part, v.InferInput<Schema>>
    : Partial<Record<Part, undefined>>;

/** What a client passes: the path's parameters by name, beside `query` and `body`. */
export type CallInput<Name extends CallName> = ParamsOf<Name> &
  Sent<Name, 'query'> &
  Sent<Name, 'body'>;

export function routeOf(name: CallName): { method: Method; path: string } {
  const [method, path] = CALLS[name].route.split(' ') as [Method, string];
  return { method, path };
}

export function pathOf<Name extends CallName>(
  name: Name,
  input: ParamsOf<Name> & { query?: unknown },
): string {
  const path = routeOf(name).path.replace(/:(\w+)/g, (_, param: keyof ParamsOf<Name>) =>
    encodeURIComponent(input[param]),
  );
  const given = Object.entries(input.query ?? {}).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given as [string, string][])}` : path;
}
