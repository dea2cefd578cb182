import { sealDocument } from '@evidence/package/seal-document';
import { sha256Hex } from '@evidence/pki/digest';
import { makeSealKey } from '@evidence/pki/seal-key';
import { scratchFolder } from '@test/support/pki';
import { flipped, rezipped } from '@test/support/reports';
import { runCommand } from '@test/support/run-command';
import { NAMED_REPRESENTATIVE, PARTY, startSealing, WORKER } from '@test/support/sealed-package';
import { existsSync } from 'node:fs';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { verifyCommand } from './verify';

const scratch = scratchFolder();
const sealing = await startSealing();
afterAll(sealing.close);

const { input, signedPdf, evidenceZip } = await sealing.seal({
  title: 'Renta\n\u001B[2J\u202E2027',
});
const pdf = scratch.write('firmado.pdf', signedPdf);
const verify = (...args: string[]) =>
  runCommand(verifyCommand(), '--trust', sealing.trustFolder, ...args);

test('says who signed a valid file, in either language', async () => {
  const { out, exitCode } = await verify(pdf);
  expect(exitCode).toBe(0);
  expect(out).toMatch(/^VALID\n.*\nTest evidence: no legal value/);
  expect(out).toContain('✓ FERNANDO CASTILLO ÑABARRO · CAÑF770131PA3 · Witness');
  expect((await verify(pdf, '--lang', 'es')).out).toMatch(/^VÁLIDO.*Testigo/s);
});

test('leads with an unknown seal, and ticks nothing that rests on it', async () => {
  const sealKey = await makeSealKey('Lacre sandbox', new Date());
  const envelope = { ...input.envelope, title: 'Pagaré por un millón' };
  const forged = await sealDocument({ ...input, envelope }, { ...sealing.tools, sealKey });
  const { out } = await verify(scratch.write('forged.pdf', forged.signedPdf));
  expect(out.match(/✓ \S+/g)).toEqual(['✓ XOCHILT', '✓ FERNANDO']);
  expect(out).toMatch(/^NOT CONFIRMED\nThis file’s seal is not trusted here/);
  expect(out).toMatch(/only what the file says of itself.\n +Envelope +Pagaré/);
  expect(out).toMatch(/may not be what its pages show.\n\n✓ XOCHILT/);
});

test('says that the pages are a reading copy, and only then', async () => {
  const again = await sealing.seal({ original: signedPdf, reviewers: [] });
  const copy = scratch.write('copy.pdf', again.signedPdf);
  expect((await verify(copy)).out).toMatch(/^VALID\n.*\nThe pages shown are a reading copy/);
  expect((await verify(copy, '--lang', 'es')).out).toContain('copia de lectura');
  expect((await verify(pdf)).out).not.toContain('reading copy');
});

test('tells a simple signature, the sender’s word and earlier signatures for what they are', async () => {
  const signers = [NAMED_REPRESENTATIVE, PARTY, { ...WORKER, taxId: PARTY.taxId }];
  const again = await sealing.seal({ original: signedPdf, signers, reviewers: [] });
  const { out } = await verify(scratch.write('again.pdf', again.signedPdf));
  expect(out).toContain('✓ ingrid@example.com · Simple signature · Party');
  expect(out).toContain('A simple signature is not an e.firma');
  expect(out).toMatch(/sender:\n.*: Adriana Valle Díaz\n.*: Escuela Kemper Urgate · EKU9003173C9/);
  expect(out.match(/same e.firma or tax ID/g)).toHaveLength(3);
  expect(out).toMatch(/Earlier signatures: Valid\n.*FERNANDO CASTILLO ÑABARRO/s);
});

test('gives the cause of a refusal first, in the reader’s language', async () => {
  const cut = scratch.write('cut.pdf', signedPdf.subarray(0, signedPdf.length * 0.95));
  expect((await verify(cut, '--lang', 'es')).out).toMatch(
    /^NO VÁLIDO\nEste archivo está incompleto/,
  );
});

test('minds the file’s name', async () => {
  const zip = await rezipped(evidenceZip, files => files.file('Thumbs.db', input.original));
  expect((await verify(scratch.write('hiding.zip', zip))).exitCode).toBe(0);
  expect((await verify(scratch.write('hiding.pdf', zip))).out).toMatch(
    /^NOT VALID\n.*named as a PDF/,
  );
});

test('text from the file cannot drive the terminal', async () => {
  expect((await verify(pdf)).out).toMatch(/Envelope +Renta \[2J2027\n/);
});

test('prints JSON and writes the original, never over another file', async () => {
  const args = [
    scratch.write('evidencia.zip', evidenceZip),
    '--json',
    '--original',
    scratch.at('original.pdf'),
  ];
  expect(JSON.parse((await verify(...args)).out)).toMatchObject({ verdict: 'valid' });
  expect(sha256Hex(scratch.read('original.pdf'))).toBe(input.document.sha256);
  await expect(verify(pdf, '--original', pdf)).rejects.toThrow('already exists');
});

test('names the failed check of a changed file, and writes no original', async () => {
  const target = scratch.at('unproven.pdf');
  const { out, exitCode } = await verify(
    scratch.write('changed.pdf', flipped(signedPdf, 100)),
    '--original',
    target,
  );
  expect(exitCode).toBe(1);
  expect(out).toMatch(/^NOT VALID.*✗ Failed: Original document \(original\)/s);
  expect(existsSync(target)).toBe(false);
});

test('uses the server’s trust folder, and trusts nothing where there is none', async () => {
  onTestFinished(() => vi.unstubAllEnvs());
  vi.stubEnv('LACRE_TRUST_DIR', undefined).stubEnv('LACRE_DATA_DIR', sealing.dataDir);
  expect(await runCommand(verifyCommand(), pdf)).toMatchObject({ exitCode: 0 });
  vi.stubEnv('LACRE_DATA_DIR', undefined);
  expect(await runCommand(verifyCommand(), pdf)).toMatchObject({
    exitCode: 1,
    errors: expect.stringContaining('--trust'),
  });
});

test('a mistyped path is an error, not a verdict', async () => {
  await expect(verify(scratch.at('absent.pdf'))).rejects.toThrow('absent.pdf');
  await expect(verify(pdf, '--trust', scratch.at('absent'))).rejects.toThrow('no trust folder');
});
