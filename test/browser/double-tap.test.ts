import { expect, it } from 'vitest';
import { button, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { reviewer, sendEnvelope, signatory } from '../support/envelopes';
import { signIn } from '../support/people';
import { signerOn } from '../support/signing-pages';

const { sandbox, open } = await startBrowserSuite();

it('takes a second tap on Approve for Confirm only after half a second', async () => {
  const [sender, approver] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);
  const { id } = await sendEnvelope(sender, {
    participants: [reviewer(approver), signatory(sender)],
  });
  const page = await open({ as: approver, path: `/envelope/${id}/approve`, hasTouch: true });
  await page.clock.install();
  await page.reload();
  await signerOn(page).drawAutograph();
  const { x, y, width, height } = await button(page, 'Approve').boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  const approvals = [];
  page.on('request', request => request.url().endsWith('/approve') && approvals.push(request));

  await page.clock.pauseAt(Date.now() + 60_000);
  await tap();
  for (const pause of [130, 130, 140]) {
    await page.clock.runFor(pause);
    await tap();
  }
  await page.clock.resume();
  await button(page, 'Confirm').tap({ trial: true });
  expect(approvals).toEqual([]);

  await tap();
  await text(page, 'Approved').waitFor();
  expect(approvals).toHaveLength(1);
});
