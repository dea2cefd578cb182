import type { UsageCounts } from '@core/schemas/usage';
import type { Database } from '@server/platform/database/database';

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
  let sums = database
    .selectFrom('usageEntries')
    .select(({ fn }) => [
      'month',
      'teamId',
      'senderId',
      fn.sum<number>('envelopes').as('envelopes'),
      fn.sum<number>('timestamps').as('timestamps'),
      fn.sum<number>('records').as('records'),
      fn.min<string>('envelopeId').as('anEnvelopeId'),
    ])
    .groupBy(['month', 'teamId', 'senderId']);
  if (teamId !== undefined) sums = sums.where('teamId', teamId ? '=' : 'is', teamId);
  if (senderId) sums = sums.where('senderId', '=', senderId);
  if (months) sums = sums.where('month', 'in', months);

  const rows = await database
    .selectFrom(sums.as('sums'))
    .innerJoin('users', 'users.id', 'sums.senderId')
    .innerJoin('envelopes as sent', 'sent.id', 'sums.anEnvelopeId')
    .leftJoin('teams', 'teams.id', 'sums.teamId')
    .select(['month', 'sums.teamId', 'teams.name as teamName', 'sums.senderId'])
    .select(['sums.envelopes', 'timestamps', 'records'])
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
