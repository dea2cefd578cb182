import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { verifyFile } from '@evidence/verify/verify-file';
import {
  attachmentKeysOf,
  attachmentOf,
  pageTextsOf,
  pictureOf,
  runTool,
  saveIn,
} from '@test/support/pdf-tools';
import { PDF } from '@libpdf/core';
import { edited, onePagePdf, rawPdf, rawStream, textPdf } from '@test/support/pdfs';
import { startSealing } from '@test/support/sealed-package';
import { afterAll, describe, expect, it } from 'vitest';
import { expectFaithfulSeal } from './expect-faithful';

const sealing = await startSealing();
afterAll(() => sealing.close());

const plain = await textPdf('Contrato', 3);
const plainFile = saveIn(sealing.dataDir, plain);
const byQpdf = (...options: string[]) => runTool('qpdf', [plainFile, ...options, '-']).stdout;
const locked = (...options: string[]) =>
  byQpdf('--allow-weak-crypto', '--encrypt', '', 'owner', ...options, '--');
const inNeedOfRepair = (pdf: Buffer) => edited(pdf, /startxref\n\d+/, 'startxref\n3');

const revision = await PDF.load(byQpdf('--object-streams=generate'));
revision.getPage(0).setRotation(90);
const revised = Buffer.from(await revision.save({ incremental: true }));
const pointingBack = (distance: number) =>
  edited(revised, /(?<=\/Prev )\d+/, offset => String(offset - distance).padEnd(offset.length));

it('a page cannot draw what sealing adds, by referring to its number ahead of time', async () => {
  const drawing = (number: number | string) =>
    rawPdf([
      '<< /Type /Catalog /Pages 2 0 R >>',
      '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 200 200] >>',
      `<< /Type /Page /Parent 2 0 R /Contents [4 0 R ${number} 0 R] /Resources <<>> >>`,
      rawStream('10 10 50 50 re f'),
    ]);
  const title = 'Renta 0 g 90 90 99 99 re f 2027';
  const rehearsal = Buffer.from((await sealing.seal({ original: drawing(4), title })).signedPdf);
  const upToManifest = rehearsal.toString('latin1', 0, rehearsal.indexOf(title));
  const original = drawing([...upToManifest.matchAll(/(\d+) 0 obj/g)].at(-1)[1]);

  const { signedPdf } = await sealing.seal({ original, title });
  const [before, after] = [original, signedPdf].map(bytes => saveIn(sealing.dataDir, bytes));
  expect(pictureOf(after, 1)).toBe(pictureOf(before, 1));
});

describe('a sound file keeps its own bytes as the base', () => {
  it.each(
    Object.entries({
      'with object streams': byQpdf('--object-streams=generate'),
      linearized: byQpdf('--linearize'),
      'linearized, with object streams': byQpdf('--linearize', '--object-streams=generate'),
      'with comments and indirect lengths': byQpdf('--qdf'),
      'revised, pointing at the blank before its first table': pointingBack(1),
      'with no line end after %%EOF': plain.subarray(0, -1),
      'with a manifest.json of its own': byQpdf(
        '--add-attachment',
        plainFile,
        '--key=manifest.json',
        '--',
      ),
      'with an indirect list of pages': rawPdf([
        '<< /Type /Catalog /Pages 2 0 R >>',
        '<< /Type /Pages /Kids 4 0 R /Count 5 0 R /MediaBox [0 0 200 100] /Rotate 270 >>',
        '<< /Type /Page /Parent 2 0 R /Resources <<>> >>',
        '[3 0 R]',
        '1',
      ]),
    }),
  )('%s', async (_, original) => {
    const { base, signedPdf, signedFile } = await expectFaithfulSeal(sealing, original);
    expect(base).toBe('original');
    expect(original.equals(signedPdf.subarray(0, original.length))).toBe(true);
    expect(pageTextsOf(signedFile).join()).not.toContain('Copia de lectura');
  });
});

