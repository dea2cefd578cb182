import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { sendDraft } from '@server/workflows/send-draft';

export const sendEnvelope: Handler<'sendEnvelope'> = inTransaction(call =>
  sendDraft(call, call.params.id, call.body.revision),
);
