import { inspectPdf } from '@evidence/pdf/inspect-pdf';
import { pageTextsOf, saveIn, signaturesOf } from '@test/support/pdf-tools';
import { hasSamples, readSample, sampleManifest } from '@test/support/samples';
import { startSealing } from '@test/support/sealed-package';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { expectFaithfulSeal } from './expect-faithful';

const withEncryption = kind => sampleManifest('pdf').filter(sample => sample.encryption === kind);

describe.skipIf(!hasSamples)('PDFs from real producers', () => {
  let sealing;
  beforeAll(async () => void (sealing = await startSealing()));
  afterAll(() => sealing.close());

  it.each(withEncryption('user-password'))(
    '$file is refused: it needs a password',
    async sample => {
      await expect(inspectPdf(readSample('pdf', sample.file))).rejects.toThrow(/password to open/);
    },
  );

  it('one whose lock forbids signing is refused', async () => {
    const locked = readSample('pdf', 'derived-owner-only-aes256.pdf');
    await expect(inspectPdf(locked)).rejects.toThrow(/against changes/);
  });

  it.each(['pdf/dod-form-owner-only-xfa.pdf', 'faults/restricted-but-signable.pdf'])(
    '%s, whose lock allows signing, seals unharmed',
    async file => {
      expect((await expectFaithfulSeal(sealing, readSample(file))).base).toBe('rewritten');
    },
  );

  it.each(withEncryption('none'))('$file seals unharmed and verifies', async sample => {
    const { pageCount, recovered } = await expectFaithfulSeal(
      sealing,
      readSample('pdf', sample.file),
    );
    expect(pageCount).toBe(sample.pages);
    const earlier = signaturesOf(saveIn(sealing.dataDir, recovered));
    expect(earlier.filter(signature => signature.valid)).toHaveLength(sample.signaturesValid ?? 0);
    expect((await inspectPdf(recovered)).earlierSignatureCount).toBe(earlier.length);
  });

  it('still shows what was filled into a form', async () => {
    const filled = readSample('pdf', 'libreoffice-form-filled.pdf');
    const { signedFile } = await expectFaithfulSeal(sealing, filled);
    expect(pageTextsOf(signedFile)[0]).toContain('Alice');
  });
});
