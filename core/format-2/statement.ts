import * as Format1 from '../format-1/statement';
import type { Mark } from './mark';
import type { StatementParticipant } from './participant';

export interface StatementEnvelope extends Format1.StatementEnvelope {
  participants: readonly StatementParticipant[];
  marks: readonly Mark[];
}

function addedLines({ participants, marks }: StatementEnvelope): string[] {
  const companies = participants
    .filter(({ representedTaxId }) => representedTaxId)
    .map(({ id, representedTaxId }) => `represents ${id} ${representedTaxId}`);
  const simpleSigners = participants
    .filter(({ method }) => method === 'autograph')
    .map(({ id, email }) => `simple ${id} ${email}`);
  const places = marks.map(({ participantId, documentId, page, x, y, width, height }) =>
    ['mark', participantId, documentId, page, x, y, width, height].join(' '),
  );
  return [companies, simpleSigners, places].flatMap(lines => lines.sort());
}

/** Format 1's statement, with more lines only where the envelope uses what they bind. */
export function buildStatement(
  envelope: StatementEnvelope,
  participantId: string,
  instrument: Format1.Instrument,
): Uint8Array<ArrayBuffer> {
  const added = addedLines(envelope).map(line => `${line}\n`);
  return Uint8Array.from([
    ...Format1.buildStatement(envelope, participantId, instrument),
    ...new TextEncoder().encode(added.join('')),
  ]);
}
