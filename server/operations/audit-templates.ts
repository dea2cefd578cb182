import type { DataSettings } from '@server/platform/settings/settings';
import { openStorage } from '@server/platform/storage/open-storage';
import { auditFile } from './audit-envelope';
import { openInstall } from './open-install';

/** Yields what is wrong with each PDF that a template or an unfinished bulk send holds. */
export async function* auditTemplates(settings: DataSettings): AsyncGenerator<string> {
  const database = await openInstall(settings);
  try {
    const storage = await openStorage(settings);
    const files = await database
      .selectFrom('templateFiles')
      .leftJoin('templates', 'templates.id', 'holderId')
      .select(['holderId', 'storageKey', 'sha256', 'templates.id as templateId'])
      .execute();
    for (const { holderId, storageKey: key, sha256, templateId } of files) {
      for (const problem of await auditFile(storage, { name: 'PDF', key, sha256 })) {
        yield `${templateId ? 'template' : 'bulk send'} ${holderId}: ${problem}`;
      }
    }
  } finally {
    await database.destroy();
  }
}
