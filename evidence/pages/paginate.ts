import { stack, type Block } from './blocks';
import { Canvas } from './canvas';
import { PAGE } from './style';

export function paginate(blocks: readonly Block[]): Canvas[] {
  let page = new Canvas();
  const pages = [page];
  let y = PAGE.top;
  let waiting: Block[] = [];

  for (const block of blocks) {
    waiting.push(block);
    if (block.keepWithNext) continue;
    const group = stack(waiting);
    waiting = [];
    if (y + group.height > PAGE.bottom) {
      page = new Canvas();
      pages.push(page);
      y = PAGE.top;
    }
    group.draw(page, PAGE.left, y);
    y += group.height;
  }
  return pages;
}
