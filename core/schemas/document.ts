import * as v from 'valibot';
import { Count, Id, Sha256 } from './fields';

export const EnvelopeDocument = v.object({
  id: Id,
  envelopeId: Id,
  position: Count,
  fileName: v.string(),
  storageKey: v.string(),
  sizeBytes: Count,
  pageCount: Count,
  sha256: Sha256,
  earlierSignatureCount: v.pipe(
    v.nullable(Count),
    v.description(
      'The digital signatures that the PDF had when it was uploaded. They stay in the original, ' +
        'which the signed PDF has as an attachment. Null where they were not counted.',
    ),
  ),
  signedStorageKey: v.pipe(v.nullable(v.string()), v.description('Null until it is sealed.')),
  commentCount: Count,
});
export type EnvelopeDocument = v.InferOutput<typeof EnvelopeDocument>;
