import type { LocalFile, NextChunk } from './files-shared';
import { gatherChunks } from './files.web';
import { shareFile } from './share';

export async function receiveDownload(name: string, next: NextChunk): Promise<LocalFile> {
  // With no type, some browsers guess one and add its ending to the name.
  const blob = await gatherChunks(next, 'application/octet-stream');
  return { name, size: blob.size, uri: URL.createObjectURL(blob) };
}

export function handOverDownload(file: LocalFile): Promise<void> {
  return shareFile(file, file.name);
}

export function releaseDownload({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}
