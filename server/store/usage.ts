import type { UsageCounts } from '@core/schemas/usage';
import type { Database } from '@server/platform/database/database';
import { NO_TEAM } from '@server/schema/usage-rows';

/** What one sender's envelopes took in one month, for one team or for none. */
export interface UsageLine extends UsageCounts {
  month: string;
  teamId: string | null;
  teamName: string | null;
  senderId: string;
  name: string;
  email: string;
}

/** Each field narrows. A null team is a person's own envelopes. */
export interface UsageScope {
  teamId?: string | null;
  senderId?: string;
  months?: string[];
}

export function sumOf(lines: Partial<UsageCounts>[]): UsageCounts {
  const total = (key: keyof UsageCounts): number =>
    lines.reduce((sum, line) => sum + (line[key] ?? 0), 0);
  return {
    envelopes: total('envelopes'),
    timestamps: total('timestamps'),
    records: total('records'),
  };
}

/** By month, and within it those who took the most records first. */
export async function loadUsage(database: Database, scope: UsageScope): Promise<UsageLine[]> {
  const { teamId, senderId, months } = scope;
  let totals = database
    .selectFrom('usageTotals as totals')
    // What was voided, or moved to a team, can leave a line of nothing.
    .where(row => row('envelopes', '>', 0).or('timestamps', '>', 0).or('records', '>', 0));
  if (teamId !== undefined) totals = totals.where('totals.teamId', '=', teamId ?? NO_TEAM);
  if (senderId) totals = totals.where('senderId', '=', senderId);
  if (months) totals = totals.where('month', 'in', months);

  const rows = await totals
    .innerJoin('users', 'users.id', 'totals.senderId')
    .innerJoin('envelopes as sent', 'sent.id', 'totals.anEnvelopeId')
    .leftJoin('teams', 'teams.id', 'totals.teamId')
    .select(['month', 'teams.id as teamId', 'teams.name as teamName', 'totals.senderId'])
    .select(['totals.envelopes', 'timestamps', 'records'])
    .select(['fullName', 'users.email', 'users.closedAt', 'senderName', 'senderEmail'])
    .orderBy('month')
    .orderBy('records', 'desc')
    .orderBy('senderEmail')
    .execute();
  // A closed account has no profile, and goes by what its envelopes were sent under.
  return rows.map(({ fullName, email, closedAt, senderName, senderEmail, ...line }) => ({
    ...line,
    name: (closedAt ? senderName : fullName) || (senderEmail ?? email),
    email: senderEmail ?? email,
  }));
}
