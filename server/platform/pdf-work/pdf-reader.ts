import { MAX_PDF_BYTES } from '@core/limits';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

/**
 * Reads each file over the last one. Large buffers that come and go leave holes in a process's
 * memory, and collecting each takes as long as hashing it. Room that is never filled costs nothing.
 */
export function createPdfReader(): (path: string) => Buffer {
  let room = Buffer.allocUnsafeSlow(MAX_PDF_BYTES);
  return path => {
    const descriptor = openSync(path, 'r');
    try {
      const { size } = fstatSync(descriptor);
      if (size > room.length) room = Buffer.allocUnsafeSlow(size);
      let filled = 0;
      for (let read; (read = readSync(descriptor, room, filled, size - filled, filled)) > 0;)
        filled += read;
      return room.subarray(0, filled);
    } finally {
      closeSync(descriptor);
    }
  };
}
