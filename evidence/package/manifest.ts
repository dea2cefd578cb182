import { CHARACTERS, ROLES } from '@core/format-1/participant';
import { METHODS } from '@core/format-2/participant';
import * as v from 'valibot';

/** The format that this release seals. */
export const FORMAT = 2;

// The API has fields like these, which may grow stricter. Stored manifests are read by these alone.
const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
const Sha256 = v.pipe(v.string(), v.hash(['sha256']), v.toLowerCase());
const Time = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform(time => time.toISOString()),
);

/** What the signed PDF starts with: the original's own bytes, or a reading copy saved afresh. */
export const BASES = ['original', 'rewritten'] as const;
export type Base = (typeof BASES)[number];

const Person = v.object({ name: v.string(), email: v.string() });

const ListedDocument = v.object({ id: Id, position: Count, fileName: v.string(), sha256: Sha256 });

const ParticipantOfFormat1 = v.object({
  id: Id,
  role: v.picklist(ROLES),
  // As the creator typed them. Only a certificate vouches for a name.
  ...Person.entries,
  character: v.nullable(v.picklist(CHARACTERS)),
  expectedTaxId: v.nullable(v.string()),
});

/** One word of a statement's line. With a line break in it, it could stand in for other lines. */
const Word = v.pipe(v.string(), v.regex(/^\S+$/));

const ManifestParticipant = v.pipe(
  v.object({
    ...ParticipantOfFormat1.entries,
    expectedTaxId: v.nullable(Word),
    method: v.nullable(v.picklist(METHODS)),
    representedTaxId: v.nullable(Word),
    representedName: v.nullable(v.string()),
  }),
  v.check(
    ({ method, email }) => method !== 'autograph' || v.is(Word, email),
    'A simple signer’s address is not one word',
  ),
);
export type ManifestParticipant = v.InferOutput<typeof ManifestParticipant>;

const Mark = v.object({
  participantId: Id,
  documentId: Id,
  ...v.entriesFromList(['page', 'x', 'y', 'width', 'height'], Count),
});

const EnvelopeOfFormat1 = v.object({
  id: Id,
  title: v.string(),
  creator: Person,
  ordering: v.picklist(['sequential', 'parallel']),
  sentAt: Time,
  completedAt: Time,
  documents: v.array(ListedDocument),
  participants: v.array(ParticipantOfFormat1),
});

const ManifestEnvelope = v.object({
  ...EnvelopeOfFormat1.entries,
  // The team that the creator said they sent it for. Nobody has verified that.
  teamName: v.optional(v.string()),
  participants: v.pipe(
    v.array(ManifestParticipant),
    v.check(all => new Set(all.map(({ id }) => id)).size === all.length, 'Someone is listed twice'),
  ),
  // Those of all its documents, as the statements name them all.
  marks: v.array(Mark),
});
export type ManifestEnvelope = v.InferOutput<typeof ManifestEnvelope>;

const ManifestDocument = v.object({
  ...ListedDocument.entries,
  sizeBytes: Count,
  pageCount: Count,
  base: v.picklist(BASES),
});
export type ManifestDocument = v.InferOutput<typeof ManifestDocument>;

/** Types and details are open sets, so that later releases can add to them within a format. */
const AuditEvent = v.object({
  type: v.string(),
  at: Time,
  actor: v.nullable(Person),
  details: v.record(v.string(), v.string()),
});
export type AuditEvent = v.InferOutput<typeof AuditEvent>;

export const Manifest = v.object({
  format: v.number(),
  sealedAt: Time,
  testEvidence: v.boolean(),
  verificationUrl: v.string(),
  document: ManifestDocument,
  envelope: ManifestEnvelope,
  // The hash of every attachment but the manifest itself, by path.
  files: v.record(v.string(), Sha256),
  auditTrail: v.array(AuditEvent),
});
export type Manifest = v.InferOutput<typeof Manifest>;

/** Format 1 has no methods, companies or marks: every signatory signed with an e.firma. */
export const ManifestOfFormat1 = v.object({
  ...Manifest.entries,
  envelope: v.pipe(
    EnvelopeOfFormat1,
    v.transform((envelope): ManifestEnvelope => ({
      ...envelope,
      participants: envelope.participants.map(participant => ({
        ...participant,
        method: participant.role === 'signatory' ? 'efirma' : null,
        representedTaxId: null,
        representedName: null,
      })),
      marks: [],
    })),
  ),
});
