import { MAX_DOCUMENTS, MAX_PACKAGE_BYTES, MAX_PDF_BYTES } from '@core/limits';
import { sendEnvelopeMail } from '@server/features/mail/send-envelope-mail';
import { onCluster } from '@test/support/cluster-data';
import { approve, observer, reviewer, signatory } from '@test/support/envelopes';
import { intercept } from '@test/support/intercept';
import { FILE_PART, openUpload } from '@test/support/open-upload';
import { eventually } from '@test/support/platform';
import { addReceiver } from '@test/support/receiver';
import { Readable } from 'node:stream';
import { PNG } from 'pngjs';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { draft, openOffice, PDF, send, signInAll, uploadOf } from './office';
import { formOf } from '@test/support/client';

const office = await openOffice({
  env: {
    LACRE_TRUSTED_PROXIES: '127.0.0.1',
    LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true',
    LACRE_PDF_WORKERS: '1',
    LACRE_LOG_LEVEL: 'silent',
  },
});
afterAll(() => office.close());

const SERVERS = onCluster ? 2 : 1;
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

it('inspects another account’s PDF right after the one in hand', async () => {
  const { storage, pdfWork } = office.services;
  let order = '';
  await storage.receive(Readable.from([PDF]), file =>
    Promise.all([...'aaaab'].map(id => pdfWork.inspect(file, id).then(() => (order += id)))),
  );
  expect(order).toBe('abaaa');
});

it('decodes no autograph in the server’s own process', async () => {
  const [creator, checker] = await signInAll(office, 'Creator', 'Checker');
  const envelope = await send(creator, [reviewer(checker), signatory(creator)]);
  const decode = vi.spyOn(PNG.sync, 'read');
  expect((await approve(checker, envelope)).participants[0].status).toBe('done');
  expect(decode).not.toHaveBeenCalled();
});

it.runIf(onCluster)('answers others while one account’s writes wait for a row', async () => {
  const [eager, bystander] = await signInAll(office, 'Eager', 'Bystander');
  const { id } = await draft(eager);
  const { writes } = await office.services.database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('envelopes')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    const writes = many(60, () => eager.outcome('updateEnvelope', { id, body: { title: 'New' } }));
    for (let round = 0; round < 3; round++) await draft(bystander);
    return { writes };
  });
  expect(new Set(await Promise.all(writes))).toEqual(new Set(['200']));
});

describe('mail', () => {
  it('sends another account’s invitation and a sign-in code ahead of a long queue', async () => {
    const [bulk, bystander] = await signInAll(office, 'Bulk', 'Bystander');
    const crowd = many(99, index => observer({ email: `${index}@crowd.example`, name: 'Crowd' }));
    const guest = { ...bystander, email: 'guest@example.com' };
    const long = await draft(bulk, [signatory(bulk), ...crowd]);
    const short = await draft(bystander, [signatory(guest)]);

    const held = [];
    let isHolding = true;
    intercept(office, 'mailer', 'send', async (proceed, { to }) => {
      if (isHolding && to.endsWith('@crowd.example')) await new Promise(go => held.push(go));
      return proceed();
    });
    onTestFinished(async () => {
      isHolding = false;
      for (const go of held) go();
      await office.runDueJobs();
    });

    await bulk.api('sendEnvelope', long);
    await eventually(() => expect(held).toHaveLength(sendEnvelopeMail.concurrency * SERVERS));
    await bystander.api('sendEnvelope', short);
    expect(await office.codeFor('late@example.com')).toMatch(/^\d+$/);

    held[0]();
    await eventually(() => expect(held).toHaveLength(sendEnvelopeMail.concurrency * SERVERS + 1));
    expect(office.mailbox.mailTo(guest.email)).toHaveLength(1);
  });

  it('takes a relay that refuses this server for an outage, and keeps trying', async () => {
    const creator = await office.signIn('Creator');
    const body = { email: 'ana@no-relay.test' };
    expect(await office.nobody.outcome('requestCode', { body })).toBe('503 mail_unavailable');

    const envelope = await draft(creator, [signatory({ ...creator, ...body })]);
    await creator.api('sendEnvelope', envelope);
    for (const ms of [0, 60_000]) await office.advance(ms);
    const jobs = office.services.database.selectFrom('jobs').select(['attempts', 'lastError']);
    const [queued] = await jobs.where('payload', 'like', '%no-relay%').execute();
    expect(queued.attempts).toBeGreaterThan(1);
    expect(queued.lastError).toContain('554 5.7.1 Relay access denied');
  });
});

it('delivers other accounts’ webhooks while one account’s hang', async () => {
  const [stuck, bystander] = await signInAll(office, 'Stuck', 'Bystander');
  const hanging = await addReceiver(stuck, { hangs: true });
  const working = await addReceiver(bystander);
  onTestFinished(async () => {
    await stuck.api('deleteWebhook', hanging);
    for (const receiver of [hanging, working]) receiver.close();
  });
  const waiting = await draft(bystander, [signatory(bystander)]);
  const [{ id }] = (await send(stuck, [signatory(stuck)])).documents;
  const comment = () => stuck.api('postComment', { id, body: { page: 1, body: '?' } });
  // Only a few more than its share: all this must be over before the first delivery times out.
  await Promise.all(many(16 * SERVERS + 4, comment));
  await eventually(() => expect(hanging.types.length).toBeGreaterThanOrEqual(16 * SERVERS));

  await Promise.all([working.nextDelivery(), bystander.api('sendEnvelope', waiting)]);
  expect(hanging.types).toHaveLength(16 * SERVERS);
});

