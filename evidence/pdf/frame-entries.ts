import { inherited } from './fields';
import { Token, type Ref, type Value } from './objects';
import type { PageTree } from './page-tree';
import type { PdfFile } from './pdf-file';

const NUMBER = /^[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?$/i;
/** Only pdf.js reads an exponent. */
const PLAIN_NUMBER = /^-?(?:\d+\.?\d*|\.\d+)$/;
/** pdf.js makes one number of `5-2`, and two of `4.2.1`. */
const LIKE_A_NUMBER = /^[-+.\de]+$/i;

/** Poppler passes over `90.0`, which pdf.js takes for a quarter turn. */
const PLAIN_INTEGER = /^-?\d+$/;
const MAX_INTEGER = 2 ** 31 - 1;

/** NaN for any other value, and for a number that is not written in this `form`. */
export function numberOf(file: PdfFile, value: Value | undefined, form = NUMBER): number {
  const resolved = file.resolve(value);
  if (typeof resolved === 'number') return resolved;
  return resolved instanceof Token && form.test(resolved.text) ? Number(resolved.text) : NaN;
}

type Span = [low: number, high: number];

/** How far a box reaches across, and up. Its corners may come in any order. */
function plainSpans(file: PdfFile, box: Value | undefined): Span[] | undefined {
  const edges = file.itemsAt(box).map(edge => numberOf(file, edge, PLAIN_NUMBER));
  const [x1 = NaN, y1 = NaN, x2 = NaN, y2 = NaN] = edges;
  const spans = [spanOf(x1, x2), spanOf(y1, y2)];
  const isSound = ([low, high]: Span): boolean =>
    -MAX_INTEGER <= low && low < high && high <= MAX_INTEGER;
  return edges.length === 4 && spans.every(isSound) ? spans : undefined;
}

function spanOf(a: number, b: number): Span {
  return [Math.min(a, b), Math.max(a, b)];
}

/** Where a crop box overhangs on one side alone, poppler may drop its other side too. */
function areNested([low, high]: Span, [otherLow, otherHigh]: Span = [NaN, NaN]): boolean {
  return (low >= otherLow && high <= otherHigh) || (low <= otherLow && high >= otherHigh);
}

function isPlainRotation(file: PdfFile, rotation: Value): boolean {
  const degrees = numberOf(file, rotation, PLAIN_INTEGER);
  return degrees % 90 === 0 && Math.abs(degrees) <= MAX_INTEGER;
}

/** For a page whose parents end at the root. It runs for every page, so it climbs only once. */
function isPlain(file: PdfFile, page: Ref): boolean {
  let media, crop, rotation;
  for (let node = file.dictAt(page); node; node = file.dictAt(node.get('Parent'))) {
    if (media === undefined) media = node.get('MediaBox');
    if (crop === undefined) crop = node.get('CropBox');
    if (rotation === undefined) rotation = node.get('Rotate');
  }
  const outer = plainSpans(file, media);
  if (!outer || (rotation !== undefined && !isPlainRotation(file, rotation))) return false;
  if (crop === undefined) return true;
  return plainSpans(file, crop)?.every((span, axis) => areNested(span, outer[axis])) === true;
}

/** Whether it can be told how pdf.js reads these entries, and no page can draw with them. */
export function isFrameKnown(file: PdfFile, page: Ref): boolean {
  const isNumberOrNull = (value: Value, limit = Number.MAX_SAFE_INTEGER): boolean =>
    value === null || Math.abs(numberOf(file, value)) < limit;
  const isWord = (value: Value): boolean =>
    value instanceof Token && !LIKE_A_NUMBER.test(value.text);
  const isBoxKnown = (key: string, limit?: number): boolean =>
    [inherited(file, page, key)]
      .flat()
      .map(edge => file.resolve(edge))
      .every(edge => isNumberOrNull(edge, limit) || isWord(edge));

  // A crop box of any size ends at the media box.
  const areBoxesKnown = isBoxKnown('MediaBox') && isBoxKnown('CropBox', Infinity);
  return areBoxesKnown && isNumberOrNull(inherited(file, page, 'Rotate'));
}

/** The object numbers of the pages that viewers could each crop or turn in their own way. */
export function oddlyFramedPages(file: PdfFile, { pages, strays }: PageTree): Set<number> {
  const odd = pages.filter(page => strays.has(page) || !isPlain(file, page));
  return new Set(odd.map(page => page.number));
}
