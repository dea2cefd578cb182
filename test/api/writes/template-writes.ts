import { IN_BULK } from '@server/workflows/send-draft';
import { loansOf, saveLoanTemplate, sheetOf, sheetUpload } from '@test/support/bulk-sends';
import { formOf } from '@test/support/client';
import { observer, signatory } from '@test/support/envelopes';
import { randomUUID } from 'node:crypto';
import { ANNEX, draft, PDF } from '../office';
import { office, type Writes } from './office';
import { borrower, manager, member, team } from './team-writes';

const teamId = team.id;
const values = { Folio: 'F-1', Monto: '100' };
const Deudor = { name: 'Deudora', email: 'deudora@example.com', expectedTaxId: borrower.taxId };
const entry = { people: { Deudor }, values };

async function aTemplate() {
  const others = [observer(borrower)];
  const { id, documents } = await saveLoanTemplate(manager, { teamId, others });
  return { id, documentId: documents[0].id };
}

const template = await aTemplate();
const aSheet = () => sheetUpload(template, sheetOf(loansOf(randomUUID(), 2)));
const aBatch = () => member.api('createBulkSend', aSheet());

/** The hourly limit holds it, so it is under way however fast the machine is. */
async function aBatchUnderWay() {
  const { name, windowMs, max } = IN_BULK;
  await office.services.limiter.count(`${name}:${member.id}`, windowMs, { uses: max });
  return member.api('startBulkSend', await aBatch());
}

export const TEMPLATE_WRITES: Writes = {
  async createTemplate() {
    const { id: envelopeId } = await draft(manager);
    return [manager, { body: { name: 'Lease', envelopeId, teamId } }];
  },
  updateTemplate: async () => [manager, { ...template, body: { name: randomUUID() } }],
  deleteTemplate: async () => [manager, await aTemplate()],
  uploadTemplateDocument: async () => [
    manager,
    { ...(await aTemplate()), form: formOf({}, ANNEX) },
  ],
  deleteTemplateDocument: async () => [manager, await aTemplate()],
  createFromTemplate: async () => [member, { ...template, body: { ...entry, send: true } }],
  createBulkSend: async () => [member, aSheet()],
  startBulkSend: async () => [member, await aBatch()],
  stopBulkSend: async () => [manager, await aBatchUnderWay()],
  discardBulkSend: async () => [manager, await aBatchUnderWay()],
  async createAndSend() {
    const envelope = JSON.stringify({ title: 'Sale', teamId, participants: [signatory(borrower)] });
    return [member, { form: formOf({ envelope }, PDF) }];
  },
};

/** These are posted only because they have a body. */
export const POSTED_READS: Writes = {
  checkTemplateEntry: async () => [member, { ...template, body: entry }],
  previewTemplateDocument: async () => [member, { ...template, body: { values } }],
};
