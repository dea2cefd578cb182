// A ZIP states most facts two or three times, and programs differ in which copy they believe:
// some follow the central directory, others read the entries as a stream. All of them find the
// same files only if every byte belongs to one record, and every copy of a fact agrees.
import type { ExtraField } from 'yauzl';
import { ensure } from '../pki/ensure';
import { END_RECORD_BYTES, METHOD, SIGNATURE, type ArchiveEntry } from './archive';

const CENTRAL_HEADER_BYTES = 46;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const IN_ZIP64_FIELD = 0xffffffff;

const FLAG = { compressionLevel: 0b110, dataDescriptor: 0b1000, utf8: 0x800 };
const HARMLESS_FLAGS = FLAG.compressionLevel | FLAG.dataDescriptor | FLAG.utf8;
const UNIX_TYPE = { unstated: 0, folder: 0o4, file: 0o10 };
const DOS_ATTRIBUTE = { diskLabel: 0x08, folder: 0x10 };

const ZIP64_FIELD = 0x0001;
export const UNICODE_PATH_FIELD = 0x7075;

/** Any other extra field might rename a file or make it a link, in the programs that know it. */
const KNOWN_FIELDS = new Set([
  ZIP64_FIELD,
  UNICODE_PATH_FIELD,
  0x000a, // Windows times
  0x4453, // Windows permissions
  0x5455, // Unix times
  0x5855, // Unix times and owner
  0x6375, // Unicode comment
  0x7855, // Unix owner
  0x7875, // Unix owner
  0xa220, // Microsoft's padding
  0xcafe, // jar's mark
]);

/** A number of a record: its width in bytes, and the values that it may have. None means any. */
type Field = [width: number, ...allowed: number[]];

function numberAt(bytes: Buffer, at: number, width: number): number {
  return width === 8 ? Number(bytes.readBigUInt64LE(at)) : bytes.readUIntLE(at, width);
}

/** The bytes are this signature and these numbers, and nothing more. */
function isRecord(bytes: Buffer, signature: string, fields: Field[]): boolean {
  let at = signature.length;
  for (const [width, ...allowed] of fields) {
    if (at + width > bytes.length) return false;
    if (allowed.length > 0 && !allowed.includes(numberAt(bytes, at, width))) return false;
    at += width;
  }
  return at === bytes.length && bytes.toString('latin1', 0, signature.length) === signature;
}

function zip64FieldIn(fields: ExtraField[]): Buffer | undefined {
  return fields.find(({ id }) => id === ZIP64_FIELD)?.data;
}

function holdsJust(zip64Field: Buffer, values: number[]): boolean {
  const fields = values.map((value): Field => [8, value]);
  return isRecord(zip64Field, '', fields);
}

export function checkIsPlain({ path, isFolder, central, local }: ArchiveEntry): void {
  const attributes = central.externalFileAttributes;
  const type = isFolder ? UNIX_TYPE.folder : UNIX_TYPE.file;
  ensure(
    [UNIX_TYPE.unstated, type].includes(attributes >>> 28) &&
      !(attributes & DOS_ATTRIBUTE.diskLabel) &&
      (isFolder ? central.uncompressedSize === 0 : !(attributes & DOS_ATTRIBUTE.folder)),
    `${path} is neither a plain file nor a plain folder`,
  );
  ensure(!(central.generalPurposeBitFlag & ~HARMLESS_FLAGS), `${path} has an unusual flag`);
  for (const { extraFields } of [central, local]) {
    const known = new Set(extraFields.map(({ id }) => id).filter(id => KNOWN_FIELDS.has(id)));
    ensure(known.size === extraFields.length, `${path} has an unknown or repeated extra field`);
  }
}

export function checkLocalHeader({ path, central, local }: ArchiveEntry): void {
  // What is written as a stream leaves zeros here, and gives the numbers after the data.
  const blank = central.generalPurposeBitFlag & FLAG.dataDescriptor ? [0] : [];
  const zip64 = zip64FieldIn(local.extraFields);
  const elsewhere = zip64 ? [IN_ZIP64_FIELD, ...blank] : blank;
  const zip64Sizes: Field[] = [
    [8, central.uncompressedSize, ...blank],
    [8, central.compressedSize, ...blank],
  ];
  ensure(
    local.fileName.equals(central.fileNameRaw) &&
      local.compressionMethod === central.compressionMethod &&
      !((local.generalPurposeBitFlag ^ central.generalPurposeBitFlag) & ~FLAG.compressionLevel) &&
      [central.crc32, ...blank].includes(local.crc32) &&
      [central.compressedSize, ...elsewhere].includes(local.compressedSize) &&
      [central.uncompressedSize, ...elsewhere].includes(local.uncompressedSize) &&
      (!zip64 || isRecord(zip64, '', zip64Sizes)),
    `The two headers of ${path} disagree`,
  );
}

