import type { Locale, Translated } from '@core/locale';
import { INDEX_COLUMNS, type IndexColumn, type IndexRow } from '@core/messages/export-index';
import { METHOD_NAMES, TEST_EVIDENCE } from '@core/messages/terms';
import { mexicoCityClock } from '@core/mexico-city';
import { isOnSenderSide, type Caller } from '@core/rules/state';
import type { EnvelopeStatus } from '@core/schemas/envelope';
import { BYTE_ORDER_MARK, csvLines, textCell } from '@server/platform/csv';
import type { DocumentRow } from '@server/schema/envelope-rows';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { PlacedEnvelope } from './export-layout';

const COLUMNS = Object.keys(INDEX_COLUMNS) as IndexColumn[];
const TIME_COLUMNS: IndexColumn[] = ['sentAt', 'deadlineAt', 'completedAt', 'voidedAt'];

const STATUS_NAMES: Record<EnvelopeStatus, Translated> = {
  draft: { en: 'Draft', es: 'Borrador' },
  in_progress: { en: 'In progress', es: 'En curso' },
  completed: { en: 'Completed', es: 'Completado' },
  voided: { en: 'Voided', es: 'Anulado' },
};

const NOT_SEALED: Translated = {
  en: 'Its signed PDF is still being made. Export it again later',
  es: 'Su PDF firmado aún se está generando. Vuelve a exportarlo más tarde',
};

export interface IndexReader {
  caller: Caller;
  locale: Locale;
}

function listOf<Item>(items: Item[], textOf: (item: Item) => string | null): string {
  return items.map(textOf).join('; ');
}

function envelopeCells(envelope: StoredEnvelope, { caller, locale }: IndexReader): IndexRow {
  const { participants, status, title, voidReason } = envelope;
  const { sentAt, deadlineAt, completedAt, voidedAt } = envelope;
  const signatories = participants.filter(({ role }) => role === 'signatory');
  const reviewers = participants.filter(({ role }) => role === 'reviewer');
  const yetToAct = [...reviewers, ...signatories].filter(person => person.status !== 'done');
  return {
    title,
    status: STATUS_NAMES[status][locale],
    sender: envelope.ownerName,
    senderEmail: envelope.ownerEmail,
    team: envelope.teamName,
    signatories: listOf(signatories, person => person.name),
    emails: listOf(signatories, person => person.email),
    taxIds: listOf(signatories, person => person.expectedTaxId),
    methods: listOf(signatories, ({ method }) => method && METHOD_NAMES[method][locale]),
    reviewers: listOf(reviewers, person => person.name),
    waitingFor: status === 'in_progress' ? listOf(yetToAct, person => person.name) : null,
    sentAt,
    deadlineAt,
    completedAt,
    voidedAt,
    voidReason,
    externalId: isOnSenderSide(envelope, caller) ? envelope.externalId : null,
    envelopeId: envelope.id,
  };
}

function noteOn(document: DocumentRow, status: EnvelopeStatus): Translated | null {
  if (status === 'completed' && !document.signedSha256) return NOT_SEALED;
  return document.testEvidence ? TEST_EVIDENCE : null;
}

/** A row for each document, or one for a draft that has none. */
function rowsOf({ envelope, documents }: PlacedEnvelope, reader: IndexReader): IndexRow[] {
  const shared = envelopeCells(envelope, reader);
  if (documents.length === 0) return [shared];
  return documents.map(({ document, pathOf }) => {
    const { id, signedSha256 } = document;
    const signatures = envelope.signatures.filter(({ documentId }) => documentId === id);
    return {
      ...shared,
      document: document.fileName,
      records: listOf(signatures, signature => signature.conservationRecordId),
      note: noteOn(document, envelope.status)?.[reader.locale],
      originalSha256: document.sha256,
      signedSha256,
      signedPath: signedSha256 && pathOf('signed'),
      evidencePath: signedSha256 && pathOf('evidence'),
    };
  });
}

function cellOf(column: IndexColumn, value?: string | null): string {
  if (!value) return '';
  if (!TIME_COLUMNS.includes(column)) return textCell(value);
  // The one form that Excel reads as the same day in every country.
  return mexicoCityClock(value).toISOString().slice(0, 19).replace('T', ' ');
}

export function indexHeading(locale: Locale): Buffer {
  const titles = COLUMNS.map(column => INDEX_COLUMNS[column][locale]);
  return Buffer.from(BYTE_ORDER_MARK + csvLines([titles]));
}

export function indexLines(envelopes: PlacedEnvelope[], reader: IndexReader): Buffer {
  const rows = envelopes.flatMap(placed => rowsOf(placed, reader));
  return Buffer.from(csvLines(rows.map(row => COLUMNS.map(column => cellOf(column, row[column])))));
}
