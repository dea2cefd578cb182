import { systemClock } from '@core/clock';
import type { ClosingEffects } from '@core/schemas/account';
import type { CallersWrite } from '@server/consequences/change-envelope';
import { closeAccount } from '@server/features/accounts/close-account';
import { closingEffectsOf } from '@server/features/accounts/closing-effects';
import { zipAccount } from '@server/features/accounts/export-account';
import { signOutEverywhere } from '@server/features/accounts/sign-out-everywhere';
import { closeServices, openServices } from '@server/open-services';
import type { Database } from '@server/platform/database/database';
import { runTransaction } from '@server/platform/database/run-transaction';
import { createLog } from '@server/platform/log';
import type { Services } from '@server/platform/services';
import type { Settings } from '@server/platform/settings/settings';
import { SetupError } from '@server/platform/setup-error';
import type { UserRow } from '@server/schema/account-rows';
import { lockAccount } from '@server/store/accounts/authenticate';
import { findEnvelopeIds, readablePages } from '@server/store/envelopes/find-envelopes';
import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { openInstall } from './open-install';

/** Whom a request is about. Someone who was only named by others has a blank account, not stored. */
export interface Holder {
  services: Services;
  caller: UserRow;
  hasAccount: boolean;
}

async function isNamed(database: Database, email: string): Promise<boolean> {
  for (const table of ['participants', 'members'] as const) {
    const naming = database.selectFrom(table).select('id').where('email', '=', email).limit(1);
    if (await naming.executeTakeFirst()) return true;
  }
  return false;
}

async function findHolder(services: Services, email: string): Promise<Holder> {
  const { database, clock } = services;
  const users = database.selectFrom('users').selectAll();
  const user = await users.where('email', '=', email).executeTakeFirst();
  if (user) return { services, caller: user, hasAccount: true };
  if (!(await isNamed(database, email))) {
    throw new SetupError(`No account, envelope or team has the address ${email}.`);
  }
  const blank = {
    fullName: '',
    taxId: null,
    locale: 'es',
    suspendedAt: null,
    closedAt: null,
  } as const;
  const caller = { ...blank, id: randomUUID(), email, createdAt: clock().toISOString() };
  return { services, caller, hasAccount: false };
}

/** The servers may be running. They send whatever mail and webhooks `use` queues. */
export async function withHolder(
  settings: Settings,
  email: string,
  use: (holder: Holder) => Promise<void>,
): Promise<void> {
  // Opening the services would make a new install in a mistyped folder.
  await (await openInstall(settings)).destroy();
  const services = await openServices(settings, { clock: systemClock, log: createLog('error') });
  try {
    await use(await findHolder(services, email));
  } finally {
    await closeServices(services);
  }
}

function writeAs(
  { services, caller, hasAccount }: Holder,
  write: (call: CallersWrite & { caller: UserRow }) => Promise<void>,
): Promise<void> {
  return runTransaction(services.database, async transaction => {
    await lockAccount(transaction, caller.id);
    if (!hasAccount) await transaction.insertInto('users').values(caller).execute();
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.id)
      .where('closedAt', 'is', null)
      .executeTakeFirstOrThrow(() => new SetupError('The account has just been closed.'));
    await write({ services, transaction, caller });
  });
}

export function effectsOfClosing({ services, caller }: Holder): Promise<ClosingEffects> {
  return closingEffectsOf(services.database, caller);
}

/** Returns how many envelopes are left for a server's job. */
export async function close(holder: Holder): Promise<number> {
  await writeAs(holder, closeAccount);
  const { left } = await holder.services.database
    .selectFrom('closingSteps')
    .select(({ fn }) => fn.countAll<number>().as('left'))
    .where('accountId', '=', holder.caller.id)
    .executeTakeFirstOrThrow();
  return left;
}

export async function signOut(holder: Holder): Promise<void> {
  if (!holder.hasAccount)
    throw new SetupError(`No account has the address ${holder.caller.email}.`);
  await writeAs(holder, signOutEverywhere);
}

/** It replaces no file, and leaves none if it fails. */
export async function exportTo(holder: Holder, path: string): Promise<void> {
  const { services, caller } = holder;
  const ids = await findEnvelopeIds(services.database, caller, {});
  const envelopes = readablePages(services.database, caller, ids);
  const zip = await zipAccount({ services, caller, locale: caller.locale }, envelopes);
  const file = await open(path, 'wx', 0o600);
  try {
    await writeFile(file, zip).finally(() => file.close());
  } catch (error) {
    await rm(path);
    throw error;
  }
}
