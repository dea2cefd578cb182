import { displayedBox, type PageBox } from '../marks/placement';
import { asBuffer } from '../pdf/bytes';
import { survey, type Survey } from '../pdf/survey';
import { textWidgetsOf, type TextWidget } from './text-widgets';

export interface PdfField {
  name: string;
  multiline: boolean;
  boxes: PageBox[];
}

/** Filling would break a signature that the PDF already has, so a signed one has no fields. */
export function widgetsToFlatten({ file, pages, earlierSignatureCount }: Survey): TextWidget[] {
  return earlierSignatureCount > 0 ? [] : textWidgetsOf(file, pages);
}

/** Boxes that stand on one line are seldom exactly level. */
function inReadingOrder<Item extends { box: PageBox }>(items: readonly Item[]): Item[] {
  const lines: Item[][] = [];
  for (const item of items.toSorted((a, b) => a.box.page - b.box.page || a.box.y - b.box.y)) {
    const [line, { page, y, height }] = [lines.at(-1), item.box];
    const first = line?.[0]?.box;
    if (first?.page === page && y - first.y < Math.min(height, first.height) / 2) line?.push(item);
    else lines.push([item]);
  }
  return lines.flatMap(line => line.sort((a, b) => a.box.x - b.box.x));
}

/** A PDF's own text fields that take a value, in reading order. */
export async function findFields(original: Uint8Array): Promise<PdfField[]> {
  const widgets = widgetsToFlatten(await survey(asBuffer(original)))
    .filter(({ fixedText }) => fixedText === null)
    .map(({ name, box: { page, isMultiline }, rectangle, frame }) => ({
      name,
      isMultiline,
      box: { page, ...displayedBox(rectangle, frame) },
    }));

  const fields = new Map<string, PdfField>();
  for (const { name, isMultiline, box } of inReadingOrder(widgets)) {
    const field = fields.get(name) ?? { name, multiline: false, boxes: [] };
    field.multiline ||= isMultiline;
    field.boxes.push(box);
    fields.set(name, field);
  }
  return [...fields.values()];
}
