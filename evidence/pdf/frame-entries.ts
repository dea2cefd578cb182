import { inherited } from './fields';
import { Token, type Ref, type Value } from './objects';
import type { PageTree } from './page-tree';
import type { PdfFile } from './pdf-file';
import { ambiguous } from './refusals';

const NUMBER = /^[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?$/i;
/** Only pdf.js reads an exponent. */
const PLAIN_NUMBER = /^-?(?:\d+\.?\d*|\.\d+)$/;
/** pdf.js makes one number of `5-2`, and two of `4.2.1`. */
const LIKE_A_NUMBER = /^[-+.\de]+$/i;

/** Poppler passes over `90.0`, which pdf.js takes for a quarter turn. */
const PLAIN_ROTATIONS: Value[] = [0, 90, 180, 270];

/** NaN for any other value, and for a number that is not written in this `form`. */
export function numberOf(file: PdfFile, value: Value | undefined, form = NUMBER): number {
  const resolved = file.resolve(value);
  if (typeof resolved === 'number') return resolved;
  return resolved instanceof Token && form.test(resolved.text) ? Number(resolved.text) : NaN;
}

function plainBox(file: PdfFile, box: Value | undefined): number[] | undefined {
  const edges = file.itemsAt(box).map(edge => numberOf(file, edge, PLAIN_NUMBER));
  const [left = NaN, bottom = NaN, right = NaN, top = NaN] = edges;
  return edges.length === 4 && left < right && bottom < top ? edges : undefined;
}

/** For a page whose parents end at the root. It runs for every page, so it climbs only once. */
function isPlain(file: PdfFile, page: Ref): boolean {
  let media, crop, rotation;
  for (let node = file.dictAt(page); node; node = file.dictAt(node.get('Parent'))) {
    if (media === undefined) media = node.get('MediaBox');
    if (crop === undefined) crop = node.get('CropBox');
    if (rotation === undefined) rotation = node.get('Rotate');
  }
  const outer = plainBox(file, media);
  if (!outer || (rotation !== undefined && !PLAIN_ROTATIONS.includes(file.resolve(rotation))))
    return false;
  const isInside = (edge: number, at: number): boolean =>
    at < 2 ? edge >= Number(outer[at]) : edge <= Number(outer[at]);
  return crop === undefined || plainBox(file, crop)?.every(isInside) === true;
}

/** Requires that it can be told how pdf.js reads these entries, and that no page draws with them. */
function checkEntries(file: PdfFile, page: Ref): void {
  const isNumberOrNull = (value: Value): boolean =>
    value === null || Math.abs(numberOf(file, value)) < Number.MAX_SAFE_INTEGER;
  const isWord = (value: Value): boolean =>
    value instanceof Token && !LIKE_A_NUMBER.test(value.text);

  const areBoxesKnown = ['MediaBox', 'CropBox']
    .flatMap(key => inherited(file, page, key))
    .map(edge => file.resolve(edge))
    .every(edge => isNumberOrNull(edge) || isWord(edge));
  if (!areBoxesKnown || !isNumberOrNull(inherited(file, page, 'Rotate')))
    throw ambiguous('A page’s boxes or rotation are malformed');
}

/** The object numbers of the pages that viewers could each crop or turn in their own way. */
export function oddlyFramedPages(file: PdfFile, { pages, strays }: PageTree): Set<number> {
  const odd = pages.filter(page => strays.has(page) || !isPlain(file, page));
  for (const page of odd) checkEntries(file, page);
  return new Set(odd.map(page => page.number));
}
