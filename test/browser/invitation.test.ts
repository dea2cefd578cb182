import { it } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { observer, sendEnvelope, signatory } from '../support/envelopes';
import { codeFrom, signIn } from '../support/people';

const { sandbox, open } = await startBrowserSuite();

async function invited() {
  const [sender, signer, other] = await Promise.all(
    ['kemper', 'xochilt', 'fernando'].map(login => signIn(sandbox, login)),
  );
  const envelope = await sendEnvelope(sender, {
    participants: [signatory(signer), observer(other)],
  });
  const [path, othersPath] = envelope.participants.map(({ invitationUrl }) => invitationUrl);
  const viewer = `/envelope/${envelope.id}/document/${envelope.documents[0].id}`;
  return { sender, signer, other, envelope, path, othersPath, viewer };
}

const askForCode = (page, { email }) =>
  codeFrom(sandbox, email, () => button(page, 'Send me the code').click());

it('keeps the code’s step through a reload, and submits a pasted code by itself', async () => {
  const { signer, path, viewer } = await invited();
  const page = await open({ path });
  await text(page, 'Escuela Kemper Urgate SA de CV asks you to sign').waitFor();
  const code = await askForCode(page, signer);
  await field(page, 'Code').waitFor();
  await page.reload();
  await field(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)} `);
  await page.waitForURL(viewer);
});

it('keeps the plain sign-in’s code step too, until the code has expired', async () => {
  const page = await open();
  await field(page, 'E-mail').fill('xochilt@example.com');
  await button(page, 'Send me a code').click();
  await field(page, 'Code').waitFor();
  await page.reload();
  await text(page, 'digits to xochilt@example.com').waitFor();
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.reload();
  await field(page, 'E-mail').waitFor();
});

it('takes its own person to the document, or to the envelope if they need not act', async () => {
  const { signer, other, envelope, path, othersPath, viewer } = await invited();
  const page = await open({ as: signer, path });
  await page.waitForURL(viewer);
  await button(page, 'Back').click();
  await page.waitForURL(`/envelope/${envelope.id}`);
  await (await open({ as: other, path: othersPath })).waitForURL(`/envelope/${envelope.id}`);
});

it.each(['a stranger', 'another participant'])(
  'tells %s who is signed in, and switches',
  async who => {
    const { signer, other, path, viewer } = await invited();
    const as = who === 'a stranger' ? await signIn(sandbox) : other;
    const page = await open({ as, path });
    await text(page, `You are signed in as ${as.email}`).waitFor();
    await button(page, 'Switch account').click();
    await button(page, 'Sign out').click();
    await field(page, 'Code').fill(await askForCode(page, signer));
    await page.waitForURL(viewer);
  },
);
