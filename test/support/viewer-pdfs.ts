import { createCipheriv } from 'node:crypto';
import { rawPdf, rawStream } from './pdfs';

interface PageSource {
  content: string;
  size?: [number, number];
  /** An 8-bit grey picture, `side` pixels square, that the content draws as /Scan. */
  scan?: { side: number; pixels: Buffer };
  annotations?: string;
}

const HELVETICA = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>';
const JAPANESE = `<</Type/Font/Subtype/Type0/BaseFont/HeiseiMin-W3/Encoding/90ms-RKSJ-H
/DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HeiseiMin-W3
/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>
/FontDescriptor<</Type/FontDescriptor/FontName/HeiseiMin-W3/Flags 6>>>>]>>`;

/** Written out plainly, with each page's object beside its data, as scanners do. */
export function pdfOf(pages: PageSource[]) {
  const objects = ['<</Type/Catalog/Pages 2 0 R>>', '', HELVETICA, JAPANESE];
  const add = (object: string) => `${objects.push(object)} 0 R`;
  const kids = pages.map(({ content, size = [612, 792], scan, annotations = '' }) => {
    const picture = `/Subtype/Image/Width ${scan?.side}/Height ${scan?.side}/ColorSpace/DeviceGray/BitsPerComponent 8`;
    const images = scan ? `/Scan ${add(rawStream(scan.pixels, picture))}` : '';
    return add(`<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${size.join(' ')}]/Annots[${annotations}]
/Resources<</Font<</Latin 3 0 R/Japanese 4 0 R>>/XObject<<${images}>>>>
/Contents ${add(rawStream(content))}>>`);
  });
  objects[1] = `<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]>>`;
  return rawPdf(objects);
}

export function clausePage(page: number): PageSource {
  const lines = Array.from(
    { length: 36 },
    (_, line) =>
      `(${page}.${line + 1} The parties agree that each delivery is paid for within thirty days of its invoice.)'`,
  );
  return {
    content: `BT/Latin 20 Tf 72 710 Td(Clause ${page})Tj/Latin 11 Tf 0 -12 Td 17 TL ${lines.join('')} ET`,
  };
}

export const clausesPdf = (pages: number) =>
  pdfOf(Array.from({ length: pages }, (_, index) => clausePage(index + 1)));

/** Just under a megabyte a page, of seeded noise that no step can compress. */
export function scannedPdf(pages: number) {
  const side = 1020;
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  return pdfOf(
    Array.from({ length: pages }, (_, index) => ({
      content: `q 468 0 0 468 72 180 cm/Scan Do Q BT/Latin 20 Tf 72 710 Td(Clause ${index + 1})Tj ET`,
      scan: { side, pixels: noise.update(Buffer.alloc(side * side)) },
    })),
  );
}
