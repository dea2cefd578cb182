import { CHANGE_SUBJECTS, EVENT_TYPES, type ChangeSubject } from '@core/schemas/event';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Page } from 'playwright-core';
import { expect, it, onTestFinished } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { checkLoans, loansOf, saveLoanTemplate } from '../support/bulk-sends';
import {
  approve,
  createDraft,
  observer,
  reviewer,
  sendEnvelope,
  sign,
  signatory,
  upload,
} from '../support/envelopes';
import { clientOf } from '../support/client';
import { signIn, type Person } from '../support/people';
import { addMember, foundTeam } from '../support/teams';

const { sandbox, open } = await startBrowserSuite({
  env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' },
});
const [creator, approver, first, last, watcher, mistaken] = await Promise.all(
  (['kemper', 'kemper', 'xochilt', 'fernando', 'xochilt', 'fernando'] as const).map(login =>
    signIn(sandbox, login),
  ),
);

/** A screen that has loaded, and from now on changes only by what the server tells it. */
async function watch(as: Person, path: string, words: string) {
  const page = await open({ as, path: '/health' });
  await Promise.all([page.waitForRequest(/\/events\?.*wait=/), page.goto(path)]);
  await text(page, words).waitFor();
  return page;
}

const allShow = (pages: Page[], words: string | RegExp, state: 'visible' | 'hidden' = 'visible') =>
  Promise.all(pages.map(page => text(page, words).waitFor({ state })));

const sendToAll = (lastSignatory = last) =>
  sendEnvelope(creator, {
    participants: [
      reviewer(approver),
      signatory(first),
      signatory(lastSignatory),
      observer(watcher),
      observer({ email: 'accounts@example.com', name: 'Contabilidad' }),
    ],
  });

/** The creator, someone whose turn has not come, and an observer. */
const watchAsEachReader = (path: string, words: string) =>
  Promise.all([creator, last, watcher].map(reader => watch(reader, path, words)));

const stored = ({ id }) => creator.api('getEnvelope', { id });

/** In the order in which they can happen to one envelope: the act, and what comes or goes. */
const ENVELOPE_CHANGES = {
  viewed: [({ id }) => approver.api('viewEnvelope', { id }), 'Reviewer · Viewed'],
  commented: [
    ({ documents: [{ id }] }) => first.api('postComment', { id, body: { page: 1, body: 'Hola' } }),
    '1 comment',
  ],
  corrected: [
    ({ id, participants: [, { id: participantId }] }) =>
      creator.api('updateParticipant', { id, participantId, body: { name: 'Xóchitl Casas' } }),
    'Xóchitl Casas',
  ],
  observer_removed: [
    ({ id, participants }) =>
      creator.api('removeParticipant', { id, participantId: participants.at(-1).id }),
    'Contabilidad',
    'hidden',
  ],
  rescheduled: [
    ({ id }) => creator.api('updateEnvelope', { id, body: { deadlineAt: '2099-03-15T18:00:00Z' } }),
    'Due 15 Mar 2099',
  ],
  approved: [envelope => approve(approver, envelope), 'Reviewer · Approved'],
  signed: [async envelope => sign(first, await stored(envelope)), '1 of 2 signed'],
  completed: [async envelope => sign(last, await stored(envelope)), 'Completed · 2 of 2 signed'],
};

const ENDINGS = {
  voided: ({ id }) => creator.api('voidEnvelope', { id, body: { reason: 'Wrong year' } }),
  rejected: ({ id }) => first.api('rejectEnvelope', { id, body: { reason: 'Wrong year' } }),
};

/** What the creator alone is shown, on a device other than the one that did it. */
const CREATORS_CHANGES = {
  reminded: [({ id }) => creator.api('remindEnvelope', { id }), 'envelope', 'Reminder sent'],
  mail_undelivered: [
    ({ id, participants: [{ id: participantId }] }) =>
      creator.api('updateParticipant', { id, participantId, body: { email: 'a@example.invalid' } }),
    'envelope',
    'Mail to a@example.invalid could not be delivered',
  ],
  account_closed: [
    async ({ id, participants: [, { id: participantId }] }) => {
      const leaver = await signIn(sandbox);
      await creator.api('updateParticipant', { id, participantId, body: { email: leaver.email } });
      await leaver.api('closeAccount');
    },
    'envelope',
    'so they can no longer open this envelope',
  ],
  duplicated: [({ id }) => creator.api('duplicateEnvelope', { id }), 'inbox', /^Draft$/],
};

