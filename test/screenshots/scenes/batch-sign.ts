import type { Route } from 'playwright-core';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { button, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, kemper }, locale, say, open, shoot }) => {
  const ids = [];
  for (const [title, participant] of [
    ['Arrendamiento 2027', signatory(xochilt, 'legal_representative')],
    ['Contrato de suministro', signatory(xochilt)],
    ['Acta del consejo, diciembre', signatory(xochilt, 'witness')],
    ['Convenio de confidencialidad', signatory(xochilt, 'party', kemper.taxId)],
  ] as const) {
    ids.push((await sendEnvelope(kemper, { title, participants: [participant] })).id);
  }
  const credential = await xochilt.credential();
  const page = await open({ as: xochilt, path: `/batch-sign?ids=${ids}` });
  const signer = signerOn(page, locale);
  await text(page, 'SHA-256').waitFor();
  await shoot(page, 'batch-no-credential');
  await signer.addCredential(credential);
  await shoot(page, 'batch-review');

  const held = new Promise<Route>(hold => page.route(`**/envelopes/${ids[1]}/sign`, hold));
  await signer.password.fill(credential.password);
  await button(page, say(BATCH_SIGN_TEXTS.sign(3))).click();
  await text(page, say(BATCH_SIGN_TEXTS.signedCount(2, 3))).waitFor();
  await shoot(page, 'batch-progress');

  await kemper.api('voidEnvelope', { id: ids[1], body: { reason: 'Cambió el precio' } });
  await (await held).continue();
  await button(page, say(BATCH_SIGN_TEXTS.backToInbox)).waitFor();
  await shoot(page, 'batch-ended');
};

export default scenes;
