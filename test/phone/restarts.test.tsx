import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { exhaustPasswordAttempts, saveCredential } from '../acceptance/driver';
import { waitFor } from '../support/wait-for';
import type { Device } from './device';
import { backend, launchApp } from './launch';

const DAY_MS = 86_400_000;

const filesOn = ({ disk }: Device) =>
  readdirSync(disk, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

const storedOn = ({ storage }: Device) => [...storage.values()].join();

async function envelopeToSign() {
  const { sandbox, signIn, sendEnvelope, signatory } = await backend();
  const signer = await signIn(sandbox);
  const envelope = await sendEnvelope(signer, { participants: [signatory(signer)] });
  return { signer, envelope, signPath: `/envelope/${envelope.id}/sign` };
}

it('reads and shares an opened envelope after a cold start, offline and days later', async () => {
  const { sign, whenSealed, download, sha256 } = await backend();
  const { signer, envelope } = await envelopeToSign();
  await whenSealed(signer, await sign(signer, envelope));
  const earlier = await launchApp({ as: signer });
  await earlier.press(/Arrendamiento 2027/);
  await waitFor('the PDF to be kept', () => filesOn(earlier.device).length > 0);
  for (const read of ['inbox', 'envelope']) {
    await waitFor(`the ${read} to be saved`, () => storedOn(earlier.device).includes(`["${read}"`));
  }
  await earlier.setAirplaneMode(true);
  await earlier.skipAhead(9 * DAY_MS);

  const app = earlier.restart();
  await app.see('You are offline');
  await app.press(/Arrendamiento 2027/);
  await app.press('Signed documents');
  await app.press(/Share or save/);
  const shared = await waitFor('the share sheet', () => app.device.shared[0]);
  expect(shared.name).toBe('Contrato (signed).pdf');
  expect(sha256(shared.bytes)).toBe(
    sha256(await download(signer, envelope.documents[0].id, 'signed')),
  );
  await app.press(/View signed PDF/);
  await app.seeInDocument('Contrato');
});

it('opens a PDF offline that version 1.0.0 kept', async () => {
  const { download } = await backend();
  const { signer, envelope } = await envelopeToSign();
  const [{ id }] = envelope.documents;
  const earlier = await launchApp({ as: signer });
  await earlier.press(/Arrendamiento 2027/);
  await waitFor('the PDF to be kept', () => filesOn(earlier.device).length > 0);
  await waitFor('the envelope to be saved', () => storedOn(earlier.device).includes('["envelope"'));
  await earlier.setAirplaneMode(true);
  rmSync(`${earlier.device.disk}/document`, { recursive: true });
  const folder = `${earlier.device.disk}/document/documents-v1`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/${id}.original.pdf`, await download(signer, id, 'original'));

  await earlier.restart(`/envelope/${envelope.id}/document/${id}`).seeInDocument('Contrato');
});

it('stays locked out after a restart', async () => {
  const { signer, signPath } = await envelopeToSign();
  const first = await launchApp({ as: signer, path: '/credential' });
  await saveCredential(first, await signer.credential());
  const earlier = first.restart(signPath);
  await earlier.stopClock();
  await exhaustPasswordAttempts(earlier);

  const app = earlier.restart(signPath);
  await app.see('Too many wrong passwords');
  expect(await app.button('Sign 1 document')).toBe('disabled');
});

it('keeps the e.firma in secure storage alone, and wipes everything at sign-out', async () => {
  const { signer, envelope, signPath } = await envelopeToSign();
  const first = await launchApp({ as: signer, path: '/credential' });
  await saveCredential(first, await signer.credential());
  const earlier = first.restart(signPath);
  await earlier.press(/Contrato\.pdf/);
  await earlier.seeInDocument('Contrato');
  await earlier.press(/^Comments/);
  await earlier.type('Add a comment', 'A private draft');
  for (const secret of ['A private draft', envelope.title]) {
    await waitFor(`${secret} to be saved`, () => storedOn(earlier.device).includes(secret));
  }
  expect(filesOn(earlier.device)).toEqual([`${envelope.documents[0].id}.original.pdf`]);
  expect(earlier.device.keychain.size).toBeGreaterThan(1);

  const app = earlier.restart('/profile');
  await app.press('Sign out');
  await app.press('Sign out');
  await app.see('Send me a code');
  await waitFor('the wipe', () => app.device.keychain.size === 0);
  expect(filesOn(app.device)).toEqual([]);
  expect(storedOn(app.device)).not.toMatch(/A private draft|Arrendamiento|@example\.com/);
});