/** For each thing that an account has of its own: a change made elsewhere reaches this device. */
const SUBJECTS: Record<ChangeSubject, (me: Person) => Promise<void>> = {
  async envelope(me) {
    const inbox = await watch(me, '/', 'No envelopes yet');
    const { id } = await createDraft(me, { title: 'Poder' });
    const editor = await watch(me, `/draft/${id}`, 'Contrato.pdf');
    await me.api('updateEnvelope', { id, body: { title: 'Poder notarial' } });
    await upload(me, id, 'Anexo.pdf');
    await text(editor, 'Anexo.pdf').waitFor();
    expect(await field(editor, 'Title').inputValue()).toBe('Poder notarial');
    await text(inbox, 'Poder notarial').waitFor();

    await me.api('deleteEnvelope', { id });
    await text(inbox, 'No envelopes yet').waitFor();
    await text(editor, 'Not available').waitFor();
  },
  async feed(me) {
    for (const title of ['Acta', 'Poder', 'Pagaré'])
      await sendEnvelope(creator, { title, participants: [signatory(me)] });
    const page = await watch(me, '/', 'To act 3');
    const { items } = await me.api('listEvents');
    await me.api('markEventsRead', { body: { cursor: items[1].cursor } });
    await page.getByRole('tab', { name: '1 Notifications unread' }).click();
    await text(page, 'sent the envelope').waitFor();
    expect(await page.getByRole('img', { name: 'Unread' }).count()).toBe(1);
  },
  async account(me) {
    const page = await watch(me, '/profile', me.name);
    await me.api('updateMe', { body: { fullName: 'Xóchitl Casas', locale: 'es' } });
    await text(page, 'Xóchitl Casas').waitFor();
    await text(page, 'Idioma').waitFor();
  },
  async api_tokens(me) {
    const page = await watch(me, '/account/tokens', 'No tokens yet');
    const { token } = await me.api('createApiToken', { body: { name: 'Payroll' } });
    await text(page, 'Never used').waitFor();
    await clientOf(sandbox, token).api('getMe');
    await text(page, 'Last used').waitFor();
  },
  async webhooks(me) {
    const receiver = createServer((_, reply) => reply.writeHead(410).end()).listen(0, '127.0.0.1');
    onTestFinished(() => void receiver.close());
    await once(receiver, 'listening');
    const page = await watch(me, '/account/webhooks', 'No webhooks yet');
    await me.api('createWebhook', { body: { url: `http://127.0.0.1:${receiver.address().port}` } });
    await text(page, 'Nothing sent yet').waitFor();
    await sendEnvelope(me, { participants: [signatory(first)] });
    await text(page, /Delivery failed .+ · It answered with HTTP status 410/).waitFor();
  },
  async teams(me) {
    const page = await watch(me, '/team', 'Work as a team');
    const admin = await signIn(sandbox, 'fernando');
    const { id } = await foundTeam(admin, { name: 'Jurídico' });
    await admin.api('inviteMember', { id, body: { email: me.email, role: 'member' } });
    await button(page, /^Jurídico .+ invites you/).click();
    await me.api('joinTeam', { id });
    await button(page, 'Leave the team').waitFor();
    await admin.api('updateTeam', { id, body: { name: 'Cobranza' } });
    await text(page, 'Cobranza').waitFor();
  },
  async access(me) {
    const admin = await signIn(sandbox, 'fernando');
    const { id } = await foundTeam(admin);
    const { id: memberId } = await addMember(admin, { id }, me);
    const envelope = await sendEnvelope(admin, { teamId: id, participants: [signatory(first)] });
    const page = await watch(me, `/envelope/${envelope.id}`, 'Not available');
    await admin.api('updateMember', { id, memberId, body: { role: 'manager' } });
    await text(page, '0 of 1 signed').waitFor();
    await admin.api('updateMember', { id, memberId, body: { role: 'member' } });
    await text(page, 'Not available').waitFor();
  },
  async templates(me) {
    const page = await watch(me, '/template', 'No templates yet');
    const { id } = await saveLoanTemplate(me);
    await button(page, /^Préstamo/).click();
    await me.api('updateTemplate', { id, body: { name: 'Crédito simple' } });
    await text(page, 'Crédito simple').waitFor();
    await me.api('deleteTemplate', { id });
    await text(page, 'Not available').waitFor();
  },
  async bulk_sends(me) {
    const template = await saveLoanTemplate(me);
    const page = await watch(me, '/template', 'Préstamo');
    const { id } = await checkLoans(me, template, loansOf('elsewhere', 2));
    await text(page, 'Not sent yet').waitFor();
    await me.api('startBulkSend', { id });
    await text(page, 'Finished · 2 of 2 sent').waitFor();
  },
};

