import { createAuthorities } from '@evidence/authorities/authorities';
import { emptyTrust } from '@evidence/trust/trust-store';
import { sealDocument } from '@server/features/sealing/seal-document';
import { refuse } from '@server/platform/database/dialect';
import { createPurchases } from '@server/platform/purchases/purchases';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@server/platform/time';
import { sweepPurchases } from '@server/store/sweep-purchases';
import { onCluster } from '@test/support/cluster-data';
import {
  reviewer as asReviewer,
  signatory as asSignatory,
  sign,
  whenSealed,
} from '@test/support/envelopes';
import { autographPng } from '@test/support/pdfs';
import { answering, unusedUrl } from '@test/support/pki';
import JSZip from 'jszip';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { ANNEX, openOffice, OTHER_TAX_ID, PDF, send, signInAll, signingOf } from './office';
import { formOf } from '@test/support/client';

const office = await openOffice({ env: { LACRE_LOG_LEVEL: 'silent' } });
afterAll(() => office.close());
const { database, purchases } = office.services;
const [creator, signer, last] = await signInAll(office, 'Creator', 'Signer', 'Last');

const NOTHING = { timestamp: 0, conservation: 0 };
const ONE_OF_EACH = { timestamp: 1, conservation: 1 };
/** A stamp and a record for each of two documents, and a stamp for the statement. */
const ONE_SIGNING = { timestamp: 3, conservation: 2 };

const atOnce = (times, work) => Promise.all(Array.from({ length: times }, (_, at) => work(at)));
const counts = async () => (await fetch(`${office.consoleUrl}/counts`)).json();

/** Returns what tells how many answers the authorities have given since. */
async function startCounting() {
  const before = await counts();
  return async () =>
    Object.fromEntries(
      Object.entries(await counts()).map(([service, count]) => [service, count - before[service]]),
    );
}

/** Someone has yet to sign after them, so that no seal is bought. */
const sendTo = (participant, fields = {}) =>
  send(creator, [participant, asSignatory(last)], { files: [PDF, ANNEX], ...fields });

const approvalOf = ({ id }, drawing = 0) => ({
  id,
  body: { autograph: autographPng(200 + drawing, 100).toString('base64') },
});

const asSimpleSigner = person => ({ ...asSignatory(person), method: 'autograph' });
const simpleSigningOf = (envelope, drawing?) => ({
  id: envelope.id,
  body: { ...approvalOf(envelope, drawing).body, consent: true },
});

function takeDown(service) {
  const mend = () => office.setFault(service, {});
  office.setFault(service, { down: true });
  onTestFinished(mend);
  return mend;
}

async function refuseWrites(refusal) {
  const onTable = onCluster ? `on ${refusal.table}` : '';
  const mend = () => sql.raw(`drop trigger if exists disk_full ${onTable}`).execute(database);
  await refuse(database, { name: 'disk_full', ...refusal });
  onTestFinished(mend);
  return mend;
}

const FAULTS = {
  'the time-stamp authority is down': () => takeDown('timestamp'),
  'the record provider is down': () => takeDown('conservation'),
  'no file can be stored': () =>
    refuseWrites({ table: 'jobs', on: 'insert', when: "new.kind = 'discard-file'" }),
  'the database cannot keep a purchase': () => refuseWrites({ table: 'purchases', on: 'insert' }),
  'the last commit fails': () => refuseWrites({ table: 'events', on: 'insert' }),
};

const keptFor = ({ id }) =>
  database.selectFrom('purchases').select('name').where('subjectId', '=', id).execute();

async function expectValidOnceSealed(envelope) {
  await whenSealed(creator, envelope);
  for (const document of envelope.documents) {
    const form = formOf({}, await creator.api('downloadEvidence', document));
    expect(await office.nobody.api('verifyFile', { form })).toMatchObject({ verdict: 'valid' });
  }
  for (const subject of [...envelope.participants, ...envelope.documents])
    expect(await keptFor(subject)).toEqual([]);
}

describe.each([
  ['no key', () => ({})],
  ['one key', ({ id }) => ({ 'idempotency-key': id })],
  ['ten keys', () => ({ 'idempotency-key': randomUUID() })],
])('ten calls at once with %s', (_, headersFor) => {
  it.each([
    ['signEnvelope', asSignatory, each => signingOf(signer, each), { ocsp: 1, ...ONE_SIGNING }],
    ['approveEnvelope', asReviewer, approvalOf, { ocsp: 0, ...ONE_OF_EACH }],
    ['signSimple', asSimpleSigner, simpleSigningOf, { ocsp: 0, ...ONE_OF_EACH }],
  ])('to %s pay once, and all succeed', async (call, role, inputFor, price) => {
    const envelope = await sendTo(role(signer));
    const input = await inputFor(envelope);
    const bought = await startCounting();
    const replies = await atOnce(10, () => signer.api(call, input, headersFor(envelope)));

    expect(await bought()).toEqual(price);
    expect(replies[0].signatures).toHaveLength(2);
    for (const reply of replies) expect(reply.signatures).toEqual(replies[0].signatures);
  });
});

