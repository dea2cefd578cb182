import { CREDENTIAL_MESSAGES } from '@core/credential/messages';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { button, text } from '@test/support/browser';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { kemper }, locale, say, open, shoot }) => {
  const credential = await kemper.credential();
  const page = await open({ as: kemper, path: '/credential' });
  const signer = signerOn(page, locale);
  await signer.save.waitFor();
  await shoot(page, 'credential-empty');

  await signer.pick('certificate', (await kemper.issueCredential({ kind: 'csd' })).certificate);
  await text(page, say(CREDENTIAL_MESSAGES.invoice_seal)).waitFor();
  await shoot(page, 'credential-refused');

  const expired = await kemper.issueCredential({ kind: 'expired' });
  await signer.enterCredential({ ...expired, password: 'mistaken' });
  await text(page, say(CREDENTIAL_MESSAGES.wrong_password)).waitFor();
  await shoot(page, 'credential-wrong-password');

  await signer.enterCredential(credential);
  await text(page, say(CREDENTIAL_TEXTS.remove)).waitFor();
  await shoot(page, 'credential-saved');

  await button(page, say(CREDENTIAL_TEXTS.remove)).click();
  await shoot(page, 'credential-remove');
};

export default scenes;
