import type { Context, Handler } from '@server/http/handler';
import { authenticate } from '@server/store/accounts/authenticate';
import { readChanges, topicOfFeed } from '@server/store/change-signals';
import { readFeedPage, readFeedState, type FeedState } from './read-feed';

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

export const listEvents: Handler<'listEvents'> = async call => {
  const { database } = call.services;
  const { query } = call;
  const news = query.wait ? await waitForNews(call, query.wait) : undefined;
  const feed = news ?? (await readFeedState(database, call.caller.email));
  return {
    ...(await readFeedPage(database, feed, query)),
    ...(await readChanges(database, feed, query.changesSince)),
  };
};
