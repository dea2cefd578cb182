import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { createDraft } from '@server/workflows/create-draft';

export const createEnvelope: Handler<'createEnvelope'> = inTransaction(call =>
  createDraft(call, call.body),
);
