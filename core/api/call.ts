import type * as v from 'valibot';
import { CALLS } from './calls';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface Call {
  route: `${Method} /${string}`;
  /** `open` needs no token and `session` refuses API tokens. Without it, either token will do. */
  access?: 'open' | 'session';
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** The parts of a multipart body, in order. */
  multipart?: readonly string[];
  /** A call with neither `reply` nor `file` answers 204. */
  reply?: v.GenericSchema;
  /** The media type of a download. */
  file?: string;
}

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
    ? Record<Part, v.InferInput<Schema>>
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
