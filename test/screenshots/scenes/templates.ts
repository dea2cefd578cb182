import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { COMMON_TEXTS } from '@/lang/common';
import { EDITOR_TEXTS } from '@/lang/editor';
import { PARTICIPANT_FORM_TEXTS } from '@/lang/participant-form';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';
import { TEMPLATE_TEXTS } from '@/lang/templates';
import { MAX_BULK_RECIPIENTS_AN_HOUR } from '@core/limits';
import { button, field, pickFiles, text } from '@test/support/browser';
import { loansOf, sheetOf } from '@test/support/bulk-sends';
import { createDraft, signatory } from '@test/support/envelopes';
import { dragByMouse, drawnPage, viewerIn } from '@test/support/viewer-screen';
import type { Scenes } from '../scene';

const scenes: Scenes = async ({ sandbox, people: { xochilt, kemper }, say, open, shoot }) => {
  const draft = await createDraft(kemper, {
    title: 'Préstamo {{Folio}}',
    documents: ['Contrato_de_préstamo_2027.pdf'],
    participants: [signatory(xochilt), signatory(kemper)],
  });
  const page = await open({ as: kemper, path: '/template' });
  const press = words => button(page, new RegExp(`^${say(words)}`)).click();
  const pressOnly = words => button(page, say(words)).click();
  await text(page, say(TEMPLATE_TEXTS.none)).waitFor();
  await shoot(page, 'templates-none');

  await page.goto(`/draft/${draft.id}`);
  await press(TEMPLATE_TEXTS.saveAs);
  await field(page, say(TEMPLATE_TEXTS.name)).fill('Contrato de préstamo');
  await field(page, say(TEMPLATE_TEXTS.slotName)).fill('Deudor');
  await shoot(page, 'templates-save');
  await pressOnly(TEMPLATE_TEXTS.save);

  await pressOnly(TEMPLATE_EDITOR_TEXTS.place);
  await pressOnly(TEMPLATE_EDITOR_TEXTS.add);
  await pressOnly(TEMPLATE_EDITOR_TEXTS.newField);
  await field(page, say(TEMPLATE_EDITOR_TEXTS.fieldName)).fill('Monto');
  await page.getByRole('radio', { name: say(TEMPLATE_EDITOR_TEXTS.amount) }).click();
  await shoot(page, 'templates-field');
  await pressOnly(TEMPLATE_EDITOR_TEXTS.placeField);
  await dragByMouse(viewerIn(page).getByLabel(/^Monto,/), -65, 110);
  await text(page, say(TEMPLATE_EDITOR_TEXTS.boxCount(1))).waitFor();
  await shoot(page, 'templates-place');
  await pressOnly(COMMON_TEXTS.done);
  await button(page, say(TEMPLATE_TEXTS.use)).waitFor();
  await shoot(page, 'templates-one');
  const address = page.url();
  await press(TEMPLATE_EDITOR_TEXTS.wording);
  await shoot(page, 'templates-wording');
  await pressOnly(COMMON_TEXTS.dismiss);
  await pressOnly(PARTICIPANT_FORM_TEXTS.add);
  await shoot(page, 'templates-slot');
  await pressOnly(COMMON_TEXTS.dismiss);

  await pressOnly(TEMPLATE_TEXTS.use);
  await field(page, say(PARTICIPANT_FORM_TEXTS.email)).fill(`${xochilt.name} <${xochilt.email}>`);
  await field(page, 'Folio').fill('F-0142');
  await pressOnly(EDITOR_TEXTS.send);
  await page.getByRole('alert').first().waitFor();
  await shoot(page, 'templates-use');
  await field(page, 'Monto').fill('250000');
  await press(TEMPLATE_TEXTS.preview);
  await drawnPage(page, 1).waitFor();
  await viewerIn(page).getByText('$250,000.00').waitFor({ state: 'attached' });
  await shoot(page, 'templates-preview');

  await page.goto(`${address}/send`);
  await text(page, say(BULK_SEND_TEXTS.oneRowEach)).waitFor();
  await shoot(page, 'templates-choose-sheet');
  const loans = loansOf('deudor', 80);
  const pick = (opener, rows) =>
    pickFiles(button(page, say(opener)), {
      name: 'Préstamos de enero.csv',
      bytes: Buffer.from(sheetOf(rows)),
    });
  const faults = { 12: { taxId: 'CACX76O5101P8' }, 50: { amount: '' } };
  await pick(
    BULK_SEND_TEXTS.choose,
    loans.map((loan, index) => ({ ...loan, ...faults[index] })),
  );
  await text(page, 'Préstamo F-0001').waitFor();
  await shoot(page, 'templates-problems');
  await pick(BULK_SEND_TEXTS.replace, [...loans, loans[3]]);
  await text(page, say(BULK_SEND_TEXTS.skipRepeated(1))).waitFor();
  await pressOnly(BULK_SEND_TEXTS.send(80));
  await shoot(page, 'templates-confirm');

  const uses = MAX_BULK_RECIPIENTS_AN_HOUR - 10;
  await sandbox.server.services.limiter.count(`bulk:${kemper.user.id}`, 3_600_000, { uses });
  await pressOnly(EDITOR_TEXTS.sendNow);
  await text(page, say(BULK_SEND_TEXTS.sentOf(5, 80))).waitFor();
  await shoot(page, 'templates-progress');
  await pressOnly(BULK_SEND_TEXTS.stop);
  await button(page, say(BULK_SEND_TEXTS.resume)).waitFor();
  await shoot(page, 'templates-stopped');
  await page.goto('/template');
  await text(page, say(BULK_SEND_TEXTS.bulkSends)).waitFor();
  await shoot(page, 'templates-list');
};

export default scenes;
