import type { AppMessage, ViewerMessage } from '@viewer/protocol';

/** In a browser, hands the viewer the bytes that it asked for, or says that there are none. */
export async function answerRead(
  viewer: Window,
  { id, offset, length }: Extract<ViewerMessage, { type: 'read' }>,
  blob: Blob | null,
): Promise<void> {
  const buffer = await blob?.slice(offset, offset + length).arrayBuffer();
  const part: AppMessage = { type: 'part', id, bytes: buffer ? new Uint8Array(buffer) : null };
  // A sandboxed frame has no origin to name.
  viewer.postMessage(part, '*', buffer && [buffer]);
}
