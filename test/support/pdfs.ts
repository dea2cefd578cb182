import { PDF } from '@libpdf/core';
import { crc32, deflateSync } from 'node:zlib';
import { PNG } from 'pngjs';

export async function textPdf(text = 'Contrato de arrendamiento', pageCount = 1) {
  const pdf = PDF.create();
  for (let page = 1; page <= pageCount; page++)
    pdf.addPage().drawText(`${text} (${page})`, { x: 72, y: 700, size: 18 });
  return Buffer.from(await pdf.save());
}

/** A file with exactly these objects, numbered from 1; the first is its catalog. */
export function rawPdf(objects: string[], header = '%PDF-1.7\n') {
  let text = header;
  const rows = objects.map((object, index) => {
    const offset = String(text.length).padStart(10, '0');
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${offset} 00000 n \n`;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}`;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF\n`;
  return Buffer.from(text + table + trailer, 'latin1');
}

export function rawStream(data: string | Buffer, entries = '') {
  return `<< ${entries} /Length ${data.length} >>\nstream\n${data.toString('latin1')}\nendstream`;
}

/** A file whose catalog lies in an object stream, which a reader therefore has to decode. */
export function catalogInStream(data: Buffer, entries: string) {
  const body = `%PDF-1.7\n1 0 obj\n${rawStream(data, `/Type /ObjStm /N 1 /First 4 ${entries}`)}\nendobj\n`;
  const rows = Buffer.from('01000900' + '02000100', 'hex');
  const xref = rawStream(rows, '/Type /XRef /Size 4 /Index [1 2] /W [1 2 1] /Root 2 0 R');
  return Buffer.from(
    `${body}3 0 obj\n${xref}\nendobj\nstartxref\n${body.length}\n%%EOF\n`,
    'latin1',
  );
}

export const xfaTwin = (data: string) =>
  rawStream(`<xdp:xdp><xfa:datasets><xfa:data>${data}</xfa:data></xfa:datasets></xdp:xdp>`);

export function edited(pdf: Buffer, from: RegExp | string, to) {
  return Buffer.from(pdf.toString('latin1').replace(from, to), 'latin1');
}

/** A looping stroke on a clear ground, as a signature pad exports it. */
export function autographPng(width = 600, height = 240, ink = [17, 24, 39, 255]) {
  const png = new PNG({ width, height });
  for (let step = 0; step < 1; step += 0.0002) {
    const x = width * (0.15 + 0.7 * step + 0.06 * Math.cos(step * 44));
    const y = height * (0.5 + 0.35 * (1 - step) * Math.sin(step * 44) * Math.cos(step * 9));
    for (let dot = 0; dot < 9; dot++)
      png.data.set(ink, 4 * (Math.round(y + dot / 3) * width + Math.round(x) + (dot % 3)));
  }
  return PNG.sync.write(png);
}

/** All ink, in the form that is slowest to decode: 16-bit RGBA, each row predicted by Paeth's rule. */
export function heavyPng(width: number, height: number) {
  function chunk(type: string, data = Buffer.alloc(0)) {
    const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    framed.writeUInt32BE(data.length);
    framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
    return framed;
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 16, 6, 0, 0, 0]);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  const stride = 1 + 8 * width;
  const rows = Buffer.alloc(stride * height);
  for (let start = 0; start < rows.length; start += stride) rows[start] = 4;
  // The first pixel is opaque, and every other is predicted to be the same.
  rows.writeUInt16BE(0xffff, 7);
  const start = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
  return Buffer.concat([
    start,
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND'),
  ]);
}

/** A small page with these extra entries; `more` are objects 5 and on. */
export function onePagePdf({
  catalog = '',
  page = '',
  resources = '',
  content = '10 10 50 50 re f',
  more = [] as string[],
  header = undefined,
} = {}) {
  return rawPdf(
    [
      `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
      '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 200 200] >>',
      `<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources << ${resources} >> ${page} >>`,
      rawStream(content),
      ...more,
    ],
    header,
  );
}
