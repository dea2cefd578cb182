import type { Template } from '@core/schemas/template';
import { api } from '@/api/client';
import { heldTemplate, storeTemplate } from '@/api/templates';
import { newWriteKey, writeWithKey } from '@/api/writes';
import { useSavedBoxes, type SavedBoxes } from '@/features/viewer/use-saved-boxes';
import { boxKey, fitsIn, placedBoxesOf, withBoxes, type PlacedBox } from './placed-boxes';

export function useTemplateBoxes(template: Template): SavedBoxes<PlacedBox> {
  const { id } = template;
  return useSavedBoxes({
    id,
    held: () => placedBoxesOf(heldTemplate(id) ?? template),
    keyOf: boxKey,
    async read() {
      const latest = await api('getTemplate', { id });
      return {
        items: placedBoxesOf(latest),
        fits: box => fitsIn(latest, box),
        async replace(placed) {
          const body = { ...withBoxes(latest, placed), revision: latest.revision };
          storeTemplate(await writeWithKey(newWriteKey(), 'updateTemplate', { id, body }));
        },
      };
    },
  });
}
