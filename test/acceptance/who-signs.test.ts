import { expect, it } from 'vitest';
import { backendOf } from '../phone/backend';
import { startBrowserSuite } from '../support/browser-suite';
import { browserDriver } from './browser-driver';
import { whoSignsChecks } from './who-signs';

const { sandbox, open } = await startBrowserSuite();

whoSignsChecks({
  it,
  expect,
  backend: async () => backendOf(sandbox),
  open: async options => browserDriver(await open(options)),
});
