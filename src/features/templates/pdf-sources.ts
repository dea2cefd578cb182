import { pathOf } from '@core/api/call';
import { LacreError } from '@core/errors';
import type { Template, TemplateDocument } from '@core/schemas/template';
import type { FieldValues } from '@core/schemas/template-field';
import type { RawRequest } from '@/api/client';
import { fetchPdf } from '@/api/document-files';
import { ExplainedError } from '@/lang/explained-error';
import type { PdfSource } from './FetchedPdf';

type SourceOf = (document: TemplateDocument) => PdfSource;

/** Why a value cannot be drawn is worded by the server alone, in the person's language. */
function explainValue(error: unknown): never {
  if (!(error instanceof LacreError) || !error.details.field?.startsWith('values.')) throw error;
  const words = error.message.replace(/^values\./, '');
  throw new ExplainedError({ en: words, es: words });
}

function sourceAt(path: string, version?: unknown, request?: RawRequest): PdfSource {
  return {
    key: [path, version],
    load: signal => fetchPdf(path, { ...request, signal }).catch(explainValue),
  };
}

export function blankDocuments({ id }: Template): SourceOf {
  return ({ id: documentId, sha256 }) =>
    sourceAt(pathOf('downloadTemplateDocument', { id, documentId }), sha256);
}

export function filledDocuments({ id, revision }: Template, values: FieldValues): SourceOf {
  const body = JSON.stringify({ values });
  return ({ id: documentId }) =>
    sourceAt(pathOf('previewTemplateDocument', { id, documentId }), [revision, body], {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
}

export function rowDocuments(id: string, row: number): SourceOf {
  return ({ id: documentId }) =>
    sourceAt(pathOf('previewBulkSendRow', { id, row: String(row), documentId }));
}
