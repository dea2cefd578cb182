import { LacreError } from '@core/errors';
import { attachmentsOf } from './attachments';
import { asBuffer } from './bytes';
import { unlock } from './decryption';
import { countSignatures, reduceSignaturesToAppearance, signedFields } from './earlier-signatures';
import { fieldsOf } from './fields';
import { oddlyFramedPages } from './frame-entries';
import { checkShortcuts, hasDormantShortcuts } from './linearization';
import { Ref, Stream, without, type Value } from './objects';
import { readPageTree } from './page-tree';
import { Parser } from './parser';
import { PdfFile } from './pdf-file';
import { Reach } from './references';
import { ambiguous, damaged } from './refusals';
import { namesSameCatalog, scanFile } from './scan';
import { firstUnusedNumber } from './update';
import { drawsFromXfa } from './xfa';

/** An original that can be sealed without any change to what its pages draw. */
export interface Survey {
  file: PdfFile;
  pages: Ref[];
  /** The object numbers of those that viewers could each crop or turn in their own way. */
  oddlyFramed: Set<number>;
  /** The objects that drawing a page can lead to. */
  drawn: Ref[];
  /** The numbers that the document refers to, and that have no object. */
  gaps: Set<number>;
  /** An update can follow the original's own bytes. */
  isAppendable: boolean;
  /** A field is drawn from the form's XFA twin. */
  needsXfa: boolean;
  earlierSignatureCount: number;
}

/** Leaves room for sealing's objects under 8,388,607, the most that viewers must accept. */
const MAX_OBJECT_NUMBER = 8_000_000;
const MAX_GENERATION = 65_535;

/**
 * What viewers take from the catalog to draw. pdf.js draws no annotation if the base address, or
 * any attachment, is broken.
 */
const DRAWING_KEYS = ['Pages', 'AcroForm', 'OCProperties', 'OutputIntents', 'URI'];

/** Keys that only say where something belongs. No page can pick an entry by name through them. */
const STRUCTURAL_KEYS = new Set(['Pages', 'Parent', 'P', 'Obj']);

/**
 * Holds an original to one rule: all that its pages can draw is read in one way by every viewer,
 * and includes nothing that sealing changes. Sealing then carries those objects over as they are.
 */
export async function survey(original: Buffer): Promise<Survey> {
  const found = PdfFile.open(original.subarray(original.indexOf('%PDF-')));
  const file = found.dictAt(found.table.trailer.get('Encrypt')) ? await unlock(found) : found;
  const { catalog, table } = file;
  if (file.isTrue(catalog.get('NeedsRendering'))) throw new LacreError('pdf_dynamic_form');

  const tree = readPageTree(file);
  const { root, pages, mended } = tree;
  checkShortcuts(file, pages);
  const oddlyFramed = oddlyFramedPages(file, tree);
  const fields = fieldsOf(file, pages);
  const needsXfa = drawsFromXfa(file, fields);
  const signed = signedFields(file, fields);
  const earlierSignatureCount = countSignatures(file, signed);
  reduceSignaturesToAppearance(file, signed);
  const edited = [...mended, ...signed];

  const reach = reachOfPages(file, new Set([root, ...edited]));
  const drawn = Array.from(reach.objects.values(), ({ ref }) => ref);
  const lostToPages = [...reach.lost];
  if (table.state === 'scanned' && lostToPages.length > 0)
    throw damaged('Part of a page is missing');

  // The tags are never drawn, and may outnumber all other objects a hundredfold.
  reach.addLeniently([without(catalog, 'StructTreeRoot'), without(table.trailer, 'Root')]);
  // Poppler turns to scanning when a table is too long, or a plain one fails it over any object.
  const isTableSound = table.state === 'sound' && firstUnusedNumber(file) <= MAX_OBJECT_NUMBER;
  const mayBeScanned = !isTableSound || (reach.lost.length > 0 && !table.hasStreams);
  if (mayBeScanned) checkScanAgrees(file, [...drawn, ...lostToPages]);

  const isUntouched = file === found && file.bytes.length === original.length && !edited.length;
  const isAppendable =
    isUntouched && isTableSound && leavesRoom(file, reach.lost) && !hasDormantShortcuts(file);
  const gaps = new Set(reach.lost.filter(ref => !file.holds(ref)).map(ref => ref.number));
  return { file, pages, oddlyFramed, drawn, gaps, isAppendable, needsXfa, earlierSignatureCount };
}

export function checkNumbering({ number, generation }: Ref): void {
  if (number === 0 || number > MAX_OBJECT_NUMBER || generation > MAX_GENERATION)
    throw ambiguous('An object’s number is past what viewers accept');
}

/** Follows every key, known or not: a page can give any dictionary's entry a use, by its name. */
function reachOfPages(file: PdfFile, changing: ReadonlySet<Value>): Reach {
  const roots = DRAWING_KEYS.map(key => file.catalog.get(key) ?? null);
  const reach = new Reach(file);
  reach.addStrictly([...roots, attachmentsOf(file)], (key, ref) => {
    if (!STRUCTURAL_KEYS.has(key) && changing.has(file.resolve(ref)))
      throw ambiguous(`/${key} leads to an object that sealing changes`);
  });
  for (const { ref } of reach.objects.values()) checkNumbering(ref);
  return reach;
}

/** Whether a viewer scans can differ once the file is sealed, so it must make no difference. */
function checkScanAgrees(file: PdfFile, drawn: readonly Ref[]): void {
  const { places, trailer } = file.table;
  const { sightings, trailers } = scanFile(file.bytes);

  function isFoundAlike(ref: Value | undefined): boolean {
    if (!(ref instanceof Ref)) return false;
    const [place, seen = []] = [places.get(ref.number), sightings.get(ref.number)];
    if (!place || 'container' in place) return seen.length === 0;
    const listed = new Parser(file.bytes, place.offset);
    listed.peek();
    const [last, value] = [seen.at(-1), file.read(ref)];
    return (
      last?.offset === listed.position &&
      last.isPlain &&
      seen.every(({ generation }) => generation <= ref.generation) &&
      // After a scan, poppler ends a stream at this word, whatever its length.
      !(value instanceof Stream && asBuffer(value.data).includes('endstream'))
    );
  }

  const keepsCatalog = trailers.slice(-1).every(last => namesSameCatalog(trailer, last));
  if (!keepsCatalog || ![trailer.get('Root'), ...drawn].every(isFoundAlike))
    throw ambiguous('Scanning the file gives other objects than its table does');
}

/** Whether nothing refers to the numbers that an update takes. */
function leavesRoom(file: PdfFile, lost: readonly Ref[]): boolean {
  const first = firstUnusedNumber(file);
  const isGap = ({ number, generation }: Ref): boolean =>
    number > 0 && number < first && generation === 0 && !file.table.places.get(number);
  return lost.every(ref => file.holds(ref) || isGap(ref));
}
