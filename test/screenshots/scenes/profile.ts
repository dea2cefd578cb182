import type { Translated } from '@core/locale';
import { COMMON_TEXTS } from '@/lang/common';
import { QUESTIONS } from '@/lang/help';
import { API_TOKEN_TEXTS, WEBHOOK_TEXTS } from '@/lang/integrations';
import { PROFILE_TEXTS as T } from '@/lang/profile';
import { field } from '../../support/browser';
import type { Stage } from '../scene';

export default async function profile({ people: { xochilt }, open, say, shoot }: Stage) {
  const page = await open({ as: xochilt, path: '/profile' });
  const press = (name: Translated) => page.getByRole('button', { name: say(name) }).click();

  await press(T.defaultTaxId);
  await field(page, say(T.taxId)).fill('CACX76');
  await press(COMMON_TEXTS.save);
  await shoot(page, 'profile-tax-id');
  await field(page, say(T.taxId)).fill(xochilt.taxId);
  await press(COMMON_TEXTS.save);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await shoot(page, 'profile');

  for (const [row, scene] of [
    [T.appearance, 'profile-appearance'],
    [T.signOut, 'profile-sign-out'],
  ] as const) {
    // Signing out everywhere begins with the same words.
    await page
      .getByRole('button', { name: say(row) })
      .first()
      .click();
    await shoot(page, scene);
    await press(COMMON_TEXTS.dismiss);
  }

  await press(API_TOKEN_TEXTS.title);
  await press(API_TOKEN_TEXTS.add);
  await field(page, say(API_TOKEN_TEXTS.field)).fill(say({ en: 'Payroll', es: 'Nómina' }));
  await press(API_TOKEN_TEXTS.create);
  await page.getByTestId('secret').waitFor();
  await shoot(page, 'api-tokens');
  await press(COMMON_TEXTS.done);
  await press(COMMON_TEXTS.back);

  await press(WEBHOOK_TEXTS.title);
  await shoot(page, 'webhooks');
  await press(COMMON_TEXTS.back);

  await press(T.help);
  await press(QUESTIONS[0].title);
  await shoot(page, 'help');
  await press(COMMON_TEXTS.back);

  await press(T.about);
  await shoot(page, 'about');
}