describe('any other gets a reading copy, with the original attached', () => {
  it.each(
    Object.entries({
      'encrypted with no password or lock': locked('256'),
      'locked but for filling and signing': locked('256', '--modify=form'),
      'locked but for comments, with RC4': locked('128', '--modify=annotate', '--form=n'),
      'locked but for comments, in the oldest way': locked('40', '--modify=n'),
      'locked, with an empty string left plain': edited(
        locked('256', '--modify=form'),
        '/MediaBox [ 0 0 612 792 ] /Parent',
        '/MediaBox[0 0 612 792]/T()/Parent',
      ),
      'after a byte-order mark': Buffer.concat([Buffer.from('\uFEFF'), plain]),
      'before a web page': Buffer.concat([plain, Buffer.from('<p>Descarga</p>'.repeat(200))]),
      'with a page that names no type': edited(onePagePdf(), '/Type /Page ', ' '.repeat(12)),
      'with very small numbers': inNeedOfRepair(
        onePagePdf({
          resources: '/XObject << /X 5 0 R >>',
          content: '/X Do',
          more: [
            rawStream(
              '0 0 9000000 9000000 re f',
              '/Subtype /Form /BBox [0 0 9000000 9000000] /Matrix [.0000049 0 0 .0000149 0 0]',
            ),
          ],
        }),
      ),
      'with a carriage return in a palette': inNeedOfRepair(
        onePagePdf({
          resources: '/ColorSpace << /C [/Indexed /DeviceRGB 0 5 0 R] >>',
          content: '/C cs 0 sc 0 0 99 99 re f',
          more: ['(\\r\\n\\377)'],
        }),
      ),
      'with a hidden layer': inNeedOfRepair(
        onePagePdf({
          catalog: '/OCProperties << /OCGs [5 0 R] /D << /OFF [5 0 R] >> >>',
          resources: '/Properties << /L 5 0 R >>',
          content: '/OC /L BDC 0 0 99 99 re f EMC',
          more: ['<< /Type /OCG /Name (Borrador) >>'],
        }),
      ),
      'with a visible signature': onePagePdf({
        catalog: '/AcroForm << /Fields [5 0 R] >>',
        page: '/Annots [6 0 R]',
        more: [
          '<< /FT /Sig /T (Firma) /Kids [6 0 R] /V << /ByteRange [0 1 2 3] /Contents <00> >> >>',
          '<< /Subtype /Widget /Parent 5 0 R /F 4 /Rect [120 120 180 150] /AP << /N 7 0 R >> >>',
          rawStream('0 0 1 rg 0 0 9 9 re f', '/Subtype /Form /BBox [0 0 9 9]'),
        ],
      }),
    }),
  )('%s', async (_, original) => {
    const { base, signedFile } = await expectFaithfulSeal(sealing, original);
    expect(base).toBe('rewritten');
    expect(pageTextsOf(signedFile).join()).toContain('Copia de lectura');
    const key = attachmentKeysOf(signedFile).find(name => name.endsWith('/original.pdf'));
    expect(attachmentOf(signedFile, key).equals(original)).toBe(true);
  });
});

it('refuses a file with object streams whose table cannot be found', async () => {
  const original = inNeedOfRepair(byQpdf('--object-streams=generate'));
  await expect(inspectPdf(original)).rejects.toThrow(/damaged/);
});

it.each([
  [['--encrypt', 'user', 'owner', '256', '--', '--object-streams=generate'], /password to open/],
  [
    ['--allow-weak-crypto', '--encrypt', '', 'owner', '40', '--modify=n', '--annotate=n', '--'],
    /against changes/,
  ],
  [['--encrypt', '', 'owner', '256', '--modify=assembly', '--'], /against changes/],
  [['--encrypt', '', 'owner', '128', '--use-aes=y', '--modify=none', '--'], /against changes/],
])('says which password stands in the way: %j', async (options, message) => {
  await expect(inspectPdf(byQpdf(...options))).rejects.toThrow(message);
});

it('refuses a broken file rather than show an earlier revision of it', async () => {
  await expect(inspectPdf(pointingBack(5))).rejects.toThrow(/damaged/);
});

it('signs a signed PDF again, and both envelopes verify', async () => {
  const first = await sealing.seal({ title: 'Primer sobre' });
  const second = await expectFaithfulSeal(sealing, Buffer.from(first.signedPdf));
  expect(second.report.signers).toHaveLength(1);

  const inner = await verifyFile(second.recovered, sealing.trust);
  expect(inner.report).toMatchObject({
    verdict: 'valid',
    document: { envelopeTitle: 'Primer sobre' },
  });
  expect(inner.report.signers).toHaveLength(2);
});
