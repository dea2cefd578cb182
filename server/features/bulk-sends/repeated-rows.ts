import type { Database } from '@server/platform/database/database';
import type { Tables } from '@server/platform/database/platform-tables';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

export interface RepeatedRow {
  row: number;
  /** The earlier row that it repeats. None if it has been sent before. */
  sameAs: number | null;
}

/** A draft has not gone, and a voided envelope may well be sent again. */
export function sentWith(
  database: Database,
  entrySha256: string | Expression<string>,
): SelectQueryBuilder<Tables, 'envelopes', { id: string }> {
  return database
    .selectFrom('envelopes')
    .select('envelopes.id')
    .where('envelopes.entrySha256', '=', entrySha256)
    .where('envelopes.status', 'in', ['in_progress', 'completed'])
    .limit(1);
}

/** Worked out at each read, since another batch may have sent the same rows since the check. */
export async function findRepeatedRows(
  database: Database,
  bulkSendId: string,
): Promise<RepeatedRow[]> {
  const numbered = database
    .selectFrom('unsentRows')
    .select(({ fn }) => [
      'rowNumber',
      fn
        .min('rowNumber')
        .over(rows => rows.partitionBy('entrySha256'))
        .as('firstNumber'),
      sentWith(database, sql.ref<string>('unsentRows.entrySha256')).as('sentId'),
    ])
    .where('bulkSendId', '=', bulkSendId);
  const repeated = await database
    .selectFrom(numbered.as('numbered'))
    .selectAll()
    .where(row => row('sentId', 'is not', null).or('rowNumber', '>', row.ref('firstNumber')))
    .orderBy('rowNumber')
    .execute();
  return repeated.map(({ rowNumber, firstNumber, sentId }) => ({
    row: rowNumber,
    sameAs: sentId ? null : firstNumber,
  }));
}
