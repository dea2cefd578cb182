import { ERROR_MESSAGES } from '@core/messages/errors';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { NOTIFICATIONS_TEXTS } from '@/lang/notifications';
import { PROFILE_TEXTS } from '@/lang/profile';
import { SIGN_IN_TEXTS as T } from '@/lang/sign-in';
import { button, field, text } from '../../support/browser';
import { codeFrom } from '../../support/people';
import type { Stage } from '../scene';

export default async function signIn({ sandbox, people, open, say, shoot }: Stage) {
  const email = `x.${people.xochilt.email}`;
  const page = await open();
  await field(page, say(T.email)).waitFor();
  await shoot(page, 'sign-in');

  await page.route('/auth/code', route => route.abort(), { times: 1 });
  await field(page, say(T.email)).fill(email);
  await button(page, say(T.sendCode)).click();
  await text(page, say(COMMON_TEXTS.unreachable)).waitFor();
  await shoot(page, 'sign-in-unreachable');

  const code = await codeFrom(sandbox, email, () => button(page, say(COMMON_TEXTS.retry)).click());
  await field(page, say(T.code)).fill('00000000');
  await text(page, say(ERROR_MESSAGES.invalid_code)).waitFor();
  await shoot(page, 'sign-in-wrong-code');

  await field(page, say(T.code)).fill(code);
  await field(page, say(T.fullName)).fill('Xochilt Casas Chavez');
  await shoot(page, 'sign-in-name');

  await button(page, say(T.continue)).click();
  await button(page, say(INBOX_TEXTS.createEnvelope)).waitFor();
  await shoot(page, 'inbox-empty');

  await page.getByRole('tab', { name: say(NAVIGATION_TEXTS.notifications) }).click();
  await text(page, say(NOTIFICATIONS_TEXTS.empty)).waitFor();
  await shoot(page, 'notifications-empty');

  await page.getByRole('tab', { name: say(NAVIGATION_TEXTS.profile) }).click();
  await page.context().setOffline(true);
  await button(page, say(PROFILE_TEXTS.signOut)).click();
  await button(page.getByRole('dialog'), say(PROFILE_TEXTS.signOut)).click();
  await text(page, say(T.sessionEndDelayed)).waitFor();
  await shoot(page, 'signed-out-offline');
}
