import { MAX_AUTOGRAPH_SIDE } from '@core/limits';
import { verifyFile } from '@evidence/verify/verify-file';
import { pageTextsOf, runTool, saveIn } from '@test/support/pdf-tools';
import { autographPng, heavyPng } from '@test/support/pdfs';
import { PARTY, REVIEWER, startSealing } from '@test/support/sealed-package';
import { afterAll, expect, it } from 'vitest';

const sealing = await startSealing();
afterAll(() => sealing.close());

async function sealWith(autographs: Buffer[]) {
  const reviewers = autographs.map(autograph => ({ ...REVIEWER, autograph }));
  const { signedPdf } = await sealing.seal({ signers: [PARTY], reviewers });
  const file = saveIn(sealing.dataDir, signedPdf);
  return {
    verdict: (await verifyFile(signedPdf, sealing.trust)).report.verdict,
    drawn: runTool('pdfimages', ['-list', file])
      .stdout.toString()
      .match(/ gray /g).length,
    onlyAttached: pageTextsOf(file)
      .join()
      .match(/Por su tamaño/g).length,
  };
}

it('a stored autograph of 1 by 4,194,304 pixels is attached, and the others are drawn', async () => {
  const outcome = await sealWith([heavyPng(1, 4_194_304), autographPng()]);
  expect(outcome).toEqual({ verdict: 'valid', drawn: 1, onlyAttached: 1 });
});

it('draws 100 megapixels of autographs, the smallest first, and attaches the rest', async () => {
  const largest = autographPng(MAX_AUTOGRAPH_SIDE, 1024);
  const countsTwice = heavyPng(2048, 1100);
  const outcome = await sealWith([countsTwice, ...Array(24).fill(largest), autographPng()]);
  expect(outcome).toEqual({ verdict: 'valid', drawn: 25, onlyAttached: 1 });
});
