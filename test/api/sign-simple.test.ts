import { CONSENT } from '@core/format-2/consent';
import { auditEnvelope } from '@server/operations/audit-envelope';
import { MINUTE_MS } from '@server/platform/time';
import { loadEnvelope } from '@server/store/envelopes/stored-envelope';
import { approve, reviewer, sign, signatory, whenSealed } from '@test/support/envelopes';
import { autographPng } from '@test/support/pdfs';
import JSZip from 'jszip';
import { afterAll, expect, it } from 'vitest';
import { ANNEX, openOffice, PDF, send, signInAll, signingOf } from './office';
import { formOf, clientOf } from '@test/support/client';

const office = await openOffice();
afterAll(() => office.close());
const [creator, holder] = await signInAll(office, 'Creator', 'Holder');

const COMPANY = 'EKU9003173C9';
const body = { autograph: autographPng().toString('base64'), consent: true };
const byAutograph = person => ({ ...signatory(person, 'witness'), method: 'autograph' });
const forCompany = {
  ...signatory(holder, 'legal_representative'),
  representedTaxId: COMPANY,
  representedName: 'Kemper',
};
const companyCredential = taxId =>
  holder.issueCredential({ taxId, representativeTaxId: holder.taxId });

it('takes an approval, a simple signature and a company’s to files that verify and pass the audit', async () => {
  const worker = await office.signIn('Worker');
  const people = [reviewer(creator), byAutograph(worker), forCompany];
  const envelope = await send(creator, people, { files: [PDF, ANNEX] });
  await approve(creator, envelope);
  await worker.api('signSimple', { id: envelope.id, body });
  await whenSealed(creator, await sign(holder, envelope, await companyCredential(COMPANY)));

  for (const document of envelope.documents) {
    const evidence = await creator.api('downloadEvidence', document);
    expect(await office.nobody.api('verifyFile', { form: formOf({}, evidence) })).toMatchObject({
      verdict: 'valid',
      signers: [{ taxId: COMPANY, invitedName: 'Holder', representedName: 'Kemper' }],
      simpleSigners: [{ email: worker.email, character: 'witness', result: 'passed' }],
      approvals: [{ email: creator.email }],
    });
    const [statement] = (await JSZip.loadAsync(evidence)).file(/^simple-signatures.*txt$/);
    expect(await statement.async('text')).toContain(CONSENT.es);
  }
  const tools = { ...office.services, trust: await office.services.seals.trust() };
  const stored = await loadEnvelope(tools.database, envelope.id);
  expect(await auditEnvelope(tools, stored)).toEqual([]);
  stored.participants.find(({ method }) => method === 'autograph').email = 'otra@example.com';
  expect((await auditEnvelope(tools, stored)).join()).toContain('simple_signature failed');
});

it('refuses a simple signature for a company that was corrected since it was shown', async () => {
  const { id, participants } = await send(creator, [{ ...forCompany, method: 'autograph' }]);
  const correction = { representedTaxId: 'IIA040805DZ4' };
  await creator.api('updateParticipant', {
    id,
    participantId: participants[0].id,
    body: correction,
  });
  const signFor = representedTaxId =>
    holder.outcome('signSimple', {
      id,
      body: { ...body, signingAs: { expectedTaxId: holder.taxId, representedTaxId } },
    });
  expect(await signFor(COMPANY)).toBe('409 invalid_signature');
  expect(await signFor(correction.representedTaxId)).toBe('200');
});

it('refuses another company’s e.firma, and takes the person’s own', async () => {
  const envelope = await send(creator, [forCompany]);
  const signing = await signingOf(holder, envelope, await companyCredential('IIA040805DZ4'));
  expect(await holder.outcome('signEnvelope', signing)).toBe('422 tax_id_mismatch');
  expect((await sign(holder, envelope)).status).toBe('completed');
});

it('lets nobody sign but in the way that the sender chose, or without consent', async () => {
  const worker = await office.signIn('Worker');
  const envelope = await send(creator, [byAutograph(worker), signatory(holder)], {
    ordering: 'parallel',
  });
  const { id } = envelope;
  expect(await worker.outcome('signEnvelope', await signingOf(worker, envelope))).toBe(
    '403 forbidden',
  );
  expect(await holder.outcome('signSimple', { id, body })).toBe('403 forbidden');
  for (const consent of [false, undefined]) {
    expect(await worker.outcome('signSimple', { id, body: { ...body, consent } })).toBe(
      '400 invalid_request',
    );
  }
  expect((await creator.api('getEnvelope', { id })).signatures).toEqual([]);
});

it('wants a code of the last 15 minutes, but answers the repeat of a signature at any time', async () => {
  const worker = await office.signIn('Worker');
  const first = { id: (await send(creator, [byAutograph(worker)])).id, body };
  const second = { id: (await send(creator, [byAutograph(worker)])).id, body };
  await office.advance(14 * MINUTE_MS);
  expect(await worker.outcome('signSimple', first)).toBe('200');
  await office.advance(MINUTE_MS + 1000);
  expect(await worker.outcome('signSimple', first)).toBe('200');
  expect(await worker.outcome('signSimple', second)).toBe('403 fresh_code_required');

  const answer = { email: worker.email, code: await office.codeFor(worker.email) };
  const { token } = await office.nobody.api('verifyCode', { body: answer });
  expect(await clientOf(office, token).outcome('signSimple', second)).toBe('200');
});
