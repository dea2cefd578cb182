import { describe, expect, it } from 'vitest';
import { newRsaKey } from '@dev/authorities/identity';
import { button, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { signerOn } from '@test/support/signing-pages';

const { sandbox, open } = await startBrowserSuite();
const xochilt = await signIn(sandbox);
const credential = await xochilt.credential();

describe('setting up an e.firma', () => {
  it('names each mistake, and keeps a good one until it is removed or the page reloads', async () => {
    const page = await open({ as: xochilt, path: '/credential' });
    const signer = signerOn(page);

    await signer.pick('certificate', credential.key);
    await signer.pick('key', credential.certificate);
    await text(page, 'This is a private key. The certificate is the .cer file').waitFor();
    await text(page, 'This is a certificate. The private key is the .key file').waitFor();

    await signer.pick('certificate', (await xochilt.issueCredential({ kind: 'csd' })).certificate);
    await text(page, 'This is an invoice seal (CSD)').waitFor();
    expect(await signer.save.isDisabled()).toBe(true);

    const { key } = await xochilt.issueCredential({ privateKey: await newRsaKey() });
    await signer.enterCredential({ ...credential, key });
    await text(page, 'This key does not belong to this certificate').waitFor();

    await signer.enterCredential(credential);
    await button(page, 'Remove from this device').click();
    await button(page, 'Remove').click();
    await text(page, 'Choose both files to continue').waitFor();

    await signer.enterCredential(credential);
    await button(page, 'Remove from this device').waitFor();
    await page.reload();
    await text(page, 'Choose both files to continue').waitFor();
  });

  it('stays locked after five wrong passwords and a restart, until 60 s have passed', async () => {
    const page = await open({ as: xochilt, path: '/credential' });
    const signer = signerOn(page);
    const start = Date.now();
    await page.clock.setFixedTime(start);
    for (let attempt = 0; attempt < 5; attempt++) {
      await signer.enterCredential({ ...credential, password: `guess ${attempt}` });
      await text(page, 'Incorrect key password').waitFor();
    }

    await page.reload();
    await page.clock.setFixedTime(start + 59_000);
    await signer.pick('certificate', credential.certificate);
    await signer.pick('key', credential.key);
    await text(page, 'Try again in 1 s').waitFor();
    expect(await signer.password.isEditable()).toBe(false);
    expect(await signer.save.isDisabled()).toBe(true);

    await page.clock.setFixedTime(start + 60_000);
    await signer.enterCredential(credential);
    await button(page, 'Remove from this device').waitFor();
  });
});

describe('signing', () => {
  async function openSign() {
    const { id } = await sendEnvelope(xochilt, { participants: [signatory(xochilt)] });
    const page = await open({ as: xochilt, path: `/envelope/${id}/sign` });
    const step = state =>
      page.getByRole('listitem').filter({ has: page.getByRole('img', { name: state }) });
    const signatures = async () => (await xochilt.api('getEnvelope', { id })).signatures;
    return { page, signer: signerOn(page), step, signatures };
  }

  it('stops at "Checking certificate" for an expired, revoked or unknown one', async () => {
    const { page, signer, step, signatures } = await openSign();
    for (const [kind, message] of [
      ['expired', 'The certificate has expired'],
      ['revoked', 'The certificate has been revoked'],
      ['unknown', 'Could not confirm certificate status, try again'],
    ]) {
      const faulty = await xochilt.issueCredential({ kind });
      await signer.addCredential(faulty, kind === 'expired' ? 'add' : 'addAnother');
      await signer.sign(faulty.password);
      expect(await step('Stopped').textContent()).toContain(`Checking certificate${message}`);
      await button(page, 'Dismiss').click();
    }
    expect(await signatures()).toEqual([]);
  });

  it('shows each stage while the server is at it', async () => {
    const { page, signer, step } = await openSign();
    await signer.addCredential(credential);
    await sandbox.setFault('conservation', { delayMs: 3000 });
    await signer.sign(credential.password);
    await step('Under way').getByText('Conservation record').waitFor();
    await sandbox.setFault('conservation', { delayMs: 0 });
    await button(page, 'Back to the envelope').waitFor();
    expect(await step('Finished').count()).toBe(4);
  });

  it('signs once when the answer is lost and the person retries', async () => {
    const { page, signer, signatures } = await openSign();
    await signer.addCredential(credential);
    const loseAnswer = route => route.fetch().then(() => route.abort());
    await page.route('**/envelopes/*/sign', loseAnswer, { times: 1 });
    await signer.sign(credential.password);
    await text(page, 'Signature not confirmed').waitFor();
    await button(page, 'Retry').click();
    await button(page, 'Back to the envelope').waitFor();
    expect(await signatures()).toHaveLength(1);
  });

  it('will not sign a download that is not the envelope’s document', async () => {
    const { page, signer, signatures } = await openSign();
    await page.route('**/documents/*/original', route => route.fulfill({ body: '%PDF-1.7 other' }));
    await page.reload();
    await signer.addCredential(credential);
    await text(
      page,
      'The downloaded copy of Contrato.pdf is not the one in the envelope',
    ).waitFor();
    expect(await signer.password.count()).toBe(0);

    await page.unrouteAll();
    await button(page, 'Retry').click();
    await signer.sign(credential.password);
    await button(page, 'Back to the envelope').waitFor();
    expect(await signatures()).toHaveLength(1);
  });

  it('is disabled offline, with the reason', async () => {
    const { page, signer } = await openSign();
    await signer.addCredential(credential);
    await page.context().setOffline(true);
    await text(page, 'Connect to the internet to do this').waitFor();
    expect(await button(page, 'Sign 1 document').isDisabled()).toBe(true);
  });

  it('asks for no key where the operator has turned browser signing off', async () => {
    const { page } = await openSign();
    await page.route('**/capabilities', route =>
      route.fulfill({ json: { browserSigning: false } }),
    );
    for (const address of [page.url(), '/credential', '/batch-sign']) {
      await page.goto(address);
      await text(page, 'Sign from the phone app').waitFor();
      expect(await page.locator('input').count()).toBe(0);
    }
  });
});
