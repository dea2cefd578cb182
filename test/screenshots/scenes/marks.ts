import { DOCUMENT_TEXTS } from '@/lang/document';
import { MARK_TEXTS } from '@/lang/marks';
import { button, text } from '@test/support/browser';
import { createDraft, signatory } from '@test/support/envelopes';
import { documentPath, dragByMouse, marksPath, viewerIn } from '@test/support/viewer-screen';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const participants = [signatory(xochilt), { ...signatory(fernando), method: 'autograph' }];
  const { id, documents } = await createDraft(kemper, {
    documents: ['Contrato_Arrendamiento_Local_2027.pdf'],
    participants,
  });
  const boxOf = (page, { name }) => viewerIn(page).getByLabel(name);

  const page = await open({ as: kemper, path: marksPath(documents[0]) });
  await text(page, '1 / 2').waitFor();
  await viewerIn(page).locator('.scroller').press('End');
  await shoot(page, 'marks-none');
  for (const [person, right] of [
    [xochilt, -80],
    [fernando, 80],
  ]) {
    await button(page, say(MARK_TEXTS.add)).click();
    if (person === fernando) await shoot(page, 'marks-whose');
    await button(page, new RegExp(person.name)).click();
    await dragByMouse(boxOf(page, person), right, 120);
  }
  await text(page, say(MARK_TEXTS.placed(2))).waitFor();
  await shoot(page, 'marks-placed');

  await kemper.api('sendEnvelope', { id });
  const reading = await open({ as: xochilt, path: documentPath(documents[0]) });
  await text(reading, '1 / 2').waitFor();
  await button(reading, say(DOCUMENT_TEXTS.options)).click();
  await shoot(reading, 'marks-listed');
  await button(reading, new RegExp(xochilt.name)).click();
  await shoot(reading, 'marks-shown');
};

export default scenes;
