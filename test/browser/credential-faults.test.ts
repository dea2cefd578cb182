import { describe, expect, it, onTestFinished } from 'vitest';
import { newRsaKey } from '@dev/authorities/identity';
import { filesOf } from '@test/acceptance/driver';
import { button, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { pfxOf, zipOf } from '@test/support/credential-files';
import { sendEnvelope, sha256, signatory } from '@test/support/envelopes';
import { holdAnswers } from '@test/support/hold-answers';
import { signIn } from '@test/support/people';
import { signerOn } from '@test/support/signing-pages';

const { sandbox, open } = await startBrowserSuite();
const xochilt = await signIn(sandbox);
const credential = await xochilt.credential();

const SMALL_PHONE = { width: 320, height: 568 };

/** Whether all of it shows, with nothing over it. */
const isInView = locator =>
  locator.evaluate(node => {
    const { left, right, top, bottom } = node.getBoundingClientRect();
    const corners = [
      [left + 1, top + 1],
      [right - 1, bottom - 1],
    ];
    return corners.every(([x, y]) => node.contains(document.elementFromPoint(x, y)));
  });

describe('setting up an e.firma', () => {
  it('names each mistake where a small phone shows it, until it is mended', async () => {
    const page = await open({ as: xochilt, path: '/credential', viewport: SMALL_PHONE });
    const signer = signerOn(page);
    const [key, certificate] = filesOf(credential);

    await signer.addCredential(await xochilt.issueCredential({ kind: 'csd' }), 'chooseFiles');
    expect(await isInView(text(page, 'This is an invoice seal (CSD)'))).toBe(true);

    const [oldKey] = filesOf(await xochilt.issueCredential({ privateKey: await newRsaKey() }));
    await signer.pick('chooseFiles', oldKey);
    await signer.pick('certificateChoose', certificate);
    await signer.password.fill(credential.password);
    await signer.save.click();
    const mismatch = text(page, 'This key does not belong to this certificate');
    expect(await isInView(mismatch)).toBe(true);

    await signer.pick('chooseOtherFiles', key);
    await mismatch.waitFor({ state: 'hidden' });
    await signer.save.click();
    await button(page, 'Remove from this device').waitFor();
  });

  it('keeps several, a good one beside an expired one, until removed or reloaded', async () => {
    const page = await open({ as: xochilt, path: '/credential' });
    const signer = signerOn(page);
    await signer.saveCredential(credential);
    await button(page, 'Add another e.firma').click();
    await signer.saveCredential(await xochilt.issueCredential({ kind: 'expired' }));
    await button(page, 'Remove from this device').waitFor();
    await button(page, 'Back').click();
    await text(page, `${xochilt.taxId} Valid until`).waitFor();

    await button(page, /Expired on/).click();
    await button(page, 'Remove from this device').click();
    await button(page, 'Remove').click();
    await text(page, /^Valid until \d/).waitFor();
    await page.reload();
    await button(page, 'Choose the files').waitFor();
  });

  it('stays locked after five wrong passwords and a restart, until 60 s have passed', async () => {
    const page = await open({ as: xochilt, path: '/credential' });
    const signer = signerOn(page);
    const start = Date.now();
    await page.clock.setFixedTime(start);
    await signer.addCredential(credential, 'chooseFiles');
    for (let attempt = 0; attempt < 5; attempt++) {
      await signer.password.fill(`guess ${attempt}`);
      await signer.password.press('Enter');
      await text(page, 'Incorrect key password').waitFor();
    }

    await page.reload();
    await page.clock.setFixedTime(start + 59_000);
    await signer.addCredential(credential, 'chooseFiles');
    await text(page, 'Try again in 1 s').waitFor();
    expect(await signer.password.isEditable()).toBe(false);
    expect(await signer.save.isDisabled()).toBe(true);

    await page.clock.setFixedTime(start + 60_000);
    await signer.password.fill(credential.password);
    await signer.save.click();
    await button(page, 'Remove from this device').waitFor();
  });
});

describe('signing', () => {
  async function openSign(participant = signatory(xochilt), options = {}) {
    const { id } = await sendEnvelope(xochilt, { participants: [participant] });
    const page = await open({ as: xochilt, path: `/envelope/${id}/sign`, ...options });
    const step = state =>
      page.getByRole('listitem').filter({ has: page.getByRole('img', { name: state }) });
    const signatures = async () => (await xochilt.api('getEnvelope', { id })).signatures;
    return { id, page, signer: signerOn(page), step, signatures };
  }

  it.each([
    ['the two files', () => filesOf(credential), []],
    [
      'their ZIP',
      async () => [await zipOf({ 'a.cer': credential.certificate, 'a.key': credential.key })],
      ['zip'],
    ],
    ['a .pfx', () => [pfxOf(credential, credential.password, '-legacy')], ['pkcs12']],
  ])('takes two taps and one password with %s, and only its library', async (_, files, wanted) => {
    const { page, signer, signatures } = await openSign();
    await signer.pick('add', ...(await files()));
    await page.locator('input:focus').waitFor();
    await page.keyboard.type(credential.password);
    await button(page, 'Sign 1 document').click();
    await button(page, 'Back to the envelope').waitFor();
    expect(await signatures()).toHaveLength(1);

    const loaded = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
    expect(loaded.flatMap(url => /\/(zip|pkcs12)-\w+\.js$/.exec(url)?.[1] ?? [])).toEqual(wanted);
  });

  it('sends nothing when a .pfx turns out to be someone else’s', async () => {
    const { page, signer } = await openSign();
    const sent = [];
    page.on(
      'request',
      request => request.postData()?.includes('certificate') && sent.push(request),
    );
    const other = await xochilt.issueCredential({ taxId: 'CAÑF770131PA3', name: 'FERNANDO' });
    await signer.pick('add', pfxOf(other, 'contraseña'));
    await signer.sign('contraseña');
    await text(page, 'Certificate does not belong to the expected signer').waitFor();
    await signer.addCredential(credential, 'useAnother');
    await signer.sign(credential.password);
    await button(page, 'Back to the envelope').waitFor();
    expect(sent).toHaveLength(1);
  });

  it('asks a legal representative which company’s e.firma to use', async () => {
    const { page, signer, signatures } = await openSign(signatory(xochilt, 'legal_representative'));
    const companies = await Promise.all(
      ['EKU9003173C9', 'H&E951128469'].map(taxId =>
        xochilt.issueCredential({ taxId, representativeTaxId: xochilt.taxId }),
      ),
    );
    await signer.pick('add', ...companies.flatMap(filesOf));
    await button(page, 'Choose an e.firma').click();
    await page.getByRole('radio', { name: 'H&E951128469' }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await signer.sign(credential.password);
    await button(page, 'Confirm and sign').click();
    await button(page, 'Back to the envelope').waitFor();
    expect(await signatures()).toMatchObject([{ certSubjectTaxId: 'H&E951128469' }]);
  });

  it('stops at "Checking certificate", and offers no refused e.firma again', async () => {
    const { page, signer, step, signatures } = await openSign(undefined, { viewport: SMALL_PHONE });
    for (const [kind, message] of [
      ['expired', 'The certificate has expired'],
      ['revoked', 'The certificate has been revoked'],
      ['unknown', 'Could not confirm certificate status, try again'],
    ]) {
      const faulty = await xochilt.issueCredential({ kind });
      await signer.addCredential(faulty, kind === 'expired' ? 'add' : 'useAnother');
      await signer.sign(faulty.password);
      expect(await step('Stopped').textContent()).toContain(`Checking certificate${message}`);
      await button(page, 'Dismiss').click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      expect(await signer.password.count()).toBe(kind === 'unknown' ? 1 : 0);
    }
    expect(await signatures()).toEqual([]);
  });

  it('says why when the envelope is voided during signing', async () => {
    const { id, page, signer } = await openSign();
    await page.route('**/envelopes/*/sign', async route => {
      await xochilt.api('voidEnvelope', { id, body: { reason: 'The price changed' } });
      await route.continue();
    });
    await signer.addCredential(credential);
    await signer.sign(credential.password);
    const reason = `${xochilt.name} voided this envelope: The price changed`;
    const sheet = page.getByRole('dialog');
    await text(sheet, reason).waitFor();
    await button(sheet, 'Close').click();
    await sheet.waitFor({ state: 'hidden' });
    await text(page, reason).waitFor();
    expect(await signer.password.count()).toBe(0);
  });

  it('gives someone whose e.firma is elsewhere the envelope’s link', async () => {
    const { id, page } = await openSign(undefined, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await button(page, 'No e.firma at hand?').click();
    await button(page, 'Copy the link').click();
    await text(page, 'Link copied').waitFor();
    expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
      `${sandbox.url}/envelope/${id}`,
    );
  });

  it('shows each stage while the server is at it', async () => {
    const { page, signer, step } = await openSign();
    await signer.addCredential(credential);
    const { release } = holdAnswers(sandbox, 'conservation');
    onTestFinished(release);
    await signer.sign(credential.password);
    await step('Under way').getByText('Conservation record').waitFor();
    release();
    await button(page, 'Back to the envelope').waitFor();
    expect(await step('Finished').count()).toBe(4);
  });

  it('finds out by itself that it signed when every answer is lost', async () => {
    const { page, signer, signatures } = await openSign();
    await signer.addCredential(credential);
    await page.route('**/envelopes/*/sign', route => route.fetch().then(() => route.abort()));
    await signer.sign(credential.password);
    const ending = page.getByRole('dialog').getByRole('button', { name: /Retry|Close|Back/ });
    expect(await ending.textContent()).toBe('Back to the envelope');
    expect(await signatures()).toHaveLength(1);
  });

  it('says that it cannot tell while the network is down, and then what happened', async () => {
    const { page, signer, signatures } = await openSign();
    await signer.addCredential(credential);
    async function loseNetwork(route) {
      await route.fetch();
      await page.context().setOffline(true);
      await route.abort();
    }
    await page.route('**/envelopes/*', route => route.abort());
    await page.route('**/envelopes/*/sign', loseNetwork, { times: 1 });
    await signer.sign(credential.password);
    await text(page, 'Signature not confirmed').waitFor();

    await page.unrouteAll();
    await page.context().setOffline(false);
    await button(page, 'Back to the envelope').waitFor();
    expect(await signatures()).toHaveLength(1);
  });

  it('will not sign a download that is not the envelope’s document', async () => {
    const { page, signer, signatures } = await openSign();
    await page.route('**/documents/*/original', route => route.fulfill({ body: '%PDF-1.7 other' }));
    await page.reload();
    await text(
      page,
      'The downloaded copy of Contrato.pdf is not the one in the envelope',
    ).waitFor();
    expect(await signer.password.count()).toBe(0);

    await page.unrouteAll();
    await button(page, 'Retry').click();
    await signer.addCredential(credential);
    await signer.sign(credential.password);
    await button(page, 'Back to the envelope').waitFor();
    expect(await signatures()).toHaveLength(1);
  });

  it('will not sign what is no PDF, even where the server vouches for its hash', async () => {
    const json = await sendEnvelope(xochilt, { participants: [signatory(xochilt)] });
    const body = Buffer.from('A challenge from another site');
    json.documents[0].sha256 = sha256(body);
    const page = await open({ as: xochilt, path: '/health' });
    await page.route(`**/envelopes/${json.id}`, route => route.fulfill({ json }));
    await page.route('**/documents/*/original', route => route.fulfill({ body }));
    await page.goto(`/envelope/${json.id}/sign`);
    await text(page, 'so it cannot be signed').waitFor();
    expect(await button(page, 'Add your e.firma').count()).toBe(0);
  });

  it('is disabled offline, with the reason', async () => {
    const { page, signer } = await openSign();
    await signer.addCredential(credential);
    await signer.password.waitFor();
    await text(page, /^SHA-256$/).waitFor();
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
