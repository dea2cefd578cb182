import { explainVerdict } from '@core/messages/report';
import { verifyFile } from '@evidence/verify/verify-file';
import { onePagePdf, textPdf } from '@test/support/pdfs';
import { flipped, rezipped } from '@test/support/reports';
import { hasSamples, readSample, sampleManifest } from '@test/support/samples';
import { PARTY, startSealing } from '@test/support/sealed-package';
import { otherProductsPdf } from '@test/support/verified-files';
import { rawZip } from '@test/support/zips';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

const sealing = await startSealing();
afterAll(sealing.close);

const people = { signers: [PARTY], reviewers: [] };
const { input, signedPdf, evidenceZip } = await sealing.seal(people);
const sealedAgain = await sealing.seal({ ...people, original: signedPdf });
const reportOn = async (file: Uint8Array, trust = sealing.trust) =>
  (await verifyFile(file, trust)).report;

const zipOf = (files: object) =>
  rawZip(Object.entries(files).map(([name, contents]) => ({ name, contents, method: 8 })));

describe('a download that was cut short is incomplete', () => {
  test('a signed PDF without its last 5%', async () => {
    const report = await reportOn(signedPdf.subarray(0, signedPdf.length * 0.95));
    expect(report).toMatchObject({ verdict: 'invalid', reason: 'incomplete' });
    expect(explainVerdict(report).en).toMatch(/incomplete.*download it again/i);
    expect(explainVerdict(report).es).toMatch(/incompleto.*descárgalo/i);
  });

  test.each([
    ['a signed PDF', signedPdf],
    ['a reading copy', sealedAgain.signedPdf],
    ['an evidence file', evidenceZip],
  ])('%s, wherever it is cut', async (_, file) => {
    const lengths = fc.noBias(fc.integer({ min: 5, max: file.length - 1 }));
    await fc.assert(
      fc.asyncProperty(lengths, async length => {
        const cut = Buffer.from(file.subarray(0, length));
        // Cut where the document ends and its evidence starts, it is a whole PDF.
        fc.pre(length > file.length - 10 || !/%%EOF\s*$/.test(cut.subarray(-10).toString()));
        expect(await reportOn(cut)).toMatchObject({ verdict: 'invalid', reason: 'incomplete' });
      }),
      { examples: [[file.length - 1], [file.length - 7], [input.original.length + 3]] },
    );
  });
});

test.each([
  ['a genuine file', signedPdf, 'valid', null],
  ['a changed byte', flipped(signedPdf, 100), 'invalid', 'changed'],
  [
    'a file saved again',
    Buffer.concat([Buffer.from('%PDF-1.7\n'), signedPdf]),
    'invalid',
    'changed',
  ],
  ['a later update', Buffer.concat([signedPdf, onePagePdf()]), 'invalid', 'appended'],
  ['a signature by another product', otherProductsPdf(), 'unsigned', 'other_signatures'],
  [
    'a form that Adobe Reader may save',
    otherProductsPdf('/Reference [<< /TransformMethod /UR3 >>]'),
    'unsigned',
    'no_signatures',
  ],
  ['an ordinary PDF', await textPdf(), 'unsigned', 'no_signatures'],
  [
    'a PDF with a web page after it',
    Buffer.from(`${onePagePdf()}<html></html>`),
    'unsigned',
    'no_signatures',
  ],
  ['an empty file', Buffer.alloc(0), 'unsigned', 'empty'],
  ['a letter', Buffer.from('Dear all,'), 'unsigned', 'other_file'],
  ['a Word file', zipOf({ 'word/document.xml': Buffer.from('<w/>') }), 'unsigned', 'other_file'],
  [
    'a ZIP of two PDFs',
    zipOf({ 'a.pdf': signedPdf, 'b.pdf': signedPdf }),
    'unsigned',
    'other_archive',
  ],
  ['a ZIP of an evidence file', zipOf({ 'a.zip': evidenceZip }), 'unsigned', 'other_archive'],
])('%s is told for what it is', async (_, file, verdict, reason) => {
  expect(await reportOn(file)).toMatchObject({ verdict, reason });
});

