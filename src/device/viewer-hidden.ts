import { Asset } from 'expo-asset';
import * as v from 'valibot';
import { SurveyMessage, type AppMessage } from '@viewer/protocol';
import viewerPage from '../../assets/viewer.html';
import { answerRead } from './viewer-answer';
import { loadPack } from './viewer-packs.web';

// A page that could not be fetched also reports that it loaded; only its silence tells.
const MAX_SILENCE_MS = 1500;
const MAX_SURVEY_MS = 15_000;

interface Errand {
  /** From the page's load. */
  limitMs: number;
  signal?: AbortSignal;
  /** True once the errand is done. */
  follow: (message: SurveyMessage, viewer: Window) => boolean | Promise<boolean>;
}

/** Runs a browser's viewer out of sight. False if its errand failed or was stopped. */
function runHidden({ limitMs, signal, follow }: Errand): Promise<boolean> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox.add('allow-scripts');
  frame.src = Asset.fromModule(viewerPage).uri;
  const listening = new AbortController();
  const options = { signal: listening.signal };

  return new Promise<boolean>(end => {
    const fail = (): void => end(false);
    async function receive({ source, data }: MessageEvent): Promise<void> {
      const viewer = frame.contentWindow;
      if (!viewer || source !== viewer) return;
      if (await follow(v.parse(SurveyMessage, data), viewer)) end(true);
    }
    addEventListener('message', event => void receive(event).catch(fail), options);
    signal?.addEventListener('abort', fail, options);
    frame.onload = () => setTimeout(fail, limitMs);
    document.body.append(frame);
  }).finally(() => {
    listening.abort();
    frame.remove();
  });
}

/** Browsers cache a frame's page apart from what fetch gets, so it is loaded in a frame. */
export function cacheViewerPage(): Promise<boolean> {
  return runHidden({ limitMs: MAX_SILENCE_MS, follow: ({ type }) => type === 'ready' });
}

/** Only pdf.js knows which packs a PDF needs, so it goes through every page. True if it got all. */
export function loadPacksOf(pdf: Blob, signal: AbortSignal): Promise<boolean> {
  async function follow(message: SurveyMessage, viewer: Window): Promise<boolean> {
    if (message.type === 'failed') throw new Error('The viewer could not survey the document');
    if (message.type === 'ready') {
      viewer.postMessage({ type: 'survey', size: pdf.size } satisfies AppMessage, '*');
    }
    if (message.type === 'read') {
      const blob = message.pack ? await loadPack(message.pack, { signal, priority: 'low' }) : pdf;
      await answerRead(viewer, message, blob);
    }
    return message.type === 'surveyed';
  }
  return runHidden({ limitMs: MAX_SURVEY_MS, signal, follow });
}
