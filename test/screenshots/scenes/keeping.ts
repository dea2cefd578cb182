import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { KEEPING_TEXTS } from '@/lang/keeping';
import { button, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { slowNetwork } from '@test/support/slow-network';
import { scannedPdf } from '@test/support/viewer-pdfs';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando }, say, open, shoot }) => {
  const large = ['Planos del local.pdf', 'Inventario fotográfico.pdf', 'Escritura.pdf'];
  const { id } = await sendEnvelope(xochilt, {
    documents: ['Contrato.pdf', ...large.map(name => ({ name, bytes: scannedPdf(9) }))],
    participants: [signatory(fernando)],
  });
  const page = await open({ as: fernando, path: `/envelope/${id}` });
  const press = words => button(page, say(words)).click();
  await button(page, new RegExp(say(KEEPING_TEXTS.kept))).waitFor();
  await shoot(page, 'keeping');

  const speedUp = await slowNetwork(page, 60_000);
  await text(page, large[0]).click();
  await button(page, say(KEEPING_TEXTS.goOn)).waitFor();
  await shoot(page, 'keeping-opening');
  await press(KEEPING_TEXTS.goOn);
  await press(COMMON_TEXTS.back);
  await text(page, say(KEEPING_TEXTS.keepAll)).click();
  await shoot(page, 'keeping-all');
  await press(ENVELOPE_TEXTS.sign);
  await text(page, say(KEEPING_TEXTS.downloading)).scrollIntoViewIfNeeded();
  await shoot(page, 'keeping-to-sign');
  await press(COMMON_TEXTS.close);

  await text(page, say(KEEPING_TEXTS.stopAll)).click();
  await speedUp();
  await press(KEEPING_TEXTS.keep(large[0]));
  await press(KEEPING_TEXTS.remove(large[0]));
  await shoot(page, 'keeping-remove');
  await press(COMMON_TEXTS.cancel);
  await shoot(page, 'keeping-kept');
  await page.context().setOffline(true);
  await text(page, say(KEEPING_TEXTS.connectToRead)).waitFor();
  await shoot(page, 'keeping-offline');
  await text(page, large[2]).click();
  await text(page, say(KEEPING_TEXTS.offlineHelp)).waitFor();
  await shoot(page, 'keeping-offline-opening');
};

export default scenes;
