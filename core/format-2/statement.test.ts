import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as Format1 from '../format-1/statement';
import { CONSENT } from './consent';
import { bindingPartOfApproval, buildStatement } from './statement';

const person = (id, role, fields = {}) => ({ id, role, email: `${id}@example.com`, ...fields });
const signatory = (id, character, fields = {}) =>
  person(id, 'signatory', { character, expectedTaxId: id.toUpperCase(), ...fields });
const mark = (participantId, page) => ({
  participantId,
  documentId: 'd',
  page,
  x: 1,
  y: 2,
  width: 3,
  height: 4,
});

const plain = {
  id: 'e',
  participants: [signatory('a', 'party'), person('r', 'reviewer'), person('s', 'reviewer')],
  documents: [{ position: 0, sha256: 'ff' }],
  marks: [],
};
const envelope = {
  ...plain,
  participants: [
    signatory('c', 'witness', { method: 'autograph' }),
    signatory('b', 'legal_representative', { representedTaxId: 'EKU' }),
    person('r', 'reviewer'),
  ],
  marks: [mark('c', 1), mark('b', 2), mark('b', 10)],
};
const instrument = { kind: 'autograph', sha256: 'a0' };
const textOf = (...args) => Buffer.from(buildStatement(...args, instrument)).toString();

const TERMS =
  'signatory b legal_representative B\nsignatory c witness C\nreviewer r\ndocument ff\n' +
  'represents b EKU\nsimple c c@example.com\n' +
  'mark b d 10 1 2 3 4\nmark b d 2 1 2 3 4\nmark c d 1 1 2 3 4\n';

it.each([
  ['b', TERMS],
  ['c', `${TERMS}consent es ${CONSENT.es}\nconsent en ${CONSENT.en}\n`],
  ['r', 'reviewer r\ndocument ff\n'],
])('the statement of %s is these exact bytes, in whatever order rows arrive', (id, rest) => {
  const shuffled = rows => fc.shuffledSubarray(rows, { minLength: rows.length });
  fc.assert(
    fc.property(
      shuffled(envelope.participants),
      shuffled(envelope.marks),
      (participants, marks) => {
        expect(textOf({ ...envelope, participants, marks }, id)).toBe(
          `lacre-statement-v1\nenvelope e\nparticipant ${id}\nautograph a0\n${rest}`,
        );
      },
    ),
  );
});

it('a signatory’s is that of format 1 where the envelope uses nothing new', () => {
  expect(buildStatement(plain, 'a', instrument)).toEqual(
    Format1.buildStatement(plain, 'a', instrument),
  );
});

it('an approval given under format 1 binds what one of format 2 does', () => {
  expect(bindingPartOfApproval(Format1.buildStatement(plain, 'r', instrument), 'r')).toEqual(
    buildStatement(envelope, 'r', instrument),
  );
});
