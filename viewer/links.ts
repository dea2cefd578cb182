import type { Annotation } from './annotations';
import { words } from './appearance';
import { tellApp } from './bridge';
import { percentages } from './layout';
import { spotOn, type LoadedPage, type Pages } from './pages';

type PageReference = Parameters<Pages['pdf']['getPageIndex']>[0];
type Destination = [PageReference | number, { name: string }, ...(number | null)[]];

/** Where each kind of destination keeps its left and top edges, among its numbers. */
const EDGES: Partial<Record<string, { left?: number; top: number }>> = {
  XYZ: { left: 0, top: 1 },
  FitR: { left: 0, top: 3 },
  FitH: { top: 0 },
  FitBH: { top: 0 },
};

async function jumpTo(dest: string | unknown[], pages: Pages): Promise<void> {
  const { pdf, viewport } = pages;
  const explicit = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  const [target, kind, ...numbers] = explicit as Destination;
  const page = 1 + (typeof target === 'number' ? target : await pdf.getPageIndex(target));
  const [left, top] = [numbers[EDGES[kind.name]?.left ?? -1], numbers[EDGES[kind.name]?.top ?? -1]];
  if (typeof top === 'number')
    viewport.reveal(spotOn(await pages.load(page), left ?? 0, top), 'top');
  else viewport.goTo(page);
}

function follow({ url, unsafeUrl, dest, action }: Annotation, pages: Pages): void {
  const { viewport, pdf } = pages;
  const namedPages: Partial<Record<string, number>> = {
    FirstPage: 1,
    PrevPage: viewport.page - 1,
    NextPage: viewport.page + 1,
    LastPage: pdf.numPages,
  };
  const namedPage = namedPages[action ?? ''];
  // The page opens nothing itself: the app shows the address, or says that there is none.
  const askApp = (): void => tellApp({ type: 'link', address: url ?? unsafeUrl ?? '' });

  if (dest) jumpTo(dest, pages).catch(askApp);
  else if (namedPage !== undefined) viewport.goTo(namedPage);
  else askApp();
}

/** A button over each of a page's links. */
export function linksOn({ annotations, natural }: LoadedPage, pages: Pages): HTMLElement[] {
  const links = annotations.filter(
    ({ subtype, unsafeUrl, dest, action }) => subtype === 'Link' && (unsafeUrl ?? dest ?? action),
  );
  return links.map(link => {
    const [x1, y1, x2, y2] = natural.convertToViewportRectangle(link.rect) as Annotation['rect'];
    const button = document.createElement('button');
    button.className = 'link';
    button.setAttribute('role', 'link');
    button.setAttribute('aria-label', link.overlaidText || link.url || words().link);
    const corner = { x: Math.min(x1, x2), y: Math.min(y1, y2) };
    const area = { ...corner, width: Math.abs(x2 - x1), height: Math.abs(y2 - y1) };
    Object.assign(button.style, percentages(area, natural));
    button.addEventListener('click', () => follow(link, pages));
    return button;
  });
}
