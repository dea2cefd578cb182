import { reinstateCommand, suspendCommand } from '@server/commands/suspend';
import { DAY_MS } from '@server/platform/time';
import { sign, signatory, whenSealed } from '@test/support/envelopes';
import { folderForTest } from '@test/support/platform';
import { addReceiver } from '@test/support/receiver';
import { runCommand } from '@test/support/run-command';
import { waitFor } from '@test/support/wait-for';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { auditTrailOf, openOffice, send, signInAll, withReason } from './office';
import { clientOf } from '@test/support/client';

const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });
afterAll(() => office.close());

beforeEach(() => {
  vi.stubEnv('LACRE_DATA_DIR', office.dataDir);
  vi.stubEnv('LACRE_DATABASE_URL', office.services.settings.database.url);
  return vi.unstubAllEnvs;
});
const suspend = email => runCommand(suspendCommand(), email);
const reinstate = email => runCommand(reinstateCommand(), email);

it('ends an account’s sessions, API tokens, waiting calls and sign-in, and no other’s', async () => {
  const [rogue, signer] = await signInAll(office, 'Rogue', 'Signer');
  const envelope = await send(rogue, [signatory(signer)]);
  const { token } = await rogue.api('createApiToken', { body: { name: 'ERP' } });
  const program = clientOf(office, token);
  const { cursor } = await program.api('listEvents');
  const waiting = program.outcome('listEvents', { query: { since: cursor, wait: '25' } });

  const { out } = await suspend(` ${rogue.email.toUpperCase()}`);
  expect(out).toContain(`Suspended ${rogue.email}`);
  await signer.api('viewEnvelope', envelope);
  const attempts = () =>
    [rogue, program].map(by => by.outcome('voidEnvelope', withReason(envelope)));
  expect(await Promise.all([waiting, ...attempts()])).toEqual(Array(3).fill('401 unauthenticated'));
  const body = { email: rogue.email, code: await office.codeFor(rogue.email) };
  expect(await office.nobody.outcome('verifyCode', { body })).toBe('403 account_suspended');

  await reinstate(rogue.email);
  expect(await Promise.all(attempts())).toEqual(Array(2).fill('401 unauthenticated'));
  const back = await office.signIn('Rogue', { email: rogue.email });
  expect((await back.api('getEnvelope', envelope)).status).toBe('in_progress');
});

it('holds its mail and webhooks until it is reinstated, and still seals what others sign', async () => {
  const [rogue, first, second] = await signInAll(office, 'Rogue', 'First', 'Second');
  const chain = await send(rogue, [signatory(first), signatory(second)]);
  const single = await send(rogue, [signatory(first)]);
  const { types, close } = await addReceiver(rogue);
  onTestFinished(close);
  await suspend(rogue.email);

  await sign(first, chain);
  await whenSealed(first, await sign(first, single));
  expect(await office.mailAbout(single, first)).toHaveLength(2);
  expect([await office.mailAbout(chain, second), types]).toEqual([[], []]);

  await reinstate(rogue.email);
  expect(await office.mailAbout(chain, second)).toHaveLength(1);
  expect(types).toContain('envelope.sealed');
});

it('sends no automatic reminder for it meanwhile', async () => {
  const [rogue, signer] = await signInAll(office, 'Rogue', 'Signer');
  const envelope = await send(rogue, [signatory(signer)], { reminderEveryDays: 1 });
  await suspend(rogue.email);
  for (let day = 0; day < 3; day++) await office.advance(DAY_MS);
  expect(await auditTrailOf(office, envelope)).toEqual(['sent']);

  await reinstate(rogue.email);
  expect(await office.mailAbout(envelope, signer)).toHaveLength(2);
});

it('refuses a write that was let in before the suspension', async () => {
  const rogue = await office.signIn('Rogue');
  const envelope = await send(rogue, [signatory(rogue)]);
  const { token } = await rogue.api('createApiToken', { body: { name: 'ERP' } });
  const call = request(`${office.url}/envelopes/${envelope.id}/void`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });
  call.write('{"reason":');
  await waitFor('its use', async () => (await rogue.api('listApiTokens')).items[0].lastUsedAt);
  await suspend(rogue.email);
  const [reply] = await once(call.end('"Spite"}'), 'response');
  expect(reply.resume().statusCode).toBe(401);
});

it('says when there is no such account or database', async () => {
  await expect(suspend('nobody@example.com')).rejects.toThrow('No account has the address');
  await expect(suspend('nobody')).rejects.toThrow('must be an e-mail address');
  vi.stubEnv('LACRE_DATABASE_URL', '').stubEnv('LACRE_DATA_DIR', folderForTest());
  await expect(suspend('nobody@example.com')).rejects.toThrow('holds no database');
});
