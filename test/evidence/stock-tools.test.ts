import { sealDocument } from '@evidence/package/seal-document';
import { sha256 } from '@evidence/pki/digest';
import { makeSealKey } from '@evidence/pki/seal-key';
import { saveAnchor } from '@evidence/trust/trust-store';
import {
  attachmentKeysOf,
  attachmentOf,
  followInstructions,
  signaturesOf,
  unpackIn,
} from '@test/support/pdf-tools';
import { autographPng } from '@test/support/pdfs';
import { hasSamples, readSample, samplePath } from '@test/support/samples';
import { PARTY, REPRESENTATIVE, startSealing, WITNESS } from '@test/support/sealed-package';
import { appendFileSync, cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

// Every signer's certificate has long expired by the time openssl sees it.
let now = new Date('2021-03-04T05:06:07Z');
const sealing = await startSealing({ clock: () => now });
afterAll(() => sealing.close());

const { input, evidenceZip, signedPdf } = await sealing.seal({
  signers: [WITNESS, REPRESENTATIVE],
});
const [reviewer, witness, representative] = input.envelope.participants.map(({ id }) => id);
const unpacked = (zip = evidenceZip) => unpackIn(sealing.dataDir, zip);

it('lays the evidence file out as format 1, and attaches the same files to the PDF', async () => {
  const folder = await unpacked();
  const signerFiles = id =>
    ['document.p7s', 'document.tsr', 'document.nom151.tsr', 'certificate.cer', 'ocsp.der']
      .concat('statement.txt', 'statement.p7s', 'statement.tsr')
      .map(file => `signatures/${id}/${file}`);
  const attached = ['autograph.png', 'statement.txt', 'statement.tsr', 'statement.nom151.tsr']
    .map(file => `approvals/${reviewer}/${file}`)
    .concat(signerFiles(witness), signerFiles(representative))
    .concat('manifest.json', 'chain.pem', 'LEEME.txt', 'README.txt');
  const loose = readdirSync(folder, { recursive: true }).filter(name => name.includes('.'));
  expect(loose.sort()).toEqual(
    [...attached, 'original.pdf', 'signed.pdf', 'signed.pdf.nom151.tsr'].sort(),
  );

  const signed = path.join(folder, 'signed.pdf');
  expect(attachmentKeysOf(signed)).toHaveLength(attached.length);
  for (const file of attached) {
    const attachment = attachmentOf(signed, `lacre-${input.document.id}/${file}`);
    expect(attachment.equals(readFileSync(path.join(folder, file))), file).toBe(true);
  }
});

it('has a seal that pdfsig finds valid over the whole file', async () => {
  const signed = path.join(await unpacked(), 'signed.pdf');
  expect(signaturesOf(signed)).toEqual([{ valid: true, whole: true }]);
});

describe('the openssl commands in the instructions', () => {
  it.each(['README.txt', 'LEEME.txt'])('of %s verify every part', async file => {
    const { verified, output } = followInstructions(await unpacked(), sealing.trustFolder, file);
    expect(verified, output).toBe(true);
    expect(output).toContain('FERNANDO CASTILLO ÑABARRO');
    // Time stamps: the seal's, two a signatory, the reviewer's. CMS: five signatures, four records.
    expect(output.match(/^Verification: OK/gm)).toHaveLength(6);
    expect(output.match(/Verification successful/g)).toHaveLength(9);
    expect(output.match(/Response verify OK/g)).toHaveLength(2);
  });

  it.skipIf(!hasSamples)('verify signatures by SAT’s own test credentials', async () => {
    const sat = await startSealing({
      clock: () => new Date('2026-06-01T12:00:00Z'),
      extraTrustFolder: samplePath('pki', 'ca-test'),
    });
    onTestFinished(sat.close);
    const holding = (person, name) => {
      const read = ending => readSample('pki', 'test-credentials', `fiel-${name}-2023.${ending}`);
      return { ...person, files: { certificate: read('cer'), key: read('key') } };
    };
    const signers = [
      holding(PARTY, 'person-CACX'),
      holding(WITNESS, 'person-enye-CANF'),
      holding(REPRESENTATIVE, 'company-EKU'),
    ];
    const folder = await unpacked((await sat.seal({ signers })).evidenceZip);
    const { verified, output } = followInstructions(folder, sat.trustFolder);
    expect(verified, output).toBe(true);
  });

  it('verify a reading copy', async () => {
    const again = await sealing.seal({ original: signedPdf, signers: [WITNESS], reviewers: [] });
    const { verified, output } = followInstructions(
      await unpacked(again.evidenceZip),
      sealing.trustFolder,
    );
    expect(verified, output).toBe(true);
  });

  it.each(['original.pdf', 'signed.pdf', 'manifest.json'])('fail on a changed %s', async file => {
    const folder = await unpacked();
    appendFileSync(path.join(folder, file), '\n');
    expect(followInstructions(folder, sealing.trustFolder).verified).toBe(false);
  });

  it.each(['signers', 'timestamps', 'records', 'seals'])('fail under other %s', async purpose => {
    const trustFolder = path.join(sealing.dataDir, `other-${purpose}`);
    cpSync(sealing.trustFolder, trustFolder, { recursive: true });
    rmSync(path.join(trustFolder, purpose), { recursive: true });
    // The right root is not enough for records: the provider itself must be there.
    const other =
      purpose === 'records'
        ? sealing.sandbox.identities.recordRoot.certificate.der
        : (await makeSealKey('Lacre sandbox', now)).certificate;
    await saveAnchor(trustFolder, purpose, other);
    expect(followInstructions(await unpacked(), trustFolder).verified).toBe(false);
  });

  describe('fail, even under a genuine seal, on', () => {
    async function verifiesWith(group: 'signatures' | 'approvals', id: string, changes: object) {
      const proofs = { ...input[group], [id]: { ...input[group][id], ...changes } };
      const sealed = await sealDocument({ ...input, [group]: proofs }, sealing.tools);
      return followInstructions(await unpacked(sealed.evidenceZip), sealing.trustFolder).verified;
    }

    it.each([
      'documentP7s',
      'documentTsr',
      'record',
      'statement',
      'statementP7s',
      'statementTsr',
      'certificate',
      'ocspResponse',
    ])('another signer’s %s', async part => {
      const borrowed = { [part]: input.signatures[representative][part] };
      expect(await verifiesWith('signatures', witness, borrowed)).toBe(false);
    });

    it('another autograph', async () => {
      expect(await verifiesWith('approvals', reviewer, { autograph: autographPng(300) })).toBe(
        false,
      );
    });

    it('a status answer from a day before the time stamp', async () => {
      const { signature } = input.signatures[witness];
      const restamped = async () => ({
        documentTsr: (await sealing.tools.authorities.timestamp(sha256(signature))).response,
      });
      expect(await verifiesWith('signatures', witness, await restamped())).toBe(true);
      now = new Date('2021-03-05T05:06:07Z');
      expect(await verifiesWith('signatures', witness, await restamped())).toBe(false);
    });
  });
});
