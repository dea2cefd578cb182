import { catalogInStream, rawPdf } from '@test/support/pdfs';
import JSZip from 'jszip';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { constants, createDeflate, deflateSync } from 'node:zlib';

const MEGABYTE = Buffer.alloc(2 ** 20);
const CATALOG = '<< /Type /Catalog /Pages 2 0 R >>';
const pages = (...kids: number[]) =>
  `<< /Type /Pages /Count 1 /Kids [${kids.map(kid => `${kid} 0 R`).join(' ')}] >>`;

const gigabyteDeflated = await buffer(
  Readable.from(Array(1024).fill(MEGABYTE)).pipe(createDeflate({ strategy: constants.Z_RLE })),
);

/** Stored, then relabelled as deflated: it declares a thousandth of its real size. */
async function lyingZip() {
  const zip = await new JSZip()
    .file('signed.pdf', gigabyteDeflated.subarray(2, -4))
    .file('manifest.json', '{}')
    .generateAsync({ type: 'nodebuffer' });
  for (const method of [8, zip.indexOf('PK\x01\x02') + 10]) zip.writeUInt16LE(8, method);
  return zip;
}

export const ZIP_BOMB = await lyingZip();

export const PDF_BOMBS = {
  'a page tree that holds itself': rawPdf([CATALOG, pages(3), pages(2)]),
  'a page tree that doubles sixty times': rawPdf([
    CATALOG,
    ...Array.from({ length: 60 }, (_, depth) => pages(depth + 3, depth + 3)),
    '<< /Type /Page /MediaBox [0 0 612 792] >>',
  ]),
  'a gigabyte deflated twice': catalogInStream(
    deflateSync(gigabyteDeflated),
    '/Filter [/FlateDecode /FlateDecode]',
  ),
  'a gigabyte behind a long dictionary': catalogInStream(
    gigabyteDeflated,
    `/Filter /FlateDecode /Padding (${'x'.repeat(100_000)})`,
  ),
  'seven million dictionaries': catalogInStream(
    deflateSync(`2 0 << /Type /Catalog /Many [${'<<>>'.repeat(7_000_000)}] >>`),
    '/Filter /FlateDecode',
  ),
};
