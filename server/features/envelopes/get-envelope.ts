import type { Handler } from '@server/http/handler';
import { readEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';

export const getEnvelope: Handler<'getEnvelope'> = async call =>
  presentEnvelope(await readEnvelope(call, call.params.id), call);
