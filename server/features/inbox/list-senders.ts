import type { Sender } from '@core/schemas/inbox';
import type { Handler } from '@server/http/handler';
import { readInboxScope } from '@server/store/envelopes/inbox-scope';
import { sql } from 'kysely';

/** Whoever has sent an envelope in the caller's list, under the name on their latest. */
export const listSenders: Handler<'listSenders'> = async ({ services, caller, query }) => {
  const { own, overseen } = await readInboxScope(services.database, caller, query.teamId);
  const sent = (overseen ?? own).where('folder', '<>', 'drafts');
  const senderId = sql.ref<string>('senders.id');
  const first = sent.select('senderId').orderBy('senderId').limit(1);
  const next = first.where('senderId', '>', senderId);
  const latest = sent
    .select('envelopeId')
    .where('senderId', '=', senderId)
    .orderBy('updatedAt', 'desc')
    .limit(1);

  // Steps through the index from one sender to the next, where `distinct` would read every row.
  const { rows } = await sql<Sender>`with recursive senders (id) as (
      select ${first} union all select ${next} from senders where senders.id is not null)
    select senders.id, sender_name as name, sender_email as email
    from senders join envelopes on envelopes.id = ${latest}`.execute(services.database);
  return { items: rows.sort((a, b) => a.name.localeCompare(b.name, 'es')) };
};
