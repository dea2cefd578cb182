import {
  BulkSend,
  BulkSendQuery,
  BulkSendRequest,
  BulkSendRow,
  BulkSendSummary,
} from '../schemas/bulk-send';
import { Envelope } from '../schemas/envelope';
import {
  NewTemplate,
  Template,
  TemplateChanges,
  TemplateCheck,
  TemplateEntry,
  TemplateQuery,
  TemplateUse,
  TemplateValues,
} from '../schemas/template';
import { WholeEnvelope } from '../schemas/whole-envelope';
import { listOf, type Call } from './call-shape';

export const TEMPLATE_CALLS = {
  listTemplates: { route: 'GET /templates', query: TemplateQuery, reply: listOf(Template) },
  createTemplate: { route: 'POST /templates', body: NewTemplate, reply: Template },
  getTemplate: { route: 'GET /templates/:id', reply: Template },
  updateTemplate: { route: 'PATCH /templates/:id', body: TemplateChanges, reply: Template },
  deleteTemplate: { route: 'DELETE /templates/:id' },

  uploadTemplateDocument: {
    route: 'POST /templates/:id/documents',
    multipart: { fileName: 'optional', replaces: 'optional', file: 'required' },
    reply: Template,
  },
  downloadTemplateDocument: {
    route: 'GET /templates/:id/documents/:documentId',
    file: 'application/pdf',
  },
  deleteTemplateDocument: { route: 'DELETE /templates/:id/documents/:documentId', reply: Template },

  checkTemplateEntry: {
    route: 'POST /templates/:id/check',
    body: TemplateEntry,
    reply: TemplateCheck,
  },
  previewTemplateDocument: {
    route: 'POST /templates/:id/documents/:documentId/preview',
    body: TemplateValues,
    file: 'application/pdf',
  },
  createFromTemplate: {
    route: 'POST /templates/:id/envelopes',
    body: TemplateUse,
    reply: Envelope,
  },

  downloadSampleSheet: {
    route: 'GET /templates/:id/sample.xlsx',
    file: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  downloadSampleCsv: { route: 'GET /templates/:id/sample.csv', file: 'text/csv; charset=utf-8' },
  createBulkSend: {
    route: 'POST /templates/:id/bulk-sends',
    multipart: { fileName: 'optional', teamId: 'optional', file: 'required' },
    reply: BulkSend,
  },
  listBulkSends: { route: 'GET /bulk-sends', query: BulkSendQuery, reply: listOf(BulkSendSummary) },
  getBulkSend: { route: 'GET /bulk-sends/:id', reply: BulkSend },
  startBulkSend: { route: 'POST /bulk-sends/:id/send', body: BulkSendRequest, reply: BulkSend },
  stopBulkSend: { route: 'POST /bulk-sends/:id/stop', reply: BulkSend },
  discardBulkSend: { route: 'DELETE /bulk-sends/:id' },
  getBulkSendRow: { route: 'GET /bulk-sends/:id/rows/:row', reply: BulkSendRow },
  previewBulkSendRow: {
    route: 'GET /bulk-sends/:id/rows/:row/documents/:documentId',
    file: 'application/pdf',
  },

  createAndSend: {
    route: 'POST /envelopes/create-and-send',
    multipart: { envelope: WholeEnvelope, file: 'repeated' },
    reply: Envelope,
  },
} as const satisfies Record<string, Call>;
