import { COMMON_TEXTS } from '@/lang/common';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { FIND_TEXTS } from '@/lang/find';
import { button, field, text } from '@test/support/browser';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { linkedPdf, picturePdf } from '@test/support/viewer-pdfs';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando }, say, open, shoot }) => {
  const links = [
    'https://example.com/arrendamiento/condiciones-generales-2027',
    'file:///anexo.pdf',
  ];
  const { documents } = await sendEnvelope(xochilt, {
    documents: [
      { name: 'Contrato_Arrendamiento_Local_2027.pdf', bytes: linkedPdf(links) },
      { name: 'Plano del local.pdf', bytes: picturePdf('JPXDecode', 'Damaged') },
    ],
    participants: [signatory(fernando)],
  });
  const page = await open({ as: fernando, path: documentPath(documents[0]) });
  const press = words => button(page, say(words)).click();

  await drawnPage(page, 2).waitFor();
  await shoot(page, 'reading');
  await press(DOCUMENT_TEXTS.options);
  await shoot(page, 'reading-options');
  await press(COMMON_TEXTS.dismiss);
  for (const [index, name] of ['reading-link', 'reading-link-refused'].entries()) {
    await viewerIn(page).getByRole('link').nth(index).click();
    await shoot(page, name);
    await press(COMMON_TEXTS.dismiss);
  }
  await press(FIND_TEXTS.open);
  await field(page, say(FIND_TEXTS.field)).fill('thirty days');
  await viewerIn(page).locator('mark.current').waitFor();
  await shoot(page, 'reading-find');
  await press(FIND_TEXTS.close);

  await press(DOCUMENT_TEXTS.nextDocument);
  await text(page, '1 / 1').waitFor();
  await shoot(page, 'reading-incomplete');
  await press(FIND_TEXTS.open);
  await field(page, say(FIND_TEXTS.field)).fill('renta');
  await text(page, say(FIND_TEXTS.noText)).waitFor();
  await shoot(page, 'reading-find-in-scan');
  await drawnPage(page, 1).evaluate(() => parent.postMessage({ type: 'failed' }, '*'));
  await shoot(page, 'reading-failed');
};

export default scenes;
