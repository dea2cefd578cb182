import { isPostgres, refuse } from '@server/platform/database/dialect';
import { sql, type Kysely } from 'kysely';

/** A team's draft may pass to another owner. The rest is refused as it was. */
export async function allowInheritedDrafts(database: Kysely<unknown>): Promise<void> {
  if (!isPostgres(database)) await sql`drop trigger envelopes_guard_update`.execute(database);
  await refuse(database, {
    name: 'envelopes_guard_update',
    table: 'envelopes',
    on: 'update',
    when: `(new.id, new.created_at) is distinct from (old.id, old.created_at)
      or (new.owner_id is distinct from old.owner_id
        and not (old.status = 'draft' and new.status = 'draft' and old.team_id is not null))
      or (old.status <> 'draft' and (new.status = 'draft'
        or (new.title, new.message, new.ordering, new.sent_at) is distinct from
           (old.title, old.message, old.ordering, old.sent_at)))
      or (old.status in ('completed', 'voided')
        and (new.status, new.completed_at, new.voided_at, new.void_reason, new.void_cause,
          new.deadline_at) is distinct from (old.status, old.completed_at, old.voided_at,
          old.void_reason, old.void_cause, old.deadline_at))`,
  });
}
