import { runTool, saveIn, unpackIn } from '@test/support/pdf-tools';
import { textPdf } from '@test/support/pdfs';
import { NAMED_REPRESENTATIVE, startSealing, WITNESS, WORKER } from '@test/support/sealed-package';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { programs } from './support/programs';

const PYTHON = path.join(path.dirname(programs.pyhanko), 'python');
const STOCK = 'from pyhanko.cli import cli; cli()';
const ACCEPTED = 'INTACT:TRUSTED,TIMESTAMP_TOKEN<INTACT:TRUSTED>';

// SAT writes the tax ID as text where X.520 has a bit string. Until it is told so, pyHanko's ASN.1
// library can build no chain for any e.firma.
const READING_SAT_NAMES = `
from asn1crypto import x509
x509.NameTypeAndValue._oid_specs['unique_identifier'] = x509.DirectoryString
${STOCK}`;

describe('pyHanko', () => {
  let sealing, sealed, folder;
  beforeAll(async () => {
    sealing = await startSealing();
    const signers = [WITNESS, NAMED_REPRESENTATIVE, WORKER].map((signer, index) => ({
      ...signer,
      marks: [{ page: 1, x: 3000 * index, y: 8000, width: 3000, height: 800 }],
    }));
    sealed = await sealing.seal({ signers });
    folder = await unpackIn(sealing.dataDir, sealed.evidenceZip);
  });
  afterAll(() => sealing.close());

  function validate(script: string, purpose: string, ...args: string[]) {
    const anchors = [purpose, 'timestamps']
      .map(name => path.join(sealing.trustFolder, name))
      .flatMap(place => readdirSync(place).flatMap(file => ['--trust', path.join(place, file)]));
    const options = ['sign', 'validate', '--no-revocation-check', '--trust-replace', ...anchors];
    const { stdout, stderr } = runTool(PYTHON, ['-c', script, ...options, ...args], {
      cwd: folder,
    });
    return `${stdout}${stderr}`;
  }
  const validatePdf = pdf => validate(STOCK, 'seals', saveIn(folder, pdf));
  const validateP7s = (signature, content) =>
    validate(READING_SAT_NAMES, 'signers', '--detached', signature, content);

  it('accepts the seal over an original', () => {
    expect(validatePdf(sealed.signedPdf)).toContain(`${ACCEPTED},UNTOUCHED`);
  });

  it('accepts the seal over cross-reference streams', async () => {
    const options = [saveIn(folder, await textPdf()), '--object-streams=generate', '-'];
    const { signedPdf } = await sealing.seal({ original: runTool('qpdf', options).stdout });
    expect(validatePdf(signedPdf)).toContain(`${ACCEPTED},UNTOUCHED`);
  });

  it('accepts the seal over a reading copy', async () => {
    const { signedPdf } = await sealing.seal({ original: sealed.signedPdf });
    expect(validatePdf(signedPdf)).toContain(`${ACCEPTED},UNTOUCHED`);
  });

  it('refuses the seal once a byte has changed', () => {
    const changed = Buffer.from(sealed.signedPdf);
    changed.write('a', changed.indexOf('Arrendamiento'));
    expect(validatePdf(changed)).toContain('INVALID');
  });

  it('accepts every .p7s', () => {
    const signers = Object.keys(sealed.input.signatures).map(id => `signatures/${id}`);
    const verdicts = signers.flatMap(signer => [
      validateP7s(`${signer}/document.p7s`, 'original.pdf'),
      validateP7s(`${signer}/statement.p7s`, `${signer}/statement.txt`),
    ]);
    expect(verdicts).toEqual(Array(4).fill(expect.stringContaining(ACCEPTED)));
  });

  it('refuses a .p7s over another file', () => {
    const [id] = Object.keys(sealed.input.signatures);
    expect(validateP7s(`signatures/${id}/document.p7s`, 'signed.pdf')).toContain('INVALID');
  });
});
