import { EventEmitter } from 'node:events';
import type { Database } from '../database/database';
import type { Log } from '../log';
import type { DatabaseSettings } from '../settings/settings';
import { listenToPostgres, notifyPostgres } from './postgres-channel';

export interface WaitOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Hints, heard by every server, that something is worth reading again. They carry no data. */
export interface Wakeups {
  /** Call it inside the transaction that writes the news: whoever wakes reads after the commit. */
  publish(transaction: Database, topics: string[]): Promise<void>;
  subscribe(topic: string, listener: () => void): () => void;
  /** Reads now and at each wake-up until there is a result, the time is up or the server stops. */
  waitFor<Result>(
    topic: string,
    read: () => Promise<Result | undefined>,
    options: WaitOptions,
  ): Promise<Result | undefined>;
  close(): Promise<void>;
}

export async function openWakeups(settings: DatabaseSettings, log: Log): Promise<Wakeups> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const wake = (topic: string | symbol): void => void emitter.emit(topic);
  const wakeAll = (): void => emitter.eventNames().forEach(wake);
  const stopListening =
    settings.kind === 'postgres'
      ? await listenToPostgres(settings.url, { onTopic: wake, onReconnect: wakeAll, log })
      : null;
  let closed = false;

  function subscribe(topic: string, listener: () => void): () => void {
    emitter.on(topic, listener);
    return () => emitter.off(topic, listener);
  }

  return {
    subscribe,
    async publish(transaction, topics) {
      if (settings.kind === 'postgres') await notifyPostgres(transaction, topics);
      // On SQLite a woken reader queues for the one connection, which the transaction holds.
      else topics.forEach(wake);
    },
    async waitFor(topic, read, { timeoutMs, signal }) {
      let over = timeoutMs <= 0 || Boolean(signal?.aborted);
      let resume = (): void => undefined;
      const end = (): void => {
        over = true;
        resume();
      };
      const timer = setTimeout(end, timeoutMs);
      signal?.addEventListener('abort', end);
      const unsubscribe = subscribe(topic, () => resume());
      try {
        do {
          const woken = new Promise<void>(resolve => (resume = resolve));
          const result = await read();
          if (result !== undefined || over || closed) return result;
          await woken;
        } while (!over && !closed);
        return undefined;
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', end);
        unsubscribe();
      }
    },
    async close() {
      closed = true;
      wakeAll();
      await stopListening?.();
    },
  };
}
