import { MAX_FIELD_NAME_LENGTH } from '@core/schemas/template-field';
import { usableName } from '@core/templates/names';
import { toLine, toParagraphs } from '@core/text';
import {
  frameOf,
  overlapOf,
  quarterTurnsOf,
  rectangleOf,
  type PageFrame,
  type Rectangle,
} from '../marks/placement';
import { inherited, lineageOf } from '../pdf/fields';
import { numberOf } from '../pdf/frame-entries';
import { Stream, type Dict, type Ref, type Value } from '../pdf/objects';
import type { PdfFile } from '../pdf/pdf-file';
import { hexString, textOf } from '../pdf/strings';
import { BLACK, colorOf } from './color';
import { positionOf, type Position } from './position';
import type { TextBox } from './text-box';

/** A place where one of a PDF's own text fields shows. */
export interface TextWidget {
  entries: Dict;
  name: string;
  /** What the form's author wrote there for good. Null where it is to be filled. */
  fixedText: string | null;
  frame: PageFrame;
  /** Its part that lies on the page. */
  rectangle: Rectangle;
  box: TextBox & Position;
}

const HIDDEN_OR_NOT_VIEWED = 2 | 32;
const [READ_ONLY, MULTILINE, COMB] = [1, 1 << 12, 1 << 24];
/** Zero asks for an automatic size, and some producers write 1 and scale it. */
const LEAST_STATED_SIZE = 4;

const FONT_SIZE = /([\d.]+)\s+Tf\b/;
const FILL_COLOR = /((?:[\d.]+\s+){1,4})(g|rg|k)\b/;

export function isTextField(file: PdfFile, field: Dict): boolean {
  return inherited(file, field, 'FT') === 'Tx';
}

function nameOf(file: PdfFile, widget: Dict): string {
  const parts = [...lineageOf(file, widget)].map(field => textOf(file.resolve(field.get('T'))));
  const name = parts.filter(Boolean).reverse().join('.');
  // Acrobat names a field after all the text beside it, and tells twins apart at the end.
  return usableName(toLine([...toLine(name)].slice(-MAX_FIELD_NAME_LENGTH).join('')));
}

function fixedTextOf(file: PdfFile, widget: Dict, name: string, flags: number): string | null {
  const value = inherited(file, widget, 'V');
  const isLocked = (flags & READ_ONLY) !== 0;
  // No script runs here, so a total that the form would work out has to be given too.
  const isCalculated = [...lineageOf(file, widget)].some(each =>
    file.dictAt(each.get('AA'))?.has('C'),
  );
  if (name && (!isLocked || isCalculated)) return null;
  const text = toParagraphs(
    textOf(value instanceof Stream ? hexString(file.inflater.decode(value)) : value),
  );
  return name && !text ? null : text;
}

function readWidget(file: PdfFile, entries: Dict, page: number, frame: PageFrame): TextWidget[] {
  const whole = rectangleOf(file, entries.get('Rect'));
  const rectangle = whole && overlapOf(whole, frame.view);
  if (!rectangle || numberOf(file, entries.get('F')) & HIDDEN_OR_NOT_VIEWED) return [];

  const setting = (key: string): Value =>
    inherited(file, entries, key) ?? file.resolve(file.form.get(key));
  const turns = quarterTurnsOf(file, file.dictAt(entries.get('MK'))?.get('R'));
  const position = positionOf(rectangle, turns, frame);
  const flags = numberOf(file, setting('Ff'));
  const style = textOf(setting('DA'));
  const size = Number(FONT_SIZE.exec(style)?.[1]);
  const limit = Math.floor(numberOf(file, setting('MaxLen')));
  const maxLength = limit > 0 ? limit : undefined;
  const isMultiline = (flags & MULTILINE) !== 0;
  const box = {
    ...position,
    page,
    fontSize: size >= LEAST_STATED_SIZE ? size / position.scale : undefined,
    color: colorOf(FILL_COLOR.exec(style)?.[1]?.trim().split(/\s+/).map(Number) ?? []) ?? BLACK,
    alignment: [0, 0.5, 1][numberOf(file, setting('Q'))] ?? 0,
    isMultiline,
    maxLength,
    cells: flags & COMB && !isMultiline ? maxLength : undefined,
  };
  const name = nameOf(file, entries);
  const fixedText = fixedTextOf(file, entries, name, flags);
  return [{ entries, name, fixedText, frame, rectangle, box }];
}

/** Those that show, in the order in which they are drawn. */
export function textWidgetsOf(file: PdfFile, pages: readonly Ref[]): TextWidget[] {
  return pages.flatMap((page, index) => {
    const listed = file.itemsAt(inherited(file, page, 'Annots')).map(item => file.dictAt(item));
    return [...new Set(listed)]
      .filter(entries => entries !== undefined)
      .filter(entries => file.resolve(entries.get('Subtype')) === 'Widget')
      .filter(entries => isTextField(file, entries))
      .flatMap(entries => readWidget(file, entries, index + 1, frameOf(file, page)));
  });
}
