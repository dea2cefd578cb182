import * as v from 'valibot';

type Fields = v.GenericSchema & { entries: v.ObjectEntries };

export interface Call {
  route: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  /** `open` needs no token and `session` refuses API tokens. Without it, either token will do. */
  access?: 'open' | 'session';
  query?: Fields;
  body?: Fields;
  /** The parts of a multipart body, in order. One that has a schema is required, and is JSON. */
  multipart?: Record<string, 'required' | 'optional' | 'repeated' | Fields>;
  /** A call with neither `reply` nor `file` answers 204. */
  reply?: v.GenericSchema;
  /** Its reply holds a secret that is shown only this once. */
  revealsSecret?: boolean;
  /** The media type of a download. */
  file?: string;
}

export function listOf<Item extends v.GenericSchema>(
  item: Item,
): v.ObjectSchema<{ items: v.ArraySchema<Item, undefined> }, undefined> {
  return v.object({ items: v.array(item) });
}
