import { refuse } from '@server/platform/database/dialect';
import type { Kysely } from 'kysely';

/** A correction gives a place to another account and link, but only while it is still open. */
export function protectBoundAccounts(database: Kysely<unknown>): Promise<void> {
  return refuse(database, {
    name: 'participants_guard_account',
    table: 'participants',
    on: 'update',
    when: `((old.user_id is not null and new.user_id is distinct from old.user_id)
        or new.invitation_token is distinct from old.invitation_token)
      and (old.status in ('done', 'rejected')
        or (select status from envelopes where id = old.envelope_id) in ('completed', 'voided'))`,
  });
}
