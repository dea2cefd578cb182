import { COMMON_TEXTS } from '@/lang/common';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { INBOX_TAB_TEXTS, INBOX_TEXTS as T } from '@/lang/inbox';
import { SELECTION_TEXTS } from '@/lang/inbox-selection';
import { NAVIGATION_TEXTS } from '@/lang/navigation';
import { button, text } from '../../support/browser';
import {
  createDraft,
  observer,
  reviewer,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from '../../support/envelopes';
import type { Stage } from '../scene';

async function fillInbox({ people: { xochilt, fernando, kemper }, say }: Stage) {
  const { id } = await sendEnvelope(fernando, {
    title: say({ en: 'Services addendum', es: 'Adenda de servicios' }),
    participants: [signatory(kemper), observer(xochilt)],
  });
  const reason = say({ en: 'The amounts are last year’s', es: 'Los montos son del año pasado' });
  await fernando.api('voidEnvelope', { id, body: { reason } });

  const completed = await sendEnvelope(fernando, {
    title: say({ en: 'Confidentiality agreement', es: 'Convenio de confidencialidad' }),
    participants: [signatory(fernando), signatory(xochilt, 'witness')],
  });
  await sign(fernando, completed);
  await whenSealed(xochilt, await sign(xochilt, completed));

  const draft = await createDraft(xochilt, {
    title: say({ en: 'Power of attorney', es: 'Carta poder' }),
  });
  const minutes = await sendEnvelope(xochilt, {
    title: say({ en: 'Board minutes, December', es: 'Acta de consejo, diciembre' }),
    participants: [signatory(fernando), signatory(kemper)],
  });
  await sign(fernando, minutes);

  await sendEnvelope(kemper, {
    title: say({ en: 'Supply agreement', es: 'Contrato de suministro' }),
    participants: [signatory(xochilt, 'legal_representative'), signatory(kemper)],
  });
  await sendEnvelope(kemper, {
    title: say({ en: 'Privacy notice', es: 'Aviso de privacidad' }),
    participants: [reviewer(xochilt), signatory(kemper)],
  });
  const lease = await sendEnvelope(fernando, {
    title: say({ en: 'Office lease 2027', es: 'Arrendamiento de oficinas 2027' }),
    participants: [signatory(kemper), signatory(xochilt), signatory(fernando, 'witness')],
  });
  await sign(kemper, lease);
  await fernando.api('postComment', {
    id: lease.documents[0].id,
    body: { page: 2, body: 'Check clause 4' },
  });
  return draft;
}

export default async function inbox(stage: Stage) {
  const { people, open, say, shoot } = stage;
  const draft = await fillInbox(stage);
  const page = await open({ as: people.xochilt });
  const deleteDraft = button(page, say(T.deleteDraft(draft.title)));
  await deleteDraft.waitFor();
  await shoot(page, 'inbox');

  await deleteDraft.click();
  await shoot(page, 'inbox-delete-draft');
  await button(page, say(COMMON_TEXTS.cancel)).click();

  await button(page, say(T.search)).click();
  await page.getByRole('searchbox').fill('ñabarro');
  await deleteDraft.waitFor({ state: 'detached' });
  await shoot(page, 'inbox-search');
  await button(page, say(T.closeSearch)).click();

  await page.getByRole('radio', { name: say(INBOX_TAB_TEXTS.to_act) }).click();
  await button(page, say(SELECTION_TEXTS.signSeveral)).click();
  await page.getByRole('checkbox').first().click();
  await shoot(page, 'inbox-choosing');

  await page.context().setOffline(true);
  await text(page, say(COMMON_TEXTS.offlineBanner)).waitFor();
  await shoot(page, 'inbox-offline');
  await button(page, say(COMMON_TEXTS.cancel)).click();
  await page.getByTestId('inbox-row').first().click();
  await text(page, say(ENVELOPE_TEXTS.onlyListed)).waitFor();
  await shoot(page, 'inbox-offline-unopened');
  await page.context().setOffline(false);

  await page.route(/\/envelopes\/[\da-f-]{36}$/, () => undefined);
  await page.goto('/');
  await page.getByTestId('inbox-row').nth(1).click();
  await page.getByRole('progressbar', { name: say(COMMON_TEXTS.loading) }).waitFor();
  await shoot(page, 'inbox-opening');
  await page.goto('/');

  await page.getByRole('tab', { name: say(NAVIGATION_TEXTS.notifications) }).click();
  await shoot(page, 'notifications');
}
