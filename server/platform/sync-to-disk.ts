import { open } from 'node:fs/promises';

/** Syncing a file makes its bytes durable; syncing its folder, its name. */
export async function syncToDisk(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
