import { LacreError } from '@core/errors';
import type { Context, Handler } from '@server/http/handler';
import { lockSignIn } from '@server/store/accounts/end-sessions';
import { presentUser } from '@server/store/accounts/present-user';
import { issueToken } from '@server/store/accounts/tokens';
import { findInvitation } from '@server/store/envelopes/invitations';
import { readFeedState } from '@server/store/feed-state';
import { randomUUID } from 'node:crypto';
import { checkCode } from './check-code';

/** Whose code it is and, where an invitation says so, what they are called. */
async function personNamedIn({
  services,
  body,
}: Context<'verifyCode'>): Promise<{ email: string; name: string }> {
  const { email, invitation } = body;
  if (email && !invitation) return { email, name: '' };
  if (invitation && !email)
    return (await findInvitation(services.database, invitation)).participant;
  throw new LacreError('invalid_request', { field: 'email' });
}

export const verifyCode: Handler<'verifyCode'> = async call => {
  const { services, body, locale, request } = call;
  const { email, name } = await personNamedIn(call);
  await checkCode(services, { email, ip: request.ip }, body.code);
  const createdAt = services.clock().toISOString();

  return services.database.transaction().execute(async transaction => {
    // If the account is being closed, this waits and then makes a new one.
    await lockSignIn(transaction, email);
    await transaction
      .insertInto('users')
      .values({ id: randomUUID(), email, fullName: name, locale, createdAt })
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({ fullName: name }).where('users.fullName', '=', ''),
      )
      .execute();
    const { lastChange } = await readFeedState(transaction, email);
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
    return { token, user: presentUser(user), changeCursor: String(lastChange) };
  });
};
