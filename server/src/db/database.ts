import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

/** Runs queries on the pool, or on the connection of one transaction. */
export type Queryable = NodePgDatabase;
export type Database = NodePgDatabase & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 5_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function createQueryable<Client extends pg.Pool | pg.PoolClient>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}

export function createDatabase(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Releases the row locks of a server process that hangs or loses its network.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener exits the process. The pool discards the broken
  // connection, and the query that was using it rejects, so the listeners have nothing to do.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return createQueryable(pool);
}

/** Returns the row of a statement that always produces one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected rowCount=1, received rowCount=0');
  return row;
}
