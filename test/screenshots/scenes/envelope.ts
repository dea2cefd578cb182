import { COMMON_TEXTS } from '@/lang/common';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { ENVELOPE_TEXTS as T } from '@/lang/envelope';
import { ENVELOPE_MENU_TEXTS as MENU } from '@/lang/envelope-menu';
import { PACKAGE_TEXTS } from '@/lang/package';
import { button, field, text } from '../../support/browser';
import { observer, sendEnvelope, sign, signatory, whenSealed } from '../../support/envelopes';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ people: { xochilt, fernando, kemper }, say, open, shoot }) => {
  const lease = await sendEnvelope(kemper, {
    message: 'Va la versión final, con el inventario que revisamos el lunes.',
    documents: ['Contrato.pdf', 'Plano del local.pdf'],
    participants: [
      {
        ...signatory(kemper, 'legal_representative', kemper.representativeTaxId),
        name: 'Dirección general',
      },
      signatory(xochilt),
      signatory(fernando, 'witness'),
    ],
  });
  await sign(kemper, lease);
  const page = await open({ as: xochilt, path: `/envelope/${lease.id}` });
  const row = (name: string) => page.getByRole('button', { name });
  await button(page, say(T.sign)).waitFor();
  await shoot(page, 'envelope-your-turn');
  await button(page, say(T.reject)).click();
  await shoot(page, 'envelope-reject');
  await button(page, say(COMMON_TEXTS.dismiss)).click();
  await page.context().setOffline(true);
  await text(page, say(COMMON_TEXTS.needsConnection)).waitFor();
  await shoot(page, 'envelope-offline');
  await page.context().setOffline(false);

  await sign(xochilt, lease);
  const unsealed = await sign(fernando, lease);
  await whenSealed(xochilt, lease);
  await button(page, say(T.openPackage)).waitFor();
  await shoot(page, 'envelope-completed');
  await button(page, say(T.openPackage)).click();
  await text(page, say(PACKAGE_TEXTS.view)).waitFor();
  await shoot(page, 'package-documents');
  await page.getByRole('radio', { name: say(PACKAGE_TEXTS.evidence) }).click();
  await shoot(page, 'package-evidence');
  // Sealing is over too soon to draw, and the Inbox's list would bring the sealed copy.
  await page.route(/\/envelopes(\?|$)/, () => undefined);
  await page.route(`**/envelopes/${lease.id}`, route => route.fulfill({ json: unsealed }));
  await page.goto(`/envelope/${lease.id}/package`);
  await text(page, say(T.preparing)).waitFor();
  await shoot(page, 'package-preparing');
  await page.unrouteAll();

  const minutes = await sendEnvelope(xochilt, {
    title: 'Acta de la asamblea general ordinaria de diciembre',
    documents: ['Acta.pdf'],
    deadlineAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
    participants: [signatory({ ...fernando, email: 'fernando@example.invalid' }), observer(kemper)],
  });
  await page.goto(`/envelope/${minutes.id}`);
  const correct = button(page, say(CORRECTION_TEXTS.correctNamed(fernando.name)));
  await correct.waitFor();
  await shoot(page, 'envelope-undelivered');
  await correct.click();
  await shoot(page, 'envelope-correct');
  await button(page, say(COMMON_TEXTS.dismiss)).click();

  await button(page, say(MENU.options)).click();
  await shoot(page, 'envelope-menu');
  await row(say(MENU.voidEnvelope)).click();
  await field(page, say(MENU.reason)).fill('Falta el punto cuatro del orden del día.');
  await shoot(page, 'envelope-void');
  await button(page, say(MENU.voidEnvelope)).click();
  await field(page, say(MENU.reason)).waitFor({ state: 'hidden' });
  await shoot(page, 'envelope-voided');
};

export default scenes;
