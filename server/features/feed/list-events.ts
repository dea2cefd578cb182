import type { Context, Handler } from '@server/http/handler';
import { topicOfFeed } from './append-to-feeds';
import { readFeedPage, readFeedState, type FeedState } from './read-feed';

function waitForNews(
  { services, caller, query, reply }: Context<'listEvents'>,
  seconds: number,
): Promise<FeedState | undefined> {
  const hangUp = new AbortController();
  reply.raw.once('close', () => hangUp.abort());
  return services.wakeups.waitFor(
    topicOfFeed(caller.email),
    async () => {
      const state = await readFeedState(services.database, caller.email);
      // A cursor from the future, as after a restored backup, is corrected at once.
      return state.lastPosition === Number(query.since ?? 0) ? undefined : state;
    },
    { timeoutMs: seconds * 1000, signal: hangUp.signal },
  );
}

export const listEvents: Handler<'listEvents'> = async context => {
  const { services, caller, query } = context;
  const news = query.wait ? await waitForNews(context, query.wait) : undefined;
  const state = news ?? (await readFeedState(services.database, caller.email));
  return readFeedPage(services.database, caller.email, state, query);
};
