import { sealPdf } from '@evidence/package/seal-pdf';
import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import {
  archivalClaim,
  archivalPdf,
  described,
  PDF_A,
  PDF_UA,
  xmpPacket,
} from '@test/support/archival-pdfs';
import { viewersThatDiffer } from '@test/support/page-pictures';
import { runTool, saveIn, xmpOf } from '@test/support/pdf-tools';
import { edited, rawStream } from '@test/support/pdfs';
import { PARTY, startSealing } from '@test/support/sealed-package';
import { afterAll, expect, it } from 'vitest';
import { withOriginal } from './with-original';

const sealing = await startSealing();
afterAll(() => sealing.close());
const input = await sealing.prepare({ signers: [PARTY], reviewers: [] });

const KEYWORDS = '<pdf:Keywords>Año &amp; 佐藤</pdf:Keywords>';
const OTHER = described('xmlns:pdf="http://ns.adobe.com/pdf/1.3/"', KEYWORDS);
const PART_THREE = ['pdfaid:part="3"', 'pdfaid:conformance="B"'];

async function sealed(original: Buffer) {
  const facts = await inspectPdf(original);
  return Buffer.concat((await sealPdf(withOriginal(input, original, facts), sealing.tools)).parts);
}
const claimsOf = pdf => xmpOf(pdf).match(/\w+:(part|conformance|amd|rev|GTS_\w+)(="\w+")?/g) ?? [];

it.each([
  ['PDF/A-1 in attributes', archivalClaim('1B'), PART_THREE],
  [
    'PDF/A-2a in elements',
    described(
      PDF_A,
      '<pdfaid:part>2</pdfaid:part><pdfaid:conformance>A</pdfaid:conformance><pdfaid:amd>1</pdfaid:amd>',
    ),
    PART_THREE,
  ],
  ['PDF/A and PDF/UA', archivalClaim('3U') + described(`${PDF_UA} pdfuaid:part="1"`), PART_THREE],
  ['PDF/A-4', described(`${PDF_A} pdfaid:part="4" pdfaid:rev="2020"`), []],
  ['PDF/UA by another prefix', described(PDF_UA.replace('pdfuaid', 'u'), '<u:part>1</u:part>'), []],
  [
    'PDF/X',
    described('xmlns:pdfx="http://ns.adobe.com/pdfx/1.3/" pdfx:GTS_PDFXVersion="PDF/X-4"'),
    [],
  ],
])('a claim to %s is restated, and the rest is kept', async (_, claim, expected) => {
  const original = archivalPdf({ xmp: xmpPacket(claim, OTHER) });
  const signed = await sealed(original);
  expect(claimsOf(original)).not.toEqual(expected);
  expect(claimsOf(signed)).toEqual(expected);
  expect(xmpOf(signed)).toContain(KEYWORDS);
  expect(await viewersThatDiffer(original, signed, 1)).toEqual([]);
});

const encrypted = pdf =>
  runTool('qpdf', [saveIn(sealing.dataDir, pdf), '--encrypt', '', 'x', '256', '--', '-']).stdout;

it.each(
  Object.entries({
    'a font that is not embedded': archivalPdf({
      resources: '/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>',
    }),
    'a script': archivalPdf({ catalog: '/OpenAction << /S /JavaScript /JS (1) >>' }),
    'a form that viewers draw': archivalPdf({
      catalog: '/AcroForm << /Fields [] /NeedAppearances true >>',
    }),
    'a note with no picture': archivalPdf({
      page: '/Annots [<< /Subtype /Text /Rect [0 0 9.5 9.5] >>]',
    }),
    'an unexplained attachment': archivalPdf({
      catalog: '/Names << /EmbeddedFiles << /Names [(a) << /F (a) /EF << /F 7 0 R >> >>] >> >>',
      more: [rawStream('a')],
    }),
    'no colour profile': archivalPdf({ catalog: '/OutputIntents []' }),
    encryption: encrypted(archivalPdf()),
    'broken XMP': archivalPdf({ xmp: xmpPacket(archivalClaim('1B'), '<a>') }),
    'a megabyte of XMP': archivalPdf({
      xmp: xmpPacket(archivalClaim('1B'), '<a/>'.repeat(2 ** 18)),
    }),
  }),
)('a PDF/A with %s claims nothing once signed', async (_, original) => {
  expect(claimsOf(original)).toHaveLength(2);
  expect(claimsOf(await sealed(original))).toEqual([]);
});

it('withdraws a PDF/X claim from the document’s information, and keeps its title', async () => {
  const info = '<< /Title (Cartel) /GTS_PDFXVersion (PDF/X-3:2002) >>';
  const original = edited(archivalPdf({ more: [info] }), '/Root', '/Info 7 0 R /Root');
  const [before, after] = [original, await sealed(original)].map(pdf =>
    runTool('pdfinfo', ['-'], { input: pdf }).stdout.toString(),
  );
  expect(before).toContain('PDF/X-3');
  expect(after).not.toContain('PDF/X');
  expect(after).toContain('Cartel');
});
