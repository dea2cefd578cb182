import type { Handler } from '../http/handler';
import { readEnvelope } from './access';
import { presentEnvelope } from './present-envelope';

export const getEnvelope: Handler<'getEnvelope'> = async context =>
  presentEnvelope(await readEnvelope(context, context.params.id), context.caller);
