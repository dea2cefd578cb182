import { INVITATION_TEXTS as T } from '@/lang/invitation';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { button, field, text } from '@test/support/browser';
import { reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const { id, participants } = await sendEnvelope(kemper, {
    documents: ['Contrato.pdf', 'Plano.pdf'],
    deadlineAt: new Date(Date.now() + 9 * 86_400_000).toISOString(),
    participants: [
      signatory(xochilt),
      reviewer({ ...fernando, email: 'fernando@example.invalid' }),
    ],
  });
  const [signing, reviewing] = participants.map(({ invitationUrl }) => invitationUrl!);

  const page = await open({ path: signing });
  await button(page, say(T.sendCode)).waitFor();
  await shoot(page, 'invitation');

  await button(page, say(T.sendCode)).click();
  for (const digit of '12345') {
    const answer = page.waitForResponse('/auth/verify');
    await field(page, say(SIGN_IN_TEXTS.code)).fill(digit.repeat(8));
    await answer;
    await page.getByRole('alert').waitFor();
  }
  await text(page, say(ERROR_MESSAGES.too_many_wrong_codes)).waitFor();
  await shoot(page, 'invitation-code-spent');

  await page.goto(reviewing!);
  await button(page, say(T.sendCode)).click();
  await page.getByRole('alert').waitFor();
  await shoot(page, 'invitation-undeliverable');

  await page.goto(signing!.slice(0, -4));
  await text(page, say(T.ended)).waitFor();
  await shoot(page, 'invitation-ended');

  await kemper.api('voidEnvelope', { id, body: { reason: 'Anexo equivocado' } });
  const another = await open({ as: fernando, path: signing });
  await button(another, say(T.switchAccount)).waitFor();
  await shoot(another, 'invitation-other-account');
};

export default scenes;
