import type { Font } from 'fontkit';
import { defaultColorSpaces } from '../pdf/output-intent';
import { deflatedStream, Dict, dict, type Ref } from '../pdf/objects';
import type { PdfUpdate } from '../pdf/update';
import type { Canvas, PageImage } from './canvas';
import { embedFont } from './embed-font';
import type { Glyph } from './typeface';

/** Adds one set of fonts for all the canvases. The result gives each one's resources. */
export function embedResources(
  pdf: PdfUpdate,
  canvases: readonly Canvas[],
): (canvas: Canvas) => Dict {
  const shared = { Font: embedFonts(pdf, canvases), ColorSpace: defaultColorSpaces(pdf.base) };
  return ({ images }) => {
    const XObject = new Dict(Array.from(images, ([name, image]) => [name, embedImage(pdf, image)]));
    return dict({ ...shared, XObject });
  };
}

function embedFonts(pdf: PdfUpdate, canvases: readonly Canvas[]): Dict {
  const used = [...new Set(canvases.flatMap(canvas => [...canvas.glyphs]))];
  const usedOf = (font: Font): Glyph[] => used.filter(glyph => glyph.font === font);
  const fonts = [...new Set(used.map(({ font }) => font))];
  return new Dict(fonts.map(font => [font.postscriptName, embedFont(pdf, font, usedOf(font))]));
}

function embedImage(pdf: PdfUpdate, { width, height, pixels, colorSpace }: PageImage): Ref {
  const entries = dict({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: colorSpace ?? 'DeviceGray',
    BitsPerComponent: 8,
  });
  return pdf.register(deflatedStream(pixels, entries));
}
