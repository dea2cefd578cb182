import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildStatement } from './statement';

const participants = [
  { id: 'c', role: 'signatory', character: 'witness', expectedTaxId: 'CAÑF770131PA3' },
  { id: 'd', role: 'observer', character: null, expectedTaxId: null },
  { id: 'b', role: 'reviewer', character: null, expectedTaxId: null },
  { id: 'a', role: 'signatory', character: 'party', expectedTaxId: 'EKU9003173C9' },
];
const documents = [
  { position: 10, sha256: '11' },
  { position: 2, sha256: 'ff' },
];
const envelope = { id: 'e', participants, documents };
const certificate = { kind: 'certificate', sha256: 'ce' };

describe('the statement', () => {
  it('is these exact bytes', () => {
    expect(Buffer.from(buildStatement(envelope, 'c', certificate))).toEqual(
      Buffer.from(
        'lacre-statement-v1\nenvelope e\nparticipant c\ncertificate ce\n' +
          'signatory a party EKU9003173C9\nreviewer b\nsignatory c witness CAÑF770131PA3\n' +
          'document ff\ndocument 11\n',
      ),
    );
  });

  it('names the autograph for a reviewer', () => {
    const text = new TextDecoder().decode(
      buildStatement(envelope, 'b', { kind: 'autograph', sha256: 'a0' }),
    );
    expect(text.split('\n').slice(2, 4)).toEqual(['participant b', 'autograph a0']);
  });

  it('does not depend on the order in which rows arrive', () => {
    const shuffled = rows => fc.shuffledSubarray(rows, { minLength: rows.length });
    fc.assert(
      fc.property(shuffled(participants), shuffled(documents), (participants, documents) => {
        expect(buildStatement({ id: 'e', participants, documents }, 'c', certificate)).toEqual(
          buildStatement(envelope, 'c', certificate),
        );
      }),
    );
  });
});