describe('uploads in flight', () => {
  const from = ip => ({ 'x-forwarded-for': ip, 'x-forwarded-proto': 'https' });
  const verifyFrom = ip => office.nobody.outcome('verifyFile', { form: formOf({}, PDF) }, from(ip));

  function holdOpen(count, path, ...request) {
    const uploads = many(count, () => openUpload(office.url + path, ...request));
    const hangUp = () => uploads.forEach(upload => upload.hangUp());
    onTestFinished(hangUp);
    return {
      hangUp,
      calls: uploads.map(({ call }) => call),
      sent: Promise.all(uploads.map(({ sent }) => sent)),
      answers: () => uploads.flatMap(({ status }) => status ?? []),
    };
  }

  const startOf = ({ id }) =>
    `--x\r\ncontent-disposition: form-data; name="envelopeId"\r\n\r\n${id}\r\n${FILE_PART}`;

  async function uploader() {
    const person = await office.signIn('Uploader');
    const envelope = await draft(person, [], { files: [] });
    const headers = { authorization: `Bearer ${person.token}` };
    return {
      holdOpen: (count, { start = startOf(envelope), length = MAX_PDF_BYTES } = {}) =>
        holdOpen(count, '/documents', length, headers, start),
      upload: () => person.outcome('uploadDocument', uploadOf(envelope)),
    };
  }

  it('refuses a network’s files past its share before they are sent, and nobody else’s', async () => {
    const size = Math.floor(MAX_PACKAGE_BYTES / 7);
    const { answers } = holdOpen(60, '/verifications', size, from('2001:db8:1:1::1'));
    await eventually(() => expect(answers()).toEqual(Array(60 - 7 * SERVERS).fill(429)));
    expect(await verifyFrom('2001:db8:1:2::1')).toBe('429 rate_limited');
    expect(await verifyFrom('2001:db8:2::1')).toBe('200');
  });

  it('lets an account send a whole envelope at once, and no more', async () => {
    const [eager, bystander] = [await uploader(), await uploader()];
    const { answers } = eager.holdOpen(50);
    await eventually(() =>
      expect(answers()).toEqual(Array(50 - MAX_DOCUMENTS * SERVERS).fill(429)),
    );
    expect(await bystander.upload()).toBe('200');
  });

  it('holds no room for an account that has no draft to add to', async () => {
    const [owner, stranger] = await signInAll(office, 'Owner', 'Stranger');
    const start = startOf(await draft(owner, [], { files: [] }));
    const usedKey = { 'idempotency-key': 'used' };
    await stranger.api('updateMe', { body: { fullName: 'Stranger' } }, usedKey);
    const headers = { authorization: `Bearer ${stranger.token}`, ...usedKey };
    const holdRoom = vi.fn(proceed => proceed());
    intercept(office, 'storage', 'holdRoom', holdRoom);

    await holdOpen(SERVERS, '/documents', MAX_PDF_BYTES, headers, '-').sent;
    const { answers } = holdOpen(SERVERS, '/documents', MAX_PDF_BYTES, headers, start);
    await eventually(() => expect(answers()).toEqual(Array(SERVERS).fill(404)));
    expect(holdRoom).not.toHaveBeenCalled();
  });

  it('takes a whole envelope at once from each of several programs that declare no length', async () => {
    const programs = await Promise.all(many(3, uploader));
    const batches = programs.map(program => program.holdOpen(MAX_DOCUMENTS, { length: null }));
    await Promise.all(batches.map(({ sent }) => sent));
    expect(await (await uploader()).upload()).toBe('200');

    const rest = Buffer.concat([PDF.subarray('%PDF'.length), Buffer.from('\r\n--x--\r\n')]);
    for (const { calls, answers } of batches) {
      for (const call of calls) call.end(rest);
      await eventually(() => expect(answers()).toHaveLength(MAX_DOCUMENTS));
      expect(answers()).toEqual(Array(MAX_DOCUMENTS).fill(200));
    }
  });

  it.skipIf(onCluster)('stops a body without a length when it passes its share', async () => {
    const network = from('198.51.100.7');
    const large = holdOpen(2, '/verifications', MAX_PACKAGE_BYTES - 2 ** 20, network);
    await eventually(() => expect(large.answers()).toEqual([429]));
    const { calls, answers } = holdOpen(2, '/verifications', null, network);
    calls[0].end('\r\n--x--\r\n');
    await eventually(() => expect(answers()).toEqual([200]));
    calls[1].write(Buffer.alloc(2 ** 21));
    await eventually(() => expect(answers()).toEqual([200, 429]));
  });

  it.each([
    ['before its first part', '-'],
    ['inside its file', undefined],
  ])('frees the room of an upload that breaks off %s', async (_, start) => {
    const unlucky = await uploader();
    for (let round = 0; round < 3; round++) {
      const { sent, hangUp } = unlucky.holdOpen(MAX_DOCUMENTS, { start });
      await sent;
      if (round > 0) await office.nobody.api('checkHealth');
      hangUp();
    }
    await eventually(async () => {
      const { sent, answers, hangUp } = unlucky.holdOpen(MAX_DOCUMENTS * SERVERS);
      await sent;
      await unlucky.upload().finally(hangUp);
      expect(answers()).toEqual([]);
    });
  });
});
