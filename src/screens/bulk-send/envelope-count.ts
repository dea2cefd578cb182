import type { BulkSend } from '@core/schemas/bulk-send';

/** How many a checked sheet would send. */
export function envelopesOf({ rowCount, repeatedCount }: BulkSend, skipRepeated: boolean): number {
  return skipRepeated ? rowCount - repeatedCount : rowCount;
}
