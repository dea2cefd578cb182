import { useEffect, useRef, useState } from 'react';
import { download, type DownloadProgress, type DownloadRequest } from '@/api/download';
import { handOverDownload, releaseDownload } from '@/device/downloads';
import type { LocalFile } from '@/device/files-shared';

/** Chunks arrive far faster than a screen is worth drawing. */
const DRAW_EVERY_MS = 150;

type State =
  | { step: 'choosing'; error?: unknown }
  | { step: 'downloading'; progress?: DownloadProgress }
  | { step: 'ready'; file: LocalFile; progress?: DownloadProgress; error?: unknown };

export interface Download {
  state: State;
  start: (request: DownloadRequest) => Promise<void>;
  handOver: (file: LocalFile) => Promise<void>;
  /** Stops it if it is running, and goes back to the choice. */
  reset: () => void;
}

/** One download at a time, which ends with the component that shows it. */
export function useDownload(): Download {
  const [state, setState] = useState<State>({ step: 'choosing' });
  const running = useRef<AbortController | null>(null);
  const readyFile = state.step === 'ready' ? state.file : null;

  useEffect(() => () => running.current?.abort(), []);
  useEffect(() => (readyFile ? () => releaseDownload(readyFile) : undefined), [readyFile]);

  async function handOver(file: LocalFile): Promise<void> {
    const error = await handOverDownload(file).catch((thrown: unknown) => thrown);
    setState(shown => (shown.step === 'ready' ? { ...shown, error } : shown));
  }

  async function start(request: DownloadRequest): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    let progress: DownloadProgress | undefined;
    const drawing = setInterval(() => {
      if (!signal.aborted) setState({ step: 'downloading', progress });
    }, DRAW_EVERY_MS);

    setState({ step: 'downloading' });
    const outcome = await download(request, signal, latest => (progress = latest)).then(
      (file): State => ({ step: 'ready', file, progress }),
      (error: unknown): State => ({ step: 'choosing', error }),
    );
    clearInterval(drawing);
    if (signal.aborted) return;
    setState(outcome);
    if (outcome.step === 'ready') await handOver(outcome.file);
  }

  function reset(): void {
    running.current?.abort();
    setState({ step: 'choosing' });
  }

  return { state, start, handOver, reset };
}
