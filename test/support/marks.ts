/** A mark for an envelope's first signatory, on its first page. */
export function markIn({ participants, documents }, changes = {}) {
  return {
    participantId: participants.find(({ role }) => role === 'signatory').id,
    documentId: documents[0].id,
    page: 1,
    x: 1000,
    y: 7000,
    width: 3600,
    height: 700,
    ...changes,
  };
}
