import { PACKS } from '@viewer/packs';
import { findKeptFile } from './files.web';
import { cacheViewerPage, loadPacksOf } from './viewer-hidden';
import { loadPack } from './viewer-packs.web';

// Time to choose a document, which then has the line to itself.
const IDLE_MS = 2000;
// All the packs weigh about a megabyte: beyond these, that costs less than asking which are needed.
const MAX_SURVEYED_BYTES = 1024 * 1024;
const MAX_SURVEYED_FILES = 10;

/** The names of kept PDFs whose packs may not be here yet. */
const unsurveyed = new Set<string>();
let needsEveryPack = false;
let hasPage = false;
let isViewerWanted = false;
let documentsOpening = 0;
let idleTimer: ReturnType<typeof setTimeout> | undefined;
let keeping: AbortController | undefined;

async function survey(name: string, signal: AbortSignal): Promise<boolean> {
  const pdf = findKeptFile(name)?.blob;
  if (!pdf) return true;
  const isCheap = pdf.size <= MAX_SURVEYED_BYTES && unsurveyed.size <= MAX_SURVEYED_FILES;
  return isCheap && loadPacksOf(pdf, signal);
}

/** A pack that fails is tried again with the next envelope or document, or on reconnecting. */
async function keepPacks(): Promise<void> {
  const { signal } = (keeping = new AbortController());
  const mayGoOn = (): boolean => !signal.aborted && navigator.onLine;
  for (const name of unsurveyed) {
    if (needsEveryPack || !mayGoOn()) break;
    if (await survey(name, signal)) unsurveyed.delete(name);
    else needsEveryPack ||= mayGoOn();
  }
  for (const pack of needsEveryPack ? PACKS : []) {
    if (mayGoOn()) await loadPack(pack, { signal, priority: 'low' }).catch(() => undefined);
  }
  if (keeping?.signal === signal) keeping = undefined;
}

function keepPacksWhenIdle(): void {
  isViewerWanted = true;
  addEventListener('online', keepPacksWhenIdle);
  if (documentsOpening > 0 || keeping) return;
  idleTimer ??= setTimeout(() => {
    idleTimer = undefined;
    void keepPacks();
  }, IDLE_MS);
}

/** The page comes at once, since every document needs it. */
export function keepViewerForOffline(): void {
  addEventListener('online', keepViewerForOffline);
  if (!hasPage) {
    hasPage = true;
    void cacheViewerPage().then(isCached => (hasPage = isCached));
  }
  keepPacksWhenIdle();
}

/** For a PDF that has just been kept under this name, so that all its pages show offline. */
export function keepPacksFor(name: string): void {
  unsurveyed.add(name);
  if (isViewerWanted) keepPacksWhenIdle();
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
