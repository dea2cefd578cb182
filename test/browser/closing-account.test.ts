import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, signatory } from '../support/envelopes';
import { loseReplies } from '../support/lost-replies';
import { signIn } from '../support/people';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const stored = page => page.evaluate(() => JSON.stringify({ ...localStorage }));

it('downloads the data, closes the account though the reply is lost, and lets the sender mend it', async () => {
  const [fernando, xochilt] = [await signIn(sandbox, 'fernando'), await signIn(sandbox)];
  const { id } = await sendEnvelope(fernando, {
    title: 'Private lease',
    participants: [signatory(xochilt)],
  });
  const laptop = await open({ as: await signIn(sandbox, 'xochilt', { email: xochilt.email }) });
  await waitFor('the Inbox to be saved', async () =>
    (await stored(laptop)).includes('Private lease'),
  );

  const page = await open({ as: xochilt, path: '/profile' });
  await button(page, 'Close my account').click();
  await text(page, '1 envelope awaits your signature or approval').waitFor();
  const downloading = page.waitForEvent('download');
  await button(page, /^Download my data/).click();
  const zip = await JSZip.loadAsync(readFileSync(await (await downloading).path()));
  expect(await zip.file('README.txt')!.async('text')).toContain(xochilt.email);
  await button(page, 'Done').click();

  await button(page, 'Close my account').click();
  await field(page, 'E-mail').fill(fernando.email);
  await button(page, 'Close it for good').click();
  await text(page, 'This is not your account’s address').waitFor();
  const replies = await loseReplies(page, 'closeAccount', 1);
  await field(page, 'E-mail').fill(` ${xochilt.email.toUpperCase()}`);
  await button(page, 'Close it for good').click();
  for (const device of [page, laptop]) {
    await text(device, 'Your account has been closed').waitFor();
    await waitFor(
      'its data to go',
      async () => !/Private lease|xochilt|lacre_session/i.test(await stored(device)),
    );
  }
  await page.waitForURL('/sign-in');
  expect(replies.lost).toBe(1);

  const sender = await open({ as: fernando, path: `/envelope/${id}` });
  const warning = text(sender, 'so they can no longer open this envelope');
  await warning.waitFor();
  await button(sender, `Correct ${xochilt.name}`).click();
  await button(sender, 'Invite again').click();
  await warning.waitFor({ state: 'hidden' });
});
