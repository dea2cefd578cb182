// Programs decode a ZIP's names in different ways, and file systems differ in which names they
// take for the same. Whichever way is used, each file must land in a place of its own.
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import { ensure } from '../pki/ensure';
import { toPath, type ArchiveEntry } from './archive';
import { UNICODE_PATH_FIELD } from './archive-layout';

const MAX_DEPTH = 32;

/** The ways to read a name besides ours, which heeds the central header's Unicode Path field. */
const OTHER_READINGS: ((header: ArchiveEntry['local']) => string)[] = [
  ({ fileName }) => fileName.toString('latin1'),
  ({ generalPurposeBitFlag, fileName }) =>
    yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileName, [], true),
  ({ generalPurposeBitFlag, fileName, extraFields }) =>
    yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileName, extraFields, true),
];

/** "a/", "a/b/" and "a/b/c" for "a/b/c". */
function stepsTo(path: string): string[] {
  const parts = path.match(/[^/]+\/?/g) ?? [];
  return parts.map((_, index) => parts.slice(0, index + 1).join(''));
}

/** The first two values that share a key and differ. */
function clashIn(pairs: [key: string, value: string][]): [string, string] | null {
  const seen = new Map<string, string>();
  for (const [key, value] of pairs) {
    const earlier = seen.get(key) ?? value;
    if (earlier !== value) return [earlier, value];
    seen.set(key, value);
  }
  return null;
}

/**
 * A path's parts on a file system that tells the fewest names apart. macOS ignores case, accents'
 * encoding and invisible marks; Windows also ignores last dots and spaces, and ends a name at ":".
 */
function foldedParts(path: string): string[] {
  return path
    .replace(/\/$/, '')
    .normalize('NFC')
    .toUpperCase()
    .replace(/\p{Default_Ignorable_Code_Point}|:[^/]*/gu, '')
    .split('/')
    .map(part => part.replace(/(?<![. ])[. ]+$/, ''));
}

function checkName({ path, central, local }: ArchiveEntry): void {
  const parts = path === '' ? [] : foldedParts(path);
  const hasControls = central.fileNameRaw.some(byte => byte < 0x20);
  ensure(
    parts.length <= MAX_DEPTH && !parts.includes('') && !hasControls,
    `${path} is not a name on every system`,
  );
  // Some programs ignore such a field when it is empty or was made for another name, and some don't.
  for (const { id, data } of [...central.extraFields, ...local.extraFields]) {
    ensure(
      id !== UNICODE_PATH_FIELD ||
        (data.length > 5 && data[0] === 1 && data.readUInt32LE(1) === crc32(central.fileNameRaw)),
      `${path} has a second name`,
    );
  }
}

/** Code pages may spell a folder's ñ differently, if they do so wherever that folder is named. */
function checkReading(entries: ArchiveEntry[], read: (typeof OTHER_READINGS)[number]): void {
  const asciiOf = (path: string): string => path.replace(/\P{ASCII}+/gu, '\0');
  const pairs = entries.flatMap(({ path, local }) => {
    const other = toPath(read(local));
    ensure(asciiOf(other) === asciiOf(path), `${path} is also named ${other}`);
    const otherSteps = stepsTo(other);
    return stepsTo(path).map((step, index): [string, string] => [step, otherSteps[index] ?? '']);
  });
  const clash = clashIn(pairs) ?? clashIn(pairs.map(([step, other]) => [other, step]));
  ensure(!clash, `${clash?.join(' and ')} are one name to some programs`);
}

export function checkNames(entries: ArchiveEntry[]): void {
  const seen = new Set<string>();
  for (const entry of entries) {
    ensure(!seen.has(entry.path), `${entry.path} is there twice`);
    seen.add(entry.path);
    checkName(entry);
  }
  // A backslash parts folders on Windows alone. Used throughout, it can make no name hide another.
  const uses = (slash: string): boolean =>
    entries.some(({ central }) => central.fileNameRaw.includes(slash));
  ensure(!(uses('/') && uses('\\')), 'The ZIP’s names have both kinds of slash');

  for (const read of OTHER_READINGS) checkReading(entries, read);
  const steps = entries.flatMap(({ path }) => stepsTo(path));
  const clash = clashIn(steps.map(step => [foldedParts(step).join('/'), step]));
  ensure(!clash, `${clash?.join(' and ')} are one name on some systems`);
}
