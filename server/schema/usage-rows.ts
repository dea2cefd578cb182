import type { UsageCounts } from '@core/schemas/usage';

/** Stands for the month in the row of what envelopes have yet to buy. */
export const PENDING = 'pending';
/** Stands for the team in the rows of a person's own envelopes. */
export const NO_TEAM = '';

/** What one sender's envelopes took in one month, for one team or for none. */
export interface UsageRow extends UsageCounts {
  teamId: string;
  month: string;
  senderId: string;
  /** One that they sent, which still names them once their account is closed. */
  anEnvelopeId: string;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    usageTotals: UsageRow;
  }
}
