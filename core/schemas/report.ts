import * as v from 'valibot';
import { CHARACTERS } from '../format-1/participant';
import { Count, Sha256, Time } from './fields';

export const VERDICTS = ['valid', 'invalid', 'untrusted', 'unsigned'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** Why a file is not valid. docs/verifying.md describes each. */
export const REASONS = [
  // invalid
  'incomplete',
  'changed',
  'appended',
  'newer_format',
  'failed_proof',
  'extra_file',
  'missing_file',
  'changed_file',
  'ambiguous_archive',
  'unsupported_archive',
  'misnamed',
  // untrusted
  'revoked_seal',
  'unknown_seal',
  'unknown_authority',
  'unknown_record_policy',
  // unsigned
  'other_signatures',
  'no_signatures',
  'other_archive',
  'other_file',
  'empty',
] as const;
export type Reason = (typeof REASONS)[number];

export const CHECK_NAMES = [
  'archive',
  'seal',
  'coverage',
  'manifest',
  'original',
  'seal_trust',
  'seal_timestamp',
  'file_record',
  'completeness',
  'signature',
  'statement',
  'identity',
  'chain',
  'ocsp',
  'approval',
  'simple_signature',
  'timestamp',
  'record',
] as const;
export type CheckName = (typeof CHECK_NAMES)[number];

export const CHECK_RESULTS = ['passed', 'failed', 'untrusted'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

const Result = v.pipe(
  v.picklist(CHECK_RESULTS),
  v.description('`untrusted`: it rests on a certificate that the verifier does not trust.'),
);

export const Check = v.object({
  name: v.picklist(CHECK_NAMES),
  result: Result,
  participantId: v.pipe(v.nullable(v.string()), v.description('Null for the file as a whole.')),
  detail: v.pipe(v.nullable(v.string()), v.description('The technical cause, in English.')),
});
export type Check = v.InferOutput<typeof Check>;

/** Facts are null where the evidence that holds them could not be read. */
const proofFields = {
  participantId: v.string(),
  timestampAt: v.nullable(Time),
  conservationRecordId: v.nullable(v.string()),
  result: Result,
};

/** What the envelope says of a signatory, whatever they signed with. */
const ReportedSignatory = v.object({
  character: v.nullable(v.picklist(CHARACTERS)),
  representedTaxId: v.pipe(
    v.nullable(v.string()),
    v.description('The company that the sender named for a legal representative.'),
  ),
  representedName: v.nullable(v.string()),
  sameSignerAs: v.pipe(
    v.array(v.string()),
    v.description('The other participants who signed with the same e.firma or tax ID.'),
  ),
});
export type ReportedSignatory = v.InferOutput<typeof ReportedSignatory>;

const SendersWord = v.pipe(v.string(), v.description('As the sender typed it.'));

export const ReportedSigner = v.object({
  ...proofFields,
  ...ReportedSignatory.entries,
  invitedName: SendersWord,
  name: v.pipe(v.nullable(v.string()), v.description('From the certificate.')),
  taxId: v.nullable(v.string()),
  representativeTaxId: v.pipe(
    v.nullable(v.string()),
    v.description('Set where a legal representative signed with a company’s e.firma.'),
  ),
  certSerial: v.nullable(v.string()),
  certIssuer: v.nullable(v.string()),
});
export type ReportedSigner = v.InferOutput<typeof ReportedSigner>;

/** An approval is the operator's record for an e-mail address: no certificate stands behind it. */
export const ReportedApproval = v.object({ ...proofFields, email: v.string() });
export type ReportedApproval = v.InferOutput<typeof ReportedApproval>;

/** A simple signature is such a record too, of someone who also accepted the consent text. */
export const ReportedSimpleSigner = v.object({
  ...ReportedApproval.entries,
  ...ReportedSignatory.entries,
  name: SendersWord,
  taxId: v.nullable(SendersWord),
});
export type ReportedSimpleSigner = v.InferOutput<typeof ReportedSimpleSigner>;

/** What was found under one seal. */
export const SealReport = v.object({
  verdict: v.picklist(VERDICTS),
  reason: v.pipe(
    v.nullable(v.picklist(REASONS)),
    v.description('The gravest cause of the verdict. Null where it is `valid`.'),
  ),
  reasonFile: v.pipe(
    v.nullable(v.string()),
    v.description('The file of a ZIP that is extra, missing or changed.'),
  ),
  intact: v.pipe(
    v.boolean(),
    v.description(
      'A trusted seal shows that nothing has changed. Without it, `document` is only what the file says of itself.',
    ),
  ),
  valid: v.pipe(v.boolean(), v.description('Every check passed: the verdict is `valid`.')),
  trusted: v.pipe(v.boolean(), v.description('Its seal and its authorities are trusted here.')),
  testEvidence: v.pipe(v.boolean(), v.description('It rests on an authority meant for tests.')),
  readingCopy: v.pipe(
    v.boolean(),
    v.description('The pages shown are a copy, and the original that was signed is attached.'),
  ),
  document: v.nullable(
    v.object({
      envelopeId: v.string(),
      envelopeTitle: v.string(),
      fileName: v.string(),
      originalSha256: Sha256,
      completedAt: Time,
    }),
  ),
  seal: v.nullable(
    v.object({
      name: v.string(),
      fingerprint: Sha256,
      signedSha256: Sha256,
      sealedAt: v.nullable(Time),
    }),
  ),
  signers: v.pipe(v.array(ReportedSigner), v.description('Those who signed with an e.firma.')),
  simpleSigners: v.pipe(
    v.array(ReportedSimpleSigner),
    v.description('Those who signed by autograph.'),
  ),
  approvals: v.array(ReportedApproval),
  checks: v.array(Check),
});
export type SealReport = v.InferOutput<typeof SealReport>;

export const Report = v.object({
  ...SealReport.entries,
  earlierSeals: v.pipe(
    v.array(SealReport),
    v.description(
      'Where the original was itself signed with Lacre: its report, then its own original’s. They do not alter the verdict.',
    ),
  ),
  uncheckedSignatures: v.pipe(
    v.boolean(),
    v.description(
      'The original has earlier signatures that were not checked, such as another product’s.',
    ),
  ),
});
export type Report = v.InferOutput<typeof Report>;

/** What an evidence page's QR code leads to. It holds nothing personal. */
export const SealedRecord = v.object({
  originalSha256: Sha256,
  signedSha256: Sha256,
  completedAt: Time,
  signerCount: Count,
  testEvidence: v.boolean(),
});
export type SealedRecord = v.InferOutput<typeof SealedRecord>;
