import { notFound } from '@core/errors';
import { reaches, type Caller } from '@core/rules/state';
import { mayInTeam, rolesThatMay } from '@core/rules/team-roles';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import type { BatchRow, TemplateContent } from '@server/schema/template-rows';
import { signalChange } from '../change-signals';
import { readTeam } from '../teams/team-access';
import { holdFiles, type Write } from './template-files';

export function contentOf({ contentJson }: BatchRow): TemplateContent {
  return JSON.parse(contentJson) as TemplateContent;
}

export function findBatch(database: Database, id: string): Promise<BatchRow | undefined> {
  return database.selectFrom('bulkSends').selectAll().where('id', '=', id).executeTakeFirst();
}

const selectForUpdate = compiledOnce((database, id: string) =>
  database.selectFrom('bulkSends').selectAll().where('id', '=', id).forUpdate(),
);

/** Every write to a batch or its rows starts with this, before any envelope or feed is locked. */
export async function lockBatch(transaction: Database, id: string): Promise<BatchRow | undefined> {
  const [batch] = await selectForUpdate(transaction, id);
  return batch;
}

/** A batch is for its sender and, once it has started, for those who oversee its team. */
export async function admitToBatch(
  database: Database,
  caller: Caller,
  batch: BatchRow | undefined,
): Promise<BatchRow> {
  if (!batch || !reaches(caller, batch.teamId)) throw notFound();
  const team = batch.teamId ? await readTeam(database, caller, batch.teamId, 'send') : null;
  const oversees = team && batch.startedAt && mayInTeam('oversee', team.role);
  if (batch.ownerId !== caller.id && !oversees) throw notFound();
  return batch;
}

const setBatch = compiledOnce((database, id: string, fields: Partial<BatchRow>) =>
  database.updateTable('bulkSends').set(fields).where('id', '=', id),
);

export async function saveBatch(
  transaction: Database,
  batch: BatchRow,
  fields: Partial<BatchRow>,
): Promise<BatchRow> {
  await setBatch(transaction, batch.id, fields);
  return { ...batch, ...fields };
}

export async function signalBatch(write: Write, batch: BatchRow): Promise<void> {
  const { transaction } = write;
  const sender = transaction.selectFrom('users').select('email').where('id', '=', batch.ownerId);
  const overseers = transaction
    .selectFrom('members')
    .select('email')
    .where('teamId', '=', batch.teamId ?? '')
    .where('userId', 'is not', null)
    .where('role', 'in', rolesThatMay('oversee'));
  const readers = await (batch.startedAt ? sender.union(overseers) : sender).execute();
  const emails = readers.map(({ email }) => email);
  await signalChange(write, emails, { subject: 'bulk_sends' });
}

/** Any job that was queued before this finds itself out of step, and sends nothing more. */
export function setBatchStatus(
  { services, transaction }: Write,
  batch: BatchRow,
  fields: Pick<BatchRow, 'status'> & Partial<BatchRow>,
): Promise<BatchRow> {
  const moved = { step: batch.step + 1, updatedAt: services.clock().toISOString() };
  return saveBatch(transaction, batch, { haltReason: null, resumesAt: null, ...moved, ...fields });
}

/** Deletes the rows that have not gone. With no `record` to keep, it deletes the batch too. */
export async function discardBatch(
  write: Write,
  batch: BatchRow,
  { record = batch.startedAt !== null } = {},
): Promise<void> {
  const { transaction } = write;
  await transaction.deleteFrom('unsentRows').where('bulkSendId', '=', batch.id).execute();
  await holdFiles(write, batch.id, []);
  if (!record) await transaction.deleteFrom('bulkSends').where('id', '=', batch.id).execute();
  else if (batch.status !== 'done') await setBatchStatus(write, batch, { status: 'discarded' });
}
