import type { ParticipantProofs } from '../package/participant-proofs';
import type { Manifest } from '../package/manifest';
import { deflatedStream, dict, type Dict } from '../pdf/objects';
import { declaredPageCount } from '../pdf/page-tree';
import type { PdfUpdate } from '../pdf/update';
import { auditSection } from './audit-section';
import { drawFrames } from './page-frame';
import { paginate } from './paginate';
import { peopleSection } from './people-section';
import { embedResources } from './resources';
import { PAGE } from './style';
import { summarySection, verificationSection } from './summary-section';

const PAGE_BOX = [0, 0, PAGE.width, PAGE.height];

/** Draws the evidence pages, with their fonts and images added to `pdf`. */
export function evidencePages(
  pdf: PdfUpdate,
  manifest: Manifest,
  proofs: ParticipantProofs,
  sealCertificate: Uint8Array,
  teamLogo?: Uint8Array,
): Dict[] {
  const canvases = paginate([
    ...summarySection(manifest, declaredPageCount(pdf) > 0, teamLogo),
    ...peopleSection(proofs),
    ...auditSection(manifest.auditTrail),
    ...verificationSection(manifest.verificationUrl, sealCertificate),
  ]);
  drawFrames(canvases, manifest);

  const resourcesOf = embedResources(pdf, canvases);
  return canvases.map(canvas =>
    dict({
      Type: 'Page',
      MediaBox: PAGE_BOX,
      CropBox: PAGE_BOX,
      Rotate: 0,
      // Without a list of its own, pdf.js would draw that of the page tree's root.
      Annots: [],
      Resources: resourcesOf(canvas),
      Contents: pdf.register(deflatedStream(canvas.toString())),
    }),
  );
}
