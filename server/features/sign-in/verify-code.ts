import { LacreError } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { presentUser } from '@server/store/accounts/present-user';
import { issueToken } from '@server/store/accounts/tokens';
import { randomUUID } from 'node:crypto';
import { checkCode } from './check-code';

export const verifyCode: Handler<'verifyCode'> = async ({ services, body, locale, request }) => {
  const { email, code } = body;
  await checkCode(services, { email, ip: request.ip }, code);
  const createdAt = services.clock().toISOString();

  return services.database.transaction().execute(async transaction => {
    await transaction
      .insertInto('users')
      .values({ id: randomUUID(), email, fullName: '', locale, createdAt })
      .onConflict(conflict => conflict.column('email').doNothing())
      .execute();
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    // Said only now, so that nobody but the mailbox's owner learns of it.
    if (user.suspendedAt) throw new LacreError('account_suspended');
    const { token } = await issueToken(transaction, {
      userId: user.id,
      kind: 'session',
      name: '',
      createdAt,
    });
    return { token, user: presentUser(user) };
  });
};
