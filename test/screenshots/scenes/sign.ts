import type { Route } from 'playwright-core';
import { CREDENTIAL_MESSAGES } from '@core/credential/messages';
import { COMMON_TEXTS } from '@/lang/common';
import { SIGN_TEXTS } from '@/lang/sign';
import { button, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people, sandbox, locale, say, open, shoot }) => {
  const { xochilt, fernando, kemper } = people;
  const { id } = await sendEnvelope(kemper, {
    documents: ['Contrato de arrendamiento.pdf', 'Plano.pdf'],
    participants: [signatory(xochilt), signatory(fernando, 'witness')],
  });
  const path = `/envelope/${id}/sign`;
  const credential = await xochilt.credential();

  const witnessPage = await open({ as: fernando, path });
  await text(witnessPage, say(SIGN_TEXTS.notYet)).waitFor();
  await shoot(witnessPage, 'sign-not-yet');

  const page = await open({ as: xochilt, path });
  const signer = signerOn(page, locale);
  await signer.addCredential(await fernando.credential());
  await shoot(page, 'sign-wrong-signer');

  await signer.addCredential(credential, 'addAnother');
  await shoot(page, 'sign');

  await sandbox.setFault('conservation', { down: true });
  await signer.sign(credential.password, 2);
  await button(page, say(COMMON_TEXTS.retry)).waitFor();
  await sandbox.setFault('conservation', { down: false });
  await shoot(page, 'sign-failed');

  const held = new Promise<Route>(hold => page.route('**/envelopes/*/sign', hold));
  await button(page, say(COMMON_TEXTS.retry)).click();
  await shoot(page, 'sign-progress');
  await (await held).continue();
  await button(page, say(SIGN_TEXTS.backToEnvelope)).waitFor();
  await shoot(page, 'sign-done');

  const witness = signerOn(witnessPage, locale);
  await witness.addCredential(await fernando.credential());
  await witnessPage.context().setOffline(true);
  await shoot(witnessPage, 'sign-offline');
  await witnessPage.context().setOffline(false);
  for (let attempt = 0; attempt < 5; attempt++) {
    await witness.sign(`mistaken ${attempt}`, 2);
    await text(witnessPage, say(CREDENTIAL_MESSAGES.wrong_password)).waitFor();
  }
  await shoot(witnessPage, 'sign-locked');
};

export default scenes;
