import { applyAppearance } from './appearance';
import { dragBoxes, steerBoxesByKeyboard } from './box-input';
import { BoxTool } from './box-tool';
import { listenToApp, tellApp } from './bridge';
import { receivePart } from './file-parts';
import { Finder } from './finder';
import { Layout } from './layout';
import { openPdf } from './open-pdf';
import { Pages } from './pages';
import { Painter } from './painter';
import type { Position } from './protocol';
import { obeyKeyboardAndWheel } from './shortcuts';
import { Thumbnails } from './thumbnails';
import { zoomByDoubleTap, zoomByPinch } from './touch';
import { Viewport } from './viewport';

const scroller = document.body.appendChild(document.createElement('div'));
const column = scroller.appendChild(document.createElement('div'));
scroller.className = 'scroller';
scroller.tabIndex = 0;
scroller.setAttribute('role', 'document');
column.className = 'column';
const strip = document.createElement('nav');
strip.className = 'thumbnails';

let shown:
  { viewport: Viewport; finder: Finder; boxTool: BoxTool; turnPage: () => void } | undefined;
let reported: Position | undefined;

function report({ page, zoom, maxZoom, layout: { pageCount } }: Viewport): void {
  const canZoomIn = zoom < maxZoom;
  if (reported?.page === page && reported.zoom === zoom && reported.canZoomIn === canZoomIn) return;
  reported = { page, pageCount, zoom, canZoomIn };
  tellApp({ type: 'position', ...reported });
}

async function show(size: number, firstPage: number): Promise<void> {
  const pdf = await openPdf(size);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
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
  shown = { viewport, finder, boxTool, turnPage };
}

listenToApp(message => {
  switch (message.type) {
    case 'appearance':
      return applyAppearance(message.appearance, scroller);
    case 'open':
      return void show(message.size, message.page).catch(() => tellApp({ type: 'failed' }));
    case 'part':
      return receivePart(message.id, message.bytes);
    case 'go-to':
      return shown?.viewport.goTo(message.page);
    case 'zoom':
      return shown?.viewport.stepZoom(message.direction);
    case 'turn':
      return shown?.turnPage();
    case 'find':
      return shown?.finder.find(message.query);
    case 'step-match':
      return shown?.finder.step(message.by);
    default:
      return shown?.boxTool.obey(message);
  }
});
addEventListener('dragover', event => {
  if (!event.dataTransfer?.types.includes('Files')) return;
  // They are the app's to take: dropped here, the browser would open them.
  event.preventDefault();
  event.dataTransfer.dropEffect = 'none';
  tellApp({ type: 'files-over' });
});
tellApp({ type: 'ready' });
