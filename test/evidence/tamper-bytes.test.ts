import { openSealedPdf } from '@evidence/pdf/open-sealed-pdf';
import { verifyFile } from '@evidence/verify/verify-file';
import { checksThat, flipped } from '@test/support/reports';
import { startSealing } from '@test/support/sealed-package';
import { afterAll, describe, expect, test } from 'vitest';

const sealing = await startSealing();
afterAll(sealing.close);

const { input, signedPdf } = await sealing.seal();
const { original, cms } = openSealedPdf(signedPdf);
const [reviewer] = Object.keys(input.approvals);

async function outcomeOn(file: Uint8Array) {
  const { report } = await verifyFile(file, sealing.trust);
  return { verdict: report.verdict, intact: report.intact, failed: checksThat('failed', report) };
}

describe('changed after sealing', () => {
  const pageStream = Buffer.from(signedPdf).indexOf('/MediaBox', original.length);

  test.each([
    [
      'a byte of the original',
      flipped(signedPdf, original.length >> 1),
      ['original', 'seal', 'signature'],
    ],
    ['a byte of an evidence page', flipped(signedPdf, pageStream + 12), ['seal']],
    ['an audit event', flipped(signedPdf, 'approved",'), ['seal']],
    [
      'an attachment',
      flipped(signedPdf, input.approvals[reviewer].autograph),
      ['approval', 'manifest', 'seal'],
    ],
    [
      'an appended update',
      Buffer.concat([signedPdf, Buffer.from('\n1 0 obj\n<<>>\nendobj\n%%EOF\n')]),
      ['coverage'],
    ],
    ['a cut end', signedPdf.subarray(0, -1), ['seal']],
  ])('%s', async (_, file, checks) => {
    expect(await outcomeOn(file)).toEqual({ verdict: 'invalid', intact: false, failed: checks });
  });

  test('the seal’s time stamp', async () => {
    const file = Buffer.from(signedPdf);
    file.write(
      flipped(cms, cms.length - 1).toString('hex'),
      file.indexOf(Buffer.from(cms).toString('hex')),
    );
    expect(await outcomeOn(file)).toMatchObject({ verdict: 'invalid', failed: ['seal_timestamp'] });
  });
});
