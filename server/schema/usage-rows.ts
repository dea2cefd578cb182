import type { UsageCounts } from '@core/schemas/usage';

/** Stands for the month in the row of what an envelope has yet to buy. */
export const PENDING = 'pending';

/** What one envelope took in one month. No row is shared, so no signer waits for another's. */
export interface UsageRow extends UsageCounts {
  envelopeId: string;
  month: string;
  teamId: string | null;
  senderId: string;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    usageEntries: UsageRow;
  }
}
