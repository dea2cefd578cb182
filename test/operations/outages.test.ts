import type { Fault } from '@dev/authorities/serve-routes';
import { verifyFile } from '@evidence/verify/verify-file';
import {
  createDraft,
  download,
  sendEnvelope,
  sign,
  signatory,
  upload,
  whenSealed,
} from '@test/support/envelopes';
import { clientOf } from '@test/support/client';
import { signIn } from '@test/support/people';
import { eventually } from '@test/support/platform';
import { startTestSandbox } from '@test/support/sandbox';
import { waitFor } from '@test/support/wait-for';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startFaultyBucket } from './support/faulty-bucket';

const bucket = await startFaultyBucket();
// The slow cases wait out the ordinary time limit: a busy machine's healthy calls miss a short one.
const env = { ...bucket.env, LACRE_LOG_LEVEL: 'silent' };
const sandbox = await startTestSandbox({ env });
const { database, sealer, seals } = sandbox.server.services;
const signer = await signIn(sandbox);
afterAll(() => sandbox.close().then(bucket.close));

/** Once its invitation has gone out, which changes it. */
async function newEnvelope() {
  const { id } = await sendEnvelope(signer, { participants: [signatory(signer)] });
  await sandbox.server.runDueJobs();
  return signer.api('getEnvelope', { id });
}

/** Returns what mends it. */
function breakDown(service: Parameters<typeof sandbox.setFault>[0] | 'storage', fault: Fault) {
  const set = (next: Fault) =>
    service === 'storage' ? bucket.setFault(next) : sandbox.setFault(service, next);
  set(fault);
  onTestFinished(() => set({}));
  return () => set({});
}

function whenFailed(kind: string, envelopeId: string) {
  const failed = database
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('payload', 'like', `%${envelopeId}%`)
    .where('lastError', 'is not', null);
  return waitFor(`a failed ${kind}`, () => failed.executeTakeFirst());
}

describe.each([
  ['down', { down: true }],
  ['slow', { delayMs: 600_000 }],
  ['nonsense', { nonsense: true }],
])('with a service %s', (name, fault) => {
  it.each([
    ['ocsp', 'certificate_status_unavailable'],
    ['timestamp', 'timestamp_unavailable'],
    ['conservation', 'conservation_unavailable'],
    ['storage', 'storage_unavailable'],
  ] as const)('%s: signing says %s, writes nothing, and works later', async (service, code) => {
    const envelope = await newEnvelope();
    const mend = breakDown(service, fault);
    await expect(sign(signer, envelope)).rejects.toMatchObject({ code });
    expect(await signer.api('getEnvelope', { id: envelope.id })).toEqual(envelope);
    mend();
    expect((await whenSealed(signer, await sign(signer, envelope))).signatures).toHaveLength(1);
  });

  it.each(['timestamp', 'conservation', 'storage'] as const)(
    '%s: sealing resumes by itself',
    async service => {
      const envelope = await newEnvelope();
      let mend!: () => void;
      const { seal } = sealer;
      const spy = vi.spyOn(sealer, 'seal').mockImplementation((...task) => {
        spy.mockRestore();
        mend = breakDown(service, fault);
        return seal(...task);
      });
      const documentId = (await sign(signer, envelope)).documents[0]!.id;
      await whenFailed('seal-document', envelope.id);
      await expect(download(signer, documentId, 'signed')).rejects.toMatchObject({
        code: 'not_ready',
      });
      mend();
      await whenSealed(signer, envelope);
      const { report } = await verifyFile(
        await download(signer, documentId, 'signed'),
        await seals.trust(),
      );
      expect(report.verdict).toBe('valid');
    },
  );

  it('storage: uploads and downloads say so, and the draft is as it was', async () => {
    const draft = await createDraft(signer);
    const unavailable = { code: 'storage_unavailable' };
    const mend = breakDown('storage', fault);
    await Promise.all([
      expect(upload(signer, draft.id, 'Anexo.pdf')).rejects.toMatchObject(unavailable),
      expect(download(signer, draft.documents[0]!.id, 'original')).rejects.toMatchObject(
        unavailable,
      ),
    ]);
    expect(await signer.api('getEnvelope', { id: draft.id })).toEqual(draft);
    mend();
    expect(await upload(signer, draft.id, 'Anexo.pdf')).toMatchObject({ position: 1 });
  });

  it('mail: signing in says so, and an invitation goes out afterwards', async () => {
    const email = `${name}@example.com`;
    const mend = breakDown('mail', fault);
    const envelope = await sendEnvelope(signer, {
      participants: [signatory({ ...signer, email })],
    });
    await expect(clientOf(sandbox).api('requestCode', { body: { email } })).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
    await whenFailed('send-envelope-mail', envelope.id);
    mend();
    await eventually(async () => expect(await sandbox.mailTo(email)).toHaveLength(1));
  });
});
