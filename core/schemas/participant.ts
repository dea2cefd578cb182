import * as v from 'valibot';
import { says } from '../messages/fields';
import { isPersonTaxId } from '../tax-id';
import { Count, Email, Id, Name, orBlank, TaxId, Time } from './fields';

export const ROLES = ['signatory', 'reviewer', 'observer'] as const;
export type Role = (typeof ROLES)[number];

export const CHARACTERS = [
  'author',
  'party',
  'legal_representative',
  'witness',
  'interpreter',
] as const;
export type Character = (typeof CHARACTERS)[number];

export const SIGNING_METHODS = ['efirma', 'autograph'] as const;
export type SigningMethod = (typeof SIGNING_METHODS)[number];

export const PARTICIPANT_STATUSES = ['pending', 'notified', 'viewed', 'done', 'rejected'] as const;
export type ParticipantStatus = (typeof PARTICIPANT_STATUSES)[number];

export const MAIL_OCCASIONS = [
  'invitation',
  'turn',
  'reminder',
  'deadline',
  'completed',
  'voided',
] as const;
export type MailOccasion = (typeof MAIL_OCCASIONS)[number];

/** `sent` means that the mail server took it. */
export const MAIL_STATUSES = ['waiting', 'sent', 'failed'] as const;
export type MailStatus = (typeof MAIL_STATUSES)[number];

export const CORRECTABLE_FIELDS = ['email', 'name', 'expectedTaxId'] as const;
export type CorrectableField = (typeof CORRECTABLE_FIELDS)[number];

export const Participant = v.object({
  id: Id,
  envelopeId: Id,
  userId: v.nullable(Id),
  email: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  character: v.nullable(v.picklist(CHARACTERS)),
  expectedTaxId: v.nullable(v.string()),
  method: v.pipe(
    v.nullable(v.picklist(SIGNING_METHODS)),
    v.description('What a signatory signs with.'),
  ),
  representedTaxId: v.pipe(
    v.nullable(v.string()),
    v.description('The company that a legal representative signs for.'),
  ),
  representedName: v.nullable(v.string()),
  orderIndex: Count,
  status: v.picklist(PARTICIPANT_STATUSES),
  viewedAt: v.nullable(Time),
  actedAt: v.nullable(Time),
  rejectReason: v.nullable(v.string()),
  mailUndelivered: v.pipe(
    v.boolean(),
    v.description('The last mail to this address failed. Told to the creator alone.'),
  ),
  lastMail: v.pipe(
    v.nullable(
      v.object({ occasion: v.picklist(MAIL_OCCASIONS), status: v.picklist(MAIL_STATUSES) }),
    ),
    v.description('The last mail queued for them. Told to the creator alone.'),
  ),
  invitationUrl: v.pipe(
    v.nullable(v.string()),
    v.description('Their link, once sent. It grants nothing by itself. Told to the creator alone.'),
  ),
  correctableFields: v.pipe(
    v.array(v.picklist(CORRECTABLE_FIELDS)),
    v.description('What the caller may correct, now that the envelope has been sent.'),
  ),
});
export type Participant = v.InferOutput<typeof Participant>;

const ParticipantFields = v.object({
  email: Email,
  name: Name,
  role: v.picklist(ROLES),
  character: v.nullish(v.picklist(CHARACTERS)),
  expectedTaxId: v.optional(orBlank(TaxId)),
  method: v.nullish(v.picklist(SIGNING_METHODS)),
  representedTaxId: v.optional(orBlank(TaxId)),
  representedName: v.optional(orBlank(Name)),
});

export const NewParticipant = v.pipe(
  ParticipantFields,
  v.forward(
    v.partialCheck(
      [['role'], ['character']],
      ({ role, character }) => role !== 'signatory' || Boolean(character),
      says('required'),
    ),
    ['character'],
  ),
  v.forward(
    v.partialCheck(
      [['role'], ['expectedTaxId']],
      ({ role, expectedTaxId }) => role !== 'signatory' || Boolean(expectedTaxId),
      says('tax_id'),
    ),
    ['expectedTaxId'],
  ),
  v.forward(
    v.partialCheck(
      [['role'], ['character'], ['expectedTaxId']],
      ({ role, character, expectedTaxId }) =>
        role !== 'signatory' ||
        character !== 'legal_representative' ||
        !expectedTaxId ||
        isPersonTaxId(expectedTaxId),
      says('representative_tax_id'),
    ),
    ['expectedTaxId'],
  ),
  // What does not go with the role or the character is dropped, as when either is changed.
  v.transform(({ email, name, role, ...given }) => {
    const signer = role === 'signatory' ? { ...given, method: given.method ?? 'efirma' } : null;
    const representative = signer?.character === 'legal_representative' ? signer : null;
    return {
      email,
      name,
      role,
      character: signer?.character ?? null,
      expectedTaxId: signer?.expectedTaxId ?? null,
      method: signer?.method ?? null,
      representedTaxId: representative?.representedTaxId ?? null,
      representedName: representative?.representedName ?? null,
    };
  }),
);
export type NewParticipant = v.InferOutput<typeof NewParticipant>;

/** Laid over the stored participant, the result must pass NewParticipant. */
export const ParticipantChanges = v.partial(ParticipantFields);
export type ParticipantChanges = v.InferOutput<typeof ParticipantChanges>;
