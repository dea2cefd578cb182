import type { Canvas } from './canvas';
import type { TextStyle } from './style';
import { wrap } from './text';

/** A measured piece of a page. A page never breaks inside one. */
export interface Block {
  height: number;
  draw(canvas: Canvas, x: number, y: number): void;
  keepWithNext?: boolean;
}

/** Keeps a card within a page, whatever is typed. The manifest holds the whole text. */
const MAX_PARAGRAPH_LINES = 8;

export function space(height: number): Block {
  return { height, draw: () => undefined };
}

export function stack(blocks: readonly Block[], gap = 0): Block {
  return {
    height: blocks.reduce((sum, block) => sum + block.height + gap, -gap),
    draw(canvas, x, y) {
      for (const block of blocks) {
        block.draw(canvas, x, y);
        y += block.height + gap;
      }
    },
  };
}

/** Blocks side by side, each at its distance from the left. */
export function row(...cells: [offset: number, block: Block][]): Block {
  return {
    height: Math.max(...cells.map(([, block]) => block.height)),
    draw(canvas, x, y) {
      for (const [offset, block] of cells) block.draw(canvas, x + offset, y);
    },
  };
}

export function line(text: string, style: TextStyle): Block {
  return { height: style.lineHeight, draw: (canvas, x, y) => canvas.text(text, x, y, style) };
}

export function lines(text: string, style: TextStyle, width: number): Block[] {
  return wrap(text, style, width).map(wrapped => line(wrapped, style));
}

export function paragraph(text: string, style: TextStyle, width: number): Block {
  const all = lines(text, style, width);
  if (all.length <= MAX_PARAGRAPH_LINES) return stack(all);
  return stack([...all.slice(0, MAX_PARAGRAPH_LINES - 1), line('[…] manifest.json', style)]);
}
