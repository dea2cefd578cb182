import { Asset } from 'expo-asset';
import { PACKS } from '@viewer/packs';
import viewerPage from '../../assets/viewer.html';
import { loadPack } from './viewer-packs.web';

// Time to choose a document, which then has the line to itself.
const IDLE_MS = 2000;

let hasPage = false;
let documentsOpening = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let keeping: AbortController | undefined;

/** Browsers cache a frame's page apart from what fetch gets, so it is loaded once in a frame. */
function keepPage(): void {
  hasPage = true;
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox.add('allow-scripts');
  frame.src = Asset.fromModule(viewerPage).uri;
  frame.onload = () => {
    // A frame also loads when the network has gone meanwhile.
    hasPage = navigator.onLine;
    frame.remove();
  };
  document.body.append(frame);
}

/** A pack that fails is tried again with the next envelope or document, or on reconnecting. */
async function keepPacks(): Promise<void> {
  const { signal } = (keeping = new AbortController());
  for (const pack of PACKS) {
    if (signal.aborted || !navigator.onLine) break;
    await loadPack(pack, { signal, priority: 'low' }).catch(() => undefined);
  }
  if (keeping?.signal === signal) keeping = undefined;
}

function keepPacksWhenIdle(): void {
  addEventListener('online', keepPacksWhenIdle);
  if (documentsOpening > 0 || keeping) return;
  idleTimer ??= setTimeout(() => {
    idleTimer = undefined;
    void keepPacks();
  }, IDLE_MS);
}

/** The page comes at once, since every document needs it. */
export function keepViewerForOffline(): void {
  if (!hasPage) keepPage();
  keepPacksWhenIdle();
}

/** Leaves the network to a document that is opening, until the returned function is called. */
export function putOffKeeping(): () => void {
  documentsOpening++;
  clearTimeout(idleTimer);
  keeping?.abort();
  idleTimer = keeping = undefined;
  return () => {
    documentsOpening--;
    keepPacksWhenIdle();
  };
}

export function isDocumentOpening(): boolean {
  return documentsOpening > 0;
}
