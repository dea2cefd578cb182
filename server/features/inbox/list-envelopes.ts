import type { Caller } from '@core/rules/state';
import type { Handler } from '@server/http/handler';
import type { Database } from '@server/platform/database/database';
import { findEnvelopes, loadReadable } from '@server/store/envelopes/find-envelopes';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';

const PAGE_SIZE = 25;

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

export const listEnvelopes: Handler<'listEnvelopes'> = async ({ services, caller, query }) => {
  const { database } = services;
  const found = await findEnvelopes(database, caller, query, PAGE_SIZE + 1);
  const page = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE ? page.at(-1) : undefined;
  const ids = page.map(({ id }) => id);
  const envelopes = await loadReadable(database, caller, ids);
  return {
    items: envelopes.map(envelope => presentEnvelope(envelope, { services, caller })),
    nextCursor: last?.cursor ?? null,
    toActCount: await countToAct(database, caller),
  };
};
