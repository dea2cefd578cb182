import type { Envelope, NewEnvelope } from '@core/schemas/envelope';
import { changeEnvelope, type CallersWrite } from '@server/consequences/change-envelope';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { insertDraft, type LockedEnvelope } from '@server/store/envelopes/save-envelope';
import { teamIdOf } from '@server/store/teams/team-access';

/** `fill` adds whatever the draft starts with. */
export async function createDraft(
  call: CallersWrite,
  fields: NewEnvelope & { bulkSendId?: string | null },
  fill?: (draft: LockedEnvelope) => Promise<void>,
): Promise<Envelope> {
  const { services, transaction, caller } = call;
  const teamId = teamIdOf(caller, fields.teamId);
  await ensureMaySend(call, teamId);
  const createdAt = services.clock().toISOString();
  const id = await insertDraft(transaction, { ...fields, teamId, ownerId: caller.id, createdAt });
  const draft = await changeEnvelope(call, id, 'edit', async locked => {
    await fill?.(locked);
    return [{ type: 'edited' }];
  });
  return presentEnvelope(draft, call);
}
