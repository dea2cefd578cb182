import { createDraft, sendEnvelope, sign, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { startTestSandbox } from '@test/support/sandbox';
import { afterAll, expect, it } from 'vitest';

const sandbox = await startTestSandbox({
  env: { LACRE_SENDERS: '@Example.org, legal@example.com' },
});
afterAll(sandbox.close);

it.each([
  ['ventas@example.org', 'ventas@sub.example.org'],
  ['legal@example.com', 'paralegal@example.com'],
])('lets %s send, and %s only sign', async (listed, unlisted) => {
  const sender = await signIn(sandbox, 'kemper', { email: listed });
  const guest = await signIn(sandbox, 'xochilt', { email: unlisted });
  await expect(createDraft(guest)).rejects.toMatchObject({ code: 'sender_not_allowed' });

  const envelope = await sendEnvelope(sender, { participants: [signatory(guest)] });
  expect((await sign(guest, envelope)).status).toBe('completed');
});
