import { formPdf, textField } from '@test/support/form-pdfs';
import { runTool } from '@test/support/pdf-tools';
import { onePagePdf } from '@test/support/pdfs';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, test } from 'vitest';
import { builtWorkers } from '../../../scripts/build-server';
import { readDataSettings } from '../settings/read-settings';
import { createSheets } from '../sheets/sheets';
import { openStorage } from '../storage/open-storage';
import { scratchFolder } from '../storage/scratch';
import { createFiller } from './filler';

const folder = mkdtempSync(join(tmpdir(), 'lacre-test-'));
const settings = {
  ...readDataSettings({ LACRE_DATA_DIR: folder }),
  pdfWorkers: 1,
  workerFolder: await builtWorkers(),
};
const storage = await openStorage(settings);
const [filler, sheets] = [createFiller({ settings, storage }), createSheets(settings)];
const form = { ...(await storage.keep(formPdf([textField('a', '/MaxLen 9')]))), boxes: [] };
const rowsOf = (length: number) => Array.from({ length }, (_, index) => ({ a: `Fila ${index}` }));

afterAll(() => {
  for (const workers of [filler, sheets]) workers.close();
  rmSync(folder, { recursive: true });
});

test('stores each row’s own file, which is the one that its preview showed', async () => {
  expect(await filler.findFields(form, 'ana')).toMatchObject([{ name: 'a' }]);
  const files = await Promise.all(rowsOf(9).map(values => filler.fill(form, values, 'ana')));
  for (const [index, { key, sha256, sizeBytes }] of files.entries()) {
    const input = await storage.read(key);
    expect(runTool('pdftotext', ['-', '-'], { input }).stdout.toString().trim()).toBe(
      `Fila ${index}`,
    );
    expect([await storage.hash(key), input.length]).toEqual([sha256, sizeBytes]);
  }
  expect(await filler.preview(form, { a: 'Fila 3' }, 'ana', async file => file.sha256)).toBe(
    files[3].sha256,
  );
  expect(readdirSync(scratchFolder(settings))).toEqual([]);
});

test('finds the rows that do not fit among 5,000', async () => {
  const rows = rowsOf(5000).with(250, { a: 'Demasiado largo' }).with(4999, { a: '🙂' });
  expect(await filler.check(form, rows, 'ana')).toMatchObject([
    { index: 250, field: 'a' },
    { index: 4999, field: 'a' },
  ]);
});

test('a document keeps its key until a box is placed on it', async () => {
  const annex = await storage.keep(onePagePdf());
  const fill = boxes => filler.fill({ ...annex, boxes }, { a: 'Fila' }, 'ana');
  expect(await fill([])).toMatchObject({ ...annex, pageCount: 1 });
  const box = { name: 'a', page: 1, x: 0, y: 0, width: 5000, height: 1000 };
  expect((await fill([box])).sha256).not.toBe(annex.sha256);
});

test('refuses a stored file that has changed', async () => {
  const changed = filler.fill({ ...form, sha256: '0'.repeat(64) }, { a: 'Fila' }, 'ana');
  await expect(changed).rejects.toMatchObject({ code: 'hash_mismatch' });
});

test('a worker writes a sample sheet and reads it back', async () => {
  const layout = { slots: [], fields: [{ name: 'Año', kind: 'text', required: true }] };
  const parts = [await sheets.sample(layout, 'es', 'csv', 'ana'), Buffer.from('2027')];
  const sheet = await storage.receive(Readable.from(parts), file =>
    sheets.read(file, layout, 'ana'),
  );
  expect(sheet).toMatchObject({ problems: [], rows: [{ row: 2, values: { Año: '2027' } }] });
});
