import { createEventsChannel } from '@/api/events-channel';

/** Asks for news every 30 seconds, and never has the server hold a request. */
export const pollingChannel = createEventsChannel(() => ({ waitSeconds: 0, pauseSeconds: 30 }));
