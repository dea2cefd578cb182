import { issueCredential } from '@dev/authorities/credentials';
import { authority, extendedUsage, makeIdentity } from '@dev/authorities/identity';
import { writeOcspAnswer } from '@dev/authorities/responder';
import { id_kp_OCSPSigning } from '@peculiar/asn1-x509';
import { answering, minutesAfter, outcomeOf, testAuthorities, XOCHILT } from '@test/support/pki';
import { expect, test } from 'vitest';
import { parseCertificate } from '../pki/certificate';

const NOW = new Date('2026-06-01T12:00:00Z');
const { sandbox, client, issue, privateKey, trust } = await testAuthorities(() => NOW);
const { signerIssuer, signerRoot, delegatedResponder, directResponder } = sandbox.identities;
const { certificate } = await issue();
const responding = [extendedUsage([id_kp_OCSPSigning])];

const ask = async (answer, store = trust) =>
  client({ ocsp: { url: await answering(answer) } }, store).checkSigner(certificate);
const signedBy =
  (responder, at = NOW) =>
  request =>
    writeOcspAnswer(request, responder, at);

test('a good certificate comes back with its chain and the answer', async () => {
  expect(await client().checkSigner(certificate)).toMatchObject({
    chain: [signerIssuer.certificate.der, signerRoot.certificate.der],
    ocspAt: NOW,
    testEvidence: true,
  });
});

test.each([
  ['revoked', /^certificate_revoked/],
  ['unknown', /^certificate_status_unavailable.*does not know/],
])('a certificate that is %s is refused', async (kind, outcome) => {
  const issued = await issue({ kind });
  expect(await outcomeOf(client().checkSigner(issued.certificate))).toMatch(outcome);
});

test('a certificate from a look-alike authority is untrusted', async () => {
  const lookAlike = makeIdentity(signerIssuer.certificate.name, { extensions: authority(0) });
  const forged = await issueCredential({ ...XOCHILT, privateKey }, lookAlike, NOW);
  expect(await outcomeOf(client().checkSigner(forged.certificate))).toMatch(
    /^certificate_untrusted/,
  );
});

test('the weaker of authority and responder decides whether evidence is for tests', async () => {
  const signers = trust.signers.map(anchor => ({ ...anchor, production: true }));
  const standingUnder = async responder =>
    (await ask(signedBy(responder), { ...trust, signers })).testEvidence;
  expect(await standingUnder(signerIssuer)).toBe(false);
  expect(await standingUnder(delegatedResponder)).toBe(false);
  expect(await standingUnder(directResponder)).toBe(true);
});

const earlier = (await client().checkSigner(certificate)).ocspResponse;

function aboutAnother(request: Buffer) {
  request[request.indexOf(parseCertificate(certificate).serial) + 19] ^= 1;
  return writeOcspAnswer(request, delegatedResponder, NOW);
}

test.each([
  ['is stale', signedBy(delegatedResponder, minutesAfter(NOW, -6)), 'over 5 minutes'],
  ['is from the future', signedBy(delegatedResponder, minutesAfter(NOW, 6)), 'over 5 minutes'],
  ['is replayed', () => earlier, 'another request'],
  ['is about another certificate', aboutAnother, 'another certificate'],
  [
    'is signed by an ordinary holder',
    signedBy(makeIdentity('Holder', { issuer: signerIssuer })),
    'may not answer',
  ],
  [
    'is signed by another authority’s delegate',
    signedBy(makeIdentity('Other', { issuer: signerRoot, extensions: responding })),
    'may not answer',
  ],
  [
    'is signed by an expired delegate',
    signedBy(
      makeIdentity('Old', {
        issuer: signerIssuer,
        extensions: responding,
        notAfter: minutesAfter(NOW, -1),
      }),
    ),
    'responder in force',
  ],
  ['says to try later', () => Buffer.from('30030a0103', 'hex'), 'tryLater'],
])('an answer that %s confirms nothing', async (_, answer, cause) => {
  expect(await outcomeOf(ask(answer))).toMatch(
    new RegExp(`^certificate_status_unavailable.*${cause}`),
  );
});

test('the probe tells a responder from any other page', async () => {
  expect(await outcomeOf(client().probeOcsp())).toBe('accepted');
  const page = client({ ocsp: { url: await answering(() => '<html></html>') } });
  expect(await outcomeOf(page.probeOcsp())).toMatch(/^certificate_status_unavailable/);
});

test.each([
  [1, 'answered malformedRequest'],
  [2, 'answered internalError'],
  [3, 'accepted'],
  [5, 'answered sigRequired'],
  [6, 'answered unauthorized'],
])('the probe of a responder whose status is %i: %s', async (status, outcome) => {
  const url = await answering(() => Buffer.of(0x30, 3, 0x0a, 1, status));
  expect(await outcomeOf(client({ ocsp: { url } }).probeOcsp())).toMatch(outcome);
});
