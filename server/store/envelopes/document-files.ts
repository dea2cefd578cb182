import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import type { Services } from '@server/platform/services';
import type { DocumentRow } from '@server/schema/envelope-rows';
import { readRecipe, type Recipe } from './evidence-recipe';

const KEY_COLUMNS = {
  original: 'storageKey',
  signed: 'signedStorageKey',
  evidence: 'evidenceStorageKey',
} as const;

export type DocumentCopy = keyof typeof KEY_COLUMNS;

/** What follows the document's own name in that of each copy. */
export const COPY_ENDINGS: Record<DocumentCopy, Translated> = {
  original: { en: '.pdf', es: '.pdf' },
  signed: { en: ' (signed).pdf', es: ' (firmado).pdf' },
  evidence: { en: ' (evidence).zip', es: ' (evidencia).zip' },
};

type Chunks = AsyncIterable<Uint8Array>;
type Files = Pick<Services, 'storage'>;

function keyOf(document: DocumentRow, copy: DocumentCopy): string {
  const key = document[KEY_COLUMNS[copy]];
  if (key === null) throw new LacreError('not_ready');
  return key;
}

/** Null where one stored file is the whole copy. */
function recipeOf({ evidenceRecipeJson }: DocumentRow, copy: DocumentCopy): Recipe | null {
  return copy === 'evidence' && evidenceRecipeJson ? readRecipe(evidenceRecipeJson) : null;
}

function wrongSize(key: string): LacreError {
  return new LacreError('storage_unavailable', { cause: `The size of file ${key} has changed` });
}

/**
 * A copy's bytes, in chunks as `Storage.lend` gives them. A file that is missing may fail it midway:
 * each is opened in its turn, since a bucket hangs up on one that waits for a slow reader.
 */
export async function* documentChunks(
  { storage }: Files,
  document: DocumentRow,
  copy: DocumentCopy,
  spare?: Buffer,
): Chunks {
  const recipe = recipeOf(document, copy);
  if (!recipe) return yield* storage.lend(keyOf(document, copy), spare);
  for (const piece of recipe) {
    if ('base64' in piece) {
      yield Buffer.from(piece.base64, 'base64');
      continue;
    }
    const key = keyOf(document, piece.file);
    let sizeBytes = 0;
    for await (const chunk of storage.lend(key, spare)) {
      sizeBytes += chunk.length;
      yield chunk;
    }
    if (sizeBytes !== piece.sizeBytes) throw wrongSize(key);
  }
}

async function measure(
  { storage }: Files,
  document: DocumentRow,
  piece: Recipe[number],
): Promise<number> {
  if ('base64' in piece) return Buffer.byteLength(piece.base64, 'base64');
  const key = keyOf(document, piece.file);
  if ((await storage.sizeOf(key)) !== piece.sizeBytes) throw wrongSize(key);
  return piece.sizeBytes;
}

export async function readDocumentFile(
  services: Files,
  document: DocumentRow,
  copy: DocumentCopy,
): Promise<Buffer> {
  const copies: Buffer[] = [];
  for await (const chunk of documentChunks(services, document, copy))
    copies.push(Buffer.from(chunk));
  return Buffer.concat(copies);
}

/** For downloads. A file that is missing fails it now, while the caller can still be told why. */
export async function lendDocumentFile(
  services: Files,
  document: DocumentRow,
  copy: DocumentCopy,
): Promise<{ chunks: Chunks; sizeBytes: number }> {
  const sizes = await Promise.all(
    recipeOf(document, copy)?.map(piece => measure(services, document, piece)) ?? [
      services.storage.sizeOf(keyOf(document, copy)),
    ],
  );
  return {
    sizeBytes: sizes.reduce((sum, size) => sum + size),
    chunks: documentChunks(services, document, copy),
  };
}