describe('a caller who varies the request', () => {
  const withNewCertificate = async envelope =>
    signingOf(signer, envelope, await signer.issueCredential());

  it.each([
    ['signEnvelope', asSignatory, withNewCertificate, ONE_SIGNING],
    ['approveEnvelope', asReviewer, approvalOf, ONE_OF_EACH],
    ['signSimple', asSimpleSigner, simpleSigningOf, ONE_OF_EACH],
  ])('in ten calls at once to %s pays for one', async (call, role, inputFor, price) => {
    const envelope = await sendTo(role(signer));
    const inputs = await atOnce(10, at => inputFor(envelope, at));
    const bought = await startCounting();
    const outcomes = await atOnce(10, at => signer.outcome(call, inputs[at]));
    expect(outcomes.sort()).toEqual(['200', ...Array(9).fill('409 not_your_turn')]);
    expect(await bought()).toMatchObject(price);
  });

  it.each([
    ['the time-stamp authority is down', NOTHING],
    ['the record provider is down', { timestamp: 1, conservation: 0 }],
    ['no file can be stored', NOTHING],
  ])('by drawing anew while %s wastes %j, and then approves', async (fault, waste) => {
    const envelope = await sendTo(asReviewer(signer));
    const [bought, mend] = [await startCounting(), await FAULTS[fault]()];
    const outcomes = await atOnce(10, at =>
      signer.outcome('approveEnvelope', approvalOf(envelope, at)),
    );
    for (const outcome of outcomes) expect(outcome).toMatch(/^50/);
    expect(await bought()).toMatchObject(waste);
    await mend();
    await signer.api('approveEnvelope', approvalOf(envelope, 10));
    await expectValidOnceSealed(await sign(last, envelope));
  });

  it.each([
    ['at once what is stamped', 0, 0, 9],
    ['anything an hour later', HOUR_MS, -1, 12],
  ])('gets the stamps of three signings, and can finish %s', async (_, wait, index, stamps) => {
    const envelope = await sendTo(asSignatory(signer));
    const inputs = await atOnce(10, () => withNewCertificate(envelope));
    const [bought, mend] = [await startCounting(), takeDown('conservation')];
    const outcomes = [];
    for (const input of inputs) outcomes.push(await signer.outcome('signEnvelope', input));
    // The certificates share a key, so each after the first needs only its statement stamped.
    expect(outcomes).toEqual([
      ...Array(7).fill('503 conservation_unavailable'),
      ...Array(3).fill('429 rate_limited'),
    ]);

    mend();
    await office.advance(wait);
    await signer.api('signEnvelope', inputs.at(index));
    expect(await bought()).toMatchObject({ timestamp: stamps, conservation: 2 });
    await expectValidOnceSealed(await sign(last, envelope));
  });
});

describe('a signature that fails midway', () => {
  async function failToSign(fault, fields?) {
    const envelope = await sendTo(asSignatory(signer), fields);
    const [bought, mend] = [await startCounting(), await FAULTS[fault]()];
    const signing = await signingOf(signer, envelope);
    for (const outcome of await atOnce(3, () => signer.outcome('signEnvelope', signing)))
      expect(outcome).toMatch(/^50/);
    await mend();
    return { envelope, bought };
  }

  it.each([
    ['the time-stamp authority is down', 0],
    ['the record provider is down', 0],
    ['the record provider is down', 180],
    ['the last commit fails', 180],
  ])('because %s pays once when tried %i minutes later', async (fault, minutes) => {
    const { envelope, bought } = await failToSign(fault);
    await office.advance(minutes * MINUTE_MS);
    await sign(signer, envelope);
    expect(await bought()).toEqual({ ocsp: 4, ...ONE_SIGNING });
    await expectValidOnceSealed(await sign(last, envelope));
  });

  it('keeps a record apart for each of two documents with the same bytes', async () => {
    const { envelope, bought } = await failToSign('the last commit fails', { files: [PDF, PDF] });
    const { signatures } = await sign(signer, envelope);
    expect(new Set(signatures.map(each => each.conservationRecordId)).size).toBe(2);
    expect(await bought()).toMatchObject(ONE_SIGNING);
  });

  it.each([
    [5, 1],
    [20, 3],
  ])('and is corrected %i minutes later needs %i new stamps to verify', async (minutes, stamps) => {
    const { envelope, bought } = await failToSign('the record provider is down');
    await office.advance(minutes * MINUTE_MS);
    await creator.api('updateParticipant', {
      id: envelope.id,
      participantId: envelope.participants[1].id,
      body: { expectedTaxId: OTHER_TAX_ID },
    });
    const corrected = await sign(signer, await signer.api('getEnvelope', envelope));
    expect(await bought()).toMatchObject({ timestamp: 3 + stamps, conservation: 2 });
    const credential = await last.issueCredential({ taxId: OTHER_TAX_ID });
    await expectValidOnceSealed(await sign(last, corrected, credential));
  });

  it('cannot be finished past the deadline, though its stamps came before', async () => {
    const deadlineAt = office.inMs(2 * HOUR_MS);
    const { envelope, bought } = await failToSign('the record provider is down', { deadlineAt });
    await office.advance(3 * HOUR_MS);
    await expect(sign(signer, envelope)).rejects.toMatchObject({ code: 'not_in_progress' });
    expect(await bought()).toMatchObject({ timestamp: 3, conservation: 0 });
  });

  it('is forgotten after a day, and then stamped anew', async () => {
    const { envelope } = await failToSign('the record provider is down');
    expect(await keptFor(envelope.participants[0])).toHaveLength(4);
    await office.advance(DAY_MS + MINUTE_MS);
    await sweepPurchases.run(office.services, null);
    const bought = await startCounting();
    await sign(signer, envelope);
    expect(await bought()).toMatchObject(ONE_SIGNING);
  });
});

