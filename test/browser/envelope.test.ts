import { INVITATION_TEXTS } from '@/lang/invitation';
import { HOUR_MS } from '@server/platform/time';
import { readFile } from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { download, sendEnvelope, sha256, sign, signatory } from '../support/envelopes';
import { signAndHoldUpSealing } from '../support/held-up-sealing';
import { signIn, type Person } from '../support/people';

const { sandbox, open } = await startBrowserSuite();
const [kemper, xochilt, fernando] = await Promise.all(
  (['kemper', 'xochilt', 'fernando'] as const).map(login => signIn(sandbox, login)),
);

const sendToBoth = () =>
  sendEnvelope(kemper, { participants: [signatory(xochilt), signatory(fernando)] });

async function openEnvelope(as: Person, { id }: { id: string }) {
  const page = await open({ as, path: `/envelope/${id}` });
  const row = (name: string) => page.getByRole('button', { name });
  async function fromMenu(name: string) {
    await button(page, 'Envelope options').click();
    await row(name).click();
  }
  return { page, row, fromMenu, stored: () => as.api('getEnvelope', { id }) };
}

it('shows the creator a viewing and a rejection as they happen', async () => {
  const envelope = await sendToBoth();
  const creator = await openEnvelope(kemper, envelope);
  await text(creator.page, 'Party · Notified').waitFor();
  const { page } = await openEnvelope(xochilt, envelope);
  await text(creator.page, 'Party · Viewed').waitFor();

  await page.context().setOffline(true);
  await text(page, 'Connect to the internet to do this').waitFor();
  expect(await button(page, 'Sign').isDisabled()).toBe(true);
  await page.context().setOffline(false);

  await button(page, 'Reject').click();
  await button(page, 'Reject envelope').click();
  await text(page, 'This is required').waitFor();
  await field(page, 'Reason').fill('La renta <b>no</b> es la pactada');
  await button(page, 'Reject envelope').click();
  await text(creator.page, `${xochilt.name} rejected this envelope: La renta <b>no</b>`).waitFor();
});

it('voids with a reason, and then uses the envelope again as a draft', async () => {
  const { page, row, fromMenu, stored } = await openEnvelope(kemper, await sendToBoth());
  await fromMenu('Void envelope');
  await field(page, 'Reason').fill('Versión equivocada');
  await button(page, 'Void envelope').click();
  await text(page, 'voided this envelope: Versión equivocada').waitFor();

  await fromMenu('Use again');
  expect(await field(page, 'Title').inputValue()).toBe('Arrendamiento 2027');
  await row(fernando.name).waitFor();
  expect((await stored()).status).toBe('voided');
});

it('reminds once an hour, and sets a deadline at the end of the chosen day', async () => {
  const { page, row, fromMenu, stored } = await openEnvelope(kemper, await sendToBoth());
  await fromMenu('Remind now');
  await text(page, 'Reminder sent').waitFor();
  await button(page, 'Envelope options').click();
  expect(await row('You can remind again in').isDisabled()).toBe(true);

  await row('Deadline and reminders').click();
  await page.getByRole('switch', { name: 'Deadline' }).click();
  await field(page, 'Last day to sign').fill('2020-03-15');
  await button(page, 'Save').click();
  await text(page, 'The deadline has already passed').waitFor();
  await field(page, 'Last day to sign').fill('2099-03-15');
  await page.getByRole('radio', { name: 'Never' }).click();
  await button(page, 'Save').click();
  await text(page, 'Due 15 Mar 2099, 23:59 CST').waitFor();
  expect(await stored()).toMatchObject({
    deadlineAt: '2099-03-16T05:59:59.000Z',
    reminderEveryDays: null,
  });
});

it('shows undelivered mail and corrects the address, and notices a signature meanwhile', async () => {
  const mistyped = { ...xochilt, email: 'xochilt@example.invalid', taxId: fernando.taxId };
  const envelope = await sendEnvelope(kemper, {
    participants: [signatory(mistyped), signatory(fernando)],
  });
  const { page, row, fromMenu, stored } = await openEnvelope(kemper, envelope);
  const warning = text(page, `Mail to ${mistyped.email} could not be delivered`);
  await warning.waitFor();
  await fromMenu('Remind now');
  await text(page, 'A reminder could not be delivered').waitFor();
  await button(page, `Correct ${xochilt.name}`).click();
  await field(page, 'E-mail').fill(xochilt.email);
  await field(page, 'Tax ID (RFC)').fill(xochilt.taxId);
  await button(page, 'Save').click();
  await warning.waitFor({ state: 'hidden' });

  await fromMenu('Correct a participant');
  await row(fernando.name).last().click();
  await field(page, 'Tax ID (RFC)').fill(kemper.taxId);
  await button(page, 'Save').waitFor();
  await sign(xochilt, await stored());
  await text(page, 'Someone has signed').waitFor();
  await button(page, 'Correct and send again').waitFor();
  await field(page, 'Tax ID (RFC)').fill(fernando.taxId.toLowerCase());
  await button(page, 'Save').waitFor();
});

it('copies the link of the person who was chosen', async () => {
  const envelope = await sendToBoth();
  const { page, row, fromMenu } = await openEnvelope(kemper, envelope);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await fromMenu('Share a link');
  await row(INVITATION_TEXTS.copyLinkOf(fernando.name).en).click();
  await text(page, INVITATION_TEXTS.copied.en).waitFor();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    envelope.participants[1].invitationUrl,
  );
});

it('calls a mail sent only once the mail server has taken it', async () => {
  sandbox.mailbox.setFault({ down: true });
  onTestFinished(() => sandbox.mailbox.setFault({}));
  const { page, fromMenu } = await openEnvelope(kemper, await sendToBoth());
  await text(page, 'Mail waiting to go out').waitFor();
  await fromMenu('Remind now');
  await text(page, 'Reminder waiting to go out').waitFor();
  expect(await page.getByText(/Notified|Reminded|Reminder sent/).count()).toBe(0);

  sandbox.mailbox.setFault({});
  await sandbox.advance(HOUR_MS);
  await text(page, 'Party · Notified · Reminded').waitFor();
  await text(page, 'Reminder sent').waitFor();
});

it('says that sealing is held up, then gives the files and names the company', async () => {
  const envelope = await sendEnvelope(kemper, {
    participants: [signatory(kemper, 'legal_representative', kemper.representativeTaxId)],
  });
  const { page, row } = await openEnvelope(kemper, envelope);
  const mend = await signAndHoldUpSealing(sandbox, kemper, envelope);
  await text(page, 'The signed PDFs are held up').waitFor();
  await button(page, 'Signed documents').click();
  await text(page, /^Preparing$/).waitFor();
  await mend();

  for (const [action, copy, name] of [
    ['Share or save', 'signed', 'Contrato (signed).pdf'],
    ['Download evidence file', 'evidence', 'Contrato (evidence).zip'],
  ] as const) {
    const [saved] = await Promise.all([page.waitForEvent('download'), row(action).click()]);
    expect(saved.suggestedFilename()).toBe(name);
    expect(sha256(await readFile(await saved.path()))).toBe(
      sha256(await download(kemper, envelope.documents[0].id, copy)),
    );
  }
  await page.getByRole('radio', { name: 'Evidence' }).click();
  await text(page, /^ESCUELA KEMPER URGATE SA DE CV \(EKU9003173C9\)$/).waitFor();
  await text(page, 'Test evidence: no legal value').waitFor();
});
