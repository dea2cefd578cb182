import * as Format1 from '../format-1/statement';
import { CONSENT } from './consent';
import type { Mark } from './mark';
import type { StatementParticipant } from './participant';

export interface StatementEnvelope extends Format1.StatementEnvelope {
  participants: readonly StatementParticipant[];
  marks: readonly Mark[];
}

const CONSENT_LINES = [`consent es ${CONSENT.es}`, `consent en ${CONSENT.en}`];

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

/**
 * A signatory's statement is format 1's, with more lines only where the envelope uses what they
 * bind. A reviewer's names nobody else, so that the others can still be corrected.
 */
export function buildStatement(
  envelope: StatementEnvelope,
  participantId: string,
  instrument: Format1.Instrument,
): Uint8Array<ArrayBuffer> {
  const signer = envelope.participants.find(({ id }) => id === participantId);
  if (signer?.role === 'reviewer') {
    const alone = { ...envelope, participants: [signer] };
    return Format1.buildStatement(alone, participantId, instrument);
  }
  const added = [...addedLines(envelope), ...(signer?.method === 'autograph' ? CONSENT_LINES : [])];
  const start = Format1.buildStatement(envelope, participantId, instrument);
  const end = new TextEncoder().encode(added.map(line => `${line}\n`).join(''));
  const statement = new Uint8Array(start.length + end.length);
  statement.set(start);
  statement.set(end, start.length);
  return statement;
}

/** An approval given under format 1 names the others as they then stood. Those lines bind nothing. */
export function bindingPartOfApproval(statement: Uint8Array, reviewerId: string): Uint8Array {
  const lines = new TextDecoder().decode(statement).split('\n');
  const binding = lines.filter(
    line => line === `reviewer ${reviewerId}` || !/^(signatory|reviewer) /.test(line),
  );
  return new TextEncoder().encode(binding.join('\n'));
}
