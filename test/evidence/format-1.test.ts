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
const fixture = (name: string) => path.join(import.meta.dirname, 'format-1', name);

it.each([
  ['evidence.zip', '4eddb2ef5e46a64941b459e135e10284b5e994ddcec66eb0636ea418599becc9'],
  ['reading-copy.pdf', '67ac3816a09a9a70e970710cb28de66e1f62bcf065e157bf8ba2bd57debd8557'],
])('%s of format 1 still verifies', async (name, originalSha256) => {
  const trust = await loadTrust(fixture('trust'));
  const { report, original } = await verifyFile(readFileSync(fixture(name)), trust);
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

it.each(['its own', 'today’s'])(
  'evidence.zip of format 1 still verifies with %s openssl commands',
  async whose => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'lacre-format-'));
    onTestFinished(() => rmSync(scratch, { recursive: true }));
    const folder = await unpackIn(scratch, readFileSync(fixture('evidence.zip')));
    const todays = path.join(scratch, 'today.txt');
    writeFileSync(todays, instructionsIn('en'));
    const file = whose === 'today’s' ? todays : 'README.txt';
    const { verified, output } = followInstructions(folder, fixture('trust'), file);
    expect(verified, output).toBe(true);
  },
);
