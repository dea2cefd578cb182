import { AUTOGRAPH_TEXTS, SIMPLE_SIGN_TEXTS } from '@/lang/autograph';
import { BATCH_SIGN_TEXTS } from '@/lang/batch-sign';
import { COMMON_TEXTS } from '@/lang/common';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { PACKAGE_TEXTS } from '@/lang/package';
import { SIGN_TEXTS } from '@/lang/sign';
import { SIGN_IN_TEXTS } from '@/lang/sign-in';
import { button, field, text } from '@test/support/browser';
import { createDraft, sendEnvelope, signatory } from '@test/support/envelopes';
import { codeFrom } from '@test/support/people';
import { signerOn } from '@test/support/signing-pages';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people, sandbox, locale, say, open, shoot }) => {
  const { xochilt, fernando, kemper } = people;
  const representative = signatory(xochilt, 'legal_representative');
  const { id, documents, participants } = await createDraft(kemper, {
    documents: ['Contrato_Arrendamiento_Local_2027.pdf'],
    participants: [
      { ...signatory(fernando), method: 'autograph' },
      {
        ...representative,
        representedTaxId: kemper.taxId,
        representedName: 'Escuela Kemper Urgate',
      },
    ],
  });
  const box = { documentId: documents[0].id, page: 2, y: 8000, width: 3000, height: 800 };
  const marks = participants.map((each, index) => ({
    ...box,
    participantId: each.id,
    x: 1000 + index * 5000,
  }));
  await kemper.api('setMarks', { id, body: { marks } });
  await kemper.api('sendEnvelope', { id });
  const [schools, forges] = await Promise.all(
    [{}, { name: 'HERRERIA & ELECTRICOS', taxId: 'H&E951128469' }].map(company =>
      kemper.issueCredential({ ...company, representativeTaxId: xochilt.taxId }),
    ),
  );

  const hers = await open({ as: xochilt, path: `/envelope/${id}` });
  const signer = signerOn(hers, locale);
  await button(hers, say(SIGN_TEXTS.checkEarly)).click();
  await signer.addCredential(forges);
  await text(hers, 'HERRERIA').waitFor();
  await shoot(hers, 'early-check-other-company');
  await signer.addCredential(schools, 'useAnother');
  await signer.password.fill(schools.password);
  await button(hers, say(SIGN_TEXTS.checkPassword)).click();
  await text(hers, say(SIGN_TEXTS.checkPassed)).waitFor();
  await shoot(hers, 'early-check-passed');

  const his = await open({ as: fernando, path: `/batch-sign?ids=${id}` });
  const signAlone = button(his, say(BATCH_SIGN_TEXTS.signAlone));
  await signAlone.waitFor();
  await shoot(his, 'batch-simple-signature');
  await signAlone.click();
  await signerOn(his, locale).drawAutograph();
  await shoot(his, 'sign-simple');
  await button(his, say(SIMPLE_SIGN_TEXTS.proceed)).click();
  await shoot(his, 'sign-simple-consent');
  // Other walks share this server's clock, so it cannot be moved on.
  const json = { error: { code: 'fresh_code_required', message: '' } };
  await his.route('**/sign-simple', route => route.fulfill({ status: 403, json }), { times: 1 });
  const code = await codeFrom(sandbox, fernando.email, () =>
    button(his, say(SIMPLE_SIGN_TEXTS.confirm)).click(),
  );
  await text(his, say(AUTOGRAPH_TEXTS.whyCode)).waitFor();
  await shoot(his, 'sign-simple-code');
  await field(his, say(SIGN_IN_TEXTS.code)).fill(code);

  await signer.password.fill(schools.password);
  await shoot(hers, 'sign-for-company');
  await signer.sign(schools.password);
  await button(hers, say(SIGN_TEXTS.backToEnvelope)).click();
  await button(his, say(ENVELOPE_TEXTS.openPackage)).click();
  await his.getByRole('radio', { name: say(PACKAGE_TEXTS.evidence) }).click();
  await button(his, say(PACKAGE_TEXTS.viewShort)).evaluate(node => node.scrollIntoView());
  await shoot(his, 'package-simple-signature');
  await text(his, say(PACKAGE_TEXTS.serial)).evaluate(node =>
    node.parentElement.parentElement.scrollIntoView(),
  );
  await shoot(his, 'package-company');

  await sendEnvelope(kemper, { title: 'Pagaré 0142', participants: [representative] });
  await button(hers, say(COMMON_TEXTS.back)).click();
  await button(hers, /Pagaré 0142/).click();
  await button(hers, say(ENVELOPE_TEXTS.sign)).click();
  await signer.sign(schools.password);
  await text(hers, say(SIGN_TEXTS.companyUnnamed)).waitFor();
  await shoot(hers, 'sign-confirm-company');

  const later = await open({ as: xochilt, path: '/credential' });
  await later.clock.setSystemTime(Date.now() + (4 * 365 - 20) * 86_400_000);
  await signerOn(later, locale).saveCredential(schools);
  await text(later, say(CREDENTIAL_TEXTS.remove)).waitFor();
  await button(later, say(COMMON_TEXTS.back)).click();
  await button(later, say(CREDENTIAL_TEXTS.see)).waitFor();
  await shoot(later, 'inbox-expiring-credential');
};

export default scenes;
