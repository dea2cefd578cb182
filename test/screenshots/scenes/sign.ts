import type { Route } from 'playwright-core';
import { CREDENTIAL_MESSAGES } from '@core/credential/messages';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_HELP_TEXTS } from '@/lang/credential-help';
import { SIGN_TEXTS } from '@/lang/sign';
import { filesOf } from '@test/acceptance/driver';
import { button, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people, sandbox, locale, say, open, shoot }) => {
  const { xochilt, fernando, kemper } = people;
  const { id } = await sendEnvelope(kemper, {
    documents: ['Contrato_Arrendamiento_Local_2027.pdf', 'Plano.pdf'],
    participants: [signatory(xochilt, 'legal_representative'), signatory(fernando, 'witness')],
  });
  const path = `/envelope/${id}/sign`;
  const credential = await xochilt.credential();

  const witnessPage = await open({ as: fernando, path });
  await text(witnessPage, say(SIGN_TEXTS.notYet)).waitFor();
  await shoot(witnessPage, 'sign-not-yet');

  const page = await open({ as: xochilt, path });
  const signer = signerOn(page, locale);
  const dismiss = button(page, say(COMMON_TEXTS.dismiss));
  await text(page, /^SHA-256$/).waitFor();
  await shoot(page, 'sign-no-credential');
  await button(page, say(CREDENTIAL_HELP_TEXTS.title)).click();
  await shoot(page, 'sign-help');
  await dismiss.click();

  await signer.addCredential(await fernando.credential());
  await text(page, fernando.taxId).waitFor();
  await shoot(page, 'sign-wrong-signer');

  await signer.addCredential(await xochilt.issueCredential({ kind: 'revoked' }), 'useAnother');
  await signer.sign(credential.password, 2);
  await dismiss.click();
  await shoot(page, 'sign-revoked');

  const companys = await kemper.issueCredential({ representativeTaxId: xochilt.taxId });
  await signer.pick('useAnother', ...[credential, companys].flatMap(filesOf));
  await signer.password.fill(credential.password);
  await shoot(page, 'sign');
  await button(page, new RegExp(xochilt.name.toUpperCase())).click();
  await shoot(page, 'sign-choose');
  await dismiss.click();

  await sandbox.setFault('conservation', { down: true });
  await button(page, say(SIGN_TEXTS.sign(2))).click();
  await button(page, say(COMMON_TEXTS.retry)).waitFor();
  await sandbox.setFault('conservation', { down: false });
  await shoot(page, 'sign-failed');

  await page.route('**/envelopes/*/sign', route => route.abort());
  await button(page, say(COMMON_TEXTS.retry)).click();
  await text(page, say(SIGN_TEXTS.unconfirmed)).waitFor();
  await shoot(page, 'sign-unconfirmed');
  await page.unrouteAll();

  const held = new Promise<Route>(hold => page.route('**/envelopes/*/sign', hold));
  await button(page, say(COMMON_TEXTS.retry)).click();
  await shoot(page, 'sign-progress');
  await (await held).continue();
  await button(page, say(SIGN_TEXTS.backToEnvelope)).waitFor();
  await shoot(page, 'sign-done');

  const witness = signerOn(witnessPage, locale);
  await witness.addCredential(await fernando.credential());
  await button(witnessPage, say(SIGN_TEXTS.sign(2))).click({ trial: true });
  await witnessPage.context().setOffline(true);
  await shoot(witnessPage, 'sign-offline');
  await witnessPage.context().setOffline(false);
  for (let attempt = 0; attempt < 5; attempt++) {
    await witness.sign(`mistaken ${attempt}`, 2);
    await text(witnessPage, say(CREDENTIAL_MESSAGES.wrong_password)).waitFor();
  }
  await shoot(witnessPage, 'sign-locked');

  await kemper.api('voidEnvelope', { id, body: { reason: 'Cambió el monto de la renta' } });
  await text(witnessPage, say(SIGN_TEXTS.voided)).waitFor();
  await shoot(witnessPage, 'sign-voided');
};

export default scenes;
