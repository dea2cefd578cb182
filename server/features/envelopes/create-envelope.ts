import { DEFAULT_REMINDER_DAYS } from '@core/limits';
import type { NewEnvelope } from '@core/schemas/envelope';
import { randomUUID } from 'node:crypto';
import type { Handler } from '@server/http/handler';
import type { Database } from '@server/platform/database/database';
import type { Acting, Change } from '@server/store/envelopes/access';
import { ensureSender } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from './save-change';
import { loadEnvelope } from '@server/store/envelopes/stored-envelope';

export async function insertDraft(
  { services, caller }: Acting,
  transaction: Database,
  fields: NewEnvelope,
): Promise<Change> {
  ensureSender({ services, caller });
  const id = randomUUID();
  const now = services.clock().toISOString();
  await transaction
    .insertInto('envelopes')
    .values({
      reminderEveryDays: DEFAULT_REMINDER_DAYS,
      ...fields,
      id,
      ownerId: caller.id,
      status: 'draft',
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  return { services, caller, transaction, now, envelope: await loadEnvelope(transaction, id) };
}

export const createEnvelope: Handler<'createEnvelope'> = context =>
  context.services.database.transaction().execute(async transaction => {
    const draft = await insertDraft(context, transaction, context.body);
    return presentEnvelope(await saveChange(draft), context.caller);
  });
