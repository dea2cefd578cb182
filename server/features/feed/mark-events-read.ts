import type { Handler } from '@server/http/handler';

export const markEventsRead: Handler<'markEventsRead'> = ({ services, caller: { email }, body }) =>
  services.database.transaction().execute(async transaction => {
    const feed = await transaction
      .selectFrom('feeds')
      .selectAll()
      .where('email', '=', email)
      .forUpdate()
      .executeTakeFirst();
    const readPosition = Math.min(Number(body.cursor), feed?.lastPosition ?? 0);
    if (!feed || readPosition <= feed.readPosition) return;

    const { numUpdatedRows } = await transaction
      .updateTable('feedEntries')
      .set({ unread: 0 })
      .where('email', '=', email)
      .where('position', '>', feed.readPosition)
      .where('position', '<=', readPosition)
      .where('unread', '=', 1)
      .executeTakeFirst();
    await transaction
      .updateTable('feeds')
      .set({ readPosition, unreadCount: feed.unreadCount - Number(numUpdatedRows) })
      .where('email', '=', email)
      .execute();
  });
