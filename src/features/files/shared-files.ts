import type { LocalFile } from '@/device/files-shared';
import { announcesFiles, receiveFiles } from '@/device/incoming-files';
import { routes } from '@/routes';

const arrivals: Promise<LocalFile[]>[] = [];

/** Where a link that opens the app leads: files that another app shared have a screen of their own. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!announcesFiles(path)) return path;
  return routes.sharedFiles(arrivals.push(receiveFiles(path).catch(() => [])) - 1);
}

/** Empty where they could not be read. */
export async function sharedFiles(arrival: number): Promise<LocalFile[]> {
  return (await arrivals[arrival]) ?? [];
}
