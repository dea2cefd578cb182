import { openStorage } from '@server/platform/storage/open-storage';
import { newInstall } from '@test/support/platform';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { lendDocumentFile, readDocumentFile } from './document-files';

/** Rows hold recipes as this one is written, so every release must read it. */
const RECIPE =
  '[{"base64":"PDE+"},{"file":"original","sizeBytes":8},{"base64":"PDIyPg=="},' +
  '{"file":"signed","sizeBytes":6},{"file":"evidence","sizeBytes":4}]';

async function stored() {
  const storage = await openStorage(await newInstall());
  const keep = async (content: string) => (await storage.keep(Buffer.from(content))).key;
  const document = {
    storageKey: await keep('original'),
    signedStorageKey: await keep('signed'),
    evidenceStorageKey: await keep('tail'),
    evidenceRecipeJson: RECIPE,
  };
  return { services: { storage }, keep, document };
}

it.each([
  ['evidence', RECIPE, '<1>original<22>signedtail'],
  ['evidence', null, 'tail'],
  ['signed', RECIPE, 'signed'],
])('gives the %s copy whose recipe is %s', async (copy, evidenceRecipeJson, expected) => {
  const { services, document } = await stored();
  const row = { ...document, evidenceRecipeJson };
  const { chunks, sizeBytes } = await lendDocumentFile(services, row, copy);
  expect([await text(chunks), sizeBytes]).toEqual([expected, expected.length]);
  expect(String(await readDocumentFile(services, row, copy))).toBe(expected);
});

it.each(['storageKey', 'signedStorageKey', 'evidenceStorageKey'])(
  'gives no evidence file when the file of %s is missing or cut short',
  async column => {
    const { services, keep, document } = await stored();
    const unavailable = { code: 'storage_unavailable' };
    for (const key of ['missing', await keep('cut')]) {
      const row = { ...document, [column]: key };
      await expect(lendDocumentFile(services, row, 'evidence')).rejects.toMatchObject(unavailable);
      const reading = readDocumentFile(services, row, 'evidence');
      await expect(reading).rejects.toMatchObject(unavailable);
    }
  },
);
