import type { Route } from 'playwright-core';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { filesOf } from '@test/acceptance/driver';
import { button, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people, locale, say, open, shoot }) => {
  const { xochilt, fernando, kemper } = people;
  const lease = await sendEnvelope(kemper, {
    message: 'Ya incluye el ajuste de la renta que acordamos el martes.',
    documents: ['Contrato_Arrendamiento_Local_2027.pdf'],
    participants: [signatory(xochilt, 'legal_representative')],
  });
  await kemper.api('postComment', { id: lease.documents[0].id, body: { page: 1, body: 'Listo' } });
  const ids = [lease.id];
  for (const [title, participant] of [
    ['Contrato de suministro', signatory(xochilt)],
    ['Acta del consejo, diciembre', signatory(xochilt, 'party', kemper.taxId)],
    ['Convenio de confidencialidad', signatory(xochilt, 'party', fernando.taxId)],
  ] as const) {
    ids.push((await sendEnvelope(kemper, { title, participants: [participant] })).id);
  }
  const credentials = await Promise.all([xochilt.credential(), kemper.credential()]);
  const page = await open({ as: xochilt, path: `/batch-sign?ids=${ids}` });
  const signer = signerOn(page, locale);
  await text(page, 'SHA-256').waitFor();
  await shoot(page, 'batch-no-credential');

  await signer.pick('add', ...credentials.flatMap(filesOf));
  await signer.password.fill(credentials[0].password);
  await shoot(page, 'batch-review');
  await button(page, say(BATCH_SIGN_TEXTS.next)).click();
  await text(page, say(BATCH_SIGN_TEXTS.step(2, 2, 1))).waitFor();

  const held = new Promise<Route>(hold => page.route(`**/envelopes/${ids[1]}/sign`, hold));
  await page.route(`**/envelopes/${ids[2]}/sign`, route => route.abort());
  await signer.password.fill(credentials[1].password);
  await button(page, say(BATCH_SIGN_TEXTS.sign(3))).click();
  await text(page, say(BATCH_SIGN_TEXTS.confirmedCount(1, 4))).waitFor();
  await shoot(page, 'batch-progress');

  await button(page, say(COMMON_TEXTS.close)).click();
  await shoot(page, 'batch-leave');
  await button(page, say(BATCH_SIGN_TEXTS.stay)).click();
  await button(page, say(BATCH_SIGN_TEXTS.stop)).click();
  await shoot(page, 'batch-stopping');

  await kemper.api('voidEnvelope', { id: ids[1], body: { reason: 'Cambió el precio' } });
  await (await held).continue();
  await button(page, say(BATCH_SIGN_TEXTS.backToInbox)).waitFor();
  await shoot(page, 'batch-ended');
};

export default scenes;
