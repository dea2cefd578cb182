import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { dragBoxes, steerBoxesByKeyboard } from './box-input';
import { BoxTool } from './box-tool';
import { tellApp } from './bridge';
import { Finder } from './finder';
import { Layout } from './layout';
import { Pages } from './pages';
import { Painter } from './painter';
import type { AppMessage, Position } from './protocol';
import { obeyKeyboardAndWheel } from './shortcuts';
import { Thumbnails } from './thumbnails';
import { zoomByDoubleTap, zoomByPinch } from './touch';
import { Viewport } from './viewport';

let reported: Position | undefined;

function report({ page, zoom, maxZoom, layout: { pageCount } }: Viewport): void {
  const canZoomIn = zoom < maxZoom;
  if (reported?.page === page && reported.zoom === zoom && reported.canZoomIn === canZoomIn) return;
  reported = { page, pageCount, zoom, canZoomIn };
  tellApp({ type: 'position', ...reported });
}

export type Command = Exclude<AppMessage, { type: 'appearance' | 'open' | 'survey' | 'part' }>;

/** Lays the document out in the scroller. Returns what then takes the app's commands. */
export async function showPdf(
  pdf: PDFDocumentProxy,
  firstPage: number,
  scroller: HTMLElement,
): Promise<(command: Command) => void> {
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const column = scroller.appendChild(document.createElement('div'));
  column.className = 'column';
  const strip = document.createElement('nav');
  strip.className = 'thumbnails';
  if (pdf.numPages > 1) scroller.before(strip);
  const viewport = new Viewport(new Layout(pdf.numPages, height / width), scroller, column);
  const pages = new Pages(pdf, viewport);
  const finder = new Finder(pages);
  const boxTool = new BoxTool(pages);
  const thumbnails = new Thumbnails(pages, strip);
  const painter = new Painter(pages, finder, boxTool, column, announce);
  finder.onChange = boxTool.onChange = () => painter.update();
  viewport.onChange = () => {
    painter.update();
    if (reported) announce();
  };
  viewport.goTo(firstPage);
  zoomByPinch(scroller, viewport);
  zoomByDoubleTap(scroller, viewport);
  obeyKeyboardAndWheel(scroller, viewport);
  dragBoxes(scroller, boxTool);
  steerBoxesByKeyboard(scroller, boxTool);

  function announce(): void {
    report(viewport);
    thumbnails.follow(viewport.page);
  }

  function turnPage(): void {
    pages.turn(viewport.page);
    viewport.goTo(viewport.page);
    painter.redraw(viewport.page);
    thumbnails.redraw(viewport.page);
  }

  return command => {
    switch (command.type) {
      case 'go-to':
        return viewport.goTo(command.page);
      case 'zoom':
        return viewport.stepZoom(command.direction);
      case 'turn':
        return turnPage();
      case 'find':
        return finder.find(command.query);
      case 'step-match':
        return finder.step(command.by);
      default:
        return boxTool.obey(command);
    }
  };
}
