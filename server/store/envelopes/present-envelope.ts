import { correctableFields } from '@core/rules/corrections';
import { may } from '@core/rules/permissions';
import { isOnSenderSide, type Caller } from '@core/rules/state';
import { actionFor } from '@core/rules/turn';
import { participantWarnings } from '@core/rules/warnings';
import type { EnvelopeDocument } from '@core/schemas/document';
import { PERMISSIONS, type Envelope } from '@core/schemas/envelope';
import type { Participant } from '@core/schemas/participant';
import type { Signature } from '@core/schemas/signature';
import type { Services } from '@server/platform/services';
import type { DocumentRow, ParticipantRow } from '@server/schema/envelope-rows';
import { logoUrlOf } from '../teams/logo-url';
import type { SignatureFacts } from './envelope-columns';
import { invitationUrlOf } from './invitations';
import type { StoredEnvelope } from './stored-envelope';

// Every field of a reply is named here, so a new column is shown to nobody until someone adds it.

interface Reader {
  caller: Caller;
  services: Pick<Services, 'settings'>;
}

function presentDocument(row: DocumentRow): EnvelopeDocument {
  return {
    id: row.id,
    envelopeId: row.envelopeId,
    position: row.position,
    fileName: row.fileName,
    storageKey: row.storageKey,
    sizeBytes: row.sizeBytes,
    pageCount: row.pageCount,
    sha256: row.sha256,
    earlierSignatureCount: row.earlierSignatureCount,
    signedStorageKey: row.signedStorageKey,
    commentCount: row.commentCount,
  };
}

function warningsOf(row: ParticipantRow, envelope: StoredEnvelope): Participant['warnings'] {
  const warnings = participantWarnings(row, envelope.participants);
  const isGone = row.accountClosed && envelope.status === 'in_progress' && !row.actedAt;
  return isGone ? ['account_closed', ...warnings] : warnings;
}

function presentParticipant(
  row: ParticipantRow,
  envelope: StoredEnvelope,
  { caller, services }: Reader,
): Participant {
  const { mailOccasion: occasion, mailStatus: status } = row;
  const hasLink = envelope.status !== 'draft' && !row.accountClosed;
  const forSender = isOnSenderSide(envelope, caller);
  return {
    id: row.id,
    envelopeId: row.envelopeId,
    userId: row.userId ?? (row.email === caller.email ? caller.id : null),
    email: row.email,
    name: row.name,
    role: row.role,
    character: row.character,
    expectedTaxId: row.expectedTaxId,
    method: row.method,
    representedTaxId: row.representedTaxId,
    representedName: row.representedName,
    orderIndex: row.orderIndex,
    status: row.status,
    viewedAt: row.viewedAt,
    actedAt: row.actedAt,
    rejectReason: row.rejectReason,
    mailUndelivered: forSender && Boolean(row.mailUndelivered),
    lastMail: forSender && occasion && status ? { occasion, status } : null,
    invitationUrl: forSender && hasLink ? invitationUrlOf(row, services.settings) : null,
    correctableFields: forSender ? correctableFields(envelope, row) : [],
    warnings: forSender ? warningsOf(row, envelope) : [],
  };
}

function presentSignature(row: SignatureFacts): Signature {
  return {
    id: row.id,
    participantId: row.participantId,
    documentId: row.documentId,
    kind: row.kind,
    certHolderName: row.certHolderName,
    certSerial: row.certSerial,
    certSubjectTaxId: row.certSubjectTaxId,
    certNotAfter: row.certNotAfter,
    ocspStatus: row.ocspStatus,
    timestampAt: row.timestampAt,
    conservationRecordId: row.conservationRecordId,
    testEvidence: Boolean(row.testEvidence),
    createdAt: row.createdAt,
  };
}

/** The envelope as a reply shows it to this caller. */
export function presentEnvelope(envelope: StoredEnvelope, reader: Reader): Envelope {
  const { caller } = reader;
  const { documents, participants, signatures } = envelope;
  const forSender = isOnSenderSide(envelope, caller);
  return {
    id: envelope.id,
    revision: envelope.revision,
    ownerId: envelope.ownerId,
    ownerName: envelope.ownerName,
    ownerEmail: envelope.ownerEmail,
    teamId: forSender ? envelope.teamId : null,
    teamName: envelope.teamName,
    teamLogoUrl: logoUrlOf(envelope.logoId, reader.services.settings),
    assignee: forSender ? envelope.assignee : null,
    externalId: forSender ? envelope.externalId : null,
    templateId: forSender ? envelope.templateId : null,
    bulkSendId: forSender ? envelope.bulkSendId : null,
    sendMail: Boolean(envelope.sendMail),
    title: envelope.title,
    message: envelope.message,
    ordering: envelope.ordering,
    status: envelope.status,
    voidReason: envelope.voidReason,
    voidCause: envelope.voidCause,
    voidedByName: envelope.voidedByName,
    replacedById: envelope.replacedById,
    deadlineAt: envelope.deadlineAt,
    reminderEveryDays: envelope.reminderEveryDays,
    lastRemindedAt: envelope.lastRemindedAt,
    createdAt: envelope.createdAt,
    updatedAt: envelope.updatedAt,
    sentAt: envelope.sentAt,
    completedAt: envelope.completedAt,
    voidedAt: envelope.voidedAt,
    sealingHeldUp:
      envelope.sealingFailedAt !== null && documents.some(row => !row.signedStorageKey),
    documents: documents.map(presentDocument),
    participants: participants.map(row => presentParticipant(row, envelope, reader)),
    signatures: signatures.map(presentSignature),
    marks: envelope.marks,
    commentCount: documents.reduce((sum, document) => sum + document.commentCount, 0),
    myAction: actionFor(envelope, caller),
    myPermissions: PERMISSIONS.filter(permission => may(permission, envelope, caller)),
  };
}
