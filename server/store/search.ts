import { searchWords } from '@core/search';
import { sql, type Expression, type RawBuilder } from 'kysely';

/** A condition for each word of a search, over a text that `searchableText` made. */
export function mentions(text: Expression<unknown>, search?: string | null): RawBuilder<boolean>[] {
  return searchWords(search ?? '').map(
    word => sql`${text} like ${`%${word.replace(/[%_!]/g, '!$&')}%`} escape '!'`,
  );
}
