import { CLOSING_TEXTS, INVITE_AGAIN_TEXTS, SESSION_END_TEXTS } from '@/lang/account-data';
import { COMMON_TEXTS } from '@/lang/common';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { LOGO_TEXTS } from '@/lang/logo';
import { PROFILE_TEXTS } from '@/lang/profile';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { routes } from '@/routes';
import { button, field, pickFiles, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { logoPng } from '@test/support/logos';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando }, say, open, shoot }) => {
  const team = await fernando.api('createTeam', { body: { name: 'Escuela Kemper Urgate' } });
  const sender = await open({ as: fernando, path: routes.team(team.id) });
  await button(sender, new RegExp(`^${say(LOGO_TEXTS.title)}`)).click();
  await pickFiles(button(sender, say(LOGO_TEXTS.choose)), { name: 'logo.png', bytes: logoPng() });
  await sender.getByRole('dialog').locator('img').waitFor();
  await shoot(sender, 'team-logo');

  const { id, participants } = await sendEnvelope(fernando, {
    teamId: team.id,
    participants: [signatory(xochilt)],
  });
  await sendEnvelope(xochilt, { title: 'Convenio', participants: [signatory(fernando)] });

  const invited = await open({ path: participants[0].invitationUrl });
  await invited.locator('img[src*="/logos/"]').waitFor();
  await shoot(invited, 'invitation-team');

  const page = await open({ as: xochilt, path: '/profile' });
  await button(page, say(PROFILE_TEXTS.signOutEverywhere)).click();
  await shoot(page, 'account-sign-out-everywhere');
  await button(page, say(COMMON_TEXTS.cancel)).click();
  await button(page, say(CLOSING_TEXTS.title)).click();
  await text(page, say(CLOSING_TEXTS.kept)).waitFor();
  await shoot(page, 'account-close');
  await button(page, say(CLOSING_TEXTS.title)).click();
  await field(page, say(SIGN_IN_TEXTS.email)).fill(xochilt.email);
  await shoot(page, 'account-close-confirm');
  await button(page, say(CLOSING_TEXTS.confirm)).click();
  await page.waitForURL('/sign-in');
  await text(page, say(SESSION_END_TEXTS.account_closed)).waitFor();
  await shoot(page, 'account-closed');

  await sender.goto(`/envelope/${id}`);
  const correct = button(sender, say(CORRECTION_TEXTS.correctNamed(xochilt.name)));
  await correct.waitFor();
  await shoot(sender, 'account-signer-closed');
  await correct.click();
  await button(sender, say(INVITE_AGAIN_TEXTS.inviteAgain)).waitFor();
  await shoot(sender, 'account-invite-again');
};

export default scenes;
