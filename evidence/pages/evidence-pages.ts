import { PdfDict, type PDF, type PdfRef } from '@libpdf/core';
import type { Acts } from '../package/acts';
import type { Manifest } from '../package/manifest';
import { deflatedStream, dict } from '../pdf/objects';
import { auditSection } from './audit-section';
import type { GrayImage } from './autograph';
import type { Canvas } from './canvas';
import { drawFrames } from './page-frame';
import { paginate } from './paginate';
import { peopleSection } from './people-section';
import { PAGE } from './style';
import { summarySection, verificationSection } from './summary-section';
import { typeface, type Weight } from './typeface';

const PAGE_BOX = [0, 0, PAGE.width, PAGE.height];

/** Draws the evidence pages, with their fonts and images added to `pdf`. */
export function evidencePages(
  pdf: PDF,
  manifest: Manifest,
  acts: Acts,
  sealCertificate: Uint8Array,
): PdfDict[] {
  const canvases = paginate([
    ...summarySection(manifest),
    ...peopleSection(acts),
    ...auditSection(manifest.auditTrail),
    ...verificationSection(manifest.verificationUrl, sealCertificate),
  ]);
  drawFrames(canvases, manifest);

  const Font = embedFonts(pdf, canvases);
  return canvases.map(canvas => {
    const XObject = new PdfDict(
      Array.from(canvas.images, ([name, image]) => [name, embedImage(pdf, image)]),
    );
    return dict({
      Type: 'Page',
      MediaBox: PAGE_BOX,
      CropBox: PAGE_BOX,
      Rotate: 0,
      Resources: dict({ Font, XObject }),
      Contents: pdf.register(deflatedStream(canvas.toString())),
    });
  });
}

function embedFonts(pdf: PDF, canvases: readonly Canvas[]): PdfDict {
  const weights: Weight[] = ['Medium', 'Bold'];
  return new PdfDict(
    weights.map(weight => {
      const used = new Set(canvases.flatMap(canvas => [...canvas.characters[weight]]));
      return [weight, typeface(weight).embed(pdf, used)];
    }),
  );
}

function embedImage(pdf: PDF, { width, height, pixels }: GrayImage): PdfRef {
  const entries = dict({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  });
  return pdf.register(deflatedStream(pixels, entries));
}
