import { isCreator, type Caller } from '@core/rules/state';
import { actionFor } from '@core/rules/turn';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import type { DocumentRow } from '../schema/tables';
import type { StoredEnvelope } from './stored-envelope';

function presentDocument(row: DocumentRow): EnvelopeDocument {
  const {
    base,
    signedSha256,
    evidenceStorageKey,
    evidenceSha256,
    verificationToken,
    testEvidence,
    ...shown
  } = row;
  return shown;
}

/** The envelope as a reply shows it to this caller. */
export function presentEnvelope(stored: StoredEnvelope, caller: Caller): Envelope {
  const { searchText, nextReminderAt, documents, participants, signatures, ...fields } = stored;
  return {
    ...fields,
    documents: documents.map(presentDocument),
    participants: participants.map(participant => ({
      ...participant,
      mailUndelivered: isCreator(stored, caller) && Boolean(participant.mailUndelivered),
    })),
    signatures: signatures.map(({ envelopeId, ...facts }) => ({
      ...facts,
      testEvidence: Boolean(facts.testEvidence),
    })),
    commentCount: documents.reduce((sum, document) => sum + document.commentCount, 0),
    myAction: actionFor(stored, caller),
  };
}