/** Between an entry's data and the next record stands its data descriptor, or nothing. */
function checkAfterData({ path, central, packed }: ArchiveEntry, after: Buffer): void {
  const hidden = `The ZIP holds data that is not among its files, after ${path}`;
  if (!(central.generalPurposeBitFlag & FLAG.dataDescriptor)) {
    return ensure(after.length === 0, hidden);
  }
  const isDescriptor = [SIGNATURE.dataDescriptor, ''].some(signature =>
    [4, 8].some(width =>
      isRecord(after, signature, [
        [4, central.crc32],
        [width, central.compressedSize],
        [width, central.uncompressedSize],
      ]),
    ),
  );
  ensure(isDescriptor, hidden);
  // Uncompressed data has no end of its own, so a stream's reader stops at the first signature.
  const stops = [SIGNATURE.dataDescriptor, SIGNATURE.localHeader, SIGNATURE.centralHeader];
  ensure(
    central.compressionMethod !== METHOD.stored || !stops.some(stop => packed.includes(stop)),
    `It is unclear where ${path} ends`,
  );
}

/**
 * A ZIP64 field holds the numbers that the header leaves to it. Some writers put all three there,
 * and some readers take them from there whatever the header says.
 */
function checkCentralHeader({ path, central }: ArchiveEntry, header: Buffer): void {
  const all = [
    central.uncompressedSize,
    central.compressedSize,
    central.relativeOffsetOfLocalHeader,
  ];
  const inHeader = [24, 20, 42].map(at => header.readUInt32LE(at));
  const leftToField = all.filter((_, index) => inHeader[index] === IN_ZIP64_FIELD);
  const zip64 = zip64FieldIn(central.extraFields);
  ensure(
    !zip64 || holdsJust(zip64, leftToField) || holdsJust(zip64, all.slice(0, zip64.length / 8)),
    `The ZIP64 field of ${path} disagrees with its header`,
  );
  const disk = header.readUInt16LE(34);
  ensure(disk === 0, `${path} is on another disk`);
}

interface Directory {
  count: number;
  size: number;
  start: number;
}

function checkEndRecords(records: Buffer, { count, size, start }: Directory): void {
  const zip64 = records.subarray(0, -END_RECORD_BYTES);
  // With ZIP64, a number of the plain record may be all ones, which sends the reader there.
  const plain = (width: number, value: number): Field =>
    zip64.length > 0 ? [width, value, 256 ** width - 1] : [width, value];
  const disks = (width: number): Field[] => [plain(width, 0), plain(width, 0)];
  const noComment: Field = [2, 0];
  const end = [...disks(2), plain(2, count), plain(2, count), plain(4, size), plain(4, start)];
  ensure(
    isRecord(records.subarray(zip64.length), SIGNATURE.end, [...end, noComment]),
    'The ZIP ends with data that is not among its files',
  );
  if (zip64.length === 0) return;

  const ownSizeAndVersions: Field[] = [[8, ZIP64_END_BYTES - 12], [2], [2]];
  const numbers = [count, count, size, start].map((value): Field => [8, value]);
  const zip64End = [...ownSizeAndVersions, ...disks(4), ...numbers];
  const locator: Field[] = [
    [4, 0],
    [8, start + size],
    [4, 0, 1],
  ];
  ensure(
    isRecord(zip64.subarray(0, ZIP64_END_BYTES), SIGNATURE.zip64End, zip64End) &&
      isRecord(zip64.subarray(ZIP64_END_BYTES), SIGNATURE.zip64Locator, locator),
    'The ZIP64 records disagree with the directory',
  );
}

export function centralHeaderSize({ central }: ArchiveEntry): number {
  const { fileNameLength, extraFieldLength, fileCommentLength } = central;
  return CENTRAL_HEADER_BYTES + fileNameLength + extraFieldLength + fileCommentLength;
}

/** The file is its entries, their directory and its end, with no gap, overlap or contradiction. */
export function checkLayout(file: Buffer, entries: ArchiveEntry[]): void {
  const endAt = file.length - END_RECORD_BYTES;
  const locatorAt = endAt - ZIP64_LOCATOR_BYTES;
  const hasZip64 = file.indexOf(SIGNATURE.zip64Locator, locatorAt) === locatorAt;
  const directoryEnd = hasZip64 ? locatorAt - ZIP64_END_BYTES : endAt;
  const size = entries.reduce((sum, entry) => sum + centralHeaderSize(entry), 0);
  const start = directoryEnd - size;
  checkEndRecords(file.subarray(directoryEnd), { count: entries.length, size, start });

  let headerAt = start;
  for (const entry of entries) {
    checkIsPlain(entry);
    checkLocalHeader(entry);
    checkCentralHeader(entry, file.subarray(headerAt));
    headerAt += centralHeaderSize(entry);
  }

  let nextAt = start;
  for (const entry of entries.toSorted((a, b) => b.local.fileDataStart - a.local.fileDataStart)) {
    const dataEnd = entry.local.fileDataStart + entry.packed.length;
    ensure(dataEnd <= nextAt, `${entry.path} overlaps what follows it`);
    checkAfterData(entry, file.subarray(dataEnd, nextAt));
    nextAt = entry.central.relativeOffsetOfLocalHeader;
  }
  ensure(nextAt === 0, 'The ZIP starts with data that is not among its files');
}
