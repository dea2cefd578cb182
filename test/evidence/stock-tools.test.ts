import { buildStatement } from '@core/statement';
import { newRsaKey } from '@dev/authorities/identity';
import { RECORD_POLICY, TIMESTAMP_POLICY, writeTokenResponse } from '@dev/authorities/tokens';
import { sealDocument } from '@evidence/package/seal-document';
import { parseCertificate } from '@evidence/pki/certificate';
import { sha256, sha256Hex } from '@evidence/pki/digest';
import { makeSealKey } from '@evidence/pki/seal-key';
import { writeCms } from '@evidence/pki/write-cms';
import { collectAutographProof } from '@evidence/proofs/collect-autograph-proof';
import { saveAnchor, saveRevocation } from '@evidence/trust/trust-store';
import { verifyFile } from '@evidence/verify/verify-file';
import { followInstructions } from '@test/support/instructions';
import { attachmentKeysOf, attachmentOf, signaturesOf, unpackIn } from '@test/support/pdf-tools';
import { autographPng } from '@test/support/pdfs';
import { checksThat } from '@test/support/reports';
import { hasSamples, readSample, samplePath } from '@test/support/samples';
import {
  NAMED_REPRESENTATIVE,
  PARTY,
  REPRESENTATIVE,
  startSealing,
  WITNESS,
  WORKER,
} from '@test/support/sealed-package';
import { sign } from 'node:crypto';
import { appendFileSync, cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

// Every signer's certificate has long expired by the time openssl sees it.
let now = new Date('2021-03-04T05:06:07Z');
const sealing = await startSealing({ clock: () => now });
afterAll(() => sealing.close());

const { input, evidenceZip, signedPdf } = await sealing.seal({
  signers: [WITNESS, NAMED_REPRESENTATIVE, WORKER],
});
const [reviewer, witness, representative, worker] = input.envelope.participants.map(({ id }) => id);
const unpacked = (zip = evidenceZip) => unpackIn(sealing.dataDir, zip);

it('lays the evidence file out as format 2, and attaches the same files to the PDF', async () => {
  const folder = await unpacked();
  const signerFiles = id =>
    ['document.p7s', 'document.tsr', 'document.nom151.tsr', 'certificate.cer', 'ocsp.der']
      .concat('statement.txt', 'statement.p7s', 'statement.tsr')
      .map(file => `signatures/${id}/${file}`);
  const attached = ['autograph.png', 'statement.txt', 'statement.tsr', 'statement.nom151.tsr']
    .flatMap(file => [`approvals/${reviewer}/${file}`, `simple-signatures/${worker}/${file}`])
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
    expect(output).toContain(`simple signature ${worker}`);
    // Time stamps: the seal's, two an e.firma, one an autograph. CMS: five signatures, five records.
    expect(output.match(/^Verification: OK/gm)).toHaveLength(7);
    expect(output.match(/Verification successful/g)).toHaveLength(10);
    expect(output.match(/Response verify OK/g)).toHaveLength(2);
  });

  it.each(['README.txt', 'LEEME.txt'])('of %s leave the folder as it was', async file => {
    const folder = await unpacked();
    const before = readdirSync(folder, { recursive: true });
    expect(followInstructions(folder, sealing.trustFolder, file).verified).toBe(true);
    expect(readdirSync(folder, { recursive: true })).toEqual(before);
  });

  it('fail where the trust folder lists no record policy', async () => {
    const trustFolder = path.join(sealing.dataDir, 'no-policy');
    cpSync(sealing.trustFolder, trustFolder, { recursive: true });
    rmSync(path.join(trustFolder, 'trust.json'));
    const { verified, output } = followInstructions(await unpacked(), trustFolder);
    expect(verified).toBe(false);
    expect(output).toContain(`trust.json: ${RECORD_POLICY}`);
  });

  it('fail on a revoked seal, though seals/ still holds it', async () => {
    const trustFolder = path.join(sealing.dataDir, 'revocations');
    cpSync(sealing.trustFolder, trustFolder, { recursive: true });
    const folder = await unpacked();
    await saveRevocation(trustFolder, (await makeSealKey('Another', now)).certificate);
    expect(followInstructions(folder, trustFolder).verified).toBe(true);

    const { certificate } = sealing.tools.sealKey;
    await saveRevocation(trustFolder, certificate);
    await saveAnchor(trustFolder, 'seals', certificate);
    expect(followInstructions(folder, trustFolder)).toEqual({
      verified: false,
      output: expect.stringContaining('revoked seal'),
    });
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

  it('verify a reading copy that has only a simple signature', async () => {
    const again = await sealing.seal({ original: signedPdf, signers: [WORKER], reviewers: [] });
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
    async function sealedWith(group: string, id: string, changes: object) {
      const proofs = { ...input[group], [id]: { ...input[group][id], ...changes } };
      return (await sealDocument({ ...input, [group]: proofs }, sealing.tools)).evidenceZip;
    }
    const verifies = async (zip: Uint8Array) =>
      followInstructions(await unpacked(zip), sealing.trustFolder).verified;
    const verifiesWith = async (...change) => verifies(await sealedWith(...change));

    /** Proofs as a server that checked nothing of a certificate's contents would gather them. */
    async function proofsWith(kind: 'good' | 'csd', id = witness, holder = WITNESS) {
      const { authorities } = sealing.tools;
      const privateKey = await newRsaKey();
      const request = { ...holder, password: 'unused', kind, privateKey };
      const { certificate } = await sealing.sandbox.issueCredential(request);
      const { chain, ocspResponse } = await authorities.checkSigner(certificate);
      const instrument = { kind: 'certificate', sha256: sha256Hex(certificate) };
      const statement = buildStatement(input.envelope, id, instrument);
      const proofs = { certificate, ocspResponse, statement };
      for (const [name, content] of Object.entries({ document: input.original, statement })) {
        const signature = sign('sha256', content, privateKey);
        const { token, response } = await authorities.timestamp(sha256(signature));
        const signer = parseCertificate(certificate);
        proofs[`${name}P7s`] = writeCms({ signer, signature, chain, timestampToken: token });
        proofs[`${name}Tsr`] = response;
      }
      return {
        ...proofs,
        record: (await authorities.conserve(sha256(proofs.documentP7s))).response,
      };
    }

    it('a signature made with an invoice seal', async () => {
      expect(await verifiesWith('signatures', witness, await proofsWith('good'))).toBe(true);
      const zip = await sealedWith('signatures', witness, await proofsWith('csd'));
      const { report } = await verifyFile(zip, sealing.trust);
      expect(checksThat('failed', report)).toEqual(['identity']);
      expect(await verifies(zip)).toBe(false);
    });

    it.each([
      ['the named company’s', REPRESENTATIVE, []],
      ['their own', { name: 'ADRIANA VALLE', taxId: REPRESENTATIVE.representativeTaxId }, []],
      ['another company’s', { ...REPRESENTATIVE, taxId: 'IIA040805DZ4' }, ['identity']],
    ])('no representative’s e.firma but another company’s: %s', async (_, holder, failures) => {
      const proofs = await proofsWith('good', representative, holder);
      const zip = await sealedWith('signatures', representative, proofs);
      expect(checksThat('failed', (await verifyFile(zip, sealing.trust)).report)).toEqual(failures);
      expect(await verifies(zip)).toBe(failures.length === 0);
    });

    it('a simple signature given under other terms', async () => {
      const mark = { participantId: worker, documentId: input.document.id, page: 1 };
      const envelope = { ...input.envelope, marks: [{ ...mark, x: 0, y: 0, width: 1, height: 1 }] };
      const drawn = { envelope, participantId: worker, autograph: autographPng() };
      const proof = await collectAutographProof(drawn, sealing.tools.authorities);
      expect(await verifiesWith('simpleSignatures', worker, proof)).toBe(false);
    });

    it('a token of the record provider’s under another policy', async () => {
      const digest = sha256(input.signatures[witness].documentP7s);
      const { recordProvider } = sealing.sandbox.identities;
      const verifiesUnder = (policy: string) =>
        verifiesWith('signatures', witness, {
          record: writeTokenResponse({ digest, policy, time: now }, recordProvider),
        });
      expect(await verifiesUnder(RECORD_POLICY)).toBe(true);
      expect(await verifiesUnder(TIMESTAMP_POLICY)).toBe(false);
      expect(await verifiesUnder(RECORD_POLICY.slice(0, -1))).toBe(false);
    });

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

    it.each([
      ['approvals', reviewer],
      ['simpleSignatures', worker],
    ])('another autograph in %s', async (group, id) => {
      expect(await verifiesWith(group, id, { autograph: autographPng(300) })).toBe(false);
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
