import { expect, it } from 'vitest';
import { filesOf } from '@test/acceptance/driver';
import { button, pickFiles, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { pfxOf } from '@test/support/credential-files';
import { fileOf, sendEnvelope, sha256, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { grouped, signerOn } from '@test/support/signing-pages';
import { waitFor } from '@test/support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const creator = await signIn(sandbox, 'kemper');
const contract = await fileOf('Contrato.pdf');

const send = (title, participant, fields = {}) =>
  sendEnvelope(creator, { title, documents: [contract], participants: [participant], ...fields });

const statusesOf = envelopes =>
  Promise.all(envelopes.map(async ({ id }) => (await creator.api('getEnvelope', { id })).status));

async function openBatch(as, envelopes) {
  const page = await open({ as, path: `/batch-sign?ids=${envelopes.map(({ id }) => id)}` });
  return { page, signer: signerOn(page) };
}

/** Five envelopes, with the password typed and Sign still to be pressed. */
async function fiveReadyToSign() {
  const xochilt = await signIn(sandbox);
  const credential = await xochilt.credential();
  const envelopes = await Promise.all([...'ABCDE'].map(name => send(name, signatory(xochilt))));
  const { page, signer } = await openBatch(xochilt, envelopes);
  await signer.addCredential(credential);
  await signer.password.fill(credential.password);
  const sign = button(page, 'Sign 5 envelopes');
  await sign.click({ trial: true });
  return { page, envelopes, sign };
}

async function holdSignatures(page) {
  const held = [];
  await page.route('**/envelopes/*/sign', route => held.push(route), { times: 4 });
  return async () => {
    await waitFor('four signatures', () => held.length === 4);
    await Promise.all(held.map(route => route.continue()));
  };
}

const FOUR_OF_FIVE = ['completed', 'completed', 'completed', 'completed', 'in_progress'];

it('counts what it left out, retries without the password, and goes on to the rest', async () => {
  const xochilt = await signIn(sandbox);
  const credential = await xochilt.credential();
  const envelopes = [
    await send('Lease', signatory(xochilt, 'witness')),
    await send('For another tax ID', signatory(xochilt, 'party', creator.taxId)),
  ];
  const { page, signer } = await openBatch(xochilt, envelopes);
  await signer.addCredential(credential);
  await text(page, `This device has no e.firma for tax ID ${creator.taxId}`).waitFor();

  await sandbox.setFault('timestamp', { down: true });
  await signer.password.fill(credential.password);
  await button(page, 'Sign 1 envelope').click();
  await text(page, 'Could not get a time stamp, try again').waitFor();
  await sandbox.setFault('timestamp', { down: false });
  await button(page, 'Retry').click();

  await text(page, '1 envelope was not signed').waitFor();
  await text(page, '1 of 2 signed · 1 left out').waitFor();
  expect(await statusesOf(envelopes)).toEqual(['completed', 'in_progress']);

  await button(page, 'Review what is left').click();
  const strangers = await xochilt.issueCredential({ taxId: 'CAÑF770131PA3' });
  await pickFiles(button(page, 'Add that e.firma'), ...filesOf(strangers));
  await text(page, 'The e.firma of CAÑF770131PA3 signs none of these envelopes').waitFor();
  await pickFiles(button(page, 'Add that e.firma'), pfxOf(await creator.credential(), 'piñata'));
  await signer.password.fill('piñata');
  await button(page, 'Continue').click();
  await button(page, 'Sign 1 envelope').click();
  await text(page, 'All signed').waitFor();
  expect(await statusesOf(envelopes)).toEqual(['completed', 'completed']);
});

it('asks once for each e.firma, lets one be skipped, and picks no company unasked', async () => {
  const xochilt = await signIn(sandbox);
  const clients = ['CAÑF770131PA3', 'H&E951128469', 'EKU9003173C9'];
  const credentials = await Promise.all(
    clients.map(taxId => {
      const representativeTaxId = taxId.length === 12 ? xochilt.taxId : null;
      return xochilt.issueCredential({ taxId, representativeTaxId, password: `of ${taxId}` });
    }),
  );
  const envelopes = await Promise.all([
    ...[0, 1, 2, 0].map(client => send('Return', signatory(xochilt, 'party', clients[client]))),
    send('Minutes', signatory(xochilt, 'legal_representative')),
  ]);
  const { page, signer } = await openBatch(xochilt, envelopes);
  await signer.pick('add', ...credentials.flatMap(filesOf));
  await text(page, '4 envelopes · 4 documents').waitFor();
  await button(page, 'Choose an e.firma').click();
  await page.getByRole('radio', { name: clients[2] }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await text(page, 'e.firma 1 of 3 · 2 envelopes').waitFor();
  await signer.password.fill(credentials[0].password);
  await button(page, 'Continue').click();
  await text(page, 'e.firma 2 of 3 · 1 envelope').waitFor();
  await button(page, 'Skip').click();
  await signer.password.fill(credentials[2].password);
  await button(page, 'Sign 4 envelopes').click();
  await text(page.getByRole('dialog'), `Tax ID ${clients[2]} Minutes`).waitFor();
  await button(page, 'Confirm and sign').click();

  await text(page, '4 of 5 signed · 1 left out').waitFor();
  const signed = await Promise.all(envelopes.map(({ id }) => creator.api('getEnvelope', { id })));
  expect(signed.map(({ signatures }) => signatures[0]?.certSubjectTaxId)).toEqual([
    clients[0],
    undefined,
    clients[2],
    clients[0],
    clients[2],
  ]);
});

it('shows each message and comment count, and reading there counts as viewing', async () => {
  const xochilt = await signIn(sandbox);
  const envelope = await send('Lease', signatory(xochilt), { message: 'Mind the new rent' });
  const { id, documents } = envelope;
  await creator.api('postComment', { id: documents[0].id, body: { page: 1, body: 'Clause 4' } });
  const viewedAt = async () => (await creator.api('getEnvelope', { id })).participants[0].viewedAt;

  const { page } = await openBatch(xochilt, [envelope]);
  await text(page, 'Mind the new rent').waitFor();
  await text(page, /^1 comment$/).waitFor();
  expect(await viewedAt()).toBeNull();
  await button(page, /Contrato\.pdf/).click();
  await waitFor('the viewing to be recorded', viewedAt);
});

it('shows that Stop was pressed, and Retry takes all that remain', async () => {
  const { page, envelopes, sign } = await fiveReadyToSign();
  const release = await holdSignatures(page);
  await sign.click();
  await button(page, 'Stop').click();
  await button(page, 'Stopping…').waitFor();
  await release();
  await text(page, '1 envelope was not signed').waitFor();
  expect(await statusesOf(envelopes)).toEqual(FOUR_OF_FIVE);

  await button(page, 'Retry').click();
  await text(page, 'All signed').waitFor();
  expect(await statusesOf(envelopes)).toEqual(Array(5).fill('completed'));
});

it('asks before closing while it signs', async () => {
  const { page, envelopes, sign } = await fiveReadyToSign();
  const release = await holdSignatures(page);
  await sign.click();
  await button(page, 'Stop').waitFor();
  await button(page, 'Close').click();
  await button(page, 'Keep signing').click();
  await button(page, 'Close').click();
  await button(page, 'Stop and close').click();
  await page.waitForURL('/');
  await release();
  await page.getByRole('radio', { name: 'To act 1' }).waitFor();
  expect(await statusesOf(envelopes)).toEqual(FOUR_OF_FIVE);
});

it('calls no envelope unsigned that may be signed when the network goes', async () => {
  const { page, envelopes, sign } = await fiveReadyToSign();
  await page.route(/\/(envelopes|events)/, route => route.abort());
  await page.route('**/envelopes/*/sign', route => route.fetch().then(() => route.abort()));
  await sign.click();
  await text(page, '4 envelopes are not confirmed').waitFor();
  expect(await page.getByText('Not signed', { exact: true }).count()).toBe(1);
  expect(await statusesOf(envelopes)).toEqual(FOUR_OF_FIVE);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await text(page, '5 of 5 signed').waitFor();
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
  await text(page, 'voided this envelope: The price changed').waitFor();
  expect((await statusesOf(envelopes)).sort()).toEqual([...Array(49).fill('completed'), 'voided']);
});
