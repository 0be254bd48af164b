import { randomBytes } from 'node:crypto';
import { getDatabaseUrl } from '../../dev/localDatabase.js';
import { createDatabase, type Database } from '../../src/db/database.js';

export function generateDatabaseName(): string {
  return `shuttleboard_test_${randomBytes(6).toString('hex')}`;
}

/** Returns the URL of a new copy of `templateName`. */
export async function copyDatabase(templateName: string): Promise<string> {
  const name = generateDatabaseName();
  const adminPool = createDatabase(getDatabaseUrl('postgres')).$client;
  await adminPool.query(`create database ${name} template ${templateName}`);
  await adminPool.query(`alter database ${name} set synchronous_commit = off`);
  await adminPool.end();
  return getDatabaseUrl(name);
}

async function listTableNames(pool: Database['$client']): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  return rows.map(({ name }) => name);
}

/** Returns every row of every table as text, in a stable order. */
export async function dumpTables({ $client: pool }: Database): Promise<string> {
  const selects = (await listTableNames(pool)).map(
    (name) => `select '${name} ' || t::text as line from ${name} t`,
  );
  const { rows } = await pool.query<{ line: string }>(`${selects.join(' union all ')} order by 1`);
  return rows.map(({ line }) => line).join('\n');
}

/** Saves every row. Returns a function that puts them back, much faster than building them anew. */
export async function saveTables({ $client: pool }: Database): Promise<() => Promise<void>> {
  // A trigger on `games` maintains `active_players`.
  const names = (await listTableNames(pool)).filter((name) => name !== 'active_players');
  await pool.query('create schema saved');
  for (const name of names) await pool.query(`create table saved.${name} as table ${name}`);

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineStatements = (createStatement: (name: string) => string) =>
    `with ${names.map((name) => `${name}_step as (${createStatement(name)})`).join()} select`;
  const deletion = combineStatements((name) => `delete from ${name}`);
  const insertion = combineStatements((name) => `insert into ${name} table saved.${name}`);
  return async () => {
    await pool.query(`${deletion}; ${insertion}`);
  };
}
