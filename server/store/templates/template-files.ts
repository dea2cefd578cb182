import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import type { StoredTemplateDocument } from '@server/schema/template-rows';
import { releaseFile } from '../stored-files';

export interface Write {
  services: Services;
  transaction: Database;
}

/** Makes these the only files that a template or a bulk send keeps from the sweep. */
export async function holdFiles(
  { services, transaction }: Write,
  holderId: string,
  documents: StoredTemplateDocument[],
): Promise<void> {
  const held = await transaction
    .deleteFrom('templateFiles')
    .where('holderId', '=', holderId)
    .returning('storageKey')
    .execute();
  const files = new Map(documents.map(({ storageKey, sha256 }) => [storageKey, sha256]));
  for (const [storageKey, sha256] of files) {
    await transaction
      .insertInto('templateFiles')
      .values({ holderId, storageKey, sha256 })
      .execute();
  }
  for (const { storageKey } of held) {
    if (!files.has(storageKey)) await releaseFile(services, transaction, storageKey);
  }
}

export async function removeTemplate(write: Write, id: string): Promise<void> {
  await write.transaction.deleteFrom('templates').where('id', '=', id).execute();
  await holdFiles(write, id, []);
}
