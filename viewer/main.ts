import { applyAppearance } from './appearance';
import { listenToApp, tellApp } from './bridge';
import { receivePart } from './file-parts';
import { Layout } from './layout';
import { openPdf } from './open-pdf';
import { Painter, ratioOf } from './painter';
import type { Position } from './protocol';
import { obeyKeyboardAndWheel } from './shortcuts';
import { zoomByDoubleTap, zoomByPinch } from './touch';
import { Viewport } from './viewport';

const scroller = document.body.appendChild(document.createElement('div'));
const column = scroller.appendChild(document.createElement('div'));
scroller.className = 'scroller';
scroller.tabIndex = 0;
scroller.setAttribute('role', 'document');
column.className = 'column';

let shown: Viewport | undefined;
let reported: Position | undefined;

function report({ page, zoom, layout: { pageCount } }: Viewport): void {
  if (reported?.page === page && reported.zoom === zoom) return;
  reported = { page, pageCount, zoom };
  tellApp({ type: 'position', ...reported });
}

async function show(size: number, firstPage: number): Promise<void> {
  const pdf = await openPdf(size);
  const layout = new Layout(pdf.numPages, ratioOf(await pdf.getPage(1)));
  const viewport = new Viewport(layout, scroller, column);
  const painter = new Painter(pdf, viewport, column, () => report(viewport));
  viewport.onChange = () => {
    painter.update();
    if (reported) report(viewport);
  };
  viewport.goTo(firstPage);
  zoomByPinch(scroller, viewport);
  zoomByDoubleTap(scroller, viewport);
  obeyKeyboardAndWheel(scroller, viewport);
  shown = viewport;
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
      return shown?.goTo(message.page);
    case 'zoom':
      return shown?.stepZoom(message.direction);
  }
});
tellApp({ type: 'ready' });
