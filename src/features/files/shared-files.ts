import type { LocalFile } from '@/device/files-shared';
import { announcesFiles, receiveFiles } from '@/device/incoming-files';
import { routes } from '@/routes';

const arrivals: { url: string; files?: Promise<LocalFile[]> }[] = [];

/** Where a link that opens the app leads: files that another app shared have a screen of their own. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!announcesFiles(path)) return path;
  return routes.sharedFiles(arrivals.push({ url: path }) - 1);
}

/** Empty where they could not be read. They are taken only now, since start-up may wipe files. */
export async function sharedFiles(number: number): Promise<LocalFile[]> {
  const arrival = arrivals[number];
  return arrival ? (arrival.files ??= receiveFiles(arrival.url).catch(() => [])) : [];
}
