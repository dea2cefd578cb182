import { instructionsIn } from '@evidence/package/instructions';
import { sha256Hex } from '@evidence/pki/digest';
import { loadTrust } from '@evidence/trust/trust-store';
import { verifyFile } from '@evidence/verify/verify-file';
import { followInstructions } from '@test/support/instructions';
import { unpackIn } from '@test/support/pdf-tools';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

// These stand for what users have stored: if one fails, mend the verifier, never the file.
// The sandbox made them with its clock set back, so their signers' certificates have expired.
const fixture = (format: number, name: string) =>
  path.join(import.meta.dirname, `format-${format}`, name);

it.each([
  ['evidence.zip', '4eddb2ef5e46a64941b459e135e10284b5e994ddcec66eb0636ea418599becc9'],
  ['reading-copy.pdf', '67ac3816a09a9a70e970710cb28de66e1f62bcf065e157bf8ba2bd57debd8557'],
])('%s of format 1 still verifies', async (name, originalSha256) => {
  const trust = await loadTrust(fixture(1, 'trust'));
  const { report, original } = await verifyFile(readFileSync(fixture(1, name)), trust);
  expect(report).toMatchObject({
    verdict: 'valid',
    testEvidence: true,
    readingCopy: name === 'reading-copy.pdf',
    signers: [
      { name: 'FERNANDO CASTILLO ÑABARRO', taxId: 'CAÑF770131PA3', character: 'witness' },
      { taxId: 'EKU9003173C9', representativeTaxId: 'VADA800927DJ3' },
    ],
    approvals: [{ email: 'xochilt@example.com' }],
  });
  expect(sha256Hex(original)).toBe(originalSha256);
});

// It has marks, an approval given under format 1, and an earlier seal.
it('evidence.zip of format 2 still verifies', async () => {
  const trust = await loadTrust(fixture(2, 'trust'));
  const { report } = await verifyFile(readFileSync(fixture(2, 'evidence.zip')), trust);
  expect(report).toMatchObject({
    verdict: 'valid',
    testEvidence: true,
    readingCopy: true,
    signers: [
      {
        taxId: 'EKU9003173C9',
        invitedName: 'Adriana Valle Díaz',
        representedTaxId: 'EKU9003173C9',
      },
      { taxId: 'CACX7605101P8', representedTaxId: 'IIA040805DZ4' },
    ],
    simpleSigners: [{ email: 'ingrid@example.com', taxId: 'XOJI740919U48', character: 'party' }],
    approvals: [{ email: 'revision@example.com' }, { email: 'compras@example.com' }],
    earlierSeals: [{ verdict: 'valid', readingCopy: false, signers: [{ taxId: 'CAÑF770131PA3' }] }],
  });
});

it.each([
  [1, 'its own'],
  [1, 'today’s'],
  [2, 'its own'],
  [2, 'today’s'],
])('evidence.zip of format %i still verifies with %s openssl commands', async (format, whose) => {
  const scratch = mkdtempSync(path.join(tmpdir(), 'lacre-format-'));
  onTestFinished(() => rmSync(scratch, { recursive: true }));
  const folder = await unpackIn(scratch, readFileSync(fixture(format, 'evidence.zip')));
  const todays = path.join(scratch, 'today.txt');
  writeFileSync(todays, instructionsIn('en'));
  const file = whose === 'today’s' ? todays : 'README.txt';
  const { verified, output } = followInstructions(folder, fixture(format, 'trust'), file);
  expect(verified, output).toBe(true);
});
