import { LacreError, refuseIf } from '@core/errors';
import { refusalOf } from '@core/rules/permissions';
import type { CallersWrite } from '@server/consequences/change-envelope';
import { updateContacts } from '@server/consequences/contacts';
import { updateInboxes } from '@server/consequences/inbox-entries';
import type { Outcome } from '@server/consequences/outcome';
import { updateUsage } from '@server/consequences/usage';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { signalChange } from '@server/store/change-signals';
import { lockEnvelope } from '@server/store/envelopes/access';
import { readersOf } from '@server/store/envelopes/people';
import {
  findById,
  loadEnvelopes,
  type StoredEnvelope,
} from '@server/store/envelopes/stored-envelope';
import type { EnvelopeIds } from '@server/store/teams/hand-over';
import { hasJoined, loadMembers } from '@server/store/teams/members';
import { lockTeam } from '@server/store/teams/team-access';
import { recordTeamAct, type TeamWrite } from '@server/store/teams/team-log';

/** Keeps each transaction short. The caller asks again while any remain. */
const MAX_MOVED_AT_ONCE = 200;

function personalEnvelopes({ transaction, caller }: CallersWrite): EnvelopeIds {
  return transaction
    .selectFrom('envelopes')
    .select('id')
    .where('assigneeId', '=', caller.id)
    .where('teamId', 'is', null);
}

async function lockNext(write: CallersWrite): Promise<string[]> {
  const next = personalEnvelopes(write).orderBy('id').limit(MAX_MOVED_AT_ONCE).forUpdate();
  return (await next.execute()).map(({ id }) => id);
}

/** None, if it is in this team already. What a team has, it keeps. */
async function lockOne(write: CallersWrite, id: string, teamId: string): Promise<string[]> {
  const envelope = await lockEnvelope(write.transaction, id);
  refuseIf(refusalOf('track', envelope, write.caller));
  if (envelope.teamId === teamId) return [];
  if (envelope.teamId) throw new LacreError('forbidden');
  return [id];
}

/** Only their owner changes: they keep the name and logo that they were sent under. */
async function move(write: CallersWrite & TeamWrite, ids: string[], teamId: string): Promise<void> {
  const { services, transaction } = write;
  const earlier = await loadEnvelopes(transaction, ids);
  await transaction
    .updateTable('envelopes')
    .set(row => ({ teamId, revision: row('revision', '+', 1) }))
    .where('id', 'in', ids)
    .execute();
  const moved = await loadEnvelopes(transaction, ids);
  // A member who only takes part in one now finds it in the team's list too.
  const members = (await loadMembers(transaction, teamId)).filter(hasJoined);
  const toldOf = (envelope: StoredEnvelope): string[] =>
    readersOf(envelope).filter(reader => members.some(({ email }) => email === reader));
  const details = { envelopes: String(ids.length) };
  await recordTeamAct(write, teamId, 'envelopes_moved', details, moved.flatMap(toldOf));

  const now = services.clock().toISOString();
  for (const after of moved) {
    const before = findById(earlier, after.id);
    const outcome: Outcome = { ...write, now, before, after, happenings: [{ type: 'edited' }] };
    await updateInboxes(outcome);
    await signalChange(write, toldOf(after), {
      subject: 'envelope',
      envelopeId: after.id,
      revisionFor: () => after.revision,
    });
    await updateContacts(outcome);
    await updateUsage(outcome);
  }
}

export const moveEnvelopes: Handler<'moveEnvelopes'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const { envelopeId, all } = call.body;
  // It cannot be undone, so an id that was left out by mistake must not mean all.
  if (Boolean(envelopeId) === Boolean(all)) {
    throw new LacreError('invalid_request', { field: 'envelopeId' });
  }
  const team = await lockTeam(transaction, caller, params.id, 'send');
  if (team.suspendedAt) throw new LacreError('team_suspended');

  const ids = envelopeId ? await lockOne(call, envelopeId, team.id) : await lockNext(call);
  if (ids.length > 0) await move(call, ids, team.id);
  const { remaining } = await personalEnvelopes(call)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('remaining'))
    .executeTakeFirstOrThrow();
  return { moved: ids.length, remaining };
});
