import { createPrivateKey } from 'node:crypto';
import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { CHARACTER_NAMES } from '@core/messages/terms';
import { TEST_LOGINS } from '@dev/test-logins';
import { button, field, pickFiles, signInOnPage, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { fileOf, sha256, whenSealed } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { hasSamples, readSample, samplePath } from '@test/support/samples';
import { grouped, signerOn } from '@test/support/signing-pages';

// SAT's test certificates expire in May 2027.
const { sandbox, open } = await startBrowserSuite({
  now: '2027-01-07T18:00:00Z',
  extraTrustFolder: hasSamples ? samplePath('pki', 'ca-test') : undefined,
});

async function createAndSend(page: Page, documents, signers) {
  await button(page, 'Create envelope').click();
  await field(page, 'Title').fill('Office lease 2027');
  await pickFiles(page.getByRole('button', { name: 'Add documents' }).first(), ...documents);
  for (const { person, character, taxId } of signers) {
    await page.getByRole('button', { name: 'Add participant' }).first().click();
    const sheet = page.getByRole('dialog');
    await field(sheet, 'E-mail').fill(person.email);
    await field(sheet, 'Name').fill(person.name);
    await sheet.getByRole('radio', { name: CHARACTER_NAMES[character].en }).click();
    await field(sheet, 'Tax ID (RFC)').fill(taxId ?? person.taxId);
    await button(sheet, 'Add').click();
    await sheet.waitFor({ state: 'hidden' });
  }
  await button(page, 'Send').click();
  await button(page, 'Send now').click();
  await page.waitForURL(/\/envelope\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

/** The password, and a piece of the key, locked and unlocked, in each way that bytes are sent. */
function secretsOf({ key, password }) {
  const unlocked = createPrivateKey({ key, format: 'der', type: 'pkcs8', passphrase: password });
  const { d, p, q } = unlocked.export({ format: 'jwk' });
  const pieces = [key, ...[d, p, q].map(number => Buffer.from(number!, 'base64url'))].flatMap(
    bytes => [99, 100, 101].map(start => bytes.subarray(start, start + 18)),
  );
  const encodings = ['latin1', 'hex', 'base64', 'base64url'];
  return [password, ...pieces.flatMap(piece => encodings.map(name => piece.toString(name)))];
}

async function signOnPage(page: Page, documents, credential, confirmsCompany = false) {
  const sent: string[] = [];
  page.context().on('request', request => {
    const body = request.postDataBuffer()?.toString('latin1');
    sent.push(`${request.url()} ${JSON.stringify(request.headers())} ${body}`);
  });

  await button(page, 'Sign').click();
  const signer = signerOn(page);
  await signer.addCredential(credential);
  for (const { bytes } of documents) await text(page, grouped(sha256(bytes))).waitFor();
  await signer.sign(credential.password, documents.length);
  if (confirmsCompany) await button(page, 'Confirm and sign').click();
  await button(page, 'Back to the envelope').click();
  await page.waitForURL(/\/envelope\/[\w-]+$/);

  const stored = JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const exposed = [...sent, stored].join('\n');
  expect(exposed).toContain(credential.certificate.toString('base64'));
  expect(secretsOf(credential).filter(secret => exposed.includes(secret))).toEqual([]);
}

async function expectEvidence(page: Page, { signatures }) {
  await button(page, 'Signed documents').click();
  await page.getByRole('radio', { name: 'Evidence' }).click();
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeStyle: 'medium',
    timeZone: 'America/Mexico_City',
  });
  for (const { timestampAt, conservationRecordId, certHolderName } of signatures) {
    await text(page, certHolderName).waitFor();
    await text(page, `7 Jan 2027, ${clock.format(new Date(timestampAt))} CST`).waitFor();
    await text(page, conservationRecordId).waitFor();
  }
}

async function expectSignedPdf(page: Page, { documents: [first] }) {
  await page.getByRole('radio', { name: 'Documents' }).click();
  await page.getByRole('button', { name: 'View signed PDF' }).first().click();
  const indicator = await text(page, /^1 \/ \d+$/).textContent();
  expect(Number(indicator!.split('/')[1])).toBeGreaterThan(first.pageCount);
}

it('sends two PDFs to two signatories in order, who sign without their keys leaving', async () => {
  const xochilt = TEST_LOGINS.xochilt;
  const fernando = await signIn(sandbox, 'fernando');
  const documents = await Promise.all(['Lease.pdf', 'Floor plan.pdf'].map(fileOf));
  const password = 'only-in-her-head';

  const page = await open();
  await signInOnPage(page, sandbox, xochilt);
  const id = await createAndSend(page, documents, [
    { person: xochilt, character: 'party' },
    { person: fernando, character: 'witness' },
  ]);
  const files = await sandbox.issueCredential({ ...xochilt, password });
  await signOnPage(page, documents, { ...files, password });

  const second = await open();
  await signInOnPage(second, sandbox, { email: fernando.email });
  await second.getByRole('button', { name: 'Office lease 2027' }).click();
  await signOnPage(second, documents, await fernando.credential());

  const envelope = await whenSealed(fernando, { id });
  expect(envelope).toMatchObject({ status: 'completed', ordering: 'sequential' });
  expect(envelope.signatures).toHaveLength(4);
  await expectEvidence(page, envelope);
  await expectSignedPdf(page, envelope);
});

describe.skipIf(!hasSamples)('with SAT’s own test files', () => {
  const credentialOf = name => ({
    certificate: readSample('pki', 'test-credentials', `${name}.cer`),
    key: readSample('pki', 'test-credentials', `${name}.key`),
    password: '12345678a',
  });

  it('two people, a company and its legal representative sign', async () => {
    const documents = ['word365-hybrid-tagged.pdf', 'signed-once-pdfkit.pdf'].map(name => ({
      name,
      bytes: readSample('pdf', name),
    }));
    const signers = await Promise.all(
      [
        { login: 'xochilt', character: 'author', files: 'fiel-person-CACX-2023' },
        { login: 'fernando', character: 'witness', files: 'fiel-person-enye-CANF-2023' },
        { login: 'kemper', character: 'party', files: 'fiel-company-EKU-2023' },
        {
          login: 'kemper',
          character: 'legal_representative',
          taxId: 'VADA800927DJ3',
          files: 'fiel-company-EKU-2023',
        },
      ].map(async signer => ({ ...signer, person: await signIn(sandbox, signer.login) })),
    );

    const page = await open({ as: signers[0].person });
    const id = await createAndSend(page, documents, signers);
    for (const { person, files, character } of signers) {
      const own = await open({ as: person, path: `/envelope/${id}` });
      await signOnPage(own, documents, credentialOf(files), character === 'legal_representative');
    }

    const envelope = await whenSealed(signers[0].person, { id });
    expect(envelope.signatures).toHaveLength(8);
    await expectEvidence(page, envelope);
    await text(page, 'ESCUELA KEMPER URGATE SA DE CV (EKU9003173C9)').waitFor();
    await expectSignedPdf(page, envelope);
  });
});