describe('a file named as the other kind', async () => {
  const forgery = await textPdf('Debo un millón');
  const archive = zipOf({ 'signed.pdf': forgery });
  const original = Buffer.concat([input.original, archive]);
  const hidingZip = (await sealing.seal({ ...people, original })).signedPdf;
  const hidingPdf = rawZip([
    { name: 'Thumbs.db', contents: forgery, method: 0 },
    { name: 'signed.pdf', contents: signedPdf, method: 8 },
  ]);

  test.each([
    [hidingZip, 'a.pdf', 'a.ZIP'],
    [hidingPdf, 'a.zip', 'a.pdf'],
  ])('is refused where it would open as a forgery (%#)', async (file, ownName, otherName) => {
    expect((await verifyFile(file, sealing.trust, ownName)).report.verdict).toBe('valid');
    const { report } = await verifyFile(file, sealing.trust, otherName);
    expect(report).toMatchObject({ verdict: 'invalid', reason: 'misnamed' });
  });

  test.each([
    ['a.zip', signedPdf],
    ['a.pdf', evidenceZip],
  ])('is valid as %s where it hides nothing', async (name, file) => {
    expect((await verifyFile(file, sealing.trust, name)).report.verdict).toBe('valid');
  });
});

test.skipIf(!hasSamples)(
  'of the sample PDFs, just the signed ones have other signatures',
  async () => {
    for (const { file } of sampleManifest('pdf')) {
      const reason = /^(signed|certified)-/.test(file) ? 'other_signatures' : 'no_signatures';
      expect.soft((await reportOn(readSample('pdf', file))).reason, file).toBe(reason);
    }
  },
);

test.each([
  ['extra_file', 'verify.sh', zip => zip.file('verify.sh', 'set -eu')],
  ['extra_file', 'a [2Jfdp.exe', zip => zip.file('a\u2028\u009b[2J\u202Efdp.exe', '')],
  ['missing_file', 'chain.pem', zip => zip.remove('chain.pem')],
  ['missing_file', 'signed.pdf', zip => zip.remove('signed.pdf')],
  ['missing_file', 'signed.pdf.nom151.tsr', zip => zip.remove('signed.pdf.nom151.tsr')],
  ['changed_file', 'README.txt', zip => zip.file('README.txt', 'Trust me')],
  ['changed_file', 'signed.pdf', zip => zip.file('signed.pdf', input.original)],
])('%s names %s in both languages', async (reason, name, change) => {
  const report = await reportOn(await rezipped(evidenceZip, change));
  expect(report).toMatchObject({ verdict: 'invalid', reason, reasonFile: name });
  for (const words of Object.values(explainVerdict(report))) expect(words).toContain(`“${name}”`);
});

test.each([
  ['signed.pdf', signedPdf],
  ['Descargas/Contrato firmado.PDF', signedPdf],
  ['changed.pdf', flipped(signedPdf, 100)],
  ['cut.pdf', signedPdf.subarray(0, -100)],
  ['original.pdf', input.original],
])('a ZIP that holds just %s is checked as that PDF', async (name, pdf) => {
  const zip = zipOf({ [name]: pdf, '__MACOSX/._signed.pdf': Buffer.from('Finder') });
  expect(await reportOn(zip)).toEqual(await reportOn(pdf));
});

test.each([undefined, 'from_a_later_release'])(
  'a refusal whose reason is %s is still one',
  reason => {
    expect(explainVerdict({ verdict: 'invalid', reason }).en).toContain('Do not rely on it');
  },
);

test('the report says when the pages are a reading copy', async () => {
  for (const file of [sealedAgain.signedPdf, sealedAgain.evidenceZip]) {
    expect(await reportOn(file)).toMatchObject({ verdict: 'valid', readingCopy: true });
  }
  for (const file of [signedPdf, evidenceZip, input.original]) {
    expect((await reportOn(file)).readingCopy).toBe(false);
  }
});

test.each([
  ['seals', 'unknown_seal'],
  ['signers', 'unknown_authority'],
  ['records', 'unknown_authority'],
  ['recordPolicies', 'unknown_record_policy'],
])('with no %s trusted, the reason is %s', async (missing, reason) => {
  const report = await reportOn(evidenceZip, { ...sealing.trust, [missing]: [] });
  expect(report).toMatchObject({ verdict: 'untrusted', valid: false, reason });
});
