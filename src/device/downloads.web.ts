import type { LocalFile } from './files-shared';
import { shareFile } from './share';

/** The browser gathers the blob outside the page's memory, and moves a large one to disk. */
export async function receiveDownload(
  name: string,
  next: () => Promise<Uint8Array | null>,
): Promise<LocalFile> {
  let failure: unknown;
  const stream = new ReadableStream<Uint8Array>({
    async pull(controller) {
      // Reading a failed stream as a blob would lose the cause.
      const chunk = await next().catch((error: unknown) => void (failure = error));
      if (chunk) controller.enqueue(chunk);
      else controller.close();
    },
  });
  // With no type, some browsers guess one and add its ending to the name.
  const headers = { 'content-type': 'application/octet-stream' };
  const blob = await new Response(stream, { headers }).blob();
  if (failure) throw failure;
  return { name, size: blob.size, uri: URL.createObjectURL(blob) };
}

export function handOverDownload(file: LocalFile): Promise<void> {
  return shareFile(file, file.name);
}

export function releaseDownload({ uri }: LocalFile): void {
  URL.revokeObjectURL(uri);
}
