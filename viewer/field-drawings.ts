import type { PageViewport } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Annotation } from './annotations';

const PADDING = 2;
const LINE_HEIGHT = 1.1;
const MIN_FONT_SIZE = 1;
// Browsers round very small fonts, so text is set at this size and then scaled.
const EM = 100;
const FONT = `${EM}px Helvetica, Arial, sans-serif`;

type Pen = CanvasRenderingContext2D;

/** A form field's value that the viewer draws itself. Without `text` it is a tick or a dot. */
export interface FieldDrawing {
  field: Annotation;
  text?: string;
}

/** In points, along the field's own lines. */
export function sizeOf({ rect, rotation = 0 }: Annotation): { width: number; height: number } {
  const [width, height] = [rect[2] - rect[0], rect[3] - rect[1]];
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

let ruler: Pen | undefined;

function widthOf(text: string): number {
  if (!ruler) {
    ruler = document.createElement('canvas').getContext('2d') as Pen;
    ruler.font = FONT;
  }
  return ruler.measureText(text).width;
}

export function wrapLines(text: string, field: Annotation, fontSize: number): string[] {
  const room = ((sizeOf(field).width - 2 * PADDING) * EM) / fontSize;
  const fits = (line: string): boolean => widthOf(line.trimEnd()) <= room;

  return text
    .trimEnd()
    .split(/\r\n?|\n/)
    .flatMap(paragraph => {
      const pieces = paragraph.split(/(?<= )/).flatMap(word => (fits(word) ? word : [...word]));
      const lines: string[] = [];
      let line = '';
      for (const piece of pieces) {
        if (line && !fits(line + piece)) {
          lines.push(line);
          line = '';
        }
        line += piece;
      }
      return [...lines, line];
    });
}

/** Shrinks the text until all of it is in the field. */
function drawText(pen: Pen, field: Annotation, text: string): void {
  const { width, height } = sizeOf(field);
  let fontSize = field.defaultAppearanceData?.fontSize ?? height;
  let lines = wrapLines(text, field, fontSize);
  while (lines.length * fontSize * LINE_HEIGHT > height && fontSize > MIN_FONT_SIZE) {
    fontSize *= 0.9;
    lines = wrapLines(text, field, fontSize);
  }
  pen.translate(PADDING - width / 2, -height / 2);
  pen.scale(fontSize / EM, fontSize / EM);
  pen.font = FONT;
  pen.textBaseline = 'middle';
  lines.forEach((line, index) => pen.fillText(line, 0, (index + 0.5) * LINE_HEIGHT * EM));
}

function drawChoice(pen: Pen, field: Annotation): void {
  const { width, height } = sizeOf(field);
  const scale = Math.min(width, height) / 20;
  pen.scale(scale, scale);
  pen.lineWidth = 2.5;
  if (field.radioButton) pen.fill(new Path2D('M-5 0a5 5 0 1 0 10 0a5 5 0 1 0-10 0'));
  else pen.stroke(new Path2D('M-6 0l4 5l8-11'));
}

export function drawFields(
  canvas: HTMLCanvasElement,
  viewport: PageViewport,
  drawings: FieldDrawing[],
): void {
  const pen = canvas.getContext('2d') as Pen;
  for (const { field, text } of drawings) {
    const [left, bottom, right, top] = field.rect;
    pen.setTransform(
      new DOMMatrix(viewport.transform)
        .translate((left + right) / 2, (bottom + top) / 2)
        .rotate(field.rotation ?? 0)
        .flipY(),
    );
    pen.fillStyle = pen.strokeStyle = 'black';
    if (text === undefined) drawChoice(pen, field);
    else drawText(pen, field, text);
  }
}
