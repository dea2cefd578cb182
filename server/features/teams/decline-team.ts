import { LacreError } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { endInvitation } from '@server/workflows/leave-teams';
import { lockOwnPlace } from './pending-invitations';

export const declineTeam: Handler<'declineTeam'> = inTransaction(async call => {
  const place = await lockOwnPlace(call.transaction, call.caller, call.params.id);
  if (place.joinedAt) throw new LacreError('already_member');
  await endInvitation(call, call.params.id, place);
});
