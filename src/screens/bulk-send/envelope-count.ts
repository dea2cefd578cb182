import type { BulkSend } from '@core/schemas/bulk-send';
import { rowsToSend } from '@/features/templates/bulk-status';

/** How many a batch has still to send. */
export function envelopesOf(batch: BulkSend, skipRepeated = false): number {
  return rowsToSend(batch) - batch.sentCount - (skipRepeated ? batch.repeatedCount : 0);
}
