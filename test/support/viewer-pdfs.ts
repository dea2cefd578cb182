import { createCipheriv } from 'node:crypto';
import { onePagePdf, rawPdf, rawStream } from './pdfs';

interface PageSource {
  content: string;
  size?: [number, number];
  /** An 8-bit grey picture, `side` pixels square, that the content draws as /Scan. */
  scan?: { side: number; pixels: Buffer };
  annotations?: string;
}

const HELVETICA = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>';
const JAPANESE = `<</Type/Font/Subtype/Type0/BaseFont/HeiseiMin-W3/Encoding/90ms-RKSJ-H
/DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HeiseiMin-W3
/CIDSystemInfo<</Registry(Adobe)/Ordering(Japan1)/Supplement 2>>
/FontDescriptor<</Type/FontDescriptor/FontName/HeiseiMin-W3/Flags 6>>>>]>>`;

/** Written out plainly, with each page's object beside its data, as scanners do. */
export function pdfOf(pages: PageSource[], catalog = '') {
  const objects = [`<</Type/Catalog/Pages 2 0 R${catalog}>>`, '', HELVETICA, JAPANESE];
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

/** A page that is one grey picture, 16 pixels square, in this encoding. */
export function picturePdf(filter: string, data: string | Buffer, bits = 8) {
  const entries = `/Subtype/Image/Width 16/Height 16/ColorSpace/DeviceGray/BitsPerComponent ${bits}`;
  return onePagePdf({
    resources: '/XObject<</X 5 0 R>>',
    content: '200 0 0 200 0 0 cm/X Do',
    more: [rawStream(data, `${entries}/Filter/${filter}`)],
  });
}

/** A JPEG 2000 picture whose only packet is empty, which decodes as mid-grey all over. */
export function greyJpeg2000Pdf() {
  const segments = {
    start: 'ff4f',
    size: 'ff51 0029 0000 00000010 00000010 00000000 00000000 00000010 00000010 00000000 00000000 0001 070101',
    coding: 'ff52 000c 00 00 0001 00 00 04 04 00 01',
    quantization: 'ff5c 0004 40 40',
    tile: 'ff90 000a 0000 0000000f 00 01 ff93 00',
    end: 'ffd9',
  };
  const hex = Object.values(segments).join('').replaceAll(' ', '');
  return picturePdf('JPXDecode', Buffer.from(hex, 'hex'));
}

/** Three pages, with a link to each address down the first. */
export function linkedPdf(addresses: string[]) {
  const links = addresses.map(
    (address, at) =>
      `<</Subtype/Link/Rect[72 ${700 - at * 60} 400 ${740 - at * 60}]/A<</S/URI/URI(${address})>>>>`,
  );
  return pdfOf([{ ...clausePage(1), annotations: links.join('') }, clausePage(2), clausePage(3)]);
}

const textIn = (font: string) =>
  onePagePdf({
    resources: `/Font<</F<</Type/Font/Subtype/Type1/BaseFont/${font}>>>>`,
    content: 'BT/F 60 Tf 20 100 Td(Rent)Tj ET',
  });

/** Two radio buttons with no stored appearance, of which the second is chosen. */
function radioGroupPdf() {
  const button = (bottom: number, state: string) =>
    `<</Type/Annot/Subtype/Widget/F 4/Rect[40 ${bottom} 100 ${bottom + 60}]/Parent 7 0 R/AS/${state}>>`;
  return onePagePdf({
    catalog: '/AcroForm<</Fields[7 0 R]>>',
    page: '/Annots[5 0 R 6 0 R]',
    content: '',
    more: [
      button(120, 'Off'),
      button(20, 'Yes'),
      '<</FT/Btn/T(agrees)/Ff 32768/V/Yes/Kids[5 0 R 6 0 R]>>',
    ],
  });
}

/** Needs a character map, for letters that every machine has. */
export const MAPPED_PAGE = { content: 'BT/Japanese 90 Tf 72 600 Td(NOM)Tj ET' };

/** For each kind of pack, a page that is blank or wrong without it. */
export const pdfsByPack = () => ({
  'LacreSans-Bold': textIn('Helvetica-Bold'),
  FoxitSerif: textIn('Times-Roman'),
  FoxitDingbats: textIn('ZapfDingbats'),
  cmaps: pdfOf([MAPPED_PAGE]),
  openjpeg: greyJpeg2000Pdf(),
  'button-states': radioGroupPdf(),
});
