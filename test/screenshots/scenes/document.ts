import { COMMENT_TEXTS } from '@/lang/comments';
import { COMMON_TEXTS } from '@/lang/common';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { button, field, text } from '@test/support/browser';
import { observer, sendEnvelope, sign, signatory, whenSealed } from '@test/support/envelopes';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const envelope = await sendEnvelope(xochilt, {
    documents: ['Contrato_Arrendamiento_Local_2027.pdf'],
    participants: [signatory(fernando), observer(kemper)],
  });
  const [document] = envelope.documents;
  for (const [person, page, body] of [
    [xochilt, 1, { en: 'Check clause 4', es: 'Revisa la cláusula 4' }],
    [
      fernando,
      1,
      {
        en: 'Agreed: the deposit is one month of rent.',
        es: 'De acuerdo: el depósito es de un mes de renta.',
      },
    ],
    [xochilt, 2, { en: 'This is the new address', es: 'Este es el domicilio nuevo' }],
  ] as const) {
    await person.api('postComment', { id: document.id, body: { page, body: say(body) } });
  }

  const page = await open({ as: fernando, path: documentPath(document) });
  await drawnPage(page, 2).waitFor();
  await shoot(page, 'document');
  await text(page, '1 / 2').click();
  await shoot(page, 'document-tools');
  await button(page, say(DOCUMENT_TEXTS.jumpTitle)).click();
  await shoot(page, 'document-jump');
  await button(page, say(COMMON_TEXTS.dismiss)).click();
  await button(page, say(COMMENT_TEXTS.comments(3))).click();
  await button(page, say(COMMENT_TEXTS.delete)).waitFor();
  await shoot(page, 'document-comments');
  await button(page, say(COMMENT_TEXTS.expand)).click();
  await shoot(page, 'document-comments-enlarged');
  await button(page, say(COMMENT_TEXTS.shrink)).click();
  await button(page, say(COMMENT_TEXTS.delete)).click();
  await shoot(page, 'document-delete-comment');
  await button(page, say(COMMON_TEXTS.cancel)).click();

  await page.context().setOffline(true);
  await field(page, say(COMMENT_TEXTS.add)).fill(
    say({ en: 'And the parking?', es: '¿Y el estacionamiento?' }),
  );
  await viewerIn(page).locator('.scroller').press('End');
  await button(page, say(COMMENT_TEXTS.all(3))).click();
  await shoot(page, 'document-offline-draft');

  const observed = await open({ as: kemper });
  await observed.route('**/original', route => route.abort(), { times: 1 });
  await observed.goto(documentPath(document));
  await button(observed, say(COMMON_TEXTS.retry)).waitFor();
  await shoot(observed, 'document-error');
  await button(observed, say(COMMON_TEXTS.retry)).click();
  await text(observed, '1 / 2').click();
  await button(observed, say(DOCUMENT_TEXTS.zoomIn)).click();
  await button(observed, say(COMMENT_TEXTS.comments(3))).click();
  await shoot(observed, 'document-observer');

  await sign(fernando, envelope);
  await whenSealed(fernando, envelope);
  await observed.goto(documentPath(document, '?copy=signed&page=3'));
  await drawnPage(observed, 3).waitFor();
  await shoot(observed, 'document-signed');
};

export default scenes;
