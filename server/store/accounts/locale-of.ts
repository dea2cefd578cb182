import type { Locale } from '@core/locale';
import type { Database } from '@server/platform/database/database';

/** The language of the first of these addresses that has an account. */
export async function localeOf(database: Database, emails: string[]): Promise<Locale> {
  const users = await database
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('email', 'in', emails)
    .execute();
  return users.sort((a, b) => emails.indexOf(a.email) - emails.indexOf(b.email))[0]?.locale ?? 'es';
}
