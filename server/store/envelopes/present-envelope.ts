import { isCreator, type Caller } from '@core/rules/state';
import { actionFor } from '@core/rules/turn';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import type { DocumentRow } from '@server/schema/tables';
import type { StoredEnvelope, StoredParticipant } from './stored-envelope';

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

/** Otherwise adding any address to a draft would tell whether it has an account. */
function shownUserId(
  { userId, viewedAt, actedAt }: StoredParticipant,
  caller: Caller,
): string | null {
  return userId === caller.id || viewedAt || actedAt ? userId : null;
}

/** The envelope as a reply shows it to this caller. */
export function presentEnvelope(stored: StoredEnvelope, caller: Caller): Envelope {
  const { searchText, nextReminderAt, documents, participants, signatures, ...fields } = stored;
  return {
    ...fields,
    documents: documents.map(presentDocument),
    participants: participants.map(participant => ({
      ...participant,
      userId: shownUserId(participant, caller),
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
