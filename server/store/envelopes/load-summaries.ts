import { may } from '@core/rules/permissions';
import { isOnSenderSide, type Caller } from '@core/rules/state';
import { summaryOf, type SummedPerson } from '@core/rules/summary';
import type { EnvelopeSummary } from '@core/schemas/summary';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import { logoUrlOf } from '../teams/logo-url';
import { loadColleagues, senderOf } from './sender-side';

async function loadPeople(database: Database, ids: string[]): Promise<Map<string, SummedPerson[]>> {
  const rows = await database
    .selectFrom('participants')
    .select(['id', 'envelopeId', 'userId', 'email', 'name', 'role', 'character', 'expectedTaxId'])
    .select(['orderIndex', 'status', 'viewedAt', 'accountClosed', 'mailUndelivered', 'mailStatus'])
    .where('envelopeId', 'in', ids)
    .orderBy('orderIndex')
    .execute();
  const people = new Map(ids.map(id => [id, [] as SummedPerson[]]));
  for (const row of rows) people.get(row.envelopeId)?.push(row);
  return people;
}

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
  const rows = await database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.ownerId')
    .leftJoin('teams', 'teams.id', 'envelopes.teamId')
    .select(['envelopes.id', 'revision', 'title', 'status', 'ordering', 'voidCause', 'searchText'])
    .select(['ownerId', 'assigneeId', 'teamId', 'bulkSendId', 'sendMail', 'lastRemindedAt'])
    .select(['senderName', 'senderEmail', 'senderTeamName', 'senderLogoId', 'sentAt', 'updatedAt'])
    .select(['fullName', 'email', 'closedAt', 'teams.name as teamName', 'logoId'])
    .where('envelopes.id', 'in', ids)
    .execute();
  const people = await loadPeople(database, ids);
  const colleagues = await loadColleagues(database, rows);
  const myTeams = rows.some(({ teamId }) => teamId) ? await teamsOf(database, caller) : [];

  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .flatMap(row => {
      const participants = people.get(row.id) ?? [];
      // Copying each row instead would be a large part of this call's time.
      const envelope = Object.assign(row, senderOf(row, participants, colleagues), {
        participants,
      });
      if (!may('read', envelope, caller)) return [];
      const shown = Object.assign(envelope, {
        isTracked: isOnSenderSide(envelope, caller),
        teamId: myTeams.includes(row.teamId) ? row.teamId : null,
        teamLogoUrl: logoUrlOf(envelope.logoId, settings),
      });
      return { summary: summaryOf(shown, caller), searchText: row.searchText };
    });
}
