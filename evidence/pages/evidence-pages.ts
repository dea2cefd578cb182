import type { ParticipantProofs } from '../package/participant-proofs';
import type { Manifest } from '../package/manifest';
import { deflatedStream, Dict, dict, type Ref } from '../pdf/objects';
import { declaredPageCount } from '../pdf/page-tree';
import type { PdfUpdate } from '../pdf/update';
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
  pdf: PdfUpdate,
  manifest: Manifest,
  proofs: ParticipantProofs,
  sealCertificate: Uint8Array,
): Dict[] {
  const canvases = paginate([
    ...summarySection(manifest, declaredPageCount(pdf) > 0),
    ...peopleSection(proofs),
    ...auditSection(manifest.auditTrail),
    ...verificationSection(manifest.verificationUrl, sealCertificate),
  ]);
  drawFrames(canvases, manifest);

  const Font = embedFonts(pdf, canvases);
  return canvases.map(canvas => {
    const XObject = new Dict(
      Array.from(canvas.images, ([name, image]) => [name, embedImage(pdf, image)]),
    );
    return dict({
      Type: 'Page',
      MediaBox: PAGE_BOX,
      CropBox: PAGE_BOX,
      Rotate: 0,
      // Without a list of its own, pdf.js would draw that of the page tree's root.
      Annots: [],
      Resources: dict({ Font, XObject }),
      Contents: pdf.register(deflatedStream(canvas.toString())),
    });
  });
}

function embedFonts(pdf: PdfUpdate, canvases: readonly Canvas[]): Dict {
  const weights: Weight[] = ['Medium', 'Bold'];
  return new Dict(
    weights.map(weight => {
      const used = new Set(canvases.flatMap(canvas => [...canvas.characters[weight]]));
      return [weight, typeface(weight).embed(pdf, used)];
    }),
  );
}

function embedImage(pdf: PdfUpdate, { width, height, pixels }: GrayImage): Ref {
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
