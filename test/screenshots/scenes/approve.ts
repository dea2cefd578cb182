import { APPROVE_TEXTS } from '@/lang/approve';
import { button, text } from '@test/support/browser';
import { reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando }, locale, say, open, shoot }) => {
  const { id } = await sendEnvelope(xochilt, {
    documents: ['Contrato de arrendamiento.pdf', 'Plano.pdf'],
    participants: [reviewer(fernando), signatory(xochilt)],
  });
  const page = await open({ as: fernando, path: `/envelope/${id}/approve` });
  await text(page, say(APPROVE_TEXTS.drawFirst)).waitFor();
  await shoot(page, 'approve-empty');

  await signerOn(page, locale).drawAutograph();
  await shoot(page, 'approve');

  await button(page, say(APPROVE_TEXTS.approve)).click();
  await shoot(page, 'approve-confirm');
};

export default scenes;
