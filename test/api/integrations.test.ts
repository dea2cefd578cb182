import { ERROR_STATUS } from '@core/errors';
import { EVENT_TYPES } from '@core/schemas/event';
import { deliverWebhook } from '@server/features/webhooks/deliver-webhook';
import { signatory as asSignatory, sign } from '@test/support/envelopes';
import { eventually, folderForTest } from '@test/support/platform';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { clientOf, formOf } from '@test/support/client';
import { openOffice, PDF, send, signInAll, withReason } from './office';

const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });
afterAll(() => office.close());

/** A receiver on loopback that answers with these statuses, and then with 204. */
async function addWebhook(owner, statuses = []) {
  const received = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    received.push({ ...JSON.parse(body), body, path: request.url, headers: request.headers });
    response.writeHead((await statuses.shift()) ?? 204, { location: '/elsewhere' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const webhook = await owner.api('createWebhook', {
    body: { url: `http://127.0.0.1:${server.address().port}/hook` },
  });
  onTestFinished(async () => {
    await owner.outcome('deleteWebhook', webhook);
    server.close();
  });
  return { ...webhook, received };
}

it('shows an API token once, notes its use, and revokes it', async () => {
  const owner = await office.signIn('Creator');
  const { token, ...listed } = await owner.api('createApiToken', { body: { name: 'ERP' } });
  expect(await owner.api('listApiTokens')).toEqual({ items: [listed] });

  const program = clientOf(office, token);
  expect((await program.api('getMe')).id).toBe(owner.id);
  await office.advance(2 * 60_000);
  const usedAfter = office.inMs(0);
  await program.api('getMe');
  expect((await owner.api('listApiTokens')).items[0].lastUsedAt >= usedAfter).toBe(true);
  await owner.api('revokeApiToken', listed);
  expect(await program.outcome('getMe')).toBe('401 unauthenticated');
});

describe('a webhook', () => {
  it('is tried again under the same id, and follows no redirect', async () => {
    const owner = await office.signIn('Creator');
    const { received } = await addWebhook(owner, [307]);
    await send(owner, [asSignatory(owner)]);
    await eventually(async () =>
      expect((await owner.api('listWebhooks')).items).toMatchObject([
        { lastAttemptDelivered: true },
      ]),
    );
    const same = {
      type: 'envelope.sent',
      path: '/hook',
      headers: { 'webhook-id': received[0].headers['webhook-id'] },
    };
    expect(received).toMatchObject([same, same]);
  });

  it('gives the cause of its last failure', async () => {
    const owner = await office.signIn('Creator');
    await addWebhook(owner, Array(50).fill(410));
    await send(owner, [asSignatory(owner)]);
    await office.runDueJobs();
    expect((await owner.api('listWebhooks')).items).toMatchObject([
      { lastAttemptDelivered: false, lastAttemptFailure: 'status', lastAttemptStatus: 410 },
    ]);
  });

  it('keeps a newer success over an older failure that ends after it', async () => {
    const owner = await office.signIn('Creator');
    let endFirst;
    const { id, received } = await addWebhook(owner, [new Promise(end => (endFirst = end))]);
    const deliver = () =>
      deliverWebhook.run(office.services, {
        webhookId: id,
        eventId: id,
        body: JSON.stringify({ data: { envelopeId: id } }),
      });
    const slow = deliver();
    await eventually(() => expect(received).toHaveLength(1));
    await office.advance(1000);
    await deliver();
    endFirst(500);
    await expect(slow).rejects.toThrow('500');
    expect((await owner.api('listWebhooks')).items).toMatchObject([{ lastAttemptDelivered: true }]);
  });

  it('does not show the password in its URL', async () => {
    const owner = await office.signIn('Creator');
    const url = office.url.replace('//', '//erp:hunter2@');
    const created = await owner.api('createWebhook', { body: { url } });
    const { items } = await owner.api('listWebhooks');
    expect([created.url, items[0].url]).toEqual(Array(2).fill(`${url.replace('hunter2', '***')}/`));
  });

  it('hears only of its owner’s envelopes, and nothing once deleted', async () => {
    const [owner, other] = await signInAll(office, 'Creator', 'Other');
    const webhook = await addWebhook(owner);
    await send(other, [asSignatory(owner)]);
    const own = await send(owner, [asSignatory(other)]);
    await office.runDueJobs();
    await owner.api('deleteWebhook', webhook);
    await owner.api('voidEnvelope', withReason(own));
    await office.runDueJobs();
    expect(webhook.received).toMatchObject([
      { data: { envelopeId: own.id, status: 'in_progress' } },
    ]);
  });

  it('by default is https and public, and one of at most ten', async () => {
    const strict = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'false' } });
    onTestFinished(() => strict.close());
    // This account sends no envelope, so none of these addresses is ever contacted.
    const owner = await strict.signIn('Creator');
    const add = url => owner.outcome('createWebhook', { body: { url } });
    for (const url of [
      'http://example.com/',
      'https://127.0.0.1/',
      'https://localhost/',
      'example',
    ]) {
      expect(await add(url)).toBe('400 invalid_request');
    }
    const outcomes = await Promise.all(
      Array.from({ length: 11 }, () => add('https://example.com/')),
    );
    expect(outcomes.filter(outcome => outcome !== '200')).toEqual(['409 too_many_webhooks']);
  });
});

describe('the API guide', () => {
  const guide = readFileSync('docs/api.md', 'utf8');

  it('has a walk-through that works as written', async () => {
    const [sending, checking, downloading] = [...guide.matchAll(/```sh\n([^]*?)```/g)].map(
      match => match[1],
    );
    const owner = await office.signIn('Creator');
    const signer = await office.signIn('Xochilt Casas Chavez', { email: 'xochilt@example.com' });
    const { token } = await owner.api('createApiToken', { body: { name: 'ERP' } });
    const { secret, received } = await addWebhook(owner);
    const cwd = folderForTest();
    const env = { PATH: process.env.PATH, LACRE: office.url, TOKEN: token, SECRET: secret };
    const run = script =>
      promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], { cwd, env });

    writeFileSync(join(cwd, 'contract.pdf'), PDF);
    await run(sending);
    await sign(signer, (await signer.api('listEnvelopes')).items[0]);
    await office.runDueJobs();

    const { body, headers } = received.find(({ type }) => type === 'envelope.sealed');
    for (const name of ['id', 'timestamp', 'signature'])
      env[`WEBHOOK_${name.toUpperCase()}`] = headers[`webhook-${name}`];
    writeFileSync(join(cwd, 'webhook.json'), `${body} `);
    await expect(run(checking)).rejects.toThrow();
    writeFileSync(join(cwd, 'webhook.json'), body);
    await run([sending.split('\n\n')[0], checking, downloading].join('\n'));

    for (const name of ['signed.pdf', 'evidence.zip']) {
      const form = formOf({}, readFileSync(join(cwd, name)));
      expect((await office.nobody.api('verifyFile', { form })).verdict).toBe('valid');
    }
  });

  it('names every error code and event type', () => {
    const names = [...Object.keys(ERROR_STATUS), ...EVENT_TYPES];
    expect(names.filter(name => !guide.includes(`\`${name}\``))).toEqual([]);
  });
});
