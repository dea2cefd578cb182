import { DEFAULT_REMINDER_DAYS } from '@core/limits';
import type { NewEnvelope, VoidCause } from '@core/schemas/envelope';
import type { NewParticipant } from '@core/schemas/participant';
import { compiledInsert, compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import type { DocumentRow, EnvelopeRow, ParticipantRow } from '@server/schema/envelope-rows';
import { randomUUID } from 'node:crypto';
import { releaseFile } from '../stored-files';
import { newInvitationToken } from './invitations';
import type { StoredEnvelope } from './stored-envelope';

/** A transaction that holds one envelope's lock. */
export interface LockedEnvelope {
  transaction: Database;
  /** As it was when the lock was taken. */
  envelope: StoredEnvelope;
  now: string;
}

const addEnvelope = compiledInsert('envelopes');
const addParticipant = compiledInsert('participants');
const addDocument = compiledInsert('documents');

const setEnvelope = compiledOnce((database, id: string, fields: Partial<EnvelopeRow>) =>
  database.updateTable('envelopes').set(fields).where('id', '=', id),
);
const setParticipant = compiledOnce((database, id: string, fields: Partial<ParticipantRow>) =>
  database.updateTable('participants').set(fields).where('id', '=', id),
);
const setDocument = compiledOnce((database, id: string, fields: Partial<DocumentRow>) =>
  database.updateTable('documents').set(fields).where('id', '=', id),
);

/** Returns the new draft's id. */
export async function insertDraft(
  transaction: Database,
  { sendMail = true, ...fields }: NewEnvelope & Pick<EnvelopeRow, 'ownerId' | 'createdAt'>,
): Promise<string> {
  const id = randomUUID();
  await addEnvelope(transaction, [
    {
      reminderEveryDays: DEFAULT_REMINDER_DAYS,
      ...fields,
      id,
      assigneeId: fields.ownerId,
      sendMail: Number(sendMail),
      status: 'draft',
      revision: 0,
      marksJson: '[]',
      searchText: '',
      updatedAt: fields.createdAt,
    },
  ]);
  return id;
}

export async function saveEnvelope(
  transaction: Database,
  id: string,
  fields: Partial<EnvelopeRow>,
): Promise<void> {
  await setEnvelope(transaction, id, fields);
}

export function saveAsVoided(
  { transaction, envelope, now }: LockedEnvelope,
  voidCause: VoidCause,
  voidReason: string,
  voidedByName?: string,
): Promise<void> {
  const fields = { status: 'voided', voidCause, voidReason, voidedByName, voidedAt: now } as const;
  return saveEnvelope(transaction, envelope.id, fields);
}

export async function insertParticipant(
  { transaction, envelope }: LockedEnvelope,
  participant: NewParticipant & Pick<ParticipantRow, 'id' | 'orderIndex'>,
): Promise<void> {
  const { id, email, name, role, orderIndex } = participant;
  const { character, expectedTaxId, method, representedTaxId, representedName } = participant;
  const person = { id, email, name, role, orderIndex };
  const signing = { character, expectedTaxId, method, representedTaxId, representedName };
  await addParticipant(transaction, [
    {
      ...person,
      ...signing,
      envelopeId: envelope.id,
      status: 'pending',
      mailUndelivered: 0,
      accountClosed: 0,
      invitationToken: newInvitationToken(),
    },
  ]);
}

export async function saveParticipant(
  transaction: Database,
  id: string,
  fields: Partial<ParticipantRow>,
): Promise<void> {
  await setParticipant(transaction, id, fields);
}

export async function orderParticipants(transaction: Database, ids: string[]): Promise<void> {
  for (const [orderIndex, id] of ids.entries()) {
    await saveParticipant(transaction, id, { orderIndex });
  }
}

export type UploadedDocument = Pick<
  DocumentRow,
  | 'id'
  | 'position'
  | 'fileName'
  | 'storageKey'
  | 'sha256'
  | 'sizeBytes'
  | 'pageCount'
  | 'base'
  | 'earlierSignatureCount'
>;

export async function insertDocument(
  { transaction, envelope }: LockedEnvelope,
  { earlierSignatureCount, ...document }: UploadedDocument,
): Promise<void> {
  const { id, position, fileName, storageKey, sha256, sizeBytes, pageCount, base } = document;
  const original = { id, position, fileName, storageKey, sha256, sizeBytes, pageCount, base };
  await addDocument(transaction, [
    { ...original, earlierSignatureCount, envelopeId: envelope.id, commentCount: 0 },
  ]);
}

export async function saveDocument(
  transaction: Database,
  id: string,
  fields: Partial<DocumentRow>,
): Promise<void> {
  await setDocument(transaction, id, fields);
}

export async function orderDocuments(transaction: Database, ids: string[]): Promise<void> {
  for (const [position, id] of ids.entries()) await saveDocument(transaction, id, { position });
}

export async function removeDocument(
  services: Services,
  transaction: Database,
  { id, storageKey }: DocumentRow,
): Promise<void> {
  await transaction.deleteFrom('comments').where('documentId', '=', id).execute();
  await transaction.deleteFrom('documents').where('id', '=', id).execute();
  await releaseFile(services, transaction, storageKey);
}
