import { may } from '@core/rules/permissions';
import { isOnSenderSide, type Caller } from '@core/rules/state';
import { summaryOf } from '@core/rules/summary';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { parseJson } from '@server/platform/database/as-json';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import { logoUrlOf } from '../teams/logo-url';
import { selectSummed } from './select-summed';
import { loadColleagues, senderOf } from './sender-side';

/** A team's list shows a member which of the envelopes that they take part in are the team's. */
async function teamsOf(database: Database, { id, email }: Caller): Promise<(string | null)[]> {
  const memberships = await database
    .selectFrom('members')
    .select('teamId')
    .where('email', '=', email)
    .where('userId', '=', id)
    .execute();
  return memberships.map(({ teamId }) => teamId);
}

/** Of those that the caller can open, in the order of `ids`. Reads no document, signature or mark. */
export async function loadSummaries(
  { database, settings }: Pick<Services, 'database' | 'settings'>,
  caller: Caller,
  ids: string[],
): Promise<{ summary: EnvelopeSummary; searchText: string }[]> {
  if (ids.length === 0) return [];
  const rows = (await selectSummed(database, ids)).map(({ envelope, participants, ...joined }) =>
    Object.assign(parseJson(envelope), joined, { participants: parseJson(participants) }),
  );
  const colleagues = await loadColleagues(database, rows);
  const myTeams = rows.some(({ teamId }) => teamId) ? await teamsOf(database, caller) : [];

  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .flatMap(row => {
      // Copying each row instead would be a large part of this call's time.
      const envelope = Object.assign(row, senderOf(row, row.participants, colleagues));
      if (!may('read', envelope, caller)) return [];
      const shown = Object.assign(envelope, {
        isTracked: isOnSenderSide(envelope, caller),
        teamId: myTeams.includes(row.teamId) ? row.teamId : null,
        teamLogoUrl: logoUrlOf(envelope.logoId, settings),
      });
      return { summary: summaryOf(shown, caller), searchText: row.searchText };
    });
}
