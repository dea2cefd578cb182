import * as v from 'valibot';
import { MAX_AUTOGRAPH_BYTES, MAX_DOCUMENTS } from '../limits';
import { base64Of, Id, Sha256, TaxId, Time } from './fields';

const MAX_CERTIFICATE_BYTES = 16 * 1024;
const SignatureValue = base64Of(1024);

/** A signature's facts. Its bytes leave the server only inside a sealed package. */
export const Signature = v.object({
  id: Id,
  participantId: Id,
  documentId: Id,
  kind: v.picklist(['advanced', 'autograph']),
  certHolderName: v.nullable(v.string()),
  certSerial: v.nullable(v.string()),
  certSubjectTaxId: v.nullable(v.string()),
  certNotAfter: v.nullable(Time),
  ocspStatus: v.nullable(v.picklist(['good', 'revoked', 'unknown'])),
  timestampAt: Time,
  conservationRecordId: v.string(),
  testEvidence: v.pipe(v.boolean(), v.description('It rests on an authority meant for tests.')),
  createdAt: Time,
});
export type Signature = v.InferOutput<typeof Signature>;

export const SignRequest = v.object({
  certificate: base64Of(MAX_CERTIFICATE_BYTES),
  signatures: v.pipe(
    v.array(v.strictObject({ documentId: Id, sha256: Sha256, signature: SignatureValue })),
    v.maxLength(MAX_DOCUMENTS),
  ),
  statementSignature: SignatureValue,
});
export type SignRequest = v.InferOutput<typeof SignRequest>;

export const ApproveRequest = v.object({ autograph: base64Of(MAX_AUTOGRAPH_BYTES) });

export const SignSimpleRequest = v.object({
  ...ApproveRequest.entries,
  consent: v.pipe(v.literal(true), v.description('The signer accepted the consent text.')),
  signingAs: v.pipe(
    v.optional(
      v.strictObject({ expectedTaxId: v.nullable(TaxId), representedTaxId: v.nullable(TaxId) }),
    ),
    v.description(
      'What the signer was shown. The call is refused if that has been corrected since.',
    ),
  ),
});
