import { refuseIf } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { lockEnvelope } from '@server/store/envelopes/access';
import { deleteDraft } from '@server/workflows/delete-draft';

export const deleteEnvelope: Handler<'deleteEnvelope'> = inTransaction(async call => {
  const draft = await lockEnvelope(call.transaction, call.params.id);
  refuseIf(refusalOf('edit', draft, call.caller));
  await deleteDraft(call, draft);
});
