import { LacreError } from '@core/errors';
import { may } from '@core/rules/permissions';
import { searchWords } from '@core/search';
import type { Handler } from '@server/http/handler';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { loadEnvelopes } from '@server/store/envelopes/stored-envelope';
import { sql, type RawBuilder } from 'kysely';

const PAGE_SIZE = 25;

function isAfter(cursor: string): RawBuilder<boolean> {
  const [, updatedAt, id] = /^([\d:.TZ-]{24})_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw new LacreError('invalid_request', { field: 'cursor' });
  return sql`(updated_at, envelope_id) < (${updatedAt}, ${id})`;
}

function mentions(word: string): RawBuilder<boolean> {
  const pattern = `%${word.replace(/[%_!]/g, '!$&')}%`;
  return sql`coalesce(short_search_text, (select search_text from envelopes where id = envelope_id))
    like ${pattern} escape '!'`;
}

export const listEnvelopes: Handler<'listEnvelopes'> = async ({ services, caller, query }) => {
  const { database } = services;
  const inbox = database.selectFrom('inboxEntries').where('email', '=', caller.email);
  const conditions = searchWords(query.q ?? '').map(mentions);
  if (query.filter) conditions.push(sql`folder = ${query.filter}`);
  if (query.cursor) conditions.push(isAfter(query.cursor));

  const found = await conditions
    .reduce((narrowed, condition) => narrowed.where(condition), inbox)
    .select(['envelopeId', 'updatedAt'])
    .orderBy('updatedAt', 'desc')
    .orderBy('envelopeId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const { toActCount } = await inbox
    .where('folder', '=', 'to_act')
    .select(({ fn }) => fn.countAll<number>().as('toActCount'))
    .executeTakeFirstOrThrow();

  const page = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? page.at(-1) : undefined;
  const envelopes = await loadEnvelopes(
    database,
    page.map(entry => entry.envelopeId),
  );
  return {
    // A correction may have taken the caller off an envelope since its entry was read.
    items: envelopes
      .filter(envelope => may('read', envelope, caller))
      .map(envelope => presentEnvelope(envelope, { services, caller })),
    nextCursor: last ? `${last.updatedAt}_${last.envelopeId}` : null,
    toActCount,
  };
};
