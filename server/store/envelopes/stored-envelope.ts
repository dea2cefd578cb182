import { notFound } from '@core/errors';
import type { Mark } from '@core/format-2/mark';
import { parseJson } from '@server/platform/database/as-json';
import type { Database } from '@server/platform/database/database';
import type { DocumentRow, ParticipantRow } from '@server/schema/envelope-rows';
import type { EnvelopeFacts, SignatureFacts } from './envelope-columns';
import { selectEnvelopes } from './select-envelopes';
import { loadColleagues, senderOf, type Sender } from './sender-side';

/** An envelope's rows, less the bytes of its evidence. It fits the rules in core. */
export interface StoredEnvelope extends EnvelopeFacts, Sender {
  documents: DocumentRow[];
  participants: ParticipantRow[];
  signatures: SignatureFacts[];
  marks: Mark[];
}

/** In the order of `ids`, with at most two queries however many there are. */
export async function loadEnvelopes(database: Database, ids: string[]): Promise<StoredEnvelope[]> {
  if (ids.length === 0) return [];
  const rows = await selectEnvelopes(database, ids);
  const envelopes = rows.map(row => {
    const { fullName, email, closedAt, teamName, logoId } = row;
    const joined = { fullName, email, closedAt, teamName, logoId };
    const envelope = Object.assign(parseJson(row.envelope), {
      participants: parseJson(row.participants),
      documents: parseJson(row.documents),
      signatures: parseJson(row.signatures),
      marks: JSON.parse(row.marksJson) as Mark[],
    });
    return { envelope, joined };
  });
  const colleagues = await loadColleagues(
    database,
    envelopes.map(({ envelope }) => envelope),
  );
  return envelopes
    .map(({ envelope, joined }) =>
      Object.assign(
        envelope,
        senderOf({ ...envelope, ...joined }, envelope.participants, colleagues),
      ),
    )
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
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
