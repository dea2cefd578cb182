import type { Change } from '@server/store/envelopes/access';

/** Takes an envelope out of the feed of an address that no longer takes part in it. */
export async function withdrawFromFeed(
  { transaction, envelope }: Change,
  email: string,
): Promise<void> {
  const events = transaction
    .selectFrom('events')
    .select('sequence')
    .where('envelopeId', '=', envelope.id);
  const removed = await transaction
    .deleteFrom('feedEntries')
    .where('email', '=', email)
    .where('eventSequence', 'in', events)
    .returning('unread')
    .execute();
  const unread = removed.filter(entry => entry.unread).length;
  await transaction
    .updateTable('feeds')
    .set(feed => ({ unreadCount: feed('unreadCount', '-', unread) }))
    .where('email', '=', email)
    .execute();
}
