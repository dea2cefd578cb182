import type { Handler } from '@server/http/handler';
import { readEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';

export const getEnvelope: Handler<'getEnvelope'> = async context =>
  presentEnvelope(await readEnvelope(context, context.params.id), context.caller);
