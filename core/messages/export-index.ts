import type { Translated } from '../locale';

export const INDEX_NAME: Translated = { en: 'index.csv', es: 'indice.csv' };

/** In order. `lacre verify` finds its columns in old exports by these titles, so they stay. */
export const INDEX_COLUMNS = {
  title: { en: 'Envelope', es: 'Sobre' },
  status: { en: 'Status', es: 'Estado' },
  document: { en: 'Document', es: 'Documento' },
  sender: { en: 'Sender', es: 'Remitente' },
  senderEmail: { en: 'Sender e-mail', es: 'Correo del remitente' },
  team: { en: 'Team', es: 'Equipo' },
  signatories: { en: 'Signatories', es: 'Firmantes' },
  emails: { en: 'Signatory e-mails', es: 'Correos de los firmantes' },
  taxIds: { en: 'Signatory tax IDs', es: 'RFC de los firmantes' },
  methods: { en: 'Signing methods', es: 'Tipos de firma' },
  reviewers: { en: 'Reviewers', es: 'Revisores' },
  waitingFor: { en: 'Yet to act', es: 'Faltan' },
  sentAt: { en: 'Sent (Mexico City time)', es: 'Enviado (hora CDMX)' },
  deadlineAt: { en: 'Deadline (Mexico City time)', es: 'Fecha límite (hora CDMX)' },
  completedAt: { en: 'Completed (Mexico City time)', es: 'Completado (hora CDMX)' },
  voidedAt: { en: 'Voided (Mexico City time)', es: 'Anulado (hora CDMX)' },
  voidReason: { en: 'Reason for voiding', es: 'Motivo de la anulación' },
  records: { en: 'NOM-151 records', es: 'Constancias NOM-151' },
  note: { en: 'Note', es: 'Nota' },
  externalId: { en: 'External ID', es: 'ID externo' },
  envelopeId: { en: 'Envelope ID', es: 'ID del sobre' },
  originalSha256: { en: 'SHA-256 of the original', es: 'SHA-256 del original' },
  signedSha256: { en: 'SHA-256 of the signed PDF', es: 'SHA-256 del PDF firmado' },
  signedPath: { en: 'Signed PDF', es: 'PDF firmado' },
  evidencePath: { en: 'Evidence file', es: 'Archivo de evidencia' },
} satisfies Record<string, Translated>;

export type IndexColumn = keyof typeof INDEX_COLUMNS;
export type IndexRow = Partial<Record<IndexColumn, string | null>>;
