import { focusManager } from '@tanstack/react-query';
import { MAX_EVENT_WAIT_SECONDS } from '@core/limits';
import { createEventsChannel } from './events-channel';

/**
 * A long poll: the server holds each request until there is news. Out of view it holds none, since
 * a browser gives all of a site's tabs six connections between them.
 */
export const liveChannel = createEventsChannel(() =>
  focusManager.isFocused()
    ? { waitSeconds: MAX_EVENT_WAIT_SECONDS, pauseSeconds: 0 }
    : { waitSeconds: 0, pauseSeconds: MAX_EVENT_WAIT_SECONDS },
);
