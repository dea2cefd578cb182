import JSZip from 'jszip';
import { crc32, deflateRawSync } from 'node:zlib';

export const FLAG = { encrypted: 1, descriptor: 8, utf8: 0x800 };

/** Numbers in little-endian order, each of the width at its place in `widths`. */
export function packed(widths: string, ...values: number[]) {
  return Buffer.concat(
    values.map((value, index) => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigUInt64LE(BigInt(value));
      return bytes.subarray(0, Number(widths[index]));
    }),
  );
}

const joined = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));

export const extraField = (id: number, data: Buffer) => joined(packed('22', id, data.length), data);

export const unicodePath = (stored: string | Buffer, shown: string) =>
  extraField(0x7075, joined(packed('14', 1, crc32(stored)), shown));

function withDefaults({ contents = Buffer.alloc(0), method = 0, ...given }) {
  const data = given.data ?? (method === 8 ? deflateRawSync(contents) : contents);
  const sums = { crc: crc32(contents), packedSize: data.length, size: contents.length };
  return { version: 20, flags: 0, extra: '', attributes: 0, method, data, ...sums, ...given };
}

function sharedFields({ version, flags, method, crc, packedSize, size, name, extra }) {
  const lengths = [Buffer.byteLength(name), extra.length];
  return packed('2222244422', version, flags, method, 0, 33, crc, packedSize, size, ...lengths);
}

/** An entry as a streaming reader meets it: header, data and any descriptor. */
export function localEntry(given) {
  const entry = withDefaults(given);
  const isStreamed = entry.flags & FLAG.descriptor;
  const header = {
    ...entry,
    ...(isStreamed && { crc: 0, packedSize: 0, size: 0 }),
    ...entry.local,
  };
  const { mark = 'PK\x07\x08', widths = '444', ...sums } = { ...entry, ...entry.descriptor };
  const descriptor = isStreamed ? [mark, packed(widths, sums.crc, sums.packedSize, sums.size)] : [];
  const { name, extra, data, after = '' } = header;
  return joined('PK\x03\x04', sharedFields(header), name, extra, data, ...descriptor, after);
}

function directoryEntry(given, offset: number) {
  const header = { ...withDefaults(given), offset, ...given.central };
  const rest = packed('22244', 0, 0, 0, header.attributes, header.offset);
  return joined('PK\x01\x02\x1e\x03', sharedFields(header), rest, header.name, header.extra);
}

/**
 * A ZIP of exactly these entries, sound or not. An entry's `local`, `central` and `descriptor`
 * change one copy of its facts; `end` and `zip64` change those of the closing records.
 */
export function rawZip(entries, { end = {}, zip64 = undefined } = {}) {
  const [bodies, headers] = [[], []];
  let offset = 0;
  for (const entry of entries) {
    if (!entry.unlisted) headers.push(directoryEntry(entry, offset));
    bodies.push(localEntry(entry));
    offset += bodies.at(-1).length;
  }
  const directory = { count: headers.length, size: joined(...headers).length, offset };
  const facts = (widths: string, changes: object) => {
    const stated = { ...directory, ...changes };
    return packed(widths, 0, 0, stated.count, stated.count, stated.size, stated.offset);
  };
  const wide = zip64 && [
    ...['PK\x06\x06', packed('822', 44, 45, 45), facts('448888', zip64)],
    ...['PK\x06\x07', packed('484', 0, offset + directory.size, 1)],
  ];
  const { comment = '' } = end;
  const closing = ['PK\x05\x06', facts('222244', end), packed('2', comment.length), comment];
  return joined(...bodies, ...headers, ...(wide ?? []), ...closing);
}

export async function entriesOf(zip: Uint8Array) {
  const files = Object.values((await JSZip.loadAsync(zip)).files);
  return Promise.all(
    files.map(async file => ({ name: file.name, contents: await file.async('nodebuffer') })),
  );
}
