import type { Handler } from '@server/http/handler';
import { byAutograph } from './gather-autograph';
import { recordSigning } from './record-signing';

export const approveEnvelope: Handler<'approveEnvelope'> = call =>
  recordSigning(call, { permission: 'approve', method: null, ...byAutograph(call) });
