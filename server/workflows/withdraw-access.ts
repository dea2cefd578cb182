import { EVENT_TYPES } from '@core/schemas/event';
import { withdrawEvents } from '@server/consequences/feeds';
import { isSendersOwn } from '@server/consequences/outcome';
import type { Database } from '@server/platform/database/database';
import type { JoinedMember } from '@server/store/teams/members';
import { sql, type RawBuilder } from 'kysely';
import { randomBytes } from 'node:crypto';

const SENDERS_OWN_EVENTS = EVENT_TYPES.filter(type => isSendersOwn({ type }));

/**
 * A stored reply may show what its caller can no longer open. It is made unreadable rather than
 * deleted, so that a repeat of its request is refused and not done twice.
 */
async function spoilStoredReplies(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('idempotentReplies')
    .set({ ciphertext: randomBytes(32) })
    .where('userId', '=', userId)
    .execute();
}

/**
 * Ends each way back in that an admin could have left: they hold the secrets of their tokens and
 * webhooks, and may have invited another address of their own. Returns who is no longer invited.
 */
export async function endAdminsGrants(
  transaction: Database,
  teamId: string,
  { userId }: JoinedMember,
): Promise<{ uninvited: string[]; counts: Record<string, string> }> {
  const end = async (table: 'accessTokens' | 'webhooks'): Promise<string> => {
    const { numDeletedRows } = await transaction
      .deleteFrom(table)
      .where('teamId', '=', teamId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    return String(numDeletedRows);
  };
  const [apiTokens, webhooks] = [await end('accessTokens'), await end('webhooks')];
  const invitations = await transaction
    .deleteFrom('members')
    .where('teamId', '=', teamId)
    .where('inviterId', '=', userId)
    .where('userId', 'is', null)
    .returning('email')
    .execute();
  return {
    uninvited: invitations.map(({ email }) => email),
    counts: { apiTokens, webhooks, invitations: String(invitations.length) },
  };
}

/**
 * Takes from someone's lists, feed and signals every envelope of the team that they neither follow
 * up nor take part in. The transaction must hold their feed, as it does after signalling them.
 */
export async function withdrawTeamsWork(
  transaction: Database,
  teamId: string,
  { userId, email }: JoinedMember,
): Promise<void> {
  // Asked of each of their own rows, so that the work does not grow with the team's envelopes.
  const isOthersAnd = (table: string, condition: RawBuilder<boolean>): RawBuilder<boolean> =>
    sql`(select team_id = ${teamId} and assignee_id <> ${userId} and (${condition})
      from envelopes where envelopes.id = ${sql.ref(`${table}.envelopeId`)})`;
  const hasNoPlace = sql<boolean>`status = 'draft' or not exists (select 1 from participants
    where envelope_id = envelopes.id and email = ${email} and account_closed = 0)`;

  for (const table of ['inboxEntries', 'changeSignals'] as const) {
    const own = transaction.deleteFrom(table).where('email', '=', email);
    await own.where(isOthersAnd(table, hasNoPlace)).execute();
  }
  const isUntold = sql<boolean>`events.type in (${sql.join(SENDERS_OWN_EVENTS)}) or ${hasNoPlace}`;
  const inFeed = transaction.selectFrom('feedEntries').where('email', '=', email);
  const events = transaction
    .selectFrom('events')
    .select('sequence')
    .where('sequence', 'in', inFeed.select('eventSequence'))
    .where(isOthersAnd('events', isUntold));
  await withdrawEvents(transaction, email, events);
  await spoilStoredReplies(transaction, userId);
}
