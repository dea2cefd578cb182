import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CORRECTABLE_FIELDS } from '../schemas/participant';
import { buildStatement } from '../statement';
import { correctableFields } from './corrections';

const waitingSignatory = fc.record({
  method: fc.constantFrom('efirma', 'autograph'),
  representedTaxId: fc.constantFrom(null, 'EKU9003173C9'),
  status: fc.constantFrom('pending', 'notified', 'viewed'),
});

it('a signature freezes exactly what its statement says, and an approval nothing', () => {
  fc.assert(
    fc.property(waitingSignatory, fc.constantFrom('signatory', 'reviewer'), (fields, role) => {
      const done = { id: 'a', role, status: 'done' };
      const waiting = { id: 'b', role: 'signatory', email: 'b@example.com', ...fields };
      const envelopeWith = person => ({
        status: 'in_progress',
        participants: [done, person],
        documents: [],
        marks: [],
      });
      const statementWith = person =>
        buildStatement(envelopeWith(person), 'a', { kind: 'certificate' }).join();
      const otherMethod = fields.method === 'efirma' ? 'autograph' : 'efirma';
      const free = CORRECTABLE_FIELDS.filter(
        field =>
          role === 'reviewer' ||
          statementWith({ ...waiting, [field]: otherMethod }) === statementWith(waiting),
      );
      expect(correctableFields(envelopeWith(waiting), waiting)).toEqual(free);
      expect(correctableFields(envelopeWith(waiting), done)).toEqual([]);
    }),
  );
});
