import type { SealedFiles } from '@server/platform/pdf-work/sealer';
import * as v from 'valibot';

/**
 * An evidence file's pieces, in order: bytes, or the whole of one of the document's stored files.
 * Nothing is worked out again when they are joined, so every release gives the same ZIP.
 */
const Recipe = v.array(
  v.union([
    v.object({ base64: v.string() }),
    v.object({ file: v.picklist(['original', 'signed', 'evidence']), sizeBytes: v.number() }),
  ]),
);
export type Recipe = v.InferOutput<typeof Recipe>;

const RecipeJson = v.pipe(v.string(), v.parseJson(), Recipe);

export function readRecipe(json: string): Recipe {
  return v.parse(RecipeJson, json);
}

export function writeRecipe(originalSizeBytes: number, sealed: SealedFiles): string {
  return JSON.stringify([
    { base64: sealed.originalHeader.toString('base64') },
    { file: 'original', sizeBytes: originalSizeBytes },
    { base64: sealed.signedHeader.toString('base64') },
    { file: 'signed', sizeBytes: sealed.signed.sizeBytes },
    { file: 'evidence', sizeBytes: sealed.tail.sizeBytes },
  ] satisfies Recipe);
}
