import type { Signature } from '@core/schemas/signature';
import { notFound } from '@server/http/errors';
import type { Database } from '@server/platform/database/database';
import type { DocumentRow, EnvelopeRow, ParticipantRow, SignatureRow } from '@server/schema/tables';

export interface StoredParticipant extends ParticipantRow {
  userId: string | null;
}

/** An envelope's rows, less the bytes of its evidence. It fits the rules in core. */
export interface StoredEnvelope extends EnvelopeRow {
  ownerName: string;
  ownerEmail: string;
  searchText: string;
  documents: DocumentRow[];
  participants: StoredParticipant[];
  signatures: Pick<SignatureRow, keyof Signature | 'envelopeId'>[];
}

/** In the order of `ids`, with four queries however many there are. */
export async function loadEnvelopes(database: Database, ids: string[]): Promise<StoredEnvelope[]> {
  if (ids.length === 0) return [];
  const envelopes = await database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.ownerId')
    .selectAll('envelopes')
    .select(['users.fullName as ownerName', 'users.email as ownerEmail'])
    .where('envelopes.id', 'in', ids)
    .execute();
  const participants = await database
    .selectFrom('participants')
    .selectAll()
    .select(row =>
      row
        .selectFrom('users')
        .select('users.id')
        .whereRef('users.email', '=', 'participants.email')
        .as('userId'),
    )
    .where('envelopeId', 'in', ids)
    .orderBy('orderIndex')
    .execute();
  const documents = await database
    .selectFrom('documents')
    .selectAll()
    .where('envelopeId', 'in', ids)
    .orderBy('position')
    .execute();
  const signatures = await database
    .selectFrom('signatures')
    .select(['id', 'envelopeId', 'participantId', 'documentId', 'kind', 'createdAt'])
    .select(['certHolderName', 'certSerial', 'certSubjectTaxId', 'certNotAfter', 'ocspStatus'])
    .select(['timestampAt', 'conservationRecordId', 'testEvidence'])
    .where('envelopeId', 'in', ids)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

  return envelopes
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(envelope => {
      const isOwn = (row: { envelopeId: string }): boolean => row.envelopeId === envelope.id;
      return {
        ...envelope,
        ownerName: envelope.ownerName || envelope.ownerEmail,
        participants: participants.filter(isOwn),
        documents: documents.filter(isOwn),
        signatures: signatures.filter(isOwn),
      };
    });
}

export async function loadEnvelope(database: Database, id: string): Promise<StoredEnvelope> {
  return findById(await loadEnvelopes(database, [id]), id);
}

export function findById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const found = rows.find(row => row.id === id);
  if (!found) throw notFound();
  return found;
}

/** The creator's address and these participants', each once. */
export function addressesOf(
  envelope: StoredEnvelope,
  participants = envelope.participants,
): string[] {
  return [...new Set([envelope.ownerEmail, ...participants.map(({ email }) => email)])];
}
