import { base64 } from '@scure/base';
import { tellApp } from './bridge';
import { PART_BYTES } from './protocol';

const awaitedParts = new Map<number, (bytes: Uint8Array) => void>();
let nextId = 0;

function readPart(offset: number, length: number): Promise<Uint8Array> {
  const id = nextId++;
  return new Promise(resolve => {
    awaitedParts.set(id, resolve);
    tellApp({ type: 'read', id, offset, length });
  });
}

export function receivePart(id: number, bytes: Uint8Array | string): void {
  awaitedParts.get(id)?.(typeof bytes === 'string' ? base64.decode(bytes) : bytes);
  awaitedParts.delete(id);
}

/** Reads bytes of the file, which the app holds. */
export async function readRange(begin: number, end: number): Promise<Uint8Array> {
  const range = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += PART_BYTES) {
    range.set(await readPart(offset, Math.min(PART_BYTES, end - offset)), offset - begin);
  }
  return range;
}
