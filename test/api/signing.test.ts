import { sha256Hex } from '@evidence/pki/digest';
import { gatherSignatures } from '@server/features/signing/gather-signatures';
import { recordSigning } from '@server/features/signing/record-signing';
import { MINUTE_MS } from '@server/platform/time';
import { authenticate } from '@server/store/accounts/authenticate';
import {
  approve,
  observer as asObserver,
  reviewer as asReviewer,
  signatory as asSignatory,
  sign,
} from '@test/support/envelopes';
import { autographPng } from '@test/support/pdfs';
import { rezipped } from '@test/support/reports';
import JSZip from 'jszip';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { formOf } from '@test/support/client';
import {
  ANNEX,
  auditTrailOf,
  feedOf,
  openOffice,
  OTHER_TAX_ID,
  PDF,
  send,
  signInAll,
  signingOf,
  statusesOf,
  withReason,
} from './office';

const office = await openOffice({
  env: { LACRE_BROWSER_SIGNING: 'false', LACRE_LOG_LEVEL: 'silent' },
});
afterAll(() => office.close());
const [creator, first, second, reviewer, observer] = await signInAll(
  office,
  'Creator',
  'First',
  'Second',
  'Reviewer',
  'Observer',
);
const everyone = [
  asSignatory(first),
  asSignatory(second),
  asReviewer(reviewer),
  asObserver(observer),
];
const STREAMED = { accept: 'application/x-ndjson' };

const subjectsFor = async (person, envelope) =>
  (await office.mailAbout(envelope, person)).map(({ subject }) => subject);
const linesOf = async response =>
  (await response.text())
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));

function takeDown(service) {
  const restore = () => office.setFault(service, { down: false });
  office.setFault(service, { down: true });
  onTestFinished(restore);
  return restore;
}

describe('an envelope', () => {
  it('goes in order from sending to a package that verifies', async () => {
    const envelope = await send(creator, everyone, { files: [PDF, ANNEX] });
    expect(statusesOf(envelope)).toEqual(['pending', 'pending', 'notified', 'notified']);
    await second.api('viewEnvelope', envelope);
    expect(statusesOf(await approve(reviewer, envelope))).toEqual([
      'notified',
      'pending',
      'done',
      'notified',
    ]);
    expect(await subjectsFor(second, envelope)).toEqual([]);
    expect(await feedOf(second, envelope)).toEqual([]);
    await expect(sign(second, envelope)).rejects.toMatchObject({ code: 'not_your_turn' });

    await sign(first, envelope);
    expect(await subjectsFor(second, envelope)).toEqual(['Creator asks you to sign “Lease”']);
    expect(await feedOf(second, envelope)).toMatchObject([
      { type: 'signed', actorName: 'First', yourTurn: true },
    ]);
    await second.api('viewEnvelope', envelope);
    expect(statusesOf(await second.api('getEnvelope', envelope))[1]).toBe('viewed');

    const lines = await linesOf(
      await second.request('signEnvelope', await signingOf(second, envelope), STREAMED),
    );
    expect(lines.map(({ stage }) => stage)).toEqual(['timestamping', 'conserving', 'done']);
    const { status, signatures, completedAt } = lines[2].envelope;
    expect(status).toBe('completed');
    expect(signatures).toHaveLength(6);
    // One record for each signature, and one for the whole approval.
    expect(new Set(signatures.map(each => each.conservationRecordId)).size).toBe(5);

    expect(await subjectsFor(creator, envelope)).toEqual(['Everyone has signed “Lease”']);
    const trail = ['sent', 'viewed', 'approved', 'signed', 'signed', 'completed'];
    expect(await auditTrailOf(office, envelope)).toEqual([...trail, 'sealed']);

    const signed = await observer.api('downloadSigned', envelope.documents[1]);
    const evidence = await observer.api('downloadEvidence', envelope.documents[1]);
    for (const file of [signed, evidence]) {
      const report = await office.nobody.api('verifyFile', { form: formOf({}, file) });
      expect(report).toMatchObject({ verdict: 'valid', testEvidence: true });
    }
    const hidingPdf = await rezipped(evidence, zip => zip.file('Thumbs.db', PDF));
    const form = formOf({}, hidingPdf, 'signed.pdf');
    expect((await office.nobody.api('verifyFile', { form })).reason).toBe('misnamed');
    const manifest = JSON.parse(
      await (await JSZip.loadAsync(evidence)).file('manifest.json').async('text'),
    );
    expect(manifest.auditTrail.map(({ type }) => type)).toEqual(trail);
    expect(manifest.auditTrail[3].actor).toEqual({ name: 'FIRST', email: first.email });
    const token = manifest.verificationUrl.replace(`${office.url}/verify/`, '');
    expect(await office.nobody.api('getSealedRecord', { token })).toEqual({
      originalSha256: sha256Hex(ANNEX),
      signedSha256: sha256Hex(signed),
      completedAt,
      signerCount: 2,
      testEvidence: true,
    });
  });

  it('in parallel tells everyone, and signatories again after the review', async () => {
    const envelope = await send(creator, everyone, { ordering: 'parallel' });
    expect(statusesOf(envelope)).toEqual(Array(4).fill('notified'));
    expect((await office.mailAbout(envelope, second))[0].text).toContain('being reviewed first');
    await expect(sign(second, envelope)).rejects.toMatchObject({ code: 'not_your_turn' });
    await approve(reviewer, envelope);
    expect((await subjectsFor(second, envelope))[1]).toBe('It is your turn to sign “Lease”');
    expect((await feedOf(second, envelope)).map(({ yourTurn }) => yourTurn)).toEqual([false, true]);
    expect(statusesOf(await sign(second, envelope))).toEqual([
      'notified',
      'done',
      'done',
      'notified',
    ]);
  });

  it('is voided by a rejection, which everyone hears of, and then yields no signature', async () => {
    const envelope = await send(creator, everyone);
    await approve(reviewer, envelope);
    const rejected = await first.api('rejectEnvelope', withReason(envelope));
    expect(rejected).toMatchObject({
      status: 'voided',
      voidCause: 'rejection',
      voidReason: 'Wrong annex',
    });
    expect(rejected.participants[0]).toMatchObject({
      status: 'rejected',
      rejectReason: 'Wrong annex',
    });
    expect(await feedOf(second, envelope)).toMatchObject([
      { type: 'rejected', reason: 'Wrong annex' },
    ]);
    expect((await office.mailAbout(envelope, second))[0].text).toMatch(
      /First rejected[^]*> Wrong annex/,
    );
    expect(await creator.outcome('downloadEvidence', envelope.documents[0])).toBe('409 not_ready');
  });

  it('is sealed by itself once an authority is back', async () => {
    const envelope = await send(creator, [asSignatory(first)]);
    const signing = await signingOf(first, envelope);
    let restore;
    await signWhile(signing, () => (restore = takeDown('timestamp')));
    await office.runDueJobs();
    expect(await creator.outcome('downloadSigned', envelope.documents[0])).toBe('409 not_ready');
    restore();
    await office.advance(MINUTE_MS);
    await expect
      .poll(() => creator.outcome('downloadSigned', envelope.documents[0]), { timeout: 60_000 })
      .toBe('200');
  });
});

