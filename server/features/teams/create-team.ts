import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { ensureSender } from '@server/store/accounts/ensure-sender';
import { presentTeam } from '@server/store/teams/present-team';
import { recordTeamAct } from '@server/store/teams/team-log';
import { randomUUID } from 'node:crypto';
import { ensureRoomForTeam } from './ensure-room';

export const createTeam: Handler<'createTeam'> = inTransaction(async call => {
  const { services, transaction, caller, body } = call;
  ensureSender(services.settings, caller.email);
  await ensureRoomForTeam(transaction, caller);

  const now = services.clock().toISOString();
  const team = await transaction
    .insertInto('teams')
    .values({ ...body, id: randomUUID(), founderId: caller.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('members')
    .values({
      id: randomUUID(),
      teamId: team.id,
      email: caller.email,
      userId: caller.id,
      inviterId: caller.id,
      role: 'admin',
      invitedAt: now,
      joinedAt: now,
    })
    .execute();
  await recordTeamAct(call, team.id, 'founded', { name: team.name });
  return presentTeam({ ...team, role: 'admin' }, services.settings);
});
