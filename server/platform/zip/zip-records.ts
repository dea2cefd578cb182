// The records of a ZIP whose files are stored uncompressed (PKWARE's APPNOTE, section 4.3).
import { mexicoCityClock } from '@core/mexico-city';

const MAX_16 = 0xffff;
const MAX_32 = 0xffffffff;
const VERSION = { plain: 10, zip64: 45 };
/** unzip reads a name as UTF-8 only where the archive was not made on DOS. */
const MADE_ON_UNIX = 0x300 + VERSION.zip64;
const PLAIN_FILE = 0o100644 * 0x10000;
const UTF8_NAME = 0x800;
const ZIP64_FIELD = 1;

export interface FileFacts {
  name: Buffer;
  size: number;
  crc: number;
  modifiedAt: Date;
}

function numbers(width: 2 | 4 | 8, ...values: number[]): Buffer {
  const bytes = Buffer.allocUnsafe(width * values.length);
  values.forEach((value, index) =>
    width === 8
      ? bytes.writeBigUInt64LE(BigInt(value), index * width)
      : bytes.writeUIntLE(value, index * width, width),
  );
  return bytes;
}

function zip64Field(values: number[]): Buffer {
  if (values.length === 0) return Buffer.alloc(0);
  return Buffer.concat([numbers(2, ZIP64_FIELD, 8 * values.length), numbers(8, ...values)]);
}

/** A ZIP's times name no zone. */
function dosTimeAndDate(time: Date): number[] {
  const clock = mexicoCityClock(time);
  return [
    (clock.getUTCHours() << 11) | (clock.getUTCMinutes() << 5) | (clock.getUTCSeconds() >> 1),
    ((clock.getUTCFullYear() - 1980) << 9) | ((clock.getUTCMonth() + 1) << 5) | clock.getUTCDate(),
  ];
}

function sharedFields({ name, size, crc, modifiedAt }: FileFacts, extra: Buffer): Buffer[] {
  const isZip64 = extra.length > 0;
  const stated = isZip64 ? MAX_32 : size;
  const version = isZip64 ? VERSION.zip64 : VERSION.plain;
  return [
    numbers(2, version, UTF8_NAME, 0, ...dosTimeAndDate(modifiedAt)),
    numbers(4, crc, stated, stated),
    numbers(2, name.length, extra.length),
  ];
}

export function localHeader(file: FileFacts): Buffer {
  const extra = zip64Field(file.size >= MAX_32 ? [file.size, file.size] : []);
  return Buffer.concat([numbers(4, 0x04034b50), ...sharedFields(file, extra), file.name, extra]);
}

export function centralHeader(file: FileFacts, offset: number): Buffer {
  const isZip64 = Math.max(file.size, offset) >= MAX_32;
  const extra = zip64Field(isZip64 ? [file.size, file.size, offset] : []);
  return Buffer.concat([
    numbers(4, 0x02014b50),
    numbers(2, MADE_ON_UNIX),
    ...sharedFields(file, extra),
    numbers(2, 0, 0, 0),
    numbers(4, PLAIN_FILE, isZip64 ? MAX_32 : offset),
    file.name,
    extra,
  ]);
}

/** What follows a directory of `count` headers and `size` bytes, which begins at `start`. */
export function endRecords(count: number, size: number, start: number): Buffer {
  const shortCount = Math.min(count, MAX_16);
  const end = [
    numbers(4, 0x06054b50),
    numbers(2, 0, 0, shortCount, shortCount),
    numbers(4, Math.min(size, MAX_32), Math.min(start, MAX_32)),
    numbers(2, 0),
  ];
  if (count < MAX_16 && start + size < MAX_32) return Buffer.concat(end);

  const zip64End = [
    numbers(4, 0x06064b50),
    numbers(8, 44),
    numbers(2, MADE_ON_UNIX, VERSION.zip64),
    numbers(4, 0, 0),
    numbers(8, count, count, size, start),
  ];
  const locator = [numbers(4, 0x07064b50, 0), numbers(8, start + size), numbers(4, 1)];
  return Buffer.concat([...zip64End, ...locator, ...end]);
}
