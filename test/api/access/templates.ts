import { loansOf, saveLoanTemplate, sheetOf, sheetUpload } from '@test/support/bulk-sends';
import { formOf } from '@test/support/client';
import { ANNEX } from '../office';
import type { Area } from './area';
import { team } from './cast';

const loans = loansOf('template', 1);
const [{ name, email, taxId: expectedTaxId }] = loans;
const values = { Folio: 'F-1', Monto: '100' };
const entry = { people: { Deudor: { name, email, expectedTaxId } }, values };

export const TEMPLATES: Area = {
  standings: ['nobody', 'stranger', 'user', 'editor'],
  states: ['saved'],
  rows: {
    getTemplate: 'un++',
    downloadTemplateDocument: 'un++',
    downloadSampleSheet: 'un++',
    downloadSampleCsv: 'un++',
    checkTemplateEntry: 'un++',
    previewTemplateDocument: 'un++',
    createFromTemplate: 'un++',
    createBulkSend: 'un++',
    updateTemplate: 'unf+',
    uploadTemplateDocument: 'unf+',
    deleteTemplateDocument: 'unf+',
    deleteTemplate: 'unf+',
  },
  owners: {
    'an admin’s own template': { author: 'admin', standings: { editor: ['admin'] } },
    'a closed account’s template': { author: 'closed', standings: {} },
    'a team’s template that a leaver made': {
      author: 'leaver',
      standIn: 'manager',
      teamId: team.id,
      standings: { user: ['member', 'otherMember'], editor: ['manager', 'admin', 'teamToken'] },
    },
  },
  harmless: /^(?!delete)/,
  make: (author, _, teamId) => saveLoanTemplate(author, { teamId }),
  inputOf(row, template) {
    const inputs = {
      checkTemplateEntry: { body: entry },
      previewTemplateDocument: { body: { values } },
      createFromTemplate: { body: entry },
      createBulkSend: sheetUpload(template, sheetOf(loans)),
      updateTemplate: { body: { name: 'Crédito' } },
      uploadTemplateDocument: { form: formOf({}, ANNEX) },
    };
    return { id: template.id, documentId: template.documents[0].id, ...inputs[row] };
  },
};
