import { onCluster } from '@test/support/cluster-data';
import { connectTo, folderForTest, newInstall } from '@test/support/platform';
import { startAuthorities } from '@dev/authorities/start-authorities';
import { sql } from 'kysely';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { TLSSocket } from 'node:tls';
import { expect, it, onTestFinished, vi } from 'vitest';
import { isLoopback } from '../loopback';
import { openDatabase } from './database';

vi.mock('../loopback', { spy: true });

const TLS_REQUEST = 80877103;

/** Connects to something that notes the first message, and offers TLS under this certificate. */
async function tryToConnect(query: string, { isLocal = false, certificate = undefined } = {}) {
  let opening: Buffer;
  const server = createServer(async socket => {
    [opening] = await once(socket, 'data');
    if (!certificate) return socket.destroy();
    socket.write('S');
    const secure = new TLSSocket(socket, { isServer: true, ...certificate });
    secure.on('error', () => undefined).on('data', () => secure.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  vi.mocked(isLoopback).mockReturnValueOnce(isLocal);
  const url = `postgres://lacre@127.0.0.1:${(server.address() as AddressInfo).port}/lacre${query}`;
  const database = openDatabase({ kind: 'postgres', url });
  onTestFinished(() => database.destroy().then(() => void server.close()));
  const error = await sql`select 1`.execute(database).catch(error => error);
  return { error, opening, askedForTls: opening.readInt32BE(4) === TLS_REQUEST };
}

it.each([
  ['', false, true],
  ['?sslmode=disable', false, false],
  ['', true, false],
  ['?sslmode=verify-full', true, true],
])('with the query "%s", on loopback: %s, asks for TLS: %s', async (query, isLocal, expected) => {
  expect((await tryToConnect(query, { isLocal })).askedForTls).toBe(expected);
});

it('refuses a server whose certificate comes from an unknown authority', async () => {
  const authorities = await startAuthorities({ dataDir: folderForTest(), clock: () => new Date() });
  onTestFinished(authorities.close);
  const certificate = await authorities.issueTlsCertificate(['127.0.0.1']);
  expect((await tryToConnect('', { certificate })).error.message).toContain('certificate');
});

it('sends only start-up parameters that PgBouncer knows', async () => {
  const { opening } = await tryToConnect('', { isLocal: true });
  const pairs = String(opening.subarray(8, -2)).split('\0');
  expect(pairs.filter((_, index) => index % 2 === 0).sort()).toEqual([
    'application_name',
    'client_encoding',
    'database',
    'user',
  ]);
});

it.runIf(onCluster)('has PostgreSQL end a transaction that its server has abandoned', async () => {
  const { database } = await connectTo(await newInstall());
  expect((await sql`show jit`.execute(database)).rows).toEqual([{ jit: 'off' }]);
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(database);
  expect(rows).toEqual([{ idleInTransactionSessionTimeout: '1min' }]);
});
