import { CompiledQuery } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Database } from '../database/database';
import { connectionOptions } from '../database/postgres';
import type { Log } from '../log';

const CHANNEL = 'lacre_wakeups';
const NOTIFY = `select pg_notify('${CHANNEL}', topic) from unnest($1::text[]) as topic`;
const RECONNECT_DELAY_MS = 1000;

interface Listener {
  onTopic: (topic: string) => void;
  /** Whatever was published while the connection was down has been missed. */
  onReconnect: () => void;
  log: Log;
}

export async function notifyPostgres(transaction: Database, topics: string[]): Promise<void> {
  if (topics.length === 0) return;
  await transaction.executeQuery(CompiledQuery.raw(NOTIFY, [topics]));
}

/** Listens on a connection of its own until the returned function is called. */
export async function listenToPostgres(
  url: string,
  { onTopic, onReconnect, log }: Listener,
): Promise<() => Promise<void>> {
  let stopped = false;
  let client: pg.Client;

  async function connect(): Promise<void> {
    client = new pg.Client(connectionOptions(url))
      .on('notification', ({ payload }) => onTopic(payload ?? ''))
      .on('error', err => log.warn({ err }, 'Lost the connection for live events'));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', reconnect);
  }

  async function reconnect(): Promise<void> {
    await sleep(RECONNECT_DELAY_MS, undefined, { ref: false });
    if (!stopped) connect().then(onReconnect, reconnect);
  }

  await connect();
  return async () => {
    stopped = true;
    await client.end();
  };
}
