import type { Database } from '@server/platform/database/database';
import { resumeHeldJobs } from '@server/platform/jobs/job-table';
import type { Services } from '@server/platform/services';
import { SetupError } from '@server/platform/setup-error';

type Needs = Pick<Services, 'database' | 'clock'>;

async function setSuspendedAt(
  transaction: Database,
  email: string,
  suspendedAt: string | null,
): Promise<string> {
  const { id } = await transaction
    .updateTable('users')
    .set({ suspendedAt })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow(() => new SetupError(`No account has the address ${email}.`));
  return id;
}

/** Its tokens are deleted, not paused: they may be in the wrong hands. */
export function suspendAccount({ database, clock }: Needs, email: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const userId = await setSuspendedAt(transaction, email, clock().toISOString());
    await transaction.deleteFrom('accessTokens').where('userId', '=', userId).execute();
  });
}

export function reinstateAccount({ database, clock }: Needs, email: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await setSuspendedAt(transaction, email, null);
    await resumeHeldJobs(transaction, clock());
  });
}

/** For a job's `isHeld`. */
export async function isCreatorSuspended(
  { database }: Pick<Services, 'database'>,
  { envelopeId }: { envelopeId: string },
): Promise<boolean> {
  const creator = await database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.ownerId')
    .select('suspendedAt')
    .where('envelopes.id', '=', envelopeId)
    .executeTakeFirst();
  return Boolean(creator?.suspendedAt);
}
