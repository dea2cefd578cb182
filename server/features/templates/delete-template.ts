import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { removeTemplate } from '@server/store/templates/template-files';
import { lockTemplate, signalTemplates } from './change-template';

/** Envelopes and bulk sends have their own copy of all that they took from it. */
export const deleteTemplate: Handler<'deleteTemplate'> = inTransaction(async call => {
  const { id, teamId } = await lockTemplate(call, call.params.id);
  await removeTemplate(call, id);
  await signalTemplates(call, teamId);
});
