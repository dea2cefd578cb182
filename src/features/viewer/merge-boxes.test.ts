import { markFault, markKey } from '@core/rules/marks';
import { markIn } from '@test/support/marks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { awaitingAnswer, inOrderOf, mergeBoxes } from './merge-boxes';

const envelope = {
  participants: [{ id: 'ana', role: 'signatory' }],
  documents: [{ id: 'lease', pageCount: 1 }],
};
const [a, b, c] = [1, 2, 3].map(x => markIn(envelope, { x }));
const gone = markIn(envelope, { participantId: 'removed' });
const mergeMarks = (edits, items) =>
  mergeBoxes(edits, { items, fits: mark => !markFault(mark, envelope) }, markKey);

test.each([
  ['keeps one added elsewhere', { base: [a], wanted: [b] }, [a, c], [b, c]],
  ['brings back none removed elsewhere', { base: [a], wanted: [a, b] }, [], [b]],
  ['leaves no copy where a lost save put one', { unconfirmed: [b], wanted: [c] }, [b], [c]],
  ['adds once what a lost save added', { unconfirmed: [b], wanted: [b] }, [b], [b]],
  ['sends again what never arrived', { unconfirmed: [b], wanted: [b] }, [], [b]],
  ['drops one whose signer has been removed', { wanted: [gone, a] }, [], [a]],
])('%s', (_, edits, marks, merged) => {
  expect(mergeMarks({ base: [], unconfirmed: [], ...edits }, marks)).toEqual(merged);
});

test('whichever unanswered saves arrived, the next one stores just what is on screen', () => {
  const some = fc.subarray([a, b, c]);
  fc.assert(
    fc.property(some, fc.array(fc.tuple(some, fc.boolean())), (first, saves) => {
      let [marks, edits] = [first, { base: first, unconfirmed: [] }];
      for (const [wanted, arrives] of saves) {
        const sent = mergeMarks({ ...edits, wanted }, marks);
        expect(sent).toEqual(wanted);
        [marks, edits] = [arrives ? sent : marks, awaitingAnswer({ ...edits, wanted }, markKey)];
      }
    }),
  );
});

test('a saved box keeps its place in the list, and one from elsewhere comes last', () => {
  expect(inOrderOf([c, a], [a, b, c], markKey)).toEqual([c, a, b]);
});
