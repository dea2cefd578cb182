import { verifyFile } from '@evidence/verify/verify-file';
import { textPdf } from '@test/support/pdfs';
import { PARTY, startSealing } from '@test/support/sealed-package';
import {
  entriesOf,
  extraField,
  FLAG,
  localEntry,
  packed,
  rawZip,
  unicodePath,
} from '@test/support/zips';
import fc from 'fast-check';
import { deflateRawSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';

const sealing = await startSealing();
afterAll(sealing.close);

const { evidenceZip, signedPdf } = await sealing.seal({ signers: [PARTY], reviewers: [] });
const reportOn = async (file: Uint8Array) => (await verifyFile(file, sealing.trust)).report;
const entries = await entriesOf(evidenceZip);
const forged = { name: 'signed.pdf', contents: await textPdf('Debo un millón') };
const IN_ZIP64 = 0xffffffff;

const withSigned = (changes: object, ...more) =>
  rawZip([
    ...entries.map(entry => (entry.name === 'signed.pdf' ? { ...entry, ...changes } : entry)),
    ...more,
  ]);
const withAlso = (...more) => rawZip([...entries, ...more]);
const inFolder = (folder: string, change = () => ({})) =>
  entries.map(entry => ({ ...entry, name: folder + entry.name, ...change(entry.name) }));

describe('an archive that programs could unpack differently is not valid', () => {
  test.each([
    [
      'Unicode Path fields that swap two names',
      withSigned(
        { name: 'Thumbs.db', extra: unicodePath('Thumbs.db', 'signed.pdf') },
        { ...forged, extra: unicodePath('signed.pdf', 'Thumbs.db') },
      ),
    ],
    [
      'a Unicode Path field in the local header alone',
      withAlso({
        ...forged,
        name: 'Thumbs.db',
        local: { extra: unicodePath('Thumbs.db', 'signed.pdf') },
      }),
    ],
    [
      'a Unicode Path field with another name’s checksum',
      withAlso({ ...forged, name: 'Thumbs.db', extra: unicodePath('other', 'signed.pdf') }),
    ],
    [
      'two Unicode Path fields',
      withAlso({
        ...forged,
        name: 'Thumbs.db',
        extra: Buffer.concat(['Thumbs.db', 'signed.pdf'].map(as => unicodePath('Thumbs.db', as))),
      }),
    ],
    [
      'two folders that a Unicode Path field makes one',
      rawZip(
        inFolder('año/', file => {
          const name = file === 'signed.pdf' ? 'aéo/signed.pdf' : `año/${file}`;
          return { name, extra: unicodePath(name, `año/${file}`) };
        }),
      ),
    ],
    ['another local name', withAlso({ ...forged, central: { name: 'Thumbs.db' } })],
    ['another local size', withSigned({ local: { size: 900, packedSize: 900 } })],
    ['another local method', withSigned({ local: { method: 8 } })],
    ['other local flags', withSigned({ local: { flags: FLAG.encrypted } })],
    ['a patch flag', withSigned({ flags: 0x20 })],
    ['another size in the descriptor', withSigned({ flags: 8, descriptor: { size: 900 } })],
    [
      'other sizes in a local ZIP64 field',
      withSigned({ local: { extra: extraField(1, packed('88', 900, 900)) } }),
    ],
    [
      'other sizes in a ZIP64 field that nothing asks for',
      withSigned({ central: { extra: extraField(1, packed('88', 900, 900)) } }),
    ],
    ['a name that ends early at a NUL', withAlso({ ...forged, name: 'signed.pdf\0/Thumbs.db' })],
    ['a name that climbs out', withAlso({ ...forged, name: '../Thumbs.db' })],
    ['a name from the root', withAlso({ ...forged, name: '/Thumbs.db' })],
    ['a name on a drive', withAlso({ ...forged, name: 'C:/Thumbs.db' })],
    ['a name twice', withAlso(forged)],
    ['names that differ in case', withAlso({ ...forged, name: 'SIGNED.pdf' })],
    ['names that differ in a last dot', withAlso({ ...forged, name: 'signed.pdf.' })],
    ['a stream of a file', withAlso({ ...forged, name: 'signed.pdf::$DATA/Thumbs.db' })],
    [
      'folders that differ in normalisation',
      rawZip([
        ...inFolder('año/', () => ({ flags: FLAG.utf8 })),
        { name: 'an\u0303o/Thumbs.db', flags: FLAG.utf8 },
      ]),
    ],
    ['a folder in a file’s place', rawZip([{ name: 'signed.pdf/' }, ...entries])],
    ['a file under a file', withAlso({ ...forged, name: 'signed.pdf/Thumbs.db' })],
    ['both kinds of slash', withAlso({ ...forged, name: 'signatures\\Thumbs.db' })],
    ['a link', withSigned({ attributes: 0o120777 * 0x10000 })],
    ['a link in an extra field', withSigned({ extra: extraField(0x756e, Buffer.alloc(14)) })],
    ['a file marked as a folder', withSigned({ attributes: 0x10 })],
    ['a file marked as a disk’s label', withSigned({ attributes: 0x08 })],
    ['an entry that is not listed', withAlso({ ...forged, unlisted: true })],
    ['bytes between two entries', withSigned({ after: 'PK\x05\x06' })],
    [
      'two entries over the same bytes',
      withAlso({ name: 'Thumbs.db', central: { ...entries[0], name: 'Thumbs.db', offset: 0 } }),
    ],
    [
      'an entry after the end of a compressed stream',
      withAlso({
        name: 'Thumbs.db',
        method: 8,
        flags: FLAG.descriptor,
        data: Buffer.concat([deflateRawSync(''), packed('444', 0, 2, 0), localEntry(forged)]),
      }),
    ],
    [
      'an entry inside a stored one of unstated length',
      withAlso({
        name: 'Thumbs.db',
        flags: FLAG.descriptor,
        contents: Buffer.concat([Buffer.from('PK\x07\x08'), Buffer.alloc(12), localEntry(forged)]),
      }),
    ],
    ['a directory of another size', rawZip(entries, { end: { size: 46 } })],
    ['a ZIP64 record that disagrees', rawZip(entries, { zip64: {}, end: { count: 1 } })],
    ['a second directory', Buffer.concat([withSigned(forged), rawZip(entries)])],
    ['the whole archive twice', Buffer.concat([evidenceZip, evidenceZip])],
    ['an entry in the comment', rawZip(entries, { end: { comment: localEntry(forged) } })],
    [
      'just a signed PDF, and another that is not listed',
      rawZip([
        { name: 'signed.pdf', contents: signedPdf },
        { ...forged, unlisted: true },
      ]),
    ],
  ])('%s', async (_, file) => {
    const report = await reportOn(file);
    expect(report.verdict).toBe('invalid');
    expect(report).toMatchObject({ reason: 'ambiguous_archive', signers: [] });
  });
});

test.each([
  ['a wrong checksum', { crc: 1 }, 'ambiguous_archive'],
  ['a password', { flags: FLAG.encrypted }, 'unsupported_archive'],
  ['LZMA', { method: 14 }, 'unsupported_archive'],
  ['a version that unzip skips', { version: 63 }, 'unsupported_archive'],
])('a file with %s is not valid', async (_, changes, reason) => {
  expect(await reportOn(withSigned(changes))).toMatchObject({ verdict: 'invalid', reason });
});

test('any sound way of writing the same files gives the same report', async () => {
  const expected = await reportOn(evidenceZip);
  const inCodePage850 = (name: string) => Buffer.from(name.replace('Ó', '\xe0'), 'latin1');
  const spellings = {
    flagged: name => ({ name, flags: FLAG.utf8 }),
    unflagged: name => ({ name: name.normalize('NFD'), flags: 0 }),
    codePage: name => ({ name: inCodePage850(name), flags: 0 }),
    both: name => ({ ...spellings.codePage(name), extra: unicodePath(inCodePage850(name), name) }),
  };
  const styles = fc.record({
    order: fc.shuffledSubarray(entries, { minLength: entries.length }),
    others: fc.subarray(['signatures/', '.DS_Store', 'signatures/Thumbs.db']),
    folder: fc.constantFrom('', './', 'Kemper S.A. de C.V./', 'CESIÓN 10:30/', 'tmp/evidencia/'),
    spelling: fc.constantFrom(...Object.keys(spellings)),
    method: fc.constantFrom(0, 8),
    descriptor: fc.constantFrom(null, {}, { mark: '' }),
    zip64: fc.constantFrom(undefined, {}),
  });
  const write = ({ order, others, folder, spelling, method, descriptor, zip64 }) => {
    const files = [...others.map(name => ({ name, contents: Buffer.alloc(0) })), ...order];
    const written = files.map(({ name, contents }) => {
      const entry = { ...spellings[spelling](folder + name), contents, method };
      const data = method === 8 ? deflateRawSync(contents) : contents;
      const sizes = descriptor ? [0, 0] : [contents.length, data.length];
      const extra = extraField(1, packed('88', ...sizes));
      return {
        ...entry,
        flags: entry.flags | (descriptor ? FLAG.descriptor : 0),
        descriptor: { ...descriptor, widths: zip64 ? '488' : '444' },
        local: zip64 && { size: IN_ZIP64, packedSize: IN_ZIP64, extra },
      };
    });
    return rawZip(written, { zip64, end: zip64 && { offset: IN_ZIP64, count: 0xffff } });
  };
  await fc.assert(
    fc.asyncProperty(styles, async style => {
      expect(await reportOn(write(style))).toEqual({ ...expected, verdict: 'valid' });
    }),
  );
});
