import { expect, it } from 'vitest';
import { button, PHONE } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { createDraft } from '../support/envelopes';
import { signIn } from '../support/people';

const { sandbox, open } = await startBrowserSuite();

it('moves a sheet with a drag, returns it from a short one and closes it after a long one', async () => {
  const person = await signIn(sandbox);
  await createDraft(person);
  const page = await open({ as: person });
  await button(page, /^Delete draft/).click();
  const title = page.getByRole('dialog').getByRole('heading').first();
  const top = async () => (await title.boundingBox())!.y;
  const sheetEnd = async () => {
    const { y, height } = (await page.locator('[data-part=sheet]').boundingBox())!;
    return y + height;
  };
  await expect.poll(sheetEnd, { timeout: 10_000 }).toBeCloseTo(PHONE.height, 0);
  const atRest = await top();
  async function drag(distance: number) {
    await page.mouse.move(PHONE.width / 2, atRest);
    await page.mouse.down();
    await page.mouse.move(PHONE.width / 2, atRest + distance, { steps: 10 });
  }

  await drag(60);
  await expect.poll(top, { timeout: 10_000 }).toBeGreaterThan(atRest + 20);
  await page.mouse.up();
  await expect.poll(top, { timeout: 10_000 }).toBeCloseTo(atRest, 0);

  await drag(140);
  await page.mouse.up();
  await title.waitFor({ state: 'hidden' });
});
