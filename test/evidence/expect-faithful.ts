import { verifyFile } from '@evidence/verify/verify-file';
import {
  attachmentKeysOf,
  faultsOf,
  formValuesOf,
  pageTextsOf,
  pictureOf,
  saveIn,
  signaturesOf,
} from '@test/support/pdf-tools';
import { PARTY } from '@test/support/sealed-package';
import { expect } from 'vitest';

/** Seals a PDF, and has poppler, qpdf and the verifier confirm that it came to no harm. */
export async function expectFaithfulSeal(sealing, original: Buffer) {
  const { input, signedPdf } = await sealing.seal({ original, signers: [PARTY], reviewers: [] });
  const { pageCount, base } = input.document;
  const [before, after] = [original, signedPdf].map(bytes => saveIn(sealing.dataDir, bytes));

  expect(pictureOf(after, pageCount)).toBe(pictureOf(before, pageCount));
  expect(pageTextsOf(after, pageCount + 1)[0]).toContain('Evidencia de firma electrónica');
  expect(formValuesOf(after)).toEqual(formValuesOf(before));
  expect(attachmentKeysOf(after)).toEqual(expect.arrayContaining(attachmentKeysOf(before)));
  const faults = faultsOf(after);
  if (faults.length > 0) expect(faultsOf(before)).toEqual(expect.arrayContaining(faults));
  expect(signaturesOf(after)).toEqual([{ valid: true, whole: true }]);

  const { report, original: recovered } = await verifyFile(signedPdf, sealing.trust);
  expect(report.verdict).toBe('valid');
  expect(original.equals(recovered)).toBe(true);
  return { pageCount, base, signedPdf, signedFile: after, recovered, report };
}
