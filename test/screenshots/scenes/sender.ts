import { CHARACTER_NAMES } from '@core/messages/terms';
import { COMMON_TEXTS as COMMON } from '@/lang/common';
import { CORRECTION_TEXTS as CORRECTION } from '@/lang/correction';
import { EDITOR_TEXTS as EDITOR } from '@/lang/editor';
import { ENVELOPE_MENU_TEXTS as MENU } from '@/lang/envelope-menu';
import { INVITATION_TEXTS } from '@/lang/invitation';
import { PARTICIPANT_FORM_TEXTS as FORM } from '@/lang/participant-form';
import { button, field, text } from '../../support/browser';
import {
  createDraft,
  download,
  observer,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from '../../support/envelopes';
import type { Scenes } from '../scene';

/** Naming a company and a method, and mending mistakes after sending. */
const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const earlier = await sendEnvelope(xochilt, { participants: [signatory(xochilt)] });
  const { documents } = await whenSealed(xochilt, await sign(xochilt, earlier));
  const { id } = await createDraft(xochilt, {
    documents: [
      { name: 'Convenio.pdf', bytes: await download(xochilt, documents[0].id, 'signed') },
    ],
    participants: [observer({ name: 'Contabilidad', email: 'contabilidad@muñoz.example' })],
  });
  const page = await open({ as: xochilt, path: `/draft/${id}` });
  const press = words => button(page, say(words)).click();
  const choose = words => page.getByRole('radio', { name: say(words) }).click();
  const type = (label, typed) => field(page, say(label)).fill(typed);
  async function shootAt(words: string, scene: string) {
    await text(page, words).evaluate(element => element.scrollIntoView({ block: 'center' }));
    await shoot(page, scene);
  }
  await shootAt(say(EDITOR.alreadySigned(['Convenio.pdf'])), 'sender-already-signed');

  await press(FORM.add);
  await type(FORM.email, `Adriana Valdés <${kemper.email}>`);
  await choose(CHARACTER_NAMES.legal_representative);
  await type(FORM.expectedTaxId, 'VADA8O0927DJ3');
  await press(COMMON.add);
  await shootAt(say(FORM.noEfirma), 'sender-typo');
  await type(FORM.expectedTaxId, kemper.representativeTaxId);
  await press(FORM.nameCompany);
  await type(FORM.representedName, 'Escuela Kemper');
  await type(FORM.representedTaxId, kemper.taxId);
  await shootAt(say(FORM.noEfirma), 'sender-company');
  await press(COMMON.add);

  await press(FORM.add);
  await type(FORM.email, `${fernando.name} <${fernando.email}>`);
  await type(FORM.expectedTaxId, 'CAÑF770113PA3');
  await press(FORM.noEfirma);
  await choose(FORM.autograph);
  await shootAt(say(FORM.autographProves), 'sender-method');
  await press(COMMON.add);
  await press(EDITOR.send);
  await shootAt(say(EDITOR.sendNow), 'sender-review');
  await press(EDITOR.sendNow);

  await press(MENU.options);
  await press(INVITATION_TEXTS.links);
  await shootAt(say(INVITATION_TEXTS.linksHint), 'sender-links');
  await press(COMMON.dismiss);
  await sign(kemper, await xochilt.api('getEnvelope', { id }));
  await shootAt(kemper.name.toUpperCase(), 'sender-timeline');

  await press(MENU.options);
  await press(CORRECTION.correctSomeone);
  await button(page, /^Contabilidad/).click();
  await shootAt(say(CORRECTION.removeObserver), 'sender-observer');
  await press(CORRECTION.removeObserver);
  await shootAt(say(CORRECTION.removeQuestion('Contabilidad')), 'sender-remove');
  await press(COMMON.remove);

  await press(CORRECTION.correctNamed(fernando.name));
  await type(FORM.expectedTaxId, fernando.taxId);
  await shootAt(say(CORRECTION.onlyNames), 'sender-correct');
  await press(CORRECTION.correctAndResend);
  await shootAt(say(CORRECTION.resendWarning), 'sender-resend');
  await press(CORRECTION.voidAndResend);
  await page.waitForURL(url => !url.pathname.endsWith(id));
  await page.goto(`/envelope/${id}`);
  await shootAt(say(CORRECTION.openReplacement), 'sender-replaced');
  await press(CORRECTION.openReplacement);
  await page.waitForURL(url => !url.pathname.endsWith(id));
};

export default scenes;
