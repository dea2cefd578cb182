import { expect, it } from 'vitest';
import { backendOf } from '../phone/backend';
import { startBrowserSuite } from '../support/browser-suite';
import { browserDriver } from './browser-driver';
import { SENDERS_PATHS } from './senders-path';

const { sandbox, open } = await startBrowserSuite();

it.each(Object.entries(SENDERS_PATHS))('a sender %s', (_, walk) =>
  walk({
    backend: backendOf(sandbox),
    open: async options => browserDriver(await open(options)),
    expect,
  }),
);
