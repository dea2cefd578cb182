import { createHash, randomBytes, sign } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { testAuthorities, XOCHILT } from '@test/support/pki';
import { buildStatement } from '../statement';
import { readCertificate } from './certificate';
import { signEnvelope } from './sign-envelope';
import { unlockKey } from './unlock-key';

const { issue, privateKey } = await testAuthorities();
const files = await issue();
const certificate = readCertificate(files.certificate);

const sha256 = content => createHash('sha256').update(content).digest();
const hashOf = content => sha256(content).toString('hex');
const signatureOf = content => sign('sha256', Buffer.from(content), privateKey).toString('base64');

const names = ['lease', 'annex'];
const envelope = {
  id: 'envelope',
  marks: [],
  participants: [{ id: 'me', role: 'signatory', character: 'party', expectedTaxId: XOCHILT.taxId }],
  documents: names.map((id, position) => ({ id, position, sha256: hashOf(id) })),
};
const task = { envelope, participantId: 'me', certificate };

it('signs each document and the statement, and returns nothing more', async () => {
  const key = unlockKey(files.key, XOCHILT.password, certificate);
  const documentHashes = { lease: hashOf('lease'), annex: hashOf('annex') };
  const instrument = { kind: 'certificate', sha256: hashOf(files.certificate) };

  expect(await signEnvelope({ ...task, key, documentHashes }, { sha256, randomBytes })).toEqual({
    certificate: files.certificate.toString('base64'),
    signatures: names.map(id => ({
      documentId: id,
      sha256: hashOf(id),
      signature: signatureOf(id),
    })),
    statementSignature: signatureOf(buildStatement(envelope, 'me', instrument)),
  });
});

it.each([
  ['differs', { lease: hashOf('lease'), annex: hashOf('another annex') }],
  ['is missing', { lease: hashOf('lease') }],
])('signs nothing when a hash from the device %s', async (_, documentHashes) => {
  const key = { sign: vi.fn() };
  await expect(
    signEnvelope({ ...task, key, documentHashes }, { sha256, randomBytes }),
  ).rejects.toMatchObject({ code: 'hash_mismatch' });
  expect(key.sign).not.toHaveBeenCalled();
});
