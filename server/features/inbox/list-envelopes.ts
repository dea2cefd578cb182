import type { Caller } from '@core/rules/state';
import { INBOX_PAGE_SIZE, type InboxQuery } from '@core/schemas/inbox';
import { hasEveryWord, searchWords } from '@core/search';
import type { Handler } from '@server/http/handler';
import type { Database } from '@server/platform/database/database';
import { findEnvelopes, loadReadable } from '@server/store/envelopes/find-envelopes';
import { loadSummaries } from '@server/store/envelopes/load-summaries';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';

async function countToAct(database: Database, caller: Caller): Promise<number> {
  if (caller.onlyTeamId) return 0;
  const { count } = await database
    .selectFrom('inboxEntries')
    .where('email', '=', caller.email)
    .where('folder', '=', 'to_act')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

async function findPage(
  database: Database,
  caller: Caller,
  query: InboxQuery,
): Promise<{ ids: string[]; nextCursor: string | null }> {
  const found = await findEnvelopes(database, caller, query, INBOX_PAGE_SIZE + 1);
  const page = found.slice(0, INBOX_PAGE_SIZE);
  const last = found.length > INBOX_PAGE_SIZE ? page.at(-1) : undefined;
  return { ids: page.map(({ id }) => id), nextCursor: last?.cursor ?? null };
}

export const listEnvelopes: Handler<'listEnvelopes'> = async ({ services, caller, query }) => {
  const { database } = services;
  const { ids, nextCursor } = await findPage(database, caller, query);
  const envelopes = await loadReadable(database, caller, ids);
  return {
    items: envelopes.map(envelope => presentEnvelope(envelope, { services, caller })),
    nextCursor,
    toActCount: await countToAct(database, caller),
  };
};

export const listSummaries: Handler<'listSummaries'> = async ({ services, caller, query }) => {
  const { database } = services;
  const { ids, nextCursor } = await findPage(database, caller, query);
  const loaded = await loadSummaries(services, caller, ids);
  return {
    items: loaded.map(({ summary }) => summary),
    nextCursor,
    toActCount: await countToAct(database, caller),
  };
};

export const getSummaries: Handler<'getSummaries'> = async ({ services, caller, query }) => {
  const loaded = await loadSummaries(services, caller, query.ids ?? []);
  const words = searchWords(query.q ?? '');
  const matching = query.q
    ? loaded.filter(({ searchText }) => hasEveryWord(searchText, words))
    : [];
  return {
    items: loaded.map(({ summary }) => summary),
    matchingIds: matching.map(({ summary }) => summary.id),
    toActCount: await countToAct(services.database, caller),
  };
};
