import * as v from 'valibot';
import { readMailbox } from '../email';
import { says } from '../messages/fields';
import { isPersonTaxId } from '../tax-id';
import { Count, Email, Id, Name, orBlank, Reason, TaxId, Time } from './fields';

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

export const CORRECTABLE_FIELDS = [
  'email',
  'name',
  'expectedTaxId',
  'method',
  'representedTaxId',
  'representedName',
] as const;
export type CorrectableField = (typeof CORRECTABLE_FIELDS)[number];

/** All that the sender enters. */
export const PARTICIPANT_FIELDS = ['role', 'character', ...CORRECTABLE_FIELDS] as const;

export const PARTICIPANT_WARNINGS = [
  'tax_id_check_digit',
  'company_check_digit',
  'shared_tax_id',
  'account_closed',
] as const;
export type ParticipantWarning = (typeof PARTICIPANT_WARNINGS)[number];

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
  warnings: v.pipe(
    v.array(v.picklist(PARTICIPANT_WARNINGS)),
    v.description(
      'What looks mistyped, or that their account was closed. Told to the creator alone.',
    ),
  ),
});
export type Participant = v.InferOutput<typeof Participant>;

const ParticipantFields = v.object({
  // Kept as typed, since it may hold the name too.
  email: v.pipe(
    v.string(),
    v.check(typed => v.is(Email, typed), says('email')),
    v.description('An address, or `Name <address>`.'),
  ),
  name: v.optional(v.pipe(orBlank(Name), v.description('Required unless `email` holds it.'))),
  role: v.picklist(ROLES),
  character: v.nullish(v.picklist(CHARACTERS)),
  expectedTaxId: v.optional(orBlank(TaxId)),
  method: v.nullish(v.picklist(SIGNING_METHODS)),
  representedTaxId: v.optional(orBlank(TaxId)),
  representedName: v.optional(orBlank(Name)),
});

export type TypedParticipant = v.InferInput<typeof ParticipantFields>;

function nameOf({ name, email }: Pick<TypedParticipant, 'name' | 'email'>): string {
  return name ?? (v.is(Email, email) ? readMailbox(email).name : '');
}

type SigningFields = Pick<
  Participant,
  'character' | 'expectedTaxId' | 'method' | 'representedTaxId' | 'representedName'
>;

/** What does not go with the role or the character is dropped, as when either is changed. */
export function signingFieldsOf(given: TypedParticipant): SigningFields {
  const signer = given.role === 'signatory' ? given : null;
  const representative = signer?.character === 'legal_representative' ? signer : null;
  return {
    character: signer?.character ?? null,
    expectedTaxId: signer?.expectedTaxId ?? null,
    method: signer && (signer.method ?? 'efirma'),
    representedTaxId: representative?.representedTaxId ?? null,
    representedName: representative?.representedName ?? null,
  };
}

/** A company's name alone would bind nothing: the statement holds its tax ID. */
function isCompanyInOrder(given: TypedParticipant): boolean {
  const { representedTaxId, representedName } = signingFieldsOf(given);
  return representedTaxId ? !isPersonTaxId(representedTaxId) : !representedName;
}

export const NewParticipant = v.pipe(
  ParticipantFields,
  v.forward(
    v.partialCheck([['email'], ['name']], given => v.is(Name, nameOf(given)), says('required')),
    ['name'],
  ),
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
  v.forward(v.check(isCompanyInOrder, says('company_tax_id')), ['representedTaxId']),
  v.transform(given => ({
    email: v.parse(Email, given.email),
    name: v.parse(Name, nameOf(given)),
    role: given.role,
    ...signingFieldsOf(given),
  })),
);
export type NewParticipant = v.InferOutput<typeof NewParticipant>;

/** Laid over the stored participant, the result must pass NewParticipant. */
export const ParticipantChanges = v.partial(ParticipantFields);
export type ParticipantChanges = v.InferOutput<typeof ParticipantChanges>;

/** Marks are copied as they are, so the role that they belong to stays. */
export const ResendRequest = v.object({
  ...v.omit(ParticipantChanges, ['role']).entries,
  reason: v.pipe(Reason, v.description('Everyone who was invited is told it.')),
});
