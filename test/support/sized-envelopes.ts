import { MAX_DOCUMENTS, MAX_MARKS, MAX_PARTICIPANTS } from '@core/limits';
import { TEST_LOGINS } from '@dev/test-logins';
import { randomBytes, randomUUID } from 'node:crypto';
import { createDraft, signatory } from './envelopes';
import { markIn } from './marks';
import { textPdf } from './pdfs';
import type { Person } from './people';
import type { TestSandbox } from './sandbox';

export const SIZES = {
  smallest: { documents: 1, signatories: 1, marks: 0 },
  /** The fewest people with whom a row names as many as it ever does. */
  small: { documents: 1, signatories: 3, marks: 0 },
  largest: { documents: MAX_DOCUMENTS, signatories: MAX_PARTICIPANTS, marks: MAX_MARKS },
};

/** Stands for evidence, which no list reads. */
const BYTES = Buffer.alloc(8);
const FILE = { name: 'Contrato.pdf', bytes: await textPdf('Contrato') };

const personAt = (place: number) => {
  const digits = String(place).padStart(3, '0');
  return { email: `persona.${digits}@example.com`, name: `Persona Firmante ${digits}` };
};

/** All but the last have signed. Parts are copied in the database, as signing would take minutes. */
export async function sendSized(sandbox: TestSandbox, sender: Person, size: typeof SIZES.small) {
  const { database } = sandbox.server.services;
  const participants = [signatory({ ...TEST_LOGINS.fernando, ...personAt(0) })];
  const { id } = await createDraft(sender, { documents: [FILE], participants, sendMail: false });

  async function multiply(table: 'documents' | 'participants', count: number, ownOf) {
    const rows = database.selectFrom(table).selectAll().where('envelopeId', '=', id);
    const model = await rows.executeTakeFirstOrThrow();
    const copies = Array.from({ length: count - 1 }, (_, at) => ({
      ...model,
      id: randomUUID(),
      ...ownOf(at + 1),
    }));
    if (copies.length > 0) await database.insertInto(table).values(copies).execute();
  }
  await multiply('documents', size.documents, position => ({ position }));
  await multiply('participants', size.signatories, orderIndex => ({
    ...personAt(orderIndex),
    orderIndex,
    invitationToken: randomBytes(16).toString('hex'),
  }));
  const draft = await sender.unchecked('getEnvelope', { id });
  const marksJson = JSON.stringify(Array(size.marks).fill(markIn(draft)));
  await database.updateTable('envelopes').set({ marksJson }).where('id', '=', id).execute();
  const { sentAt: createdAt } = await sender.unchecked('sendEnvelope', { id });

  const signers = draft.participants
    .slice(0, -1)
    .map(person => ({ envelopeId: id, participantId: person.id }));
  if (signers.length === 0) return id;
  await database.transaction().execute(async transaction => {
    const act = { requestSha256: '', statement: BYTES, statementTsr: BYTES };
    await transaction
      .insertInto('acts')
      .values(signers.map(signer => ({ ...signer, ...act })))
      .execute();
    const proof = { kind: 'advanced', createdAt, timestampAt: createdAt, timestampToken: BYTES };
    const record = { conservationRecord: BYTES, conservationRecordId: '01', testEvidence: 1 };
    for (const { id: documentId } of draft.documents) {
      await transaction
        .insertInto('signatures')
        .values(
          signers.map(signer => ({ ...signer, id: randomUUID(), documentId, ...proof, ...record })),
        )
        .execute();
    }
    await transaction
      .updateTable('participants')
      .set({ status: 'done', actedAt: createdAt })
      .where('envelopeId', '=', id)
      .where('orderIndex', '<', signers.length)
      .execute();
  });
  return id;
}
