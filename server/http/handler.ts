import type { CallName, ParamsOf, Parsed } from '@core/api/call';
import type { CALLS } from '@core/api/calls';
import type { Locale } from '@core/locale';
import type { Services } from '@server/platform/services';
import type { Identity } from '@server/store/accounts/authenticate';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';

/** What every call has, whichever it is. */
export interface CallContext {
  name: CallName;
  services: Services;
  locale: Locale;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** One call, with its input validated and, unless it is open, its caller known. */
export type Context<Name extends CallName> = CallContext & {
  params: ParamsOf<Name>;
  query: Parsed<Name, 'query'>;
  body: Parsed<Name, 'body'>;
} & ((typeof CALLS)[Name] extends { access: 'open' } ? unknown : Identity);

type Answer<Name extends CallName> = (typeof CALLS)[Name] extends { file: string }
  ? Promise<Readable | string>
  : (typeof CALLS)[Name] extends { reply: unknown }
    ? Promise<Parsed<Name, 'reply'> | Readable>
    : Promise<void>;

export type Handler<Name extends CallName> = (context: Context<Name>) => Answer<Name>;

export type Handlers<Names extends CallName = CallName> = { [Name in Names]: Handler<Name> };
