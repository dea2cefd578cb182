import type { Database } from '@server/platform/database/database';
import type { Tables } from '@server/platform/database/platform-tables';
import type { InboxEntryRow } from '@server/schema/activity-rows';
import { contactBookOf } from '@server/schema/contact-rows';
import type { SelectQueryBuilder } from 'kysely';
import type { JoinedMember } from './members';
import { teamInbox } from './team-access';

export type EnvelopeIds = SelectQueryBuilder<Tables, 'envelopes', { id: string }>;

type CopiedColumn = Exclude<keyof InboxEntryRow, 'email'>;

// Written as a record, so that a new column cannot be forgotten.
const COPIED_COLUMNS = Object.keys({
  envelopeId: true,
  teamId: true,
  folder: true,
  updatedAt: true,
  senderId: true,
  sentAt: true,
  externalId: true,
  bulkSendId: true,
  shortSearchText: true,
} satisfies Record<CopiedColumn, true>) as CopiedColumn[];

export function followedUpBy(database: Database, teamId: string, userId: string): EnvelopeIds {
  return database
    .selectFrom('envelopes')
    .select('id')
    .where('assigneeId', '=', userId)
    .where('teamId', '=', teamId);
}

async function copyInboxEntries(
  transaction: Database,
  teamId: string,
  envelopes: EnvelopeIds,
  heir: JoinedMember,
): Promise<void> {
  // A draft has one Inbox row. Of a sent envelope's, the team's is as its sender would see it.
  const entries = transaction
    .selectFrom('inboxEntries')
    .select(row => [row.val(heir.email).as('heir'), ...COPIED_COLUMNS])
    .where('envelopeId', 'in', envelopes)
    .where(row => row('folder', '=', 'drafts').or('email', '=', teamInbox(teamId)));
  await transaction
    .insertInto('inboxEntries')
    .columns(['email', ...COPIED_COLUMNS])
    .expression(entries)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

async function moveContacts(
  transaction: Database,
  fromBook: string,
  toBook: string,
): Promise<void> {
  const columns = ['email', 'participantId', 'sentAt', 'searchText'] as const;
  const contacts = transaction
    .selectFrom('contacts')
    .select(row => [row.val(toBook).as('toBook'), ...columns])
    .where('book', '=', fromBook);
  await transaction
    .insertInto('contacts')
    .columns(['book', ...columns])
    .expression(contacts)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await transaction.deleteFrom('contacts').where('book', '=', fromBook).execute();
}

/** Gives the heir a leaver's envelopes, in a few statements however many. Returns their number. */
export async function handOver(
  transaction: Database,
  teamId: string,
  leaver: JoinedMember,
  heir: JoinedMember,
): Promise<number> {
  const envelopes = followedUpBy(transaction, teamId, leaver.userId);
  await copyInboxEntries(transaction, teamId, envelopes, heir);
  const bookOf = ({ userId }: JoinedMember): string => contactBookOf(teamId, userId);
  await moveContacts(transaction, bookOf(leaver), bookOf(heir));

  // A draft will go out in the name of whoever sends it, not of someone who has left.
  const drafts = envelopes.where('status', '=', 'draft');
  await transaction
    .updateTable('inboxEntries')
    .set({ senderId: heir.userId })
    .where('envelopeId', 'in', drafts)
    .execute();
  await transaction
    .updateTable('envelopes')
    .set({ ownerId: heir.userId })
    .where('id', 'in', drafts)
    .execute();

  const { numUpdatedRows } = await transaction
    .updateTable('envelopes')
    .set(row => ({ assigneeId: heir.userId, revision: row('revision', '+', 1) }))
    .where('id', 'in', envelopes)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
