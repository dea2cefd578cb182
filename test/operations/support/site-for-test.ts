import { afterAll, onTestFinished } from 'vitest';
import { buildCommand } from './command';
import { startSite } from './site';

const command = await buildCommand();
afterAll(command.remove);

export async function siteForTest() {
  const site = await startSite(command.bin);
  onTestFinished(site.close);
  return site;
}
