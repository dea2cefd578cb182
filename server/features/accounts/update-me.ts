import type { Handler } from '@server/http/handler';

export const updateMe: Handler<'updateMe'> = async ({ services, caller, body }) => {
  if (Object.keys(body).length === 0) return caller;
  return services.database
    .updateTable('users')
    .set(body)
    .where('id', '=', caller.id)
    .returningAll()
    .executeTakeFirstOrThrow();
};
