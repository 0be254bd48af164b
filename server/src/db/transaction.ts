import type pg from 'pg';
import { createQueryable, type Database, type Queryable } from './database.js';

export interface Transaction {
  database: Queryable;
  /** Registers a synchronous callback that runs only if the transaction commits. */
  afterCommit: (callback: () => void) => void;
}

// One instance per connection, so that statements prepared on it are built once.
const queryablesByClient = new WeakMap<pg.PoolClient, Queryable>();

function getQueryable(client: pg.PoolClient): Queryable {
  const queryable = queryablesByClient.get(client) ?? createQueryable(client);
  queryablesByClient.set(client, queryable);
  return queryable;
}

export async function runTransaction<Result>(
  database: Database,
  execute: (transaction: Transaction) => Promise<Result>,
  mode: 'read write' | 'isolation level repeatable read read only' = 'read write',
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const client = await database.$client.connect();
  let result: Result;
  try {
    await client.query(`begin ${mode}`);
    result = await execute({
      database: getQueryable(client),
      afterCommit: (callback) => callbacks.push(callback),
    });
    await client.query('commit');
    client.release();
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  for (const callback of callbacks) callback();
  return result;
}

/** Runs reads that must all see the same committed state. */
export function readConsistently<Result>(
  database: Database,
  read: (database: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(
    database,
    (transaction) => read(transaction.database),
    'isolation level repeatable read read only',
  );
}
