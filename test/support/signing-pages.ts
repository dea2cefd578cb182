import type { Page } from 'playwright-core';
import type { Locale } from '@core/locale';
import { AUTOGRAPH_TEXTS } from '@/lang/autograph';
import { CREDENTIAL_TEXTS } from '@/lang/credential';
import { SIGN_TEXTS } from '@/lang/sign';
import { filesOf } from '../acceptance/driver';
import { button, field, pickFiles } from './browser';
import type { TestFile } from './envelopes';
import type { TestCredential } from './people';

type Opener =
  'add' | 'useAnother' | 'chooseFiles' | 'chooseOtherFiles' | 'keyChoose' | 'certificateChoose';

/** A hash as the screens print it. */
export const grouped = (hash: string) => hash.match(/.{8}/g)!.join(' ');

/** What a signer does on the e.firma, Sign and Approve screens. */
export function signerOn(page: Page, locale: Locale = 'en') {
  const password = field(page, CREDENTIAL_TEXTS.password[locale]);
  const save = button(page, CREDENTIAL_TEXTS.save[locale]);

  const pick = (opener: Opener, ...files: TestFile[]) =>
    pickFiles(button(page, CREDENTIAL_TEXTS[opener][locale]), ...files);

  return {
    password,
    save,
    pick,

    /** On a signing screen. */
    addCredential: (credential: TestCredential, opener: Opener = 'add') =>
      pick(opener, ...filesOf(credential)),

    /** On the e.firma screen. */
    async saveCredential(credential: TestCredential, opener: Opener = 'chooseFiles') {
      await pick(opener, ...filesOf(credential));
      await password.fill(credential.password);
      await save.click();
    },

    async sign(typed: string, documentCount = 1) {
      await password.fill(typed);
      await button(page, SIGN_TEXTS.sign(documentCount)[locale]).click();
    },

    async drawAutograph() {
      const pad = page.getByRole('img', { name: AUTOGRAPH_TEXTS.pad[locale] });
      await pad.hover();
      const { x, y } = (await pad.boundingBox())!;
      for (let step = 0; step <= 60; step++) {
        const [turn, height] = [step / 2.2, 55 - step * 0.7];
        await page.mouse.move(
          x + 45 + step * 3.2 + 20 * Math.sin(turn),
          y + 105 + height * Math.cos(turn),
        );
        if (step === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },
  };
}
