import { LacreError } from '@core/errors';
import type { Translated } from '@core/locale';
import type { Services } from '@server/platform/services';
import type { OpenedFile } from '@server/platform/storage/storage';
import type { DocumentRow } from '@server/schema/envelope-rows';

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

/** Every download and export opens a document's files through this. */
export async function openDocumentFile(
  { storage }: Pick<Services, 'storage'>,
  document: DocumentRow,
  copy: DocumentCopy,
): Promise<OpenedFile> {
  const key = document[KEY_COLUMNS[copy]];
  if (key === null) throw new LacreError('not_ready');
  return storage.open(key);
}
