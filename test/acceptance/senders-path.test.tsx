import { backend, launchApp } from '../phone/launch';
import { SENDERS_PATHS } from './senders-path';

it.each(Object.entries(SENDERS_PATHS))('a sender %s', async (_, walk) =>
  walk({ backend: await backend(), open: launchApp, expect }),
);
