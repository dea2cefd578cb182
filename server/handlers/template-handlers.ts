import type { TEMPLATE_CALLS } from '@core/api/template-calls';
import {
  discardBulkSend,
  startBulkSend,
  stopBulkSend,
} from '@server/features/bulk-sends/control-bulk-send';
import { createBulkSend } from '@server/features/bulk-sends/create-bulk-send';
import {
  downloadSampleCsv,
  downloadSampleSheet,
} from '@server/features/bulk-sends/download-sample';
import { getBulkSendRow, previewBulkSendRow } from '@server/features/bulk-sends/preview-row';
import { getBulkSend, listBulkSends } from '@server/features/bulk-sends/read-bulk-sends';
import { createAndSend } from '@server/features/programs/create-and-send';
import {
  deleteTemplateDocument,
  uploadTemplateDocument,
} from '@server/features/templates/change-documents';
import {
  checkTemplateEntry,
  createFromTemplate,
  previewTemplateDocument,
} from '@server/features/templates/create-from-template';
import { createTemplate } from '@server/features/templates/create-template';
import { deleteTemplate } from '@server/features/templates/delete-template';
import {
  downloadTemplateDocument,
  getTemplate,
  listTemplates,
} from '@server/features/templates/read-templates';
import { updateTemplate } from '@server/features/templates/update-template';
import type { Handlers } from '@server/http/handler';

export const TEMPLATE_HANDLERS: Handlers<keyof typeof TEMPLATE_CALLS> = {
  listTemplates,
  createTemplate,
  getTemplate,
  updateTemplate,
  deleteTemplate,
  uploadTemplateDocument,
  downloadTemplateDocument,
  deleteTemplateDocument,
  checkTemplateEntry,
  previewTemplateDocument,
  createFromTemplate,
  downloadSampleSheet,
  downloadSampleCsv,
  createBulkSend,
  listBulkSends,
  getBulkSend,
  startBulkSend,
  stopBulkSend,
  discardBulkSend,
  getBulkSendRow,
  previewBulkSendRow,
  createAndSend,
};
