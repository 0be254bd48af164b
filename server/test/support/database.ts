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

/** Returns every row of every table as text, in a stable order. */
export async function dumpTables({ $client: pool }: Database): Promise<string> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const selects = tables.map(({ name }) => `select '${name} ' || t::text as line from ${name} t`);
  const { rows } = await pool.query<{ line: string }>(`${selects.join(' union all ')} order by 1`);
  return rows.map(({ line }) => line).join('\n');
}
