import { routeOf, type CallName } from '@core/api/call';
import { CALLS } from '@core/api/calls';
import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { button, field, pickFiles, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { fileOf, reviewer, sendEnvelope, signatory } from '../support/envelopes';
import { clientOf } from '../support/client';
import { codeFrom, signIn, type Person } from '../support/people';
import { signerOn } from '../support/signing-pages';
import { waitFor } from '../support/wait-for';
import { ACCOUNT_WRITES } from './writes/accounts';
import { stageFor, type Writes } from './writes/stage';
import { TEAM_WRITES } from './writes/teams';
import { TEMPLATE_WRITES } from './writes/templates';

const { sandbox, open } = await startBrowserSuite({
  env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' },
});
const fernando = await signIn(sandbox, 'fernando');
// The accounts that have it send no envelope, so it is never called.
const HOOK = 'https://localhost/hook';

/** Signed out there is no key to repeat a call under, so the person asks for another code. */
async function signInWithNewCode(page: Page, { email }: Person, ask: string) {
  await text(page, 'Could not reach the server').waitFor();
  await field(page, 'Code').fill(await codeFrom(sandbox, email, () => button(page, ask).click()));
}

const WRITES: Writes = {
  ...TEAM_WRITES,
  ...ACCOUNT_WRITES,
  ...TEMPLATE_WRITES,
  async createEnvelope({ signedIn, envelopes }) {
    const { page, see } = await signedIn('/draft/new');
    await field(page, 'Title').fill('Convenio');
    await see('Draft saved');
    expect(await envelopes()).toMatchObject([{ title: 'Convenio' }]);
  },
  async updateEnvelope({ sent, eventsOf }) {
    const { page, press, see, seeNoSheet } = await sent();
    await press('Envelope options', /^Deadline and reminders/);
    await page.getByRole('switch', { name: 'Deadline' }).click();
    await press('Save');
    await seeNoSheet();
    await see(/^Due /);
    expect(await eventsOf('rescheduled')).toHaveLength(1);
  },
  async deleteEnvelope({ draft, envelopes }) {
    const { press, see } = await draft();
    await press('Delete draft', 'Delete');
    await see('No envelopes yet');
    expect(await envelopes()).toEqual([]);
  },
  async sendEnvelope({ draft, eventsOf }) {
    const { press, see } = await draft();
    await press('Send', 'Send now');
    await see('In progress · 0 of 1 signed');
    expect(await eventsOf('sent')).toHaveLength(1);
  },
  async voidEnvelope({ sent, eventsOf }) {
    const { page, press, see, seeNoSheet } = await sent();
    await press('Envelope options', 'Void envelope');
    await field(page, 'Reason').fill('Wrong year');
    await press('Void envelope');
    await seeNoSheet();
    await see('voided this envelope: Wrong year');
    expect(await eventsOf('voided')).toHaveLength(1);
  },
  async remindEnvelope({ sent, eventsOf }) {
    const { press, see, seeNoSheet } = await sent();
    await press('Envelope options', /^Remind now/);
    await seeNoSheet();
    await see(/^Reminder (waiting|sent)/);
    expect(await eventsOf('reminded')).toHaveLength(1);
  },
  async duplicateEnvelope({ sent, envelopes }) {
    const { press, see } = await sent();
    await press('Envelope options', /^Use again/);
    await see('Draft saved');
    expect(await envelopes()).toHaveLength(2);
  },
  async addParticipant({ me, draft }) {
    const { page, press, see, seeNoSheet, stored } = await draft();
    await press('Add me');
    await field(page, 'Tax ID (RFC)').fill(me.taxId);
    await press('Add');
    await seeNoSheet();
    await see(me.email);
    expect((await stored()).participants).toHaveLength(2);
  },
  async updateParticipant({ sent, eventsOf }) {
    const { page, press, see, seeNoSheet } = await sent();
    await press('Envelope options', 'Correct a participant', /^Fernando/);
    await field(page, 'Name').fill('Fernando Castillo Ábrego');
    await press('Save');
    await seeNoSheet();
    await see('Fernando Castillo Ábrego');
    expect(await eventsOf('corrected')).toHaveLength(1);
  },
  async removeParticipant({ draft }) {
    const { press, seeNo, stored } = await draft();
    await press(/^Fernando/, 'Remove');
    await seeNo(fernando.name);
    expect((await stored()).participants).toEqual([]);
  },
  async correctAndResend({ sent, envelopes }) {
    const { page, press, see, seeNoSheet } = await sent();
    await press('Envelope options', 'Correct a participant', /^Fernando/);
    await page.getByRole('radio', { name: 'Witness' }).click();
    await press('Correct and send again', 'Void and send again');
    await seeNoSheet();
    await see('Witness · ');
    expect((await envelopes()).map(({ status }) => status).sort()).toEqual([
      'in_progress',
      'voided',
    ]);
  },
  async viewEnvelope({ me, sent }) {
    const { see, stored } = await sent([signatory(me)]);
    await see('Party · Viewed');
    expect((await stored()).participants).toMatchObject([{ status: 'viewed' }]);
  },
  async signEnvelope({ me, sent }) {
    const { page, press, see, stored } = await sent([signatory(me)], '/sign');
    const credential = await me.credential();
    await signerOn(page).addCredential(credential);
    await signerOn(page).sign(credential.password);
    await press('Back to the envelope');
    await see('Completed · 1 of 1 signed');
    expect((await stored()).signatures).toHaveLength(1);
  },
  async signSimple({ me, sent }) {
    const { page, press, see, stored } = await sent(
      [{ ...signatory(me), method: 'autograph' }],
      '/sign',
    );
    await signerOn(page).drawAutograph();
    await press('Continue', 'Accept and sign');
    await see('Completed · 1 of 1 signed');
    expect((await stored()).signatures).toHaveLength(1);
  },
  async approveEnvelope({ me, sent }) {
    const { page, press, see, stored } = await sent(
      [reviewer(me), signatory(fernando)],
      '/approve',
    );
    await signerOn(page).drawAutograph();
    await press('Approve', 'Confirm');
    await see('Reviewer · Approved');
    await see('In progress · 0 of 1 signed');
    expect((await stored()).signatures).toHaveLength(1);
  },
  async rejectEnvelope({ me, sent }) {
    const { page, press, see, seeNoSheet, stored } = await sent([signatory(me)]);
    await press('Reject');
    await field(page, 'Reason').fill('Wrong rent');
    await press('Reject envelope');
    await seeNoSheet();
    await see('rejected this envelope: Wrong rent');
    expect(await stored()).toMatchObject({ status: 'voided', voidCause: 'rejection' });
  },
  async uploadDocument({ draft }) {
    const { page, see, stored } = await draft();
    await pickFiles(button(page, 'Add documents'), await fileOf('Plano.pdf'));
    await button(page, /^Plano.pdf 2 pages/).waitFor();
    await see('Draft saved');
    expect((await stored()).documents).toHaveLength(2);
  },
  async setMarks({ draft }) {
    const { press, see, stored } = await draft();
    await press(/^Contrato.pdf/, /^Place signatures/, 'Add signature');
    await see('1 signature placed');
    expect((await stored()).marks).toHaveLength(1);
  },
  async deleteDocument({ draft }) {
    const { press, seeNo, stored } = await draft();
    await press(/^Contrato.pdf/, 'Remove');
    await seeNo('Contrato.pdf');
    expect((await stored()).documents).toEqual([]);
  },
  async postComment({ comments }) {
    const { page, press, seeNo, stored } = await comments();
    await field(page, 'Add a comment').fill('Check clause 4');
    await press('Post comment');
    await button(page, 'Delete comment').waitFor();
    await seeNo('Sending…');
    expect(await page.getByText('Check clause 4').count()).toBe(1);
    expect((await stored()).commentCount).toBe(1);
  },
  async deleteComment({ comments }) {
    const { press, see, seeNoSheet, stored } = await comments('Check clause 4');
    await press('Delete comment', 'Delete');
    await seeNoSheet();
    await see('No comments on this');
    expect((await stored()).commentCount).toBe(0);
  },
  async markEventsRead({ me, signedIn }) {
    await sendEnvelope(fernando, { participants: [signatory(me)] });
    const { page } = await signedIn('/');
    await page.getByRole('tab', { name: '1 Notifications unread' }).click();
    await page.getByRole('tab', { name: 'Notifications', exact: true }).waitFor();
    expect((await me.api('listEvents')).unreadCount).toBe(0);
  },
  async updateMe({ me, signedIn }) {
    const { page, press, see, seeNoSheet } = await signedIn('/profile');
    await press(/^Default tax ID/);
    await field(page, 'Tax ID (RFC)').fill(me.taxId);
    await press('Save');
    await seeNoSheet();
    await see(me.taxId);
    expect((await me.api('getMe')).taxId).toBe(me.taxId);
  },
  async createApiToken({ me, signedIn }) {
    const { page, press } = await signedIn('/account/tokens');
    await press('New token');
    await field(page, 'Name').fill('Payroll');
    await press('Create token');
    const token = await page.getByTestId('secret').innerText();
    expect((await clientOf(sandbox, token).send('/me')).status).toBe(200);
    expect((await me.api('listApiTokens')).items).toHaveLength(1);
  },
  async revokeApiToken({ me, signedIn }) {
    await me.api('createApiToken', { body: { name: 'Payroll' } });
    const { press, see, seeNoSheet } = await signedIn('/account/tokens');
    await press('Revoke Payroll', 'Revoke');
    await seeNoSheet();
    await see('No tokens yet');
    expect((await me.api('listApiTokens')).items).toEqual([]);
  },
  async createWebhook({ me, signedIn }) {
    const { page, press, see } = await signedIn('/account/webhooks');
    await press('New webhook');
    await field(page, 'Address').fill(HOOK);
    await press('Create webhook');
    await see(/^whsec_/);
    expect((await me.api('listWebhooks')).items).toHaveLength(1);
  },
  async deleteWebhook({ me, signedIn }) {
    await me.api('createWebhook', { body: { url: HOOK } });
    const { press, see, seeNoSheet } = await signedIn('/account/webhooks');
    await press(`Delete ${HOOK}`, 'Delete');
    await seeNoSheet();
    await see('No webhooks yet');
    expect((await me.api('listWebhooks')).items).toEqual([]);
  },
  async endSession({ me, signedIn }) {
    const { page, press, confirm, see, seeNo } = await signedIn('/profile');
    await press('Sign out');
    await confirm('Sign out');
    await see('the server has not confirmed it yet');
    await page.context().setOffline(true);
    await page.context().setOffline(false);
    await seeNo('the server has not confirmed it yet');
    expect((await me.send('/me')).status).toBe(401);
  },
  async requestCode({ me, signedOut }) {
    const { page, press, see } = await signedOut('/');
    await field(page, 'E-mail').fill(me.email);
    await codeFrom(sandbox, me.email, () => press('Send me a code'));
    await signInWithNewCode(page, me, 'Retry');
    await see('No envelopes yet');
  },
  async requestInvitationCode({ me, signedOut }) {
    const { participants } = await sendEnvelope(fernando, { participants: [signatory(me)] });
    const { page, press } = await signedOut(participants[0].invitationUrl);
    await codeFrom(sandbox, me.email, () => press('Send me the code'));
    await signInWithNewCode(page, me, 'Retry');
    await page.waitForURL(/\/envelope\//);
  },
  async verifyCode({ me, signedOut }) {
    const { page, press, see } = await signedOut('/');
    await field(page, 'E-mail').fill(me.email);
    const code = await codeFrom(sandbox, me.email, () => press('Send me a code'));
    await field(page, 'Code').fill(code);
    await signInWithNewCode(page, me, 'Send it again');
    await see('No envelopes yet');
  },
};

/** The app signs out with `endSession`, and makes an envelope in steps. */
const NOT_CALLED_BY_THE_APP: CallName[] = ['signOut', 'createAndSend'];
const STORING_NOTHING: CallName[] = ['verifyFile', 'checkTemplateEntry', 'previewTemplateDocument'];

it('has a row for every call that writes', () => {
  const writes = Object.keys(CALLS).filter(call => routeOf(call as CallName).method !== 'GET');
  const rows = [...Object.keys(WRITES), ...NOT_CALLED_BY_THE_APP, ...STORING_NOTHING];
  expect(rows.sort()).toEqual(writes.sort());
});

it.each(Object.keys(WRITES) as CallName[])('%s survives a lost reply', async call => {
  const stage = stageFor({ sandbox, open, fernando }, call, await signIn(sandbox));
  await WRITES[call](stage);
  const [{ page, replies }] = stage.screens;
  await waitFor('the reply to be lost', () => replies.lost === 1);
  // Only the notice of a voided envelope may be red.
  const alerts = page.getByRole('alert').filter({ hasNotText: 'this envelope: ' });
  expect(await alerts.allInnerTexts()).toEqual([]);
});
