import pg from 'pg';

export const DEFAULT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/shuttleboard_dev';

/** Returns the URL of another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(
  databaseUrl: string,
  createStatement: (quotedName: string) => string,
): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(
      createStatement(client.escapeIdentifier(new URL(databaseUrl).pathname.slice(1))),
    );
  } finally {
    await client.end();
  }
}

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runAdminStatement(
      databaseUrl,
      (name) => `create database ${name} encoding 'UTF8' template template0`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_SQLSTATE))
      throw error;
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminStatement(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
}

/** Creates the dev database, or exits with one line that says what to do. */
export async function prepareLocalDatabase(): Promise<void> {
  try {
    await createDatabaseIfMissing(DEFAULT_DATABASE_URL);
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no connection';
    console.error(
      `Cannot use PostgreSQL (${reason}): start it, or set DATABASE_URL=postgres://user:password@host:5432/shuttleboard_dev`,
    );
    process.exit(1);
  }
}
