import { bytesType } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';
import { createIndex, idColumn, optional, reference, required } from './columns';

export async function createEnvelopeTables(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  const bytes = bytesType(database);
  await schema
    .createTable('envelopes')
    .$call(idColumn)
    .$call(reference('ownerId', 'users.id'))
    .$call(required('text', 'title', 'ordering', 'status', 'createdAt', 'updatedAt'))
    .$call(optional('text', 'message', 'sentAt', 'completedAt'))
    .$call(optional('text', 'voidedAt', 'voidReason', 'voidCause'))
    .$call(optional('text', 'deadlineAt', 'lastRemindedAt', 'nextReminderAt'))
    .$call(optional('integer', 'reminderEveryDays'))
    .addColumn('searchText', 'text', column => column.notNull().defaultTo(''))
    .execute();

  await schema
    .createTable('participants')
    .$call(idColumn)
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(required('text', 'email', 'name', 'role', 'status'))
    .$call(required('integer', 'orderIndex', 'mailUndelivered'))
    .$call(optional('text', 'character', 'expectedTaxId', 'viewedAt', 'actedAt', 'rejectReason'))
    .addUniqueConstraint('participantsEmail', ['envelopeId', 'email'])
    .execute();

  await schema
    .createTable('documents')
    .$call(idColumn)
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(required('text', 'fileName', 'storageKey', 'sha256', 'base'))
    .$call(required('integer', 'position', 'sizeBytes', 'pageCount', 'commentCount'))
    .$call(optional('text', 'signedStorageKey', 'signedSha256', 'verificationToken'))
    .$call(optional('text', 'evidenceStorageKey', 'evidenceSha256'))
    .$call(optional('integer', 'testEvidence'))
    .execute();
  await createIndex(database, 'documents', 'envelopeId', 'position');
  for (const key of ['storageKey', 'signedStorageKey', 'evidenceStorageKey', 'verificationToken']) {
    await createIndex(database, 'documents', key);
  }

  await schema
    .createTable('acts')
    .$call(reference('participantId', 'participants.id'))
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(required('text', 'requestSha256'))
    .$call(optional('text', 'autographKey', 'autographSha256', 'chainPem'))
    .$call(required(bytes, 'statement', 'statementTsr'))
    .$call(optional(bytes, 'statementP7s', 'certificate', 'ocspResponse'))
    .addPrimaryKeyConstraint('actsKey', ['participantId'])
    .execute();
  await createIndex(database, 'acts', 'envelopeId');
  await createIndex(database, 'acts', 'autographKey');

  await schema
    .createTable('signatures')
    .$call(idColumn)
    .$call(reference('envelopeId', 'envelopes.id'))
    .$call(reference('participantId', 'acts.participantId'))
    .$call(reference('documentId', 'documents.id'))
    .$call(required('text', 'kind', 'timestampAt', 'conservationRecordId', 'createdAt'))
    .$call(optional('text', 'certHolderName', 'certSerial', 'certSubjectTaxId', 'certNotAfter'))
    .$call(optional('text', 'ocspStatus'))
    .$call(required('integer', 'testEvidence'))
    // Last, so that reading the facts never pages the bytes in.
    .$call(required(bytes, 'timestampToken', 'conservationRecord'))
    .$call(optional(bytes, 'documentP7s'))
    .addUniqueConstraint('signaturesOnce', ['documentId', 'participantId'])
    .execute();
  await createIndex(database, 'signatures', 'envelopeId');
}