it('has a row for every subject and every type of event', () => {
  expect(Object.keys(SUBJECTS)).toEqual(CHANGE_SUBJECTS);
  const rows = Object.keys({ ...ENVELOPE_CHANGES, ...ENDINGS, ...CREATORS_CHANGES });
  // The walk through an envelope's life begins and ends with these two.
  expect(['sent', ...rows, 'sealed'].sort()).toEqual([...EVENT_TYPES].sort());
});

it.each(CHANGE_SUBJECTS)('shows another device’s change to %s', async subject => {
  await SUBJECTS[subject](await signIn(sandbox));
});

it('shows every reader each step of an envelope’s life', async () => {
  const inbox = await watch(last, '/', 'Inbox');
  const envelope = await sendToAll();
  await button(inbox, /In progress 0 of 2$/).waitFor();
  const pages = await watchAsEachReader(`/envelope/${envelope.id}`, '0 of 2 signed');
  for (const [act, words, state] of Object.values(ENVELOPE_CHANGES)) {
    await allShow(pages, words, state ? 'visible' : 'hidden');
    await act(envelope);
    await allShow(pages, words, state);
  }
  await allShow(pages, 'Preparing the signed PDFs', 'hidden');
  await button(inbox, /Completed 2 of 2$/).waitFor();
});

it.each(Object.keys(ENDINGS))('shows every reader that an envelope was %s', async ending => {
  const envelope = await sendToAll();
  const pages = await watchAsEachReader(`/envelope/${envelope.id}`, 'In progress');
  await ENDINGS[ending](envelope);
  await allShow(pages, `${ending} this envelope: Wrong year`);
});

it('shows the creator what concerns them alone', async () => {
  const envelope = await sendToAll();
  const screens = {
    envelope: await watch(creator, `/envelope/${envelope.id}`, 'Reviewer · Notified'),
    inbox: await watch(creator, '/', 'In progress'),
  };
  for (const [act, screen, words] of Object.values(CREATORS_CHANGES)) {
    await allShow([screens[screen]], words, 'hidden');
    await act(envelope);
    await allShow([screens[screen]], words);
  }
});

it('shows every reader a comment, and then its deletion', async () => {
  const { id, documents } = await sendToAll();
  const path = `/envelope/${id}/document/${documents[0].id}?page=1`;
  const pages = await watchAsEachReader(path, 'No comments on this');
  const comment = await first.api('postComment', {
    id: documents[0].id,
    body: { page: 1, body: 'Check clause 4' },
  });
  await allShow(pages, comment.body);
  await first.api('deleteComment', { id: comment.id });
  await allShow(pages, comment.body, 'hidden');
});

it('takes the envelope from someone corrected away, on screen and on their device', async () => {
  const { id, participants } = await sendEnvelope(creator, {
    title: 'For your eyes',
    participants: [signatory(mistaken)],
  });
  const inbox = await watch(mistaken, '/', 'To act 1');
  const detail = await watch(mistaken, `/envelope/${id}`, 'Your turn');
  const saved = () => detail.evaluate(() => localStorage['lacre.v1.reads']);
  await expect.poll(saved, { timeout: 45_000 }).toContain('For your eyes');

  const participantId = participants[0].id;
  await creator.api('updateParticipant', { id, participantId, body: { email: first.email } });
  await text(inbox, 'No envelopes yet').waitFor();
  await text(inbox, /^To act$/).waitFor();
  await text(detail, 'Not available').waitFor();
  expect(await button(detail, 'Sign').count()).toBe(0);
  await expect.poll(saved, { timeout: 45_000 }).not.toContain('For your eyes');
});
