import { LacreError } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { HOUR_MS } from '@server/platform/time';
import { presentUser } from '@server/store/accounts/present-user';
import { hashSecret, issueToken } from '@server/store/accounts/tokens';
import { randomUUID } from 'node:crypto';

const TRIES_PER_NETWORK_ADDRESS = { max: 6000, windowMs: HOUR_MS };

export const verifyCode: Handler<'verifyCode'> = async ({ services, body, locale, request }) => {
  const { email, code } = body;
  await services.limiter.hit(`tries-from:${request.ip}`, TRIES_PER_NETWORK_ADDRESS);
  const createdAt = services.clock().toISOString();

  const session = await services.database.transaction().execute(async transaction => {
    const live = await transaction
      .updateTable('signInCodes')
      .set(row => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', createdAt)
      .returning('codeHash')
      .executeTakeFirst();
    // Throwing here would roll the spent try back.
    if (live?.codeHash !== hashSecret(`${email} ${code}`)) return null;

    await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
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
    const { token } = await issueToken(transaction, {
      userId: user.id,
      kind: 'session',
      name: '',
      createdAt,
    });
    return { token, user: presentUser(user) };
  });
  if (!session) throw new LacreError('invalid_code');
  return session;
};
