import type { Translated } from '@core/locale';
import { line, paragraph, row, space, stack, type Block } from './blocks';
import { COLOR, COLUMN_WIDTH, TEXT, type TextStyle } from './style';
import { widthOf } from './text';

const PADDING = 13;
const GUTTER = 16;
const GAP = 6;

export const FULL = COLUMN_WIDTH - 2 * PADDING;
export const HALF = (FULL - GUTTER) / 2;
export const THIRD = (FULL - 2 * GUTTER) / 3;

/** Spanish, with the English beside it in a lighter hand. */
export function bilingual({ es, en }: Translated, style: TextStyle): Block {
  const english: TextStyle = { ...style, weight: 'Medium', color: COLOR.secondary };
  return row([0, line(es, style)], [widthOf(`${es} `, style), line(`/ ${en}`, english)]);
}

export function heading(words: Translated): Block {
  return { ...stack([space(10), bilingual(words, TEXT.heading), space(5)]), keepWithNext: true };
}

/** Passages are most of a page's text, and the same in every document. */
const passages = new WeakMap<Translated, { width: number; block: Block }>();

export function passage(words: Translated, width: number): Block {
  const known = passages.get(words);
  if (known?.width === width) return known.block;
  const { es, en } = words;
  const block = stack([paragraph(es, TEXT.body, width), paragraph(en, TEXT.note, width)], 3);
  passages.set(words, { width, block });
  return block;
}

interface FieldOptions {
  width?: number;
  style?: TextStyle;
  note?: string;
}

export function field(
  label: Translated,
  value: string,
  { width = HALF, style = TEXT.body, note }: FieldOptions = {},
): Block {
  const notes = note ? [paragraph(note, TEXT.note, width)] : [];
  return stack([bilingual(label, TEXT.label), paragraph(value, style, width), ...notes]);
}

export function columns(...blocks: Block[]): Block {
  const step = (FULL + GUTTER) / blocks.length;
  return row(...blocks.map((block, index): [number, Block] => [index * step, block]));
}

export function card(rows: readonly Block[], fill = COLOR.card, edge = COLOR.hairline): Block {
  const body = stack(rows, GAP);
  const height = body.height + 2 * PADDING - 4;
  return {
    height: height + 8,
    draw(canvas, x, y) {
      canvas.panel({ x, y, width: COLUMN_WIDTH, height }, 10, fill, edge);
      body.draw(canvas, x + PADDING, y + PADDING - 2);
    },
  };
}
