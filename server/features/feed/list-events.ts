import type { Caller } from '@core/rules/state';
import type { ChangeSignal, ChangeSubject } from '@core/schemas/event';
import type { Context, Handler } from '@server/http/handler';
import type { Database } from '@server/platform/database/database';
import { authenticate } from '@server/store/accounts/authenticate';
import { readChanges, topicOfFeed } from '@server/store/change-signals';
import { readFeedState, type FeedState } from '@server/store/feed-state';
import { readFeedPage } from './read-feed';

/** A cursor from the future, as after a restored backup, counts too: it is corrected at once. */
function hasNews(
  feed: FeedState,
  { since, changesSince }: Context<'listEvents'>['query'],
): boolean {
  const hasChanges = changesSince !== undefined && feed.lastChange !== Number(changesSince);
  return hasChanges || feed.lastPosition !== Number(since ?? 0);
}

async function waitForNews(
  { services, caller, query, request, reply }: Context<'listEvents'>,
  seconds: number,
): Promise<FeedState | undefined> {
  const hangUp = new AbortController();
  reply.raw.once('close', () => hangUp.abort());
  const news = await services.wakeups.waitFor(
    topicOfFeed(caller.email),
    async () => {
      const feed = await readFeedState(services.database, caller.email);
      return hasNews(feed, query) ? feed : undefined;
    },
    { timeoutMs: seconds * 1000, signal: hangUp.signal },
  );
  // The token may have been revoked during the wait.
  await authenticate(services, request.headers.authorization);
  return news;
}

/** These stand for the signals of many envelopes. */
const MANY_ENVELOPES: ChangeSubject[] = ['access', 'bulk_sends'];

/** A team's token hears only of that team's envelopes. */
async function reachedChanges(
  database: Database,
  { onlyTeamId }: Caller,
  changes: ChangeSignal[],
): Promise<ChangeSignal[]> {
  if (!onlyTeamId) return changes;
  const ids = changes.flatMap(({ envelopeId }) => envelopeId ?? []);
  const inTeam = database.selectFrom('envelopes').select('id').where('teamId', '=', onlyTeamId);
  const reached = ids.length > 0 ? await inTeam.where('id', 'in', ids).execute() : [];
  return changes.filter(
    ({ subject, envelopeId }) =>
      MANY_ENVELOPES.includes(subject) || reached.some(({ id }) => id === envelopeId),
  );
}

export const listEvents: Handler<'listEvents'> = async call => {
  const { database } = call.services;
  const { caller, query } = call;
  const news = query.wait ? await waitForNews(call, query.wait) : undefined;
  const feed = news ?? (await readFeedState(database, caller.email));
  const { changes, changeCursor } = await readChanges(database, feed, query.changesSince);
  return {
    ...(await readFeedPage(database, caller, feed, query)),
    changes: await reachedChanges(database, caller, changes),
    changeCursor,
  };
};
