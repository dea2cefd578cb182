import { applyAppearance } from './appearance';
import { listenToApp, tellApp } from './bridge';
import { receivePart } from './file-parts';
import type { Command } from './show-pdf';
import { startWorker } from './start-worker';

let wake: () => void;
const awake = new Promise<void>(resolve => (wake = resolve));
const worker = startWorker(() => wake());

const scroller = document.body.appendChild(document.createElement('div'));
scroller.className = 'scroller';
scroller.tabIndex = 0;
scroller.setAttribute('role', 'document');

let obey: ((command: Command) => void) | undefined;

async function show(size: number, firstPage: number): Promise<void> {
  // pdf.js takes long to start in each thread. Run from here, it does so in both at once.
  await Promise.race([awake, worker]);
  const [{ openPdf }, { showPdf }] = await Promise.all([
    import('./open-pdf'),
    import('./show-pdf'),
  ]);
  obey = await showPdf(await openPdf(size, worker), firstPage, scroller);
}

async function survey(size: number): Promise<void> {
  const [{ openPdf }, { loadEveryPage }] = await Promise.all([
    import('./open-pdf'),
    import('./survey'),
  ]);
  await loadEveryPage(await openPdf(size, worker));
  tellApp({ type: 'surveyed' });
}

const fail = (): void => tellApp({ type: 'failed' });

listenToApp(message => {
  switch (message.type) {
    case 'appearance':
      return applyAppearance(message.appearance, scroller);
    case 'open':
      return void show(message.size, message.page).catch(fail);
    case 'survey':
      return void survey(message.size).catch(fail);
    case 'part':
      return receivePart(message.id, message.bytes);
    default:
      return obey?.(message);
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
