import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { signalChange } from '@server/store/change-signals';
import { presentTeam } from '@server/store/teams/present-team';
import { readTeam } from '@server/store/teams/team-access';
import { recordTeamAct } from '@server/store/teams/team-log';
import { ensureRoomForTeam } from './ensure-room';
import { lockOwnPlace, pendingInvitations } from './pending-invitations';

/** Accepting twice is accepting once. */
export const joinTeam: Handler<'joinTeam'> = inTransaction(async call => {
  const { services, transaction, caller, params } = call;
  const { id, role, joinedAt } = await lockOwnPlace(transaction, caller, params.id);
  if (!joinedAt) {
    const [invitation] = await pendingInvitations(transaction, 'members.id', id);
    if (!invitation) throw notFound();
    await ensureRoomForTeam(transaction, caller);
    await transaction
      .updateTable('members')
      .set({ userId: caller.id, joinedAt: services.clock().toISOString() })
      .where('id', '=', id)
      .execute();
    await recordTeamAct(call, params.id, 'joined', { role });
    await signalChange(call, [caller.email], { subject: 'access' });
  }
  return presentTeam(await readTeam(transaction, caller, params.id, 'send'), services.settings);
});
