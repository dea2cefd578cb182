import { expect, it } from 'vitest';
import { button, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { createDraft, sign, signatory, whenSealed } from '../support/envelopes';
import { markIn } from '../support/marks';
import { signIn } from '../support/people';
import { documentPath, dragByMouse, marksPath, viewerIn } from '../support/viewer-screen';

const { sandbox, open } = await startBrowserSuite();
const [sender, signer] = [await signIn(sandbox), await signIn(sandbox, 'fernando')];
const boxesOn = page => viewerIn(page).getByLabel(`${signer.name}, e.firma`);

async function aDraft() {
  const { id, ...draft } = await createDraft(sender, { participants: [signatory(signer)] });
  return {
    id,
    document: draft.documents[0],
    place: changes => sender.api('setMarks', { id, body: { marks: [markIn(draft, changes)] } }),
    stored: async () => (await sender.api('getEnvelope', { id })).marks,
  };
}

it('saves a dragged mark on leaving, and shows the signer where it is and then what it is', async () => {
  const { id, document, stored } = await aDraft();
  const page = await open({ as: sender, path: marksPath(document) });
  await button(page, 'Add signature').click();
  await dragByMouse(boxesOn(page), -170, 0);
  await button(page, 'Make smaller').click();
  await expect.poll(async () => (await boxesOn(page).boundingBox()).width).toBeLessThan(120);
  await button(page, 'Done').click();
  await page.waitForURL(`**/draft/${id}`);
  expect(await stored()).toMatchObject([{ page: 1, x: 235, width: 3130 }]);

  const envelope = await sender.api('sendEnvelope', { id });
  const reading = await open({ as: signer, path: documentPath(document) });
  await boxesOn(reading).waitFor();

  await sign(signer, envelope);
  await whenSealed(signer, envelope);
  await reading.goto(documentPath(document, '?copy=signed'));
  await button(reading, /^Page 1 /).waitFor();
  expect(await boxesOn(reading).count()).toBe(0);
  expect(await reading.getByRole('alert').count()).toBe(0);
});

it('asks before leaving what it could not save, and then keeps another device’s mark too', async () => {
  const { document, place, stored } = await aDraft();
  const page = await open({ as: sender, path: marksPath(document) });
  await page.route('**/envelopes/*/marks', route => route.abort());
  await button(page, 'Add signature').click();
  await boxesOn(page).waitFor();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await text(page, 'Not saved').waitFor();

  await place({ page: 2 });
  await page.unrouteAll();
  await button(page, 'Done').click();
  await page.waitForURL('**/draft/*');
  expect(await stored()).toMatchObject([{ page: 1 }, { page: 2 }]);
});

it('follows another device that places a mark, and then sends', async () => {
  const { id, document, place } = await aDraft();
  const page = await open({ as: sender, path: marksPath(document) });
  await text(page, 'No signature placed').waitFor();
  await place({});
  await boxesOn(page).waitFor();
  await sender.api('sendEnvelope', { id });
  await text(page, 'This envelope has been sent').waitFor();
});
