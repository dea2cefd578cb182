import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { copyEnvelope } from '@server/workflows/copy-envelope';

const AFRESH = {
  deadlineAt: null,
  externalId: null,
  entrySha256: null,
  bulkSendId: null,
  sendMail: 1,
};

export const duplicateEnvelope: Handler<'duplicateEnvelope'> = inTransaction(async call => {
  const source = await changeEnvelope(call, call.params.id, 'duplicate', async ({ envelope }) =>
    envelope.status === 'draft' ? [] : [{ type: 'duplicated' }],
  );
  return copyEnvelope(call, { ...source, ...AFRESH });
});
