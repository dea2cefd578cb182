import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { presentUser } from '@server/store/accounts/present-user';
import { signalChange } from '@server/store/change-signals';

export const updateMe: Handler<'updateMe'> = inTransaction(async call => {
  const { transaction, caller, body } = call;
  if (Object.keys(body).length === 0) return presentUser(caller);
  const user = await transaction
    .updateTable('users')
    .set(body)
    .where('id', '=', caller.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await signalChange(call, [caller.email], { subject: 'account' });
  return presentUser(user);
});
