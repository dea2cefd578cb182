import { CALLS } from '@core/api/calls';
import { DAY_MS } from '@server/platform/time';
import { observer as asObserver, signatory as asSignatory } from '@test/support/envelopes';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { ANNEX, draft, openOffice, PDF, signInAll, uploadOf } from './office';
import { formOf } from '@test/support/client';

const office = await openOffice();
afterAll(() => office.close());
const [creator, other] = await signInAll(office, 'Creator', 'Other');

const newKey = () => ({ 'idempotency-key': randomUUID() });
const titled = title => ({ body: { title, ordering: 'parallel' } });

describe('an idempotency key', () => {
  it('is refused with another request', async () => {
    const key = newKey();
    const envelope = await creator.api('createEnvelope', titled('Sale'), key);
    expect([
      await creator.outcome('createEnvelope', titled('Lease'), key),
      await creator.outcome('deleteEnvelope', envelope, key),
    ]).toEqual(Array(2).fill('409 idempotency_conflict'));
  });

  it('tells a revised file from one of the same name and size', async () => {
    const [envelope, key] = [await draft(creator, [], { files: [] }), newKey()];
    const revised = Buffer.concat([PDF, Buffer.from('%b')]);
    const original = Buffer.concat([PDF, Buffer.from('%a')]);
    await creator.api('uploadDocument', uploadOf(envelope, original), key);
    expect(await creator.outcome('uploadDocument', uploadOf(envelope, revised), key)).toBe(
      '409 idempotency_conflict',
    );
  });

  it('belongs to one account, and lasts a day', async () => {
    const key = newKey();
    const idFor = async person => (await person.api('createEnvelope', titled('Sale'), key)).id;
    const id = await idFor(creator);
    expect(await idFor(other)).not.toBe(id);
    await office.advance(DAY_MS - 60_000);
    expect(await idFor(creator)).toBe(id);
    await office.advance(60_000);
    expect(await idFor(creator)).not.toBe(id);
  });

  it('remembers no refusal', async () => {
    const [envelope, key] = [await draft(creator), newKey()];
    expect(await creator.outcome('sendEnvelope', envelope, key)).toBe('409 no_signatory');
    await creator.api('addParticipant', { ...envelope, body: asSignatory(other) });
    expect(await creator.outcome('sendEnvelope', envelope, key)).toBe('200');
  });

  it('stores no secret in clear, and shows it to no other session', async () => {
    const [input, key] = [{ body: { name: 'ERP' } }, newKey()];
    const { token } = await creator.api('createApiToken', input, key);
    const rows = await office.services.database
      .selectFrom('idempotentReplies')
      .selectAll()
      .execute();
    const kept = rows.flatMap(Object.values).join();
    expect(kept).not.toContain(token);
    expect(kept).not.toContain(key['idempotency-key']);

    const elsewhere = await office.signIn('Creator', { email: creator.email });
    expect(await elsewhere.outcome('createApiToken', input, key)).toBe('409 idempotency_conflict');
  });
});

it('sends a draft only at the revision that its sender saw', async () => {
  const seen = await draft(creator, [asSignatory(other), asObserver(creator)], {
    files: [PDF, ANNEX],
  });
  const sendAt = ({ id, revision }) => creator.outcome('sendEnvelope', { id, body: { revision } });
  await creator.api('deleteDocument', seen.documents[1]);
  expect(await sendAt(seen)).toBe('409 draft_changed');

  const current = await creator.api('getEnvelope', seen);
  expect(current.status).toBe('draft');
  expect(await sendAt(current)).toBe('200');
});

it('puts a late upload at the position that it asks for', async () => {
  const envelope = await draft(creator, [], { files: [PDF, PDF] });
  const uploadAt = (position, name) =>
    creator.api('uploadDocument', {
      form: formOf({ envelopeId: envelope.id, position }, ANNEX, name),
    });
  await uploadAt('1', 'between.pdf');
  await uploadAt('15', 'last.pdf');
  const { documents } = await creator.api('getEnvelope', envelope);
  expect(documents.map(({ position, fileName }) => `${position} ${fileName}`)).toEqual([
    '0 contract.pdf',
    '1 between.pdf',
    '2 contract.pdf',
    '3 last.pdf',
  ]);
});

describe('a field that a call does not have is refused by name', async () => {
  const { id } = await draft(creator);
  const params = { id, participantId: id, memberId: id, documentId: id, row: 2, token: 'abc' };

  async function expectRefused(name, input) {
    const response = await creator.request(name, { ...params, ...input });
    expect([response.status, (await response.json()).error]).toMatchObject([
      400,
      { code: 'invalid_request', field: 'dedline' },
    ]);
  }

  it.each(Object.entries(CALLS))('%s', async (name, { route, multipart }) => {
    await expectRefused(name, { query: { dedline: 'x' } });
    if (multipart) await expectRefused(name, { form: formOf({ dedline: 'x' }, PDF) });
    else if (!route.startsWith('GET')) await expectRefused(name, { body: { dedline: 'x' } });
  });
});
