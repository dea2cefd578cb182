import { followZip } from '@/api/zip-progress';
import { listArchive } from '@evidence/verify/archive';
import { unpackUnambiguous } from '@evidence/verify/check-archive';
import { scratchFolder } from '@test/support/pki';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFileSync, truncateSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createNamer, safeName } from './entry-names';
import { MAX_HELD_BYTES, writeZip } from './write-zip';
import { centralHeader, endRecords, localHeader } from './zip-records';

const NOW = new Date('2027-02-01T03:04:06Z');
const scratch = scratchFolder();
const unzip = (...args: string[]) => execFileSync('unzip', args, { encoding: 'utf8' });

async function zipOf(entries) {
  const copies = [];
  for await (const chunk of writeZip(entries, NOW)) {
    // The entries that are being read ahead get their chance to overwrite it.
    await nextTurn();
    copies.push(Buffer.from(chunk));
  }
  return Buffer.concat(copies);
}

test('any names give a ZIP that every program and system unpacks alike', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'aA./\\: ñÑßẞ?\u200D\u0303', 'CON', 'nul', ' (2)'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit }), { minLength: 1 }), async texts => {
      const distinct = createNamer();
      const paths = [...texts, ...texts].map(text => distinct(safeName(text, 12)));
      const zip = await zipOf(paths.map(path => ({ path, content: path })));
      const files = unpackUnambiguous(zip, await listArchive(zip));
      expect([...files.values()].map(String)).toEqual(paths);
      for (const path of paths) expect(path).not.toMatch(/[/\\:?]|^\.|[. ]$|^(con|nul)(\.|$)/i);
    }),
  );
});

test('a file too large to hold is read twice, and must not change', async () => {
  const large = Buffer.alloc(MAX_HELD_BYTES + 1, 'lacre');
  const zip = await zipOf([{ path: 'large', content: () => [large, Buffer.alloc(0)] }]);
  expect(unzip('-t', scratch.write('large.zip', zip))).toContain('No errors');
  expect(unzip('-Z', '-T', scratch.at('large.zip'))).toContain('20270131.210406');
  const readings = [[large], []];
  await expect(zipOf([{ path: 'a', content: () => readings.shift() }])).rejects.toThrow('changed');
});

test('any number of files go through the same few buffers, and none spoils another', async () => {
  const spares = new Set();
  const sizes = [0, 1, 300_000, MAX_HELD_BYTES, MAX_HELD_BYTES + 1, 7];
  const files = [...sizes, ...sizes].map(size => randomBytes(size));
  const entries = files.map((file, at) => ({
    path: `${at}`,
    *content(spare) {
      spares.add(spare);
      for (let from = 0; from < file.length; from += spare.length)
        yield spare.subarray(0, file.copy(spare, 0, from));
    },
  }));
  const zip = await zipOf(entries);
  const unpacked = [...unpackUnambiguous(zip, await listArchive(zip)).values()];
  expect(files.filter((file, at) => !file.equals(unpacked[at]))).toHaveLength(0);
  expect(spares.size).toBe(3);
});

test('holds more than 65,535 files', async () => {
  const entries = Array.from({ length: 65_540 }, (_, at) => ({ path: `${at}`, content: `${at}` }));
  const file = scratch.write('many.zip', await zipOf(entries));
  expect(unzip('-Z', '-t', file)).toMatch(/^65540 files/);
  expect(unzip('-p', file, '65539')).toBe('65539');
});

test('a file can lie past 4 GB', () => {
  const hole = { name: Buffer.from('hole'), size: 2 ** 32 + 5, crc: 0, modifiedAt: NOW };
  const last = { name: Buffer.from('last'), size: 1, crc: 0xe8b7be43, modifiedAt: NOW };
  const file = scratch.write('sparse.zip', localHeader(hole));
  const offset = localHeader(hole).length + hole.size;
  truncateSync(file, offset);
  const entry = Buffer.concat([localHeader(last), Buffer.from('a')]);
  const directory = Buffer.concat([centralHeader(hole, 0), centralHeader(last, offset)]);
  const end = endRecords(2, directory.length, offset + entry.length);
  appendFileSync(file, Buffer.concat([entry, directory, end]));
  expect(unzip('-p', file, 'last')).toBe('a');
});

test('the app takes no part of a ZIP for the whole, even one that ends with a ZIP inside it', async () => {
  const inner = await zipOf([{ path: 'a', content: 'a' }]);
  const zip = await zipOf([
    { path: 'inner.zip', content: () => [inner] },
    { path: 'empty', content: '' },
  ]);
  for (const size of [1, 7, 31, zip.length]) {
    const progress = followZip();
    for (let at = 0; at < zip.length; at += size) {
      expect(progress.isWhole()).toBe(false);
      progress.add(zip.subarray(at, at + size));
    }
    expect([progress.isWhole(), progress.files()]).toEqual([true, 2]);
  }
});
