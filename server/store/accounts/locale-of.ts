import type { Locale } from '@core/locale';
import { compiledOnce } from '@server/platform/database/compiled-once';
import type { Database } from '@server/platform/database/database';

const selectLocales = compiledOnce((database, emails: string[]) =>
  database.selectFrom('users').select(['email', 'locale']).where('email', 'in', emails),
);

/** The language of the first of these addresses that has an account. */
export async function localeOf(database: Database, emails: string[]): Promise<Locale> {
  const users = await selectLocales(database, emails);
  return users.sort((a, b) => emails.indexOf(a.email) - emails.indexOf(b.email))[0]?.locale ?? 'es';
}
