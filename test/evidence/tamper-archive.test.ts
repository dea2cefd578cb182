import { verifyFile } from '@evidence/verify/verify-file';
import { checksThat, flipped, rezipped } from '@test/support/reports';
import { startSealing } from '@test/support/sealed-package';
import { entriesOf, rawZip } from '@test/support/zips';
import JSZip from 'jszip';
import { constants, deflateRawSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';

const sealing = await startSealing();
afterAll(sealing.close);

const { input, evidenceZip } = await sealing.seal();
const other = await sealing.seal();
const [proof] = Object.values(input.signatures);
const reportOn = async (file: Uint8Array) => (await verifyFile(file, sealing.trust)).report;

async function expectFailure(file: Uint8Array, name: string, detail: string) {
  const report = await reportOn(file);
  expect(report.verdict).toBe('invalid');
  expect(report.checks).toContainEqual({
    name,
    result: 'failed',
    participantId: null,
    detail: expect.stringContaining(detail),
  });
}

test.each([
  [
    'a swapped original',
    zip => zip.file('original.pdf', flipped(input.original, 100)),
    'archive',
    'original.pdf is not the sealed one',
  ],
  [
    'other instructions',
    zip => zip.file('README.txt', 'Trust me'),
    'archive',
    'README.txt is not the sealed one',
  ],
  [
    'an extra file',
    zip => zip.file('anexo.pdf', input.original),
    'archive',
    'anexo.pdf is not part',
  ],
  [
    'a document among Finder’s files',
    zip => zip.file('__MACOSX/anexo.pdf', input.original),
    'archive',
    'anexo.pdf is not part',
  ],
  ['a missing file', zip => zip.remove('chain.pem'), 'archive', 'chain.pem is missing'],
  ['no signed PDF', zip => zip.remove('signed.pdf'), 'archive', 'signed.pdf is missing'],
  [
    'another envelope’s signed PDF',
    zip => zip.file('signed.pdf', other.signedPdf),
    'file_record',
    'other data',
  ],
  ['an unsealed PDF', zip => zip.file('signed.pdf', input.original), 'seal', 'has no seal'],
  [
    'another record',
    zip => zip.file('signed.pdf.nom151.tsr', proof.record),
    'file_record',
    'other data',
  ],
  ['no record', zip => zip.remove('signed.pdf.nom151.tsr'), 'file_record', 'is missing'],
])('an evidence file with %s', async (_, change, check, detail) => {
  await expectFailure(await rezipped(evidenceZip, change), check, detail);
});

const withSecondOriginal = Buffer.from(
  (await rezipped(evidenceZip, zip => zip.file('original.pdX', 'other')))
    .toString('latin1')
    .replaceAll('original.pdX', 'original.pdf'),
  'latin1',
);

test('a doubled file', () =>
  expectFailure(withSecondOriginal, 'archive', 'original.pdf is there twice'));

test('a file that the ZIP’s directory does not list, or lists by another name', async () => {
  const unlisted = Buffer.from(withSecondOriginal);
  const countAt = unlisted.length - 12;
  unlisted.writeUInt16LE(unlisted.readUInt16LE(countAt) - 1, countAt);
  await expectFailure(unlisted, 'archive', 'not among its files');
  const renamed = flipped(evidenceZip, Buffer.from(evidenceZip).indexOf('original.pdf'));
  await expectFailure(renamed, 'archive', 'The two headers of original.pdf disagree');
});

test('a download that was cut short', async () => {
  expect(checksThat('failed', await reportOn(evidenceZip.subarray(0, -100)))).toEqual(['archive']);
});

test.each([
  ['signed.pdf', 0xfffffff0, 'signed.pdf is too large'],
  ['signed.pdf', 100_000, 'signed.pdf does not unpack to its stated size'],
  ['original.pdf', 0xfffffff0, 'original.pdf is too large'],
  ['original.pdf', input.original.length, 'original.pdf does not unpack to its stated size'],
])(
  '8 GB of zeros as %s, stated as %i bytes, are not inflated',
  async (name, statedSize, detail) => {
    const block = deflateRawSync(Buffer.alloc(8 * 1024 * 1024), {
      finishFlush: constants.Z_FULL_FLUSH,
    });
    const bomb = {
      name,
      method: 8,
      data: Buffer.concat(Array(1024).fill(block)),
      size: statedSize,
    };
    const entries = await entriesOf(evidenceZip);
    const file = rawZip(entries.map(entry => (entry.name === name ? bomb : entry)));

    const before = process.resourceUsage().maxRSS;
    await expectFailure(file, 'archive', detail);
    expect(process.resourceUsage().maxRSS - before).toBeLessThan(200 * 1024);
  },
);

test.each([
  ['zip', '/', []],
  [
    'Finder',
    '/',
    ['__MACOSX/._Evidencia año', '__MACOSX/Evidencia año/._signed.pdf', 'Evidencia año/.DS_Store'],
  ],
  ['PowerShell', '\\', ['Evidencia año\\desktop.ini', 'Evidencia año\\approvals\\Thumbs.db']],
])('unpacked and zipped again by %s, it is still valid', async (_, separator, systemFiles) => {
  const again = new JSZip();
  for (const path of systemFiles) again.file(path, 'settings');
  (await JSZip.loadAsync(evidenceZip)).forEach((path, entry) =>
    again.file(`Evidencia año/${path}`.replaceAll('/', separator), entry.async('nodebuffer')),
  );
  const file = await again.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    streamFiles: true,
  });
  expect(await reportOn(file)).toEqual({ ...(await reportOn(evidenceZip)), verdict: 'valid' });
});
