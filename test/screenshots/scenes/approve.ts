import { APPROVE_TEXTS } from '@/lang/autograph';
import { button, text } from '@test/support/browser';
import { reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import { onePagePdf } from '@test/support/pdfs';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const signedPdf = onePagePdf({
  catalog: '/AcroForm << /Fields [<< /FT /Sig /V << /ByteRange [0 1 2 3] /Contents <00> >> >>] >>',
});

const scenes: Scenes = async ({ people: { xochilt, fernando }, locale, say, open, shoot }) => {
  const { id } = await sendEnvelope(xochilt, {
    documents: ['Contrato de arrendamiento.pdf', { name: 'Plano firmado.pdf', bytes: signedPdf }],
    participants: [reviewer(fernando), signatory(xochilt)],
  });
  const page = await open({ as: fernando, path: `/envelope/${id}/approve` });
  await text(page, say(APPROVE_TEXTS.drawFirst)).waitFor();
  await shoot(page, 'approve-empty');

  await signerOn(page, locale).drawAutograph();
  await shoot(page, 'approve');

  await button(page, say(APPROVE_TEXTS.proceed)).click();
  await shoot(page, 'approve-confirm');
};

export default scenes;
