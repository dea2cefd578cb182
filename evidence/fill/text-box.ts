import { VALUE_FAULTS } from '@core/fields/faults';
import type { Translated } from '@core/locale';
import { toLine } from '@core/text';
import type { RGB } from '@libpdf/core';
import type { Size } from '../marks/placement';
import { Canvas } from '../pages/canvas';
import type { TextStyle } from '../pages/style';
import { widthOf, wrap } from '../pages/text';
import { glyphsOf, lettersOf } from '../pages/typeface';

/** The room for a value, upright and in points. */
export interface TextBox extends Size {
  page: number;
  /** Text shrinks from this size until it fits. */
  fontSize?: number;
  color: RGB;
  /** The share of a line's spare room that goes before it: 0, a half or 1. */
  alignment: number;
  isMultiline: boolean;
  maxLength?: number;
  /** A comb has this many cells, each for one letter. */
  cells?: number;
}

export interface TextLayout {
  style: TextStyle;
  /** From the box's top left. */
  pieces: { text: string; x: number; y: number }[];
}

const USUAL_SIZE = 11;
const SMALLEST_SIZE = 6;
const SHRINK_STEP = 0.25;
const LEADING = 1.15;
const PADDING = 2;

function styleAt(size: number, { color }: TextBox): TextStyle {
  return { weight: 'Plain', size, lineHeight: size * LEADING, color };
}

/** From the largest. Only a form's own author may ask for less than the smallest. */
function* stylesFor(box: TextBox, widestAtOnePoint: number, room: number): Generator<TextStyle> {
  const wanted = box.fontSize ?? USUAL_SIZE;
  const smallest = Math.min(SMALLEST_SIZE, wanted);
  // LibreOffice leaves the padding outside a field, which may then be lower than its own text.
  const height = box.height + (box.fontSize ? 2 * PADDING : 0);
  const largest = Math.min(wanted, height, room / widestAtOnePoint);
  if (largest < smallest) return;
  for (let size = Math.min(largest, box.height / LEADING); size > smallest; size -= SHRINK_STEP)
    yield styleAt(size, box);
  yield styleAt(smallest, box);
}

function widest(texts: readonly string[], box: TextBox): number {
  const style = styleAt(1, box);
  return texts.reduce((most, text) => Math.max(most, widthOf(text, style)), 0);
}

function inCells(letters: string[], cells: number, box: TextBox): TextLayout | undefined {
  const cellWidth = box.width / cells;
  const [style] = stylesFor(box, widest(letters, box), cellWidth);
  if (!style) return undefined;
  const first = Math.floor((cells - letters.length) * box.alignment);
  const pieces = letters.map((text, index) => ({
    text,
    x: (first + index + 0.5) * cellWidth - widthOf(text, style) / 2,
    y: (box.height - style.lineHeight) / 2,
  }));
  return { style, pieces };
}

/** A lower box takes line breaks as spaces, and centres its text from top to bottom. */
function takesParagraphs({ isMultiline, height, fontSize = USUAL_SIZE }: TextBox): boolean {
  return isMultiline && height >= 2 * fontSize * LEADING;
}

/** No word is broken: half of an account number or an amount would read as another. */
function inLines(paragraphs: string[], words: string[], box: TextBox): TextLayout | undefined {
  const padding = Math.min(PADDING, box.width / 10);
  const room = box.width - 2 * padding;
  for (const style of stylesFor(box, widest(box.isMultiline ? words : paragraphs, box), room)) {
    // The widest word may fill the room exactly, give or take a rounding.
    const lines = box.isMultiline
      ? paragraphs.flatMap(text => wrap(text, style, room + 0.001))
      : paragraphs;
    const spare = box.height - lines.length * style.lineHeight;
    if (spare < 0 && lines.length > 1) continue;
    const top = takesParagraphs(box) ? Math.min(PADDING, spare / 2) : spare / 2;
    const pieces = lines.map((text, index) => ({
      text,
      x: padding + (room - widthOf(text, style)) * box.alignment,
      y: top + index * style.lineHeight,
    }));
    return { style, pieces };
  }
  return undefined;
}

/** Sets all of a value in its box, or says why not. Checking and drawing both go by this. */
export function layOutText(value: string, box: TextBox): TextLayout | { fault: Translated } {
  const paragraphs = (takesParagraphs(box) ? value.split('\n') : [value]).map(toLine);
  const words = paragraphs.flatMap(text => text.split(' '));
  for (const word of words) {
    for (const letter of lettersOf(word))
      if (glyphsOf(letter, 'Plain').length === 0)
        return { fault: VALUE_FAULTS.cannotBeDrawn(letter) };
  }

  const { maxLength, cells } = box;
  const letters = maxLength ? [...lettersOf(paragraphs.join(' '))] : [];
  if (maxLength && letters.length > maxLength)
    return { fault: VALUE_FAULTS.tooManyCharacters(maxLength) };
  const layout = cells ? inCells(letters, cells, box) : inLines(paragraphs, words, box);
  return layout ?? { fault: VALUE_FAULTS.doesNotFit(box.page) };
}

export function drawText({ style, pieces }: TextLayout, box: TextBox): Canvas {
  const canvas = new Canvas(box.height);
  for (const { text, x, y } of pieces) canvas.text(text, x, y, style);
  return canvas;
}
