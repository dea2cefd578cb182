import { LacreError } from '@core/errors';
import { MAX_FOLLOW_UPS } from '@core/limits';
import type { EventType } from '@core/schemas/event';
import type { Change } from '@server/store/envelopes/access';

const FOLLOW_UPS: EventType[] = ['corrected', 'reminded', 'rescheduled', 'duplicated'];

/** A creator can repeat these at will, and the audit trail must fit in a sealed file. */
export async function limitFollowUps(
  { transaction, envelope }: Change,
  type: EventType,
): Promise<void> {
  if (envelope.status !== 'in_progress' || !FOLLOW_UPS.includes(type)) return;
  const { count } = await transaction
    .selectFrom('events')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('envelopeId', '=', envelope.id)
    .where('type', 'in', FOLLOW_UPS)
    .where('actorId', 'is not', null)
    .executeTakeFirstOrThrow();
  if (count >= MAX_FOLLOW_UPS) throw new LacreError('too_many_follow_ups');
}
