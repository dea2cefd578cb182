import type { DataSettings } from '@server/platform/settings/settings';
import { SetupError } from '@server/platform/setup-error';
import { scratchFolder } from '@server/platform/storage/scratch';
import { syncToDisk } from '@server/platform/sync-to-disk';
import Sqlite from 'better-sqlite3';
import { existsSync, type Dirent } from 'node:fs';
import { chmod, cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { Readable } from 'node:stream';
import * as v from 'valibot';

/** Of each folder's entries. A copy spends most of its time waiting for the disk to sync. */
const COPIES_AT_ONCE = 4;
const LABEL_FILE = 'backup.json';
const Label = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.literal(1), takenAt: v.string() }),
);

type Places = Record<'database' | 'files' | 'trust', string>;

function placesInBackup(folder: string): Places {
  const at = (name: string): string => join(folder, name);
  return { database: at('lacre.sqlite'), files: at('files'), trust: at('trust') };
}

function placesInUse({ database, storage, trustFolder }: DataSettings): Places {
  if (database.kind === 'sqlite' && storage.kind === 'disk') {
    return { database: database.file, files: storage.folder, trust: trustFolder };
  }
  throw new SetupError(
    'This command is for SQLite with files on disk. Use pg_dump, and then copy the bucket.',
  );
}

/** One consistent state of a database that may be in use. It fails on a corrupt one. */
async function snapshot(from: string, to: string): Promise<void> {
  await rm(to, { force: true });
  const database = new Sqlite(from, { readonly: true });
  try {
    database.prepare('vacuum into ?').run(to);
  } finally {
    database.close();
  }
  await chmod(to, 0o600);
  await syncToDisk(to);
}

async function copyFile(from: string, to: string): Promise<void> {
  try {
    await cp(from, to, { dereference: true, recursive: true });
    await syncToDisk(to);
  } catch (error) {
    // The running server may have just swept it away.
    if (existsSync(from)) throw error;
  }
}

async function copyFolder(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  async function copyEntry(entry: Dirent): Promise<void> {
    const [source, copy] = [join(from, entry.name), join(to, entry.name)];
    if (source === except) return;
    await (entry.isDirectory() ? copyFolder : copyFile)(source, copy);
  }
  const entries = await readdir(from, { withFileTypes: true });
  await Readable.from(entries).forEach(copyEntry, { concurrency: COPIES_AT_ONCE });
  await syncToDisk(to);
}

/**
 * A file is stored before its row, so the files copied after the snapshot include all that it
 * names. The database takes its name last, so an interrupted copy never passes for a whole one.
 */
async function copyInstall(from: Places, to: Places, except?: string): Promise<void> {
  const draft = `${to.database}.partial`;
  await mkdir(dirname(draft), { recursive: true, mode: 0o700 });
  await snapshot(from.database, draft);
  await copyFolder(from.files, to.files, except);
  await copyFolder(from.trust, to.trust);
  await rename(draft, to.database);
  await syncToDisk(dirname(draft));
}

export async function backUp(settings: DataSettings, folder: string): Promise<void> {
  const install = placesInUse(settings);
  if (!existsSync(install.database)) throw new SetupError(`${settings.dataDir} holds no database.`);
  if ([install.files, install.trust].some(source => !relative(source, folder).startsWith('..'))) {
    throw new SetupError(`${folder} lies inside what is to be copied. Name a folder elsewhere.`);
  }
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new SetupError(`${folder} is not empty. Give each backup a folder of its own.`);
  }
  const label = { format: 1, takenAt: new Date().toISOString() };
  await copyInstall(install, placesInBackup(folder), scratchFolder(settings));
  await writeFile(join(folder, LABEL_FILE), JSON.stringify(label), { flush: true });
  await syncToDisk(folder);
}

/** Returns the time at which the backup was taken. */
export async function restore(settings: DataSettings, folder: string): Promise<string> {
  const install = placesInUse(settings);
  const label = v.safeParse(
    Label,
    await readFile(join(folder, LABEL_FILE), 'utf8').catch(() => ''),
  );
  if (!label.success)
    throw new SetupError(`${folder} is not a finished backup that Lacre can read.`);
  // A journal left by another database would be played over the restored one.
  const inTheWay = [install.database, `${install.database}-wal`].find(file => existsSync(file));
  if (inTheWay) throw new SetupError(`${inTheWay} exists. Restore into an empty LACRE_DATA_DIR.`);
  await copyInstall(placesInBackup(folder), install);
  return label.output.takenAt;
}
