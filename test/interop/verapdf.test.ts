import { archivalPdf } from '@test/support/archival-pdfs';
import { runTool, saveIn, xmpOf } from '@test/support/pdf-tools';
import { hasSamples, readSample } from '@test/support/samples';
import { PARTY, startSealing, WORKER } from '@test/support/sealed-package';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { programs } from './support/programs';

const sealing = await startSealing();
afterAll(() => sealing.close());

/** What veraPDF makes of each file, held to the level that the file itself claims. */
function verdictsOn(pdfs: Uint8Array[]) {
  const files = pdfs.map(pdf => saveIn(sealing.dataDir, pdf));
  // Its Java lies beside it.
  const PATH = [path.dirname(programs.verapdf), process.env.PATH].join(path.delimiter);
  const { stdout } = runTool(programs.verapdf, ['--format', 'json', ...files], { env: { PATH } });
  const { jobs } = JSON.parse(stdout.toString()).report;
  return files.map(file => {
    const [result] = [jobs.find(job => job.itemDetails.name === file).validationResult].flat();
    const broken = result.details.ruleSummaries.map(rule => rule.description);
    return [result.profileName.split(' ')[0].toUpperCase(), ...broken].join(' BUT ');
  });
}

async function sealed(original: Uint8Array) {
  const markedAt = (y: number) => [{ page: 1, x: 1000, y, width: 3600, height: 850 }];
  const signers = [
    { ...PARTY, marks: markedAt(1000) },
    { ...WORKER, marks: markedAt(7000) },
  ];
  const title = 'Contrato 佐藤 김민준 Σοφία Ma̱ndo';
  return Buffer.from((await sealing.seal({ original, title, signers })).signedPdf);
}

it('a PDF/A original gives a PDF/A-3b, in any colours, and when it is signed again', async () => {
  const originals = [
    archivalPdf({ level: '1B' }),
    archivalPdf({ level: '2U', space: 'GRAY' }),
    archivalPdf({ level: '3B', space: 'CMYK' }),
  ];
  const signed = await Promise.all(originals.map(sealed));
  expect(verdictsOn([...originals, ...signed, await sealed(signed[0])])).toEqual([
    'PDF/A-1B',
    'PDF/A-2U',
    ...Array(5).fill('PDF/A-3B'),
  ]);
});

it.skipIf(!hasSamples)('so do those of real producers', async () => {
  const files = [
    'ghostscript-pdfa1.pdf',
    'scan-jbig2-ocr-pdfa2.pdf',
    'libreoffice-pdfa3-tagged.pdf',
  ];
  const signed = await Promise.all(files.map(file => sealed(readSample('pdf', file))));
  expect(verdictsOn(signed)).toEqual(Array(3).fill('PDF/A-3B'));
});

it('a PDF/A-1 with a note that part 3 forbids claims nothing once signed', async () => {
  const page = '/Annots [<< /Type /Annot /Subtype /Text /F 28 /Rect [0 0 9 9] >>]';
  const [first, third] = ['1B', '3B'].map(level => archivalPdf({ level, page }));
  expect(verdictsOn([first, third])).toEqual([
    'PDF/A-1B',
    expect.stringMatching(/^PDF\/A-3B BUT .*appearance/),
  ]);
  expect(xmpOf(await sealed(first))).not.toContain('pdfaid:part');
});
