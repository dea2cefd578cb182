import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS as T } from '@/lang/editor';
import { PARTICIPANT_FORM_TEXTS as FORM } from '@/lang/participant-form';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import { button, field, pickFiles, text } from '../../support/browser';
import { createDraft, fileOf, observer, reviewer, signatory } from '../../support/envelopes';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const page = await open({ as: kemper, path: '/draft/new' });
  const row = (name: string) => page.getByRole('button', { name });
  const dismiss = () => button(page, say(COMMON_TEXTS.dismiss)).click();
  await field(page, say(T.title)).waitFor();
  await shoot(page, 'editor-new');

  await button(page, say(FORM.add)).click();
  await field(page, say(FORM.email)).fill('xochilt@example');
  await field(page, say(FORM.name)).fill(xochilt.name);
  await field(page, say(FORM.expectedTaxId)).fill('CACX76');
  await button(page, say(COMMON_TEXTS.add)).click();
  await shoot(page, 'editor-participant');

  const { id } = await createDraft(kemper, {
    documents: ['Contrato.pdf', 'Anexo A, inventario.pdf'],
    participants: [
      signatory(xochilt, 'legal_representative'),
      signatory(fernando, 'witness'),
      reviewer({ name: 'Área jurídica', email: 'juridico@example.com' }),
      observer({ name: 'Contabilidad', email: 'contabilidad@example.com' }),
    ],
  });
  await page.goto(`/draft/${id}`);
  await row('Contrato.pdf').waitFor();
  await shoot(page, 'editor-draft');

  await row('Contrato.pdf').click();
  await shoot(page, 'editor-document');
  await dismiss();

  await row(say(SCHEDULE_TEXTS.title)).click();
  await page.getByRole('switch').click();
  await shoot(page, 'editor-schedule');
  await button(page, say(COMMON_TEXTS.save)).click();

  await button(page, say(T.send)).click();
  await button(page, say(T.sendNow)).waitFor();
  await shoot(page, 'editor-send');
  await dismiss();

  await page.route('**/documents', route => route.abort());
  const letter = { name: 'Carta.docx', bytes: Buffer.from('PK') };
  await pickFiles(button(page, say(T.addDocuments)), await fileOf('Plano del local.pdf'), letter);
  await text(page, say(T.uploadFailed)).scrollIntoViewIfNeeded();
  await shoot(page, 'editor-upload-failed');
};

export default scenes;
