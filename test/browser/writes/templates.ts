import { MAX_BULK_RECIPIENTS_AN_HOUR } from '@core/limits';
import { expect } from 'vitest';
import { button, field, pickFiles } from '../../support/browser';
import {
  checkLoans,
  envelopesOfBatch,
  loanPdf,
  loansOf,
  saveLoanTemplate,
  sheetOf,
  whenAtRest,
} from '../../support/bulk-sends';
import type { Stage, Writes } from './stage';

const HOUR_MS = 3_600_000;

async function template({ me, signedIn }: Stage, screen = '') {
  const { id } = await saveLoanTemplate(me);
  return {
    ...(await signedIn(`/template/${id}${screen}`)),
    stored: () => me.api('getTemplate', { id }),
  };
}

const checkedSheet = async ({ me }: Stage) =>
  checkLoans(me, await saveLoanTemplate(me), loansOf(me.user.id, 2));

export const TEMPLATE_WRITES: Writes = {
  async createTemplate({ me, sent }) {
    const { press, see } = await sent();
    await press('Envelope options', /^Save as template/, 'Save template');
    await see('Send to many');
    expect((await me.api('listTemplates')).items).toHaveLength(1);
  },
  async updateTemplate(stage) {
    const { page, press, see, seeNoSheet, stored } = await template(stage);
    await press('Add participant');
    await field(page, 'What to call this place').fill('Aval');
    await press('Add');
    await seeNoSheet();
    await see('Aval');
    expect((await stored()).slots).toMatchObject([{ name: 'Deudor' }, { name: 'Aval' }]);
  },
  async deleteTemplate({ me, signedIn }) {
    await saveLoanTemplate(me);
    const { press, see } = await signedIn('/template');
    await press(/^Préstamo/, 'Delete template', 'Delete');
    await see('No templates yet');
    expect((await me.api('listTemplates')).items).toEqual([]);
  },
  async uploadTemplateDocument(stage) {
    const { page, see, stored } = await template(stage);
    const bytes = loanPdf(['Plazo']);
    await pickFiles(button(page, 'Add documents'), { name: 'Pagaré.pdf', bytes });
    await see('Plazo');
    expect((await stored()).documents).toHaveLength(2);
  },
  async deleteTemplateDocument(stage) {
    const { page, press, seeNo, seeNoSheet, stored } = await template(stage);
    await press(/^Contrato.pdf/, 'Remove');
    await button(page.getByLabel('Remove Contrato.pdf?'), 'Remove').click();
    await seeNoSheet();
    await seeNo('Contrato.pdf');
    expect((await stored()).documents).toEqual([]);
  },
  async createFromTemplate(stage) {
    const { fernando, eventsOf } = stage;
    const { page, press, see } = await template(stage, '/use');
    await field(page, 'E-mail').fill(`${fernando.name} <${fernando.email}>`);
    await field(page, 'Tax ID (RFC)').fill(fernando.taxId);
    await field(page, 'Folio').fill('F-0142');
    await field(page, 'Monto').fill('1000');
    await press('Send', 'Send now');
    await see('In progress · 0 of 1 signed');
    expect(await eventsOf('sent')).toHaveLength(1);
  },
  async createBulkSend(stage) {
    const { page, see } = await template(stage, '/send');
    const bytes = Buffer.from(sheetOf(loansOf('checked', 2)));
    await pickFiles(button(page, 'Choose a spreadsheet'), { name: 'Enero.csv', bytes });
    await see('Send 2 envelopes');
    expect((await stage.me.api('listBulkSends')).items).toHaveLength(1);
  },
  async startBulkSend(stage) {
    const batch = await checkedSheet(stage);
    const { press, see } = await stage.signedIn(`/bulk-send/${batch.id}`);
    await press('Send 2 envelopes', 'Send now');
    await see(/\d of 2 sent/);
    await whenAtRest(stage.me, batch);
    expect(await envelopesOfBatch(stage.me, batch)).toHaveLength(2);
  },
  async stopBulkSend(stage) {
    const { sandbox, me, signedIn } = stage;
    // With the hour's allowance used up, the batch waits to be stopped.
    const uses = MAX_BULK_RECIPIENTS_AN_HOUR - 1;
    await sandbox.server.services.limiter.count(`bulk:${me.user.id}`, HOUR_MS, { uses });
    const { id } = await checkedSheet(stage);
    await whenAtRest(me, await me.api('startBulkSend', { id }));
    const { press, see } = await signedIn(`/bulk-send/${id}`);
    await press('Stop');
    await see('Send the rest');
    expect(await me.api('getBulkSend', { id })).toMatchObject({ status: 'stopped', sentCount: 1 });
  },
  async discardBulkSend(stage) {
    const { id } = await checkedSheet(stage);
    const { page, press, seeNo } = await stage.signedIn('/template');
    await press(/^Enero.csv/, 'Discard this sheet', 'Discard');
    await page.waitForURL('/template');
    await seeNo('Enero.csv');
    expect(await stage.me.outcome('getBulkSend', { id })).toBe('404 not_found');
  },
};
