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
  signedStorageKey: v.pipe(v.nullable(v.string()), v.description('Null until it is sealed.')),
  commentCount: Count,
});
export type EnvelopeDocument = v.InferOutput<typeof EnvelopeDocument>;
