import type { Problem } from '@core/errors';
import type { SheetProblem } from '@core/fields/sheet';
import type { BulkSendStatus } from '@core/schemas/bulk-send';
import type { Template, TemplateDocument } from '@core/schemas/template';
import type { FieldBox } from '@core/schemas/template-field';
import type { Flag } from '@server/platform/database/platform-tables';
import type { DocumentRow } from './envelope-rows';

export interface StoredTemplateDocument
  extends TemplateDocument, Pick<DocumentRow, 'storageKey' | 'base' | 'earlierSignatureCount'> {
  /** The PDF's own text fields. */
  pdfFields: { name: string; multiline: boolean; boxes: Omit<FieldBox, 'documentId'>[] }[];
}

/** All that an envelope is made from. It is stored as JSON: never rename a field. */
export interface TemplateContent extends Pick<
  Template,
  | 'title'
  | 'message'
  | 'ordering'
  | 'deadlineDays'
  | 'reminderEveryDays'
  | 'participants'
  | 'marks'
  | 'fields'
> {
  documents: StoredTemplateDocument[];
}

export interface TemplateRow {
  id: string;
  /** Whose it is, unless it is a team's. */
  ownerId: string;
  teamId: string | null;
  name: string;
  revision: number;
  contentJson: string;
  createdAt: string;
  updatedAt: string;
}

/** Keeps a PDF from being swept while a template or a bulk send needs it. */
export interface TemplateFileRow {
  holderId: string;
  storageKey: string;
  sha256: string;
}

/** What the check of a sheet found. The lists may be cut short. */
export interface Findings {
  problems: SheetProblem[];
  problemCount: number;
  problemRowCount: number;
  taxIdWarnings: SheetProblem[];
  taxIdWarningCount: number;
}

export interface BatchRow {
  id: string;
  ownerId: string;
  teamId: string | null;
  /** The template may be gone: its name and content are kept as they were at the check. */
  templateId: string;
  templateName: string;
  contentJson: string;
  fileName: string;
  status: BulkSendStatus;
  /** Null once it has started. */
  findingsJson: string | null;
  rowCount: number;
  sentCount: number;
  skippedCount: number;
  skipRepeated: Flag;
  sendMail: Flag;
  /** Only the job that was queued for this step may send. */
  step: number;
  haltReason: Problem | null;
  /** The last row that passed the check, and yet could not be made into an envelope. */
  refusedRow: number | null;
  resumesAt: string | null;
  createdAt: string;
  startedAt: string | null;
  updatedAt: string;
}

/** The transaction that sends a row deletes it. */
export interface UnsentRow {
  bulkSendId: string;
  rowNumber: number;
  entryJson: string;
  entrySha256: string;
}

declare module '@server/platform/database/platform-tables' {
  interface Tables {
    templates: TemplateRow;
    templateFiles: TemplateFileRow;
    bulkSends: BatchRow;
    unsentRows: UnsentRow;
  }
}