/** Signs as the server does, with something happening between the authorities and the commit. */
async function signWhile({ id, body: request }, meanwhile) {
  const { services } = office;
  async function gather(envelope, participantId, ledger) {
    const evidence = await gatherSignatures(services, { envelope, participantId, request }, ledger);
    await meanwhile();
    return evidence;
  }
  const identity = await authenticate(services, `Bearer ${first.token}`);
  return recordSigning(
    { services, ...identity, params: { id }, request: { headers: {} } },
    { permission: 'sign', method: 'efirma', fingerprint: '', gather },
  );
}

describe('signing is refused, and changes nothing,', async () => {
  const envelope = await send(creator, [asSignatory(first)], { files: [PDF, ANNEX] });
  const good = await signingOf(first, envelope);
  const [contract, annex] = good.body.signatures;
  const altered = fields => ({ ...good, body: { ...good.body, ...fields } });

  async function expectUnchanged() {
    expect(await creator.api('getEnvelope', envelope)).toEqual(envelope);
    expect(await auditTrailOf(office, envelope)).toEqual(['sent']);
  }

  it.each([
    [{ taxId: OTHER_TAX_ID }, '422 tax_id_mismatch'],
    [{ kind: 'csd' }, '409 certificate_not_efirma'],
    [{ kind: 'expired' }, '409 certificate_expired'],
    [{ kind: 'revoked' }, '409 certificate_revoked'],
    [{ kind: 'unknown' }, '503 certificate_status_unavailable'],
  ])('with the certificate %j: %s', async (fields, outcome) => {
    const signing = await signingOf(first, envelope, await first.issueCredential(fields));
    expect(await first.outcome('signEnvelope', signing, STREAMED)).toBe(outcome);
    await expectUnchanged();
  });

  it('with a certificate that the authority did not sign', async () => {
    const forged = await first.issueCredential();
    forged.certificate[forged.certificate.length - 1] ^= 1;
    expect(await first.outcome('signEnvelope', await signingOf(first, envelope, forged))).toBe(
      '409 certificate_untrusted',
    );
    await expectUnchanged();
  });

  it.each([
    [
      'another hash',
      { signatures: [contract, { ...contract, documentId: annex.documentId }] },
      '409 hash_mismatch',
    ],
    ['a document left out', { signatures: [contract] }, '409 hash_mismatch'],
    ['a document twice', { signatures: [contract, contract] }, '409 hash_mismatch'],
    [
      'another document’s signature',
      { signatures: [contract, { ...annex, signature: contract.signature }] },
      '409 invalid_signature',
    ],
    [
      'a file that is no certificate',
      { certificate: PDF.toString('base64') },
      '400 invalid_request',
    ],
  ])('with %s', async (_, fields, outcome) => {
    expect(await first.outcome('signEnvelope', altered(fields))).toBe(outcome);
    await expectUnchanged();
  });

  it('with signatures replayed from another envelope', async () => {
    const twin = await send(creator, [asSignatory(first)], { files: [PDF, ANNEX] });
    const { statementSignature, signatures } = (await signingOf(first, twin)).body;
    expect(signatures[0].signature).toBe(contract.signature);
    expect(await first.outcome('signEnvelope', altered({ statementSignature }))).toBe(
      '409 invalid_signature',
    );
    await expectUnchanged();
  });

  it.each([
    ['ocsp', 'certificate_status_unavailable', []],
    ['timestamp', 'timestamp_unavailable', ['timestamping']],
    ['conservation', 'conservation_unavailable', ['timestamping', 'conserving']],
  ])('while %s is down', async (service, code, stages) => {
    takeDown(service);
    expect(await first.outcome('signEnvelope', good)).toBe(`503 ${code}`);
    const lines = await linesOf(await first.request('signEnvelope', good, STREAMED));
    expect(lines.map(line => line.stage ?? line.error.code)).toEqual([...stages, code]);
    await expectUnchanged();
  });

  it.each([
    ['before', 0],
    ['after', 2],
  ])('when stored bytes have changed %s the authorities are asked', async (_, intactReads) => {
    const { storage } = office.services;
    let reads = 0;
    const hash = async key => (reads++ < intactReads ? storage.hash(key) : '0'.repeat(64));
    const services = { ...office.services, storage: { ...storage, hash } };
    const submission = { envelope, participantId: envelope.participants[0].id, request: good.body };
    const gather = ledger => gatherSignatures(services, submission, ledger);
    await expect(services.purchases.claim(submission.participantId, gather)).rejects.toMatchObject({
      code: 'hash_mismatch',
    });
    expect(reads).toBe(intactReads + 2);
  });

  it('from a browser, where the operator has turned that off', async () => {
    expect(await office.nobody.api('getCapabilities')).toMatchObject({ browserSigning: false });
    expect(await first.outcome('signEnvelope', good, { origin: office.url })).toBe(
      '403 browser_signing_disabled',
    );
    await expectUnchanged();
  });
});

