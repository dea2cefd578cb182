import {
  approve,
  createDraft,
  reviewer,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { startTestSandbox } from '@test/support/sandbox';
import { audit } from '@server/operations/audit';
import { HOUR_MS } from '@server/platform/time';
import { afterAll, expect, it } from 'vitest';

const sandbox = await startTestSandbox();
afterAll(sandbox.close);

it('sweeps abandoned files and dead codes after a day, and nothing that is in use', async () => {
  const { storage, database, settings } = sandbox.server.services;
  const [signer, checker] = [await signIn(sandbox), await signIn(sandbox, 'fernando')];
  const signed = await sendEnvelope(signer, {
    participants: [reviewer(checker), signatory(signer)],
  });
  await approve(checker, signed);
  await whenSealed(signer, await sign(signer, signed));
  const copy = await signer.api('duplicateEnvelope', { id: signed.id });
  const [deleted, kept] = [await createDraft(signer), await createDraft(signer)];
  for (const { id } of [copy, deleted]) await signer.api('deleteEnvelope', { id });
  const neverRecorded = await storage.keep(Buffer.from('The server died before writing its row'));
  await signer.api('requestCode', { body: { email: 'unused@example.com' } });

  await sandbox.advance(25 * HOUR_MS);

  for (const key of [neverRecorded.key, deleted.documents[0]!.storageKey]) {
    await expect(storage.read(key)).rejects.toMatchObject({ code: 'storage_unavailable' });
  }
  for (const table of ['signInCodes', 'rateLimits'] as const) {
    expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  const found: Record<string, string[]> = {};
  for await (const { id, problems } of audit(settings)) found[id] = problems;
  expect(found).toEqual({ [signed.id]: [], [kept.id]: [] });
});
