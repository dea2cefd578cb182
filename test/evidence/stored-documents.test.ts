import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { verifyFile } from '@evidence/verify/verify-file';
import { viewersThatDiffer } from '@test/support/page-pictures';
import { faultsOf, pageTextsOf, saveIn } from '@test/support/pdf-tools';
import { edited, onePagePdf } from '@test/support/pdfs';
import { PARTY, startSealing } from '@test/support/sealed-package';
import { afterAll, expect, it } from 'vitest';

const sealing = await startSealing();
afterAll(() => sealing.close());

/** Seals with the facts that were stored at upload, under rules that let more through. */
async function sealStored(original: Buffer, facts) {
  const { signedPdf } = await sealing.seal({ original, facts, signers: [PARTY], reviewers: [] });
  const verified = await verifyFile(signedPdf, sealing.trust);
  expect(verified.report).toMatchObject({ verdict: 'valid', readingCopy: true });
  expect(original.equals(verified.original)).toBe(true);
  return signedPdf;
}

it('one that nothing can safely be appended to gets a reading copy', async () => {
  const original = edited(onePagePdf(), '/Size 5', '/Size 2147483640');
  const signedPdf = await sealStored(original, { pageCount: 1, base: 'original' });
  expect(await viewersThatDiffer(original, signedPdf, 1)).toEqual([]);
});

it.each([
  ['draws from its page tree', onePagePdf({ resources: '/ColorSpace 2 0 R' }), 'original'],
  ['miscounts its pages', edited(onePagePdf(), '/Count 1', '/Count 2'), 'rewritten'],
])('one that %s is sealed as an attachment, with none of its pages', async (_, original, base) => {
  await expect(inspectPdf(original)).rejects.toMatchObject({ problem: 'pdf_would_change' });
  const file = saveIn(sealing.dataDir, await sealStored(original, { pageCount: 1, base }));
  const [first] = pageTextsOf(file);
  expect(first).toContain('El documento va adjunto / The document is attached');
  expect(first).not.toContain('Copia de lectura');
  expect(faultsOf(file)).toEqual([]);
});