describe('while the authorities answer', () => {
  const correct =
    body =>
    ({ id, participants }) =>
      creator.api('updateParticipant', {
        id,
        participantId: participants.at(body.email ? 0 : 1).id,
        body,
      });

  it.each([
    ['a void', envelope => creator.api('voidEnvelope', withReason(envelope)), 'not_in_progress'],
    ['another signer’s new tax ID', correct({ expectedTaxId: OTHER_TAX_ID }), 'invalid_signature'],
    ['the signer’s new address', correct({ email: 'other@example.com' }), 'not_found'],
  ])('%s stops the signature', async (_, interfere, code) => {
    const envelope = await send(creator, [asSignatory(first), asSignatory(second)]);
    const signing = await signingOf(first, envelope);
    await expect(signWhile(signing, () => interfere(envelope))).rejects.toMatchObject({ code });
    expect((await creator.api('getEnvelope', envelope)).signatures).toEqual([]);
  });
});

it('answers a repeat of a call that succeeded without the authorities, and no other', async () => {
  const envelope = await send(creator, everyone);
  await approve(reviewer, envelope);
  const signed = await sign(first, envelope);
  takeDown('timestamp');
  expect((await sign(first, envelope)).signatures).toEqual(signed.signatures);
  expect((await approve(reviewer, envelope)).signatures).toEqual(signed.signatures);
  const another = await signingOf(first, envelope, await first.issueCredential());
  expect(await first.outcome('signEnvelope', another)).toBe('409 not_your_turn');
  expect(await auditTrailOf(office, envelope)).toEqual(['sent', 'approved', 'signed']);
});

it.each([
  ['blank', autographPng(600, 240, [0, 0, 0, 0])],
  ['not a PNG', PDF],
])('refuses an autograph that is %s', async (_, png) => {
  const { id } = await send(creator, everyone);
  expect(
    await reviewer.outcome('approveEnvelope', { id, body: { autograph: png.toString('base64') } }),
  ).toBe('400 invalid_request');
});
