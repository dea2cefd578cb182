import type { Envelope, NewEnvelope } from '@core/schemas/envelope';
import { changeEnvelope, type CallersWrite } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { ensureSender } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { insertDraft, type LockedEnvelope } from '@server/store/envelopes/save-envelope';

/** `fill` adds whatever the draft starts with. */
export async function createDraft(
  call: CallersWrite,
  fields: NewEnvelope,
  fill?: (draft: LockedEnvelope) => Promise<void>,
): Promise<Envelope> {
  const { services, transaction, caller } = call;
  ensureSender(services.settings, caller.email);
  const createdAt = services.clock().toISOString();
  const id = await insertDraft(transaction, { ...fields, ownerId: caller.id, createdAt });
  const draft = await changeEnvelope(call, id, 'edit', async locked => {
    await fill?.(locked);
    return [{ type: 'edited' }];
  });
  return presentEnvelope(draft, call);
}

export const createEnvelope: Handler<'createEnvelope'> = inTransaction(call =>
  createDraft(call, call.body),
);
