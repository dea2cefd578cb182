import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import type { Services } from '@server/platform/services';
import type { OpenedFile } from '@server/platform/storage/storage';
import type { DocumentRow } from '@server/schema/envelope-rows';
import { Readable } from 'node:stream';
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

/** Each file is opened in its turn, since a bucket hangs up on one that waits for a slow reader. */
async function* join(
  { storage }: Files,
  document: DocumentRow,
  recipe: Recipe,
): AsyncGenerator<Uint8Array> {
  for (const piece of recipe) {
    if ('base64' in piece) {
      yield Buffer.from(piece.base64, 'base64');
      continue;
    }
    const key = keyOf(document, piece.file);
    const { stream, sizeBytes } = await storage.open(key);
    if (sizeBytes !== piece.sizeBytes) {
      stream.destroy();
      throw wrongSize(key);
    }
    yield* stream;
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

/** A copy's bytes, for exports and audits. A file that is missing may fail it midway. */
export async function readDocumentFile(
  services: Files,
  document: DocumentRow,
  copy: DocumentCopy,
): Promise<AsyncIterable<Uint8Array>> {
  const recipe = recipeOf(document, copy);
  if (recipe) return join(services, document, recipe);
  return (await services.storage.open(keyOf(document, copy))).stream;
}

/** For downloads: a file that is missing fails it now, while the caller can still be told why. */
export async function openDocumentFile(
  services: Files,
  document: DocumentRow,
  copy: DocumentCopy,
): Promise<OpenedFile> {
  const recipe = recipeOf(document, copy);
  if (!recipe) return services.storage.open(keyOf(document, copy));
  const sizes = await Promise.all(recipe.map(piece => measure(services, document, piece)));
  return {
    stream: Readable.from(join(services, document, recipe), { objectMode: false }),
    sizeBytes: sizes.reduce((sum, size) => sum + size),
  };
}
