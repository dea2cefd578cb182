import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { isLoopback } from '../loopback';

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

function isOnThisMachine(url: string): boolean {
  // The driver's own reading, since the URL's query or PGHOST can name the host too.
  const { host } = new pg.Client(url);
  return host.startsWith('/') || isLoopback(host);
}

export function connectionOptions(url: string): pg.ClientConfig {
  const types = new pg.TypeOverrides();
  // Counts and identities are numbers, as on SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return {
    connectionString: url,
    // Verifies the certificate and its name. An `sslmode` in the URL overrides this.
    ssl: !isOnThisMachine(url) || undefined,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    application_name: 'lacre',
  };
}

export function postgresDialect(url: string): Dialect {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    // A server that vanishes in a transaction must not keep its row locks, and compiling a search
    // takes longer than running it. PgBouncer refuses both as start-up parameters.
    onConnect: client =>
      client.query(
        `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}; set jit = off`,
      ),
  });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
