import { markFault } from '@core/rules/marks';
import { markIn } from '@test/support/marks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toParts, toShares } from './mark-areas';

const envelope = {
  participants: [{ id: 'ana', role: 'signatory' }],
  documents: [{ id: 'lease', pageCount: 1 }],
};

test('any area becomes a mark that the server takes, and that comes back the same', () => {
  const share = fc.double({ min: -0.1, max: 1.1, noNaN: true });
  fc.assert(
    fc.property(fc.record({ x: share, y: share, width: share, height: share }), area => {
      const parts = toParts(area);
      expect(markFault(markIn(envelope, parts), envelope)).toBeNull();
      expect(toParts(toShares(parts))).toEqual(parts);
    }),
  );
});
