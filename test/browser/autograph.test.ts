import { expect, it } from 'vitest';
import { button } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { signerOn } from '@test/support/signing-pages';

const { sandbox, open } = await startBrowserSuite();
const [xochilt, fernando] = await Promise.all([signIn(sandbox), signIn(sandbox, 'fernando')]);

async function openPad(options) {
  const participants = [reviewer(fernando), signatory(xochilt)];
  const { id } = await sendEnvelope(xochilt, { participants });
  const page = await open({ ...options, as: fernando, path: `/envelope/${id}/approve` });
  const approve = disabled => page.getByRole('button', { name: 'Approve', exact: true, disabled });
  return { page, id, enabled: approve(false), disabled: approve(true) };
}

/** Runs in the page: the share of the picture that is dark when it is laid on white. */
async function inkShareOf(png) {
  const bytes = Uint8Array.from(atob(png), character => character.charCodeAt(0));
  const image = await createImageBitmap(new Blob([bytes]));
  const paper = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
  paper.fillStyle = 'white';
  paper.fillRect(0, 0, image.width, image.height);
  paper.drawImage(image, 0, 0);
  const { data } = paper.getImageData(0, 0, image.width, image.height);
  return data.filter((value, index) => index % 4 === 0 && value < 64).length / (data.length / 4);
}

it('takes a finger’s stroke but not a tap, and clears, undoes and redoes', async () => {
  const { page, enabled, disabled } = await openPad({ hasTouch: true, isMobile: true });
  const pad = page.getByRole('img', { name: 'Autograph pad' });
  await pad.tap();
  await page.getByRole('button', { name: 'Undo', disabled: false }).waitFor();
  await disabled.waitFor();

  const { x, y } = (await pad.boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 50, y: y + 180 });
  for (let up = 20; up <= 160; up += 20) await touch('touchMove', { x: x + 50, y: y + 180 - up });
  await touch('touchMove', { x: x + 120, y: y + 160 });
  await touch('touchEnd');
  await enabled.waitFor();

  await button(page, 'Clear').click();
  await disabled.waitFor();
  await button(page, 'Undo').click();
  await enabled.waitFor();
  await button(page, 'Redo').click();
  await disabled.waitFor();
});

it('stores dark ink, fit for a white page, from the dark theme too', async () => {
  const { page, id, enabled } = await openPad({ colorScheme: 'dark' });
  await signerOn(page).drawAutograph();
  await enabled.click();
  const sent = page.waitForRequest(`**/envelopes/${id}/approve`);
  await button(page, 'Confirm').click();
  await page.waitForURL(`**/envelope/${id}`);

  const share = await page.evaluate(inkShareOf, (await sent).postDataJSON().autograph);
  expect(share).toBeGreaterThan(0.02);
  expect(share).toBeLessThan(0.15);
  const { signatures } = await xochilt.api('getEnvelope', { id });
  expect(signatures).toMatchObject([{ kind: 'autograph' }]);
});
