import { CREDENTIAL_MESSAGES } from '@core/credential/messages';
import { newRsaKey } from '@dev/authorities/identity';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { filesOf } from '@test/acceptance/driver';
import { button, text } from '@test/support/browser';
import { pfxOf } from '@test/support/credential-files';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({
  people: { kemper, fernando, xochilt },
  locale,
  say,
  open,
  shoot,
}) => {
  const credential = await kemper.credential();
  const [key, certificate] = filesOf(credential);
  const page = await open({ as: kemper, path: '/credential' });
  const signer = signerOn(page, locale);
  await button(page, say(CREDENTIAL_TEXTS.chooseFiles)).waitFor();
  await shoot(page, 'credential-empty');

  await signer.pick('chooseFiles', certificate);
  await text(page, say(CREDENTIAL_TEXTS.keyMissing)).waitFor();
  await shoot(page, 'credential-key-missing');

  const [oldKey] = filesOf(await kemper.issueCredential({ privateKey: await newRsaKey() }));
  await signer.pick('keyChoose', oldKey);
  await signer.password.fill(credential.password);
  await signer.save.click();
  await text(page, say(CREDENTIAL_MESSAGES.key_mismatch)).waitFor();
  await shoot(page, 'credential-refused');

  await signer.pick('chooseOtherFiles', key);
  await signer.save.click();
  await text(page, say(CREDENTIAL_TEXTS.remove)).waitFor();
  await shoot(page, 'credential-saved');

  await button(page, say(CREDENTIAL_TEXTS.addAnother)).click();
  await signer.pick(
    'chooseFiles',
    pfxOf(await fernando.issueCredential({ kind: 'expired' }), 'año'),
  );
  await signer.password.fill('mistaken');
  await signer.save.click();
  await text(page, say(CREDENTIAL_MESSAGES.wrong_password)).waitFor();
  await shoot(page, 'credential-wrong-password');

  await signer.password.fill('año');
  await signer.save.click();
  await button(page, say(CREDENTIAL_TEXTS.remove)).click();
  await shoot(page, 'credential-remove');

  await button(page, say(COMMON_TEXTS.cancel)).click();
  await button(page, say(COMMON_TEXTS.back)).click();
  await shoot(page, 'credential-list');

  await button(page, say(CREDENTIAL_TEXTS.addAnother)).click();
  const clients = await Promise.all([xochilt.credential(), fernando.credential()]);
  await signer.pick('chooseFiles', ...clients.flatMap(filesOf));
  await signer.password.fill(credential.password);
  await signer.save.click();
  await text(page, say(CREDENTIAL_TEXTS.savedFor(''))).waitFor();
  await shoot(page, 'credential-several');
};

export default scenes;
