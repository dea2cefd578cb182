import { readCertificate } from '@core/credential/certificate';
import { signEnvelope } from '@core/credential/sign-envelope';
import { unlockKey } from '@core/credential/unlock-key';
import { sha256, sha256Hex } from '@evidence/pki/digest';
import { signatory as asSignatory } from '@test/support/envelopes';
import { hasSamples, readSample, sampleManifest, samplePath } from '@test/support/samples';
import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { formOf } from '@test/support/client';
import { openOffice, send, signInAll } from './office';

const HOLDERS = [
  ['fiel-person-CACX-2023', 'party', 'CACX7605101P8', 'XOCHILT CASAS CHAVEZ'],
  ['fiel-person-enye-CANF-2023', 'witness', 'CAÑF770131PA3', 'FERNANDO CASTILLO ÑABARRO'],
  ['fiel-company-EKU-2023', 'party', 'EKU9003173C9', 'ESCUELA KEMPER URGATE SA DE CV'],
  [
    'fiel-company-EKU-2023',
    'legal_representative',
    'VADA800927DJ3',
    'ESCUELA KEMPER URGATE SA DE CV',
  ],
];

/** Signs with the app's own code. */
async function signWith(stem, signer, envelope) {
  const certificate = readCertificate(readSample('pki', `test-credentials/${stem}.cer`));
  const { file, password } = sampleManifest('pki').find(entry =>
    entry.file.endsWith(`${stem}.key`),
  );
  const key = unlockKey(readSample('pki', file), password, certificate);
  const documentHashes = {};
  for (const { id } of envelope.documents)
    documentHashes[id] = sha256Hex(await signer.api('downloadOriginal', { id }));
  const participantId = envelope.participants.find(({ email }) => email === signer.email).id;
  const body = await signEnvelope(
    { envelope, participantId, certificate, key, documentHashes },
    { sha256, randomBytes },
  );
  return signer.api('signEnvelope', { id: envelope.id, body });
}

describe.skipIf(!hasSamples)('SAT’s own test files', () => {
  let office;
  beforeAll(async () => {
    office = await openOffice({
      now: '2026-03-02T18:00:00Z',
      extraTrustFolder: samplePath('pki', 'ca-test'),
    });
    return () => office.close();
  });

  it('sign other producers’ PDFs into packages that verify', async () => {
    const [creator, ...signers] = await signInAll(
      office,
      'Creator',
      ...HOLDERS.map(() => 'Signer'),
    );
    const files = ['word365-hybrid-tagged.pdf', 'signed-once-pdfkit.pdf'].map(name =>
      readSample('pdf', name),
    );
    const participants = HOLDERS.map(([, character, expectedTaxId], at) =>
      asSignatory(signers[at], character, expectedTaxId),
    );
    const envelope = await send(creator, participants, { files });

    await expect(signWith(HOLDERS[1][0], signers[0], envelope)).rejects.toThrow(
      'Certificate does not belong to the expected signer',
    );
    for (const [at, [stem, , , certHolderName]] of HOLDERS.entries()) {
      const { signatures } = await signWith(stem, signers[at], envelope);
      const own = signatures.filter(each => each.participantId === envelope.participants[at].id);
      expect(own).toMatchObject(
        files.map(() => ({ certHolderName, ocspStatus: 'good', testEvidence: true })),
      );
      expect(own[0].certSerial).toMatch(/^3000100000\d{10}$/);
    }

    await office.runDueJobs();
    for (const document of envelope.documents) {
      const form = formOf({}, await creator.api('downloadSigned', document));
      const report = await office.nobody.api('verifyFile', { form });
      expect(report).toMatchObject({
        verdict: 'valid',
        signers: HOLDERS.map(([, character, , name]) => ({ character, name })),
      });
    }
  });
});
