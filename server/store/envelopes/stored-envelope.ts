import { notFound } from '@core/errors';
import type { Mark } from '@core/format-2/mark';
import type { Database } from '@server/platform/database/database';
import type {
  DocumentRow,
  EnvelopeRow,
  ParticipantRow,
  SignatureRow,
} from '@server/schema/envelope-rows';
import { loadColleagues, senderOf, type Sender } from './sender-side';

export type SignatureFacts = Omit<
  SignatureRow,
  'documentP7s' | 'timestampToken' | 'conservationRecord'
>;

/** An envelope's rows, less the bytes of its evidence. It fits the rules in core. */
export interface StoredEnvelope extends Omit<EnvelopeRow, 'marksJson'>, Sender {
  documents: DocumentRow[];
  participants: ParticipantRow[];
  signatures: SignatureFacts[];
  marks: Mark[];
}

/** In the order of `ids`, with at most five queries however many there are. */
export async function loadEnvelopes(database: Database, ids: string[]): Promise<StoredEnvelope[]> {
  if (ids.length === 0) return [];
  const envelopes = await database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.ownerId')
    .leftJoin('teams', 'teams.id', 'envelopes.teamId')
    .selectAll('envelopes')
    .select(['fullName', 'email', 'closedAt', 'teams.name as teamName', 'logoId'])
    .where('envelopes.id', 'in', ids)
    .execute();
  const participants = await database
    .selectFrom('participants')
    .selectAll()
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
  const colleagues = await loadColleagues(database, envelopes);

  return envelopes
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ fullName, email, closedAt, teamName, logoId, marksJson, ...envelope }) => {
      const isOwn = (row: { envelopeId: string }): boolean => row.envelopeId === envelope.id;
      const people = participants.filter(isOwn);
      return {
        ...envelope,
        ...senderOf(
          { ...envelope, fullName, email, closedAt, teamName, logoId },
          people,
          colleagues,
        ),
        participants: people,
        documents: documents.filter(isOwn),
        signatures: signatures.filter(isOwn),
        marks: JSON.parse(marksJson) as Mark[],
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

export async function envelopeIdOfDocument(database: Database, id: string): Promise<string> {
  const { envelopeId } = await database
    .selectFrom('documents')
    .select('envelopeId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return envelopeId;
}
