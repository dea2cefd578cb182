import { button, field, launchBrowser, openApp, text } from '@test/support/browser';
import { sendEnvelope, sign, signatory } from '@test/support/envelopes';
import { placeAt, signIn } from '@test/support/people';
import { folderForTest } from '@test/support/platform';
import { waitFor } from '@test/support/wait-for';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';

async function npmStart() {
  const env = { ...process.env, PORT: '0', LACRE_DATA_DIR: folderForTest() };
  const child = spawn('npm', ['start'], {
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(async () => {
    process.kill(-child.pid, 'SIGINT');
    await once(child, 'close');
  });
  let printed = '';
  child.stdout.on('data', chunk => (printed += chunk));
  const [, url, consoleUrl] = await waitFor('the addresses', () =>
    /App +(\S+)\s+Console +(\S+)/.exec(printed),
  );
  return { url, consoleUrl };
}

async function downloaded(link) {
  const [download] = await Promise.all([link.page().waitForEvent('download'), link.click()]);
  return readFile(await download.path());
}

it('after `npm start`, the console has all that a newcomer needs to sign', async () => {
  const [{ url, consoleUrl }, browser] = await Promise.all([npmStart(), launchBrowser()]);
  onTestFinished(() => browser.close());
  const [app, consolePage] = await Promise.all([
    openApp(browser, { url }),
    openApp(browser, { url: consoleUrl }),
  ]);

  await field(app, 'E-mail').fill('xochilt@example.com');
  await button(app, 'Send me a code').click();
  await field(app, 'Code').fill(await consolePage.locator('#mail code').innerText());
  await field(app, 'Full name').waitFor();

  const link = name => consolePage.getByRole('link', { name }).first();
  const credential = {
    certificate: await downloaded(link('.cer')),
    key: await downloaded(link('.key')),
    password: '12345678a',
  };
  const documents = [{ name: 'contrato.pdf', bytes: await downloaded(link('sample contract')) }];
  const person = await signIn(placeAt(url, consoleUrl));
  const title = '<b>Renta</b> & depósito';
  const envelope = await sendEnvelope(person, {
    title,
    documents,
    participants: [signatory(person)],
  });
  expect((await sign(person, envelope, credential)).status).toBe('completed');
  await text(consolePage, title).waitFor();
});
