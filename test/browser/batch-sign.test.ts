import { expect, it } from 'vitest';
import { button, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { fileOf, sendEnvelope, sha256, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { grouped, signerOn } from '@test/support/signing-pages';

const { sandbox, open } = await startBrowserSuite();
const creator = await signIn(sandbox, 'kemper');
const contract = await fileOf('Contrato.pdf');

const send = (title, participant) =>
  sendEnvelope(creator, { title, documents: [contract], participants: [participant] });

const statusesOf = envelopes =>
  Promise.all(envelopes.map(async ({ id }) => (await creator.api('getEnvelope', { id })).status));

it('leaves out what it cannot sign, and retries an outage without the password', async () => {
  const xochilt = await signIn(sandbox);
  const credential = await xochilt.credential();
  const envelopes = [
    await send('Lease', signatory(xochilt, 'witness')),
    await send('For another tax ID', signatory(xochilt, 'party', creator.taxId)),
  ];
  const page = await open({
    as: xochilt,
    path: `/batch-sign?ids=${envelopes.map(({ id }) => id)}`,
  });
  const signer = signerOn(page);
  await signer.addCredential(credential);
  await text(page, 'Certificate does not belong to the expected signer').waitFor();

  await sandbox.setFault('timestamp', { down: true });
  await signer.password.fill(credential.password);
  await button(page, 'Sign 1 envelope').click();
  await text(page, 'Could not get a time stamp, try again').waitFor();
  await sandbox.setFault('timestamp', { down: false });
  await button(page, 'Retry').click();

  await text(page, 'All signed').waitFor();
  expect(await statusesOf(envelopes)).toEqual(['completed', 'in_progress']);
});

it('signs 50 envelopes with one password; one is voided midway and 49 complete', async () => {
  const xochilt = await signIn(sandbox);
  const credential = await xochilt.credential();
  const envelopes = [];
  for (let number = 1; number <= 50; number++) {
    envelopes.push(await send(`Contract ${number}`, signatory(xochilt, 'legal_representative')));
  }

  const page = await open({ as: xochilt });
  await page.getByRole('radio', { name: 'To act' }).click();
  await button(page, 'Sign several').click();
  await button(page, 'Select all').click();
  await button(page, 'Sign 50 envelopes').click();
  const signer = signerOn(page);
  await signer.addCredential(credential);
  await text(page, '50 envelopes · 50 documents').waitFor();
  await text(page, `Legal Representative · ${xochilt.taxId}`).waitFor();
  await text(page, grouped(sha256(contract.bytes))).waitFor();

  let submitted = 0;
  await page.route('**/envelopes/*/sign', async route => {
    if (++submitted === 25) {
      const id = route.request().url().split('/').at(-2)!;
      await creator.api('voidEnvelope', { id, body: { reason: 'The price changed' } });
    }
    await route.continue();
  });
  await signer.password.fill(credential.password);
  await button(page, 'Sign 50 envelopes').click();

  await button(page, 'Back to Inbox').waitFor({ timeout: 90_000 });
  await text(page, '49 of 50 signed').waitFor();
  await text(page, 'This envelope is not in progress').waitFor();
  expect((await statusesOf(envelopes)).sort()).toEqual([...Array(49).fill('completed'), 'voided']);
});
