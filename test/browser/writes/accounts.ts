import { expect } from 'vitest';
import { field } from '../../support/browser';
import { sendEnvelope, signatory } from '../../support/envelopes';
import { signIn } from '../../support/people';
import type { Writes } from './stage';

export const ACCOUNT_WRITES: Writes = {
  async signOutEverywhere({ sandbox, me, signedIn }) {
    const laptop = await signIn(sandbox, 'xochilt', { email: me.email });
    const { page, press, confirm, see } = await signedIn('/profile');
    await press('Sign out everywhere');
    await confirm('Sign out');
    await see('You have been signed out on every device');
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(me.email);
    expect((await laptop.send('/me')).status).toBe(401);
  },
  async closeAccount({ me, signedIn }) {
    const { page, press, see } = await signedIn('/account/close');
    await press('Close my account');
    await field(page, 'E-mail').fill(me.email);
    await press('Close it for good');
    await see('Your account has been closed');
    expect((await me.send('/me')).status).toBe(401);
  },
  async inviteAgain({ sandbox, me, signedIn }) {
    const leaver = await signIn(sandbox, 'fernando');
    const { id } = await sendEnvelope(me, { participants: [signatory(leaver)] });
    await leaver.api('closeAccount');
    const { press, seeNo, seeNoSheet } = await signedIn(`/envelope/${id}`);
    await press(`Correct ${leaver.name}`, 'Invite again');
    await seeNoSheet();
    await seeNo('so they can no longer open this envelope');
    expect((await me.api('getEnvelope', { id })).participants).toMatchObject([{ warnings: [] }]);
  },
};
