import { pathOfKey } from '@server/platform/storage/disk-store';
import {
  checkLoans,
  envelopesOfBatch,
  loansOf,
  saveLoanTemplate,
  textOfPdf,
  whenAtRest,
} from '@test/support/bulk-sends';
import { download } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { siteForTest } from './support/site-for-test';

it('sends each row of a sheet once, with its own document, through kill -9', async () => {
  const site = await siteForTest();
  let server = await site.serve();
  const sender = await signIn(site);
  const template = await saveLoanTemplate(sender);
  const loans = loansOf('crash', 60);
  const batch = await sender.api('startBulkSend', await checkLoans(sender, template, loans));

  // Within a step, and where one ends.
  for (const count of [1, 10, 35]) {
    const sentCount = async () => (await sender.api('getBulkSend', batch)).sentCount;
    await expect.poll(sentCount, { interval: 5, timeout: 90_000 }).toBeGreaterThanOrEqual(count);
    await server.stop('SIGKILL');
    server = await site.serve();
  }
  const stopped = await sender.api('stopBulkSend', batch);
  await server.stop('SIGTERM');
  await site.serve();
  expect(await envelopesOfBatch(sender, batch)).toHaveLength(stopped.sentCount);
  const done = await whenAtRest(sender, await sender.api('startBulkSend', batch));
  expect(done).toMatchObject({ status: 'done', sentCount: 60 });

  const sent = [];
  for (const { participants, documents } of await envelopesOfBatch(sender, batch)) {
    sent.push([
      participants[0].email,
      textOfPdf(await download(sender, documents[0].id, 'original')),
    ]);
  }
  expect(sent).toEqual(loans.map(({ email, folio, amount }) => [email, `${folio} ${amount}`]));
  expect((await site.lacre(['audit'])).code).toBe(0);

  const [source] = (await sender.api('listEnvelopes', { query: { filter: 'drafts' } })).items;
  await sender.api('deleteEnvelope', source);
  await rm(pathOfKey(path.join(site.dataDir, 'files'), source.documents[0].storageKey));
  expect(await site.lacre(['audit'])).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(`template ${template.id}: its PDF`),
  });
});