it.runIf(onCluster)('a claim that a dead server left runs out', async () => {
  const envelope = await sendTo(asSignatory(signer));
  const leasedUntil = new Date(Date.now() + 500).toISOString();
  const claim = { subjectId: envelope.participants[0].id, leaseId: 'dead', leasedUntil };
  await database.insertInto('claims').values(claim).execute();
  expect((await sign(signer, envelope)).signatures).toHaveLength(2);
  expect(await database.selectFrom('claims').selectAll().execute()).toEqual([]);
});

describe('an authority that fails for a day, asked every ten minutes,', () => {
  const status = code => (_, response) => void response.writeHead(code).end();

  it.each([
    ['answers too late', () => null, 15],
    ['answers with no stamp', () => 'Gracias', 15],
    ['hangs up', (_, response) => void response.destroy(), 15],
    ['is behind a gateway that gives up', status(504), 15],
    ['turns every order away', status(503), 144],
    ['cannot be reached', null, 144],
  ])('and %s', async (_, answer, expectedOrders) => {
    const url = answer ? await answering(answer) : await unusedUrl();
    let now = Date.now();
    const clock = () => new Date(now);
    const settings = { timestamp: { url }, timeoutMs: answer?.length === 0 ? 20 : 30_000 };
    const authorities = createAuthorities(settings, emptyTrust(), clock);
    const { claim } = createPurchases(database, clock, office.services.log);
    const subject = randomUUID();
    let orders = 0;
    for (let attempt = 0; attempt < 144; attempt++, now += 10 * MINUTE_MS) {
      const order = ledger => {
        orders++;
        return ledger.keep('stamp', authorities.timestamp(Buffer.alloc(32)), each => each.response);
      };
      await expect(claim(subject, order)).rejects.toThrow();
    }
    expect(orders).toBe(expectedOrders);
  });
});

describe('a seal', () => {
  /** Completes an envelope, and does something before its sealing can start. */
  async function complete(beforeSealing) {
    const envelope = await send(creator, [asSignatory(signer)]);
    return purchases.claim(envelope.documents[0].id, async () => {
      await sign(signer, envelope);
      return { envelope, bought: await startCounting(), mend: await beforeSealing() };
    });
  }

  it('is bought once by attempts that overlap', async () => {
    const { envelope, bought } = await complete(() => null);
    const job = { envelopeId: envelope.id, documentId: envelope.documents[0].id };
    await atOnce(3, () => sealDocument.run(office.services, job));
    await office.runDueJobs();
    expect(await bought()).toMatchObject(ONE_OF_EACH);
  });

  it.each(Object.keys(FAULTS))('is held up for days while %s, and paid for once', async fault => {
    const { envelope, bought, mend } = await complete(FAULTS[fault]);
    const isHeldUp = async () => (await creator.api('getEnvelope', envelope)).sealingHeldUp;
    for (const wait of [0, MINUTE_MS, MINUTE_MS, MINUTE_MS, 2 * DAY_MS]) await office.advance(wait);
    await sweepPurchases.run(office.services, null);
    expect(await isHeldUp()).toBe(true);

    await mend();
    await office.advance(MINUTE_MS);
    await expectValidOnceSealed(envelope);
    expect(await isHeldUp()).toBe(false);
    // What one server holds in memory, the other cannot know of.
    const servers = onCluster && fault === 'the database cannot keep a purchase' ? [1, 2] : [1];
    expect(await bought()).toMatchObject({ timestamp: expect.toBeOneOf(servers), conservation: 1 });

    const zip = await JSZip.loadAsync(await creator.api('downloadEvidence', envelope.documents[0]));
    const { verificationUrl } = JSON.parse(await zip.file('manifest.json').async('text'));
    const token = verificationUrl.split('/').at(-1);
    expect(await office.nobody.outcome('getSealedRecord', { token })).toBe('200');
  });
});
