import { expect, it } from 'vitest';
import { button, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { sendEnvelope, sign, signatory } from '../support/envelopes';
import { signIn } from '../support/people';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const fernando = await signIn(sandbox, 'fernando');

it('follows events on every open screen, with no permission for notices', async () => {
  const xochilt = await signIn(sandbox);
  const page = await open({ as: xochilt, permissions: [] });
  await button(page, 'Create envelope').waitFor();

  const envelope = await sendEnvelope(fernando, {
    ordering: 'parallel',
    participants: [signatory(fernando), signatory(xochilt)],
  });
  await button(page, /Your turn 0 of 2$/).waitFor();
  await sign(fernando, envelope);
  await button(page, /Your turn 1 of 2$/).waitFor();

  await page.getByRole('tab', { name: '2 Notifications unread' }).click();
  await page.getByRole('tab', { name: 'Notifications', exact: true }).waitFor();
  expect((await xochilt.api('listEvents', { query: {} })).unreadCount).toBe(0);
  expect(await page.getByRole('img', { name: 'Unread' }).count()).toBe(2);

  await button(page, /^Fernando Castillo Ñabarro sent the envelope\. It is your turn/).click();
  await button(page, 'Sign').waitFor();
  await fernando.api('voidEnvelope', { id: envelope.id, body: { reason: '<b>Wrong</b> annex' } });
  await text(page, '<b>Wrong</b> annex').waitFor();

  await button(page, 'Back').click();
  await button(page, /voided the envelope/).waitFor();
  expect(await page.getByRole('img', { name: 'Unread' }).count()).toBe(1);
});

it('catches up after a time offline, and leaves older events unread until they are reached', async () => {
  const xochilt = await signIn(sandbox);
  const page = await open({ as: xochilt, path: '/notifications' });
  await text(page, 'No news yet').waitFor();
  await page.context().setOffline(true);
  await text(page, 'You are offline').waitFor();

  const { documents } = await sendEnvelope(fernando, { participants: [signatory(xochilt)] });
  for (let n = 0; n < 55; n++) {
    await fernando.api('postComment', {
      id: documents[0].id,
      body: { page: 2, body: `Clause ${n}` },
    });
  }
  await page.context().setOffline(false);
  await text(page, '6 older notifications are unread').waitFor();
  await page.getByRole('tab', { name: '6 Notifications unread', exact: true }).waitFor();
  expect((await xochilt.api('listEvents')).unreadCount).toBe(6);
  await text(page, 'commented on page 2 of Contrato.pdf').waitFor();
  await waitFor('the first event', async () => {
    await page.getByTestId('event-list').evaluate(list => (list.scrollTop += 1500));
    return text(page, 'sent the envelope').isVisible();
  });
  expect(await button(page, /sent the envelope.+ Unread$/).count()).toBe(1);
  await page.getByRole('tab', { name: 'Notifications', exact: true }).waitFor();
});

it('marks no more than it lists of what arrived while the app was open, unless asked', async () => {
  const xochilt = await signIn(sandbox);
  const { documents } = await sendEnvelope(fernando, { participants: [signatory(xochilt)] });
  const page = await open({ as: xochilt });
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  await tab('1 Notifications unread').waitFor();
  for (let n = 0; n < 52; n++) {
    await fernando.api('postComment', { id: documents[0].id, body: { page: 1, body: `${n}` } });
  }
  await tab('53 Notifications unread').click();
  await tab('3 Notifications unread').waitFor();
  await button(page, 'Mark all as read').click();
  await tab('Notifications').waitFor();
});

it('marks nothing read from the copy that was saved before the app closed', async () => {
  const xochilt = await signIn(sandbox);
  const { documents } = await sendEnvelope(fernando, { participants: [signatory(xochilt)] });
  const page = await open({ as: xochilt });
  await page.waitForFunction(() => localStorage['lacre.v1.reads']?.includes('"unread":true'));
  await page.goto('/health');
  for (let n = 0; n < 50; n++) {
    await fernando.api('postComment', { id: documents[0].id, body: { page: 1, body: `${n}` } });
  }
  let savedCopyShown;
  await page.route(/\/events(\?|$)/, async route => {
    await (savedCopyShown ??= text(page, 'sent the envelope').waitFor());
    await route.continue();
  });
  await page.goto('/notifications');
  await button(page, 'Mark all as read').waitFor();
  await page.getByRole('tab', { name: '1 Notifications unread', exact: true }).waitFor();
  expect((await xochilt.api('listEvents')).unreadCount).toBe(1);
});
