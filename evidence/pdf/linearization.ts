import { Dict, Ref, Stream } from './objects';
import { Parser } from './parser';
import type { PdfFile } from './pdf-file';
import { ambiguous, unlessAmbiguous } from './refusals';

const HINT_HEADER_BYTES = 36;

/**
 * A file saved for the web opens with shortcuts to its table and pages. Viewers take them only
 * while the file has the length that they state, and sealing changes that length.
 */
function shortcutsOf(file: PdfFile): Dict | undefined {
  const parser = new Parser(file.bytes);
  if (!parser.header()) return undefined;
  const first = unlessAmbiguous(() => parser.value());
  if (first === undefined && /Linearized|#/.test(firstObjectOf(file)))
    throw ambiguous('The shortcuts are malformed');
  return first instanceof Dict && first.has('Linearized') ? first : undefined;
}

/** Whether viewers could start to take the shortcuts once the file has grown. */
export function hasDormantShortcuts(file: PdfFile): boolean {
  const length = shortcutsOf(file)?.get('L') ?? 0;
  return typeof length !== 'number' || length > file.bytes.length;
}

/** Shortcuts that viewers take must lead to the same pages as the long way does. */
export function checkShortcuts(file: PdfFile, pages: readonly Ref[]): void {
  const shortcuts = shortcutsOf(file);
  if (!shortcuts) return;
  const length = shortcuts.get('L');
  // Viewers differ on whether bytes before the header count.
  if (
    typeof length === 'number' &&
    (length < file.bytes.length || length > file.bytes.length + 1024)
  )
    return;

  const table = new Parser(file.bytes, file.table.start);
  const afterShortcuts = new Parser(file.bytes, firstObjectOf(file).length);
  for (const each of [table, afterShortcuts]) each.peek();
  const agrees =
    afterShortcuts.position === table.position &&
    shortcuts.get('N') === pages.length &&
    shortcuts.get('O') === pages[Number(shortcuts.get('P') ?? 0)]?.number;
  if (!agrees || hintsMislead(file, shortcuts, pages))
    throw ambiguous('The shortcuts lead to other pages');
}

function firstObjectOf({ bytes }: PdfFile): string {
  return bytes.toString('latin1', 0, bytes.indexOf('endobj') + 'endobj'.length);
}

/** Poppler finds the later pages by the hint table, provided that each hint leads to some page. */
function hintsMislead(file: PdfFile, shortcuts: Dict, pages: readonly Ref[]): boolean {
  const [offset] = file.itemsAt(shortcuts.get('H'));
  const ref = typeof offset === 'number' ? new Parser(file.bytes, offset).header() : undefined;
  if (!ref || pages.length === 1) return false;
  const stream = file.read(ref);
  if (!(stream instanceof Stream)) return stream === undefined;
  const hints = file.inflater.decode(stream);
  if (hints.length < HINT_HEADER_BYTES) return false;

  // Each page's count of objects, over the least, gives the number of the next page's first object.
  const [least, bits] = [hints.readUInt32BE(0), Math.min(hints.readUInt16BE(8), 32)];
  const hinted = [1];
  for (let page = 1; page < pages.length - 1; page++) {
    let extra = 0;
    for (let bit = page * bits; bit < (page + 1) * bits; bit++)
      extra = extra * 2 + (((hints[HINT_HEADER_BYTES + (bit >> 3)] ?? 0) >> (7 - (bit % 8))) & 1);
    hinted.push((hinted.at(-1) ?? 0) + least + extra);
  }
  const isPage = (number: number): boolean =>
    unlessAmbiguous(() => file.resolve(file.dictAt(new Ref(number))?.get('Type'))) === 'Page';
  return (
    hinted.some((number, index) => number !== pages[index + 1]?.number) && hinted.every(isPage)
  );
}
