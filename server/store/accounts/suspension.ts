import { compiledOnce } from '@server/platform/database/compiled-once';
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

/** Takes the team's id, or a name that only it has. Its members can still read what it sent. */
export async function setTeamSuspended(
  { database, clock }: Needs,
  idOrName: string,
  isSuspended: boolean,
): Promise<void> {
  const teams = await database
    .selectFrom('teams')
    .innerJoin('users', 'users.id', 'teams.founderId')
    .select(['teams.id', 'email'])
    .where(row => row('teams.id', '=', idOrName).or('name', '=', idOrName))
    .execute();
  const [team] = teams;
  if (!team) throw new SetupError(`No team has the id or name ${idOrName}.`);
  if (teams.length > 1) {
    const choices = teams.map(({ id, email }) => `  ${id}, founded by ${email}`);
    throw new SetupError(['Several teams have that name. Give an id:', ...choices].join('\n'));
  }
  await database.transaction().execute(async transaction => {
    await transaction
      .updateTable('teams')
      .set({ suspendedAt: isSuspended ? clock().toISOString() : null })
      .where('id', '=', team.id)
      .execute();
    if (!isSuspended) await resumeHeldJobs(transaction, clock());
  });
}

const selectSuspensions = compiledOnce((database, envelopeId: string) =>
  database
    .selectFrom('envelopes')
    .innerJoin('users', 'users.id', 'envelopes.assigneeId')
    .leftJoin('teams', 'teams.id', 'envelopes.teamId')
    .select(['users.suspendedAt', 'teams.suspendedAt as teamSuspendedAt'])
    .where('envelopes.id', '=', envelopeId),
);

/** For a job's `isHeld`. What a leaver sent is their heir's, whatever becomes of their account. */
export async function isCreatorSuspended(
  { database }: Pick<Services, 'database'>,
  { envelopeId }: { envelopeId: string },
): Promise<boolean> {
  const [sender] = await selectSuspensions(database, envelopeId);
  return Boolean(sender?.suspendedAt ?? sender?.teamSuspendedAt);
}
