import { base64 } from '@scure/base';
import { tellApp } from './bridge';
import type { Pack } from './packs';
import { PART_BYTES } from './protocol';

const awaitedParts = new Map<number, (bytes: Uint8Array | string | null) => void>();
let nextId = 0;

async function readPart(offset: number, length: number, pack?: Pack): Promise<Uint8Array> {
  const id = nextId++;
  const bytes = await new Promise<Uint8Array | string | null>(resolve => {
    awaitedParts.set(id, resolve);
    tellApp({ type: 'read', id, pack, offset, length });
  });
  if (bytes === null) throw new Error(`The app does not have ${pack}`);
  const part = typeof bytes === 'string' ? base64.decode(bytes) : bytes;
  if (part.length === length) return part;
  // pdf.js would draw on with zeros for the rest, and may not complain.
  tellApp({ type: 'failed' });
  throw new Error('A part was cut short');
}

export function receivePart(id: number, bytes: Uint8Array | string | null): void {
  awaitedParts.get(id)?.(bytes);
  awaitedParts.delete(id);
}

/** Reads bytes of a pack, or else of the document. The app holds both. */
export async function readRange(
  begin: number,
  end: number,
  pack?: Pack,
): Promise<Uint8Array<ArrayBuffer>> {
  const range = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += PART_BYTES) {
    range.set(await readPart(offset, Math.min(PART_BYTES, end - offset), pack), offset - begin);
  }
  return range;
}
