import { LacreError } from '@core/errors';
import { audit } from '@server/operations/audit';
import { DAY_MS } from '@server/platform/time';
import {
  download,
  sendEnvelope,
  sha256,
  sign,
  signatory,
  whenSealed,
} from '@test/support/envelopes';
import { intercept } from '@test/support/intercept';
import { signIn } from '@test/support/people';
import { eventually } from '@test/support/platform';
import { startTestSandbox } from '@test/support/sandbox';
import { scannedPdf } from '@test/support/viewer-pdfs';
import JSZip from 'jszip';
import { afterAll, expect, it } from 'vitest';
import { verifyOnline } from '../support/verify-online';

const sandbox = await startTestSandbox({ env: { LACRE_LOG_LEVEL: 'silent' } });
afterAll(sandbox.close);
const { database, storage, settings } = sandbox.server.services;
const signer = await signIn(sandbox);

async function sealed(bytes: Uint8Array) {
  const documents = [{ name: 'Contrato.pdf', bytes }];
  const sent = await sendEnvelope(signer, { documents, participants: [signatory(signer)] });
  const [{ id }] = (await whenSealed(signer, await sign(signer, sent))).documents;
  return database
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

const keysOf = row => [row.storageKey, row.signedStorageKey, row.evidenceStorageKey];

async function problemsOf({ envelopeId }) {
  for await (const { id, problems } of audit(settings)) if (id === envelopeId) return problems;
}

it.each([
  [2.1, 'original', ''],
  [3.1, 'rewritten', '\n'],
])('keeps 5 MB in at most %s times that, for a base that is %s', async (times, base, before) => {
  const row = await sealed(Buffer.concat([Buffer.from(before), await scannedPdf(5)]));
  expect(row.base).toBe(base);
  const sizes = await Promise.all(keysOf(row).map(storage.sizeOf));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(times * row.sizeBytes);
});

it.each([
  ['original', ''],
  ['rewritten', 'Junk before the header\n'],
])('gives the same whole ZIP each time, for a base that is %s', async (base, before) => {
  const original = Buffer.concat([Buffer.from(before), await scannedPdf(1)]);
  const row = await sealed(original);
  expect(row.base).toBe(base);

  const reply = await signer.send(`/documents/${row.id}/evidence`);
  const zip = Buffer.from(await reply.arrayBuffer());
  expect(reply.headers.get('content-length')).toBe(String(zip.length));
  expect((await verifyOnline(sandbox, zip)).verdict).toBe('valid');
  const files = await JSZip.loadAsync(zip, { checkCRC32: true });
  const pdfs = { original, signed: await download(signer, row.id, 'signed') };
  for (const [name, bytes] of Object.entries(pdfs))
    expect(bytes.equals(await files.file(`${name}.pdf`).async('nodebuffer')), name).toBe(true);

  await signer.api('updateMe', { body: { fullName: `Otro nombre ${base}` } });
  await sandbox.advance(2 * DAY_MS);
  expect(zip.equals(await download(signer, row.id, 'evidence'))).toBe(true);
  for (const call of ['exportArchive', 'exportAccount'])
    expect((await signer.api(call)).includes(zip), call).toBe(true);
  expect(await problemsOf(row)).toEqual([]);
});

it('gives readers who download at once each their own file', async () => {
  const rows = [await sealed(await scannedPdf(3)), await sealed(await scannedPdf(2))];
  const get = ({ id }) => download(signer, id, 'evidence').then(sha256);
  const alone = [await get(rows[0]), await get(rows[1])];
  expect(await Promise.all([...rows, ...rows].map(get))).toEqual([...alone, ...alone]);
  for (const row of rows) expect(await problemsOf(row)).toEqual([]);
});

it('keeps an original that a deleted template shared', async () => {
  const row = await sealed(await scannedPdf(1));
  const zip = await download(signer, row.id, 'evidence');
  const body = { name: 'Plantilla', envelopeId: row.envelopeId };
  const { id } = await signer.api('createTemplate', { body });
  const held = await database.selectFrom('templateFiles').select('storageKey').execute();
  expect(held).toEqual([{ storageKey: row.storageKey }]);
  await signer.api('deleteTemplate', { id });
  await sandbox.advance(2 * DAY_MS);
  expect(zip.equals(await download(signer, row.id, 'evidence'))).toBe(true);
});

it('says why when a file is there and cannot be read', async () => {
  const row = await sealed(await scannedPdf(1));
  const { lend } = storage;
  intercept(sandbox, 'storage', 'lend', () => lend('unreadable'));
  await expect(download(signer, row.id, 'signed')).rejects.toMatchObject({
    code: 'storage_unavailable',
  });
  await expect(download(signer, row.id, 'evidence')).rejects.toThrow('terminated');
});

it.each([
  [0, 'original'],
  [1, 'signed PDF'],
  [2, 'evidence file'],
])('refuses the download when piece %i is lost, and the audit names the %s', async (at, name) => {
  const row = await sealed(await scannedPdf(1));
  const key = keysOf(row)[at];
  await storage.remove(key);
  await expect(download(signer, row.id, 'evidence')).rejects.toMatchObject({
    code: 'storage_unavailable',
  });
  expect((await problemsOf(row)).join()).toContain(`its ${name} (${key}) cannot be read`);
});

it('seals an original only while it is what was signed', async () => {
  const sent = await sendEnvelope(signer, { participants: [signatory(signer)] });
  const changed = await storage.read(sent.documents[0].storageKey);
  changed[changed.length >> 1] ^= 1;
  const { key } = await storage.keep(changed);
  let isChanged = true;
  intercept(sandbox, 'storage', 'withLocalFile', (proceed, asked, use) =>
    isChanged && asked !== key ? storage.withLocalFile(key, use) : proceed(),
  );
  await sign(signer, sent);
  const jobs = database.selectFrom('jobs').select('lastError').where('kind', '=', 'seal-document');
  await eventually(async () =>
    expect(await jobs.execute()).toEqual([{ lastError: new LacreError('hash_mismatch').message }]),
  );

  isChanged = false;
  await sandbox.advance(DAY_MS);
  await whenSealed(signer, sent);
  expect(await problemsOf({ envelopeId: sent.id })).toEqual([]);
});
