import { markFault, markKey } from '@core/rules/marks';
import type { Envelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';
import { heldEnvelope, readEnvelope } from '@/api/envelopes';
import { newWriteKey, writeWithKey } from '@/api/writes';
import { useSavedBoxes, type SavedBoxes } from '@/features/viewer/use-saved-boxes';

export function useDraftMarks({ id, marks: saved }: Envelope): SavedBoxes<Mark> {
  return useSavedBoxes({
    id,
    held: () => heldEnvelope(id)?.marks ?? saved,
    keyOf: markKey,
    async read() {
      const latest = await readEnvelope(id);
      return {
        items: latest.marks,
        fits: mark => !markFault(mark, latest),
        replace: marks => writeWithKey(newWriteKey(), 'setMarks', { id, body: { marks } }),
      };
    },
  });
}
