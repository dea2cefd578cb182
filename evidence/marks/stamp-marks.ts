import type { Mark } from '@core/format-2/mark';
import type { ParticipantProofs } from '../package/participant-proofs';
import { embedResources } from '../pages/resources';
import { inherited } from '../pdf/fields';
import { deflatedStream, Dict, dict, Token, type Ref, type Value } from '../pdf/objects';
import { declaredPageCount, readPageTree } from '../pdf/page-tree';
import type { PdfFile } from '../pdf/pdf-file';
import { Reach } from '../pdf/references';
import type { PdfUpdate } from '../pdf/update';
import { appearancesOf } from './appearances';
import { placementOf } from './placement';

const PRINTED_READ_ONLY_AND_LOCKED = 4 | 64 | 128;

/** Solid ink then keeps a contrast of about 4.5 both with the paper and with black print. */
const OPACITY = 0.87;

/** The dictionaries from which a page picks entries by name. */
const NAMED_RESOURCES =
  /^(Font|XObject|ColorSpace|ExtGState|Pattern|Shading|Properties|CharProcs|N)$/;

function real(value: number): Token {
  return new Token(value.toFixed(4));
}

function overlap(a: Mark, b: Mark): boolean {
  const across = Math.min(a.x + a.width, b.x + b.width) > Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) > Math.max(a.y, b.y);
  return a.page === b.page && across && down;
}

/** Ink only tints what lies under it. Marks that overlap are lighter, so that no pile goes black. */
function inkOf(mark: Mark, all: readonly Mark[]): Dict {
  const layers = all.filter(other => overlap(mark, other)).length;
  return dict({ BM: 'Multiply', ca: real(1 - (1 - OPACITY) ** (1 / layers)) });
}

/** A page that doubles as a list of resources could draw its own /Annots, so it takes no marks. */
function markablePages(file: PdfFile): (Ref | undefined)[] {
  const resourceLists = new Set<number>();
  new Reach(file).addStrictly([file.catalog.get('Pages') ?? null, file.form], (key, ref) => {
    if (NAMED_RESOURCES.test(key)) resourceLists.add(ref.number);
  });
  return readPageTree(file).pages.map(page => (resourceLists.has(page.number) ? undefined : page));
}

/** The page gets a list of its own, since it may share the one that it has with other pages. */
function annotate(pdf: PdfUpdate, page: Ref, stamps: readonly Value[]): void {
  const { base } = pdf;
  const annotations = [...base.itemsAt(inherited(base, page, 'Annots')), ...stamps];
  pdf.put(page, new Dict(base.dictAt(pdf.read(page))).set('Annots', annotations));
}

/**
 * Shows each signature at its marks in one document. A mark is a stamp annotation, which viewers
 * draw apart from the page's content and clip to its rectangle, so neither can disturb the other.
 */
export function stampMarks(
  pdf: PdfUpdate,
  marks: readonly Mark[],
  proofs: ParticipantProofs,
): void {
  if (marks.length === 0 || declaredPageCount(pdf) === 0) return;
  const pages = markablePages(pdf.base);
  const appearances = appearancesOf(pdf, proofs, new Set(marks.map(mark => mark.participantId)));
  const drawings = marks.flatMap(mark => {
    const [page, appearance] = [pages[mark.page - 1], appearances.get(mark.participantId)];
    if (!page || !appearance) return [];
    const placement = placementOf(mark, pdf.base, page);
    const { images, draw } = appearance;
    return { mark, page, ...placement, images, canvas: draw(placement.size) };
  });

  const resourcesOf = embedResources(
    pdf,
    drawings.map(({ canvas }) => canvas),
  );
  const stampsByPage = new Map<Ref, Ref[]>();
  for (const { mark, page, rectangle, matrix, size, images, canvas } of drawings) {
    const Resources = resourcesOf(canvas)
      .set('XObject', images)
      .set('ExtGState', dict({ Ink: inkOf(mark, marks) }));
    const BBox = [0, 0, size.width, size.height].map(real);
    const form = dict({ Type: 'XObject', Subtype: 'Form', BBox, Matrix: matrix, Resources });
    const stamp = dict({
      Type: 'Annot',
      Subtype: 'Stamp',
      Rect: rectangle.map(real),
      F: PRINTED_READ_ONLY_AND_LOCKED,
      AP: dict({ N: pdf.register(deflatedStream(`/Ink gs ${canvas.toString()}`, form)) }),
    });
    stampsByPage.set(page, [...(stampsByPage.get(page) ?? []), pdf.register(stamp)]);
  }
  for (const [page, stamps] of stampsByPage) annotate(pdf, page, stamps);
}
