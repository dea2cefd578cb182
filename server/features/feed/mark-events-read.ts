import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { signalChange } from '@server/store/change-signals';

export const markEventsRead: Handler<'markEventsRead'> = inTransaction(async call => {
  const { transaction, body } = call;
  const { email } = call.caller;
  const feed = await transaction
    .selectFrom('feeds')
    .selectAll()
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
  if (!feed) return;
  const first = Math.max(Number(body.from ?? 0), feed.readPosition + 1);
  const last = Math.min(Number(body.cursor), feed.lastPosition);

  const { numUpdatedRows } = await transaction
    .updateTable('feedEntries')
    .set({ unread: 0 })
    .where('email', '=', email)
    .where('position', '>=', first)
    .where('position', '<=', last)
    .where('unread', '=', 1)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;

  await transaction
    .updateTable('feeds')
    .set({
      readPosition: first === feed.readPosition + 1 ? last : feed.readPosition,
      unreadCount: feed.unreadCount - Number(numUpdatedRows),
    })
    .where('email', '=', email)
    .execute();
  await signalChange(call, [email], { subject: 'feed' });
});
