import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { annotationsOn, type Annotation } from './annotations';
import type { FieldDrawing } from './field-drawings';
import { revealFormValues } from './form-values';
import type { Spot } from './layout';
import type { Viewport } from './viewport';

export interface LoadedPage {
  source: PDFPageProxy;
  /** The page at one pixel to the point, turned as the reader has turned it. */
  natural: PageViewport;
  annotations: Annotation[];
  drawings: FieldDrawing[];
}

/** Takes a point in the PDF's own coordinates. */
export function spotOn({ source, natural }: LoadedPage, pdfX: number, pdfY: number): Spot {
  const [x, y] = natural.convertToViewportPoint(pdfX, pdfY) as [number, number];
  return { page: source.pageNumber, x: x / natural.width, y: y / natural.width };
}

/** The document's pages as this reader sees them. Loading one gives it its shape in the column. */
export class Pages {
  private readonly quarterTurns = new Map<number, number>();

  constructor(
    readonly pdf: PDFDocumentProxy,
    readonly viewport: Viewport,
  ) {}

  async measure(page: number): Promise<Pick<LoadedPage, 'source' | 'natural'>> {
    const source = await this.pdf.getPage(page);
    const rotation = (source.rotate + 90 * this.turnsOf(page)) % 360;
    const natural = source.getViewport({ scale: 1, rotation });
    this.viewport.reshape(page, natural);
    return { source, natural };
  }

  async load(page: number): Promise<LoadedPage> {
    const { source, natural } = await this.measure(page);
    const annotations = await annotationsOn(source);
    const drawings = await revealFormValues(this.pdf, source, annotations);
    return { source, natural, annotations, drawings };
  }

  turnsOf(page: number): number {
    return this.quarterTurns.get(page) ?? 0;
  }

  turn(page: number): void {
    this.quarterTurns.set(page, (this.turnsOf(page) + 1) % 4);
  }
}
