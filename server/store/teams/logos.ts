import { sha256Hex } from '@evidence/pki/digest';
import type { Database } from '@server/platform/database/database';
import { lockName } from '@server/platform/database/lock-name';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import { DAY_MS, later } from '@server/platform/time';

export async function findLogo(
  database: Database,
  id: string | null,
): Promise<Uint8Array | undefined> {
  if (!id) return undefined;
  const logo = database.selectFrom('logos').select('png').where('id', '=', id);
  return (await logo.executeTakeFirst())?.png;
}

/** Returns its id, which the same transaction must give to a team. */
export async function keepLogo(transaction: Database, png: Uint8Array): Promise<string> {
  const id = sha256Hex(png);
  await lockName(transaction, `logo:${id}`);
  await transaction
    .insertInto('logos')
    .values({ id, png })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return id;
}

/** It waits a day, since an envelope may be on its way out under this logo. */
export function releaseLogo(
  { jobs, clock }: Pick<Services, 'jobs' | 'clock'>,
  transaction: Database,
  logoId: string,
): Promise<void> {
  const runAt = new Date(later(clock(), DAY_MS));
  return jobs.enqueue(transaction, 'discard-logo', { logoId }, { runAt });
}

export const discardLogo: Job<'discard-logo'> = {
  kind: 'discard-logo',
  run: ({ database }, { logoId }) =>
    database.transaction().execute(async transaction => {
      await lockName(transaction, `logo:${logoId}`);
      const users = [
        transaction.selectFrom('teams').select('id').where('logoId', '=', logoId),
        transaction.selectFrom('envelopes').select('id').where('senderLogoId', '=', logoId),
      ];
      await transaction
        .deleteFrom('logos')
        .where('id', '=', logoId)
        .where(({ and, not, exists }) => and(users.map(user => not(exists(user)))))
        .execute();
    }),
};
