import pg from 'pg';
import { onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../dev/localDatabase.js';
import { createTestDatabase, startTestProcess, TEST_CLUB } from '../harness/fixtures.js';
import { seedClub } from '../harness/seedClubs.js';

/** One server process with its own database and one club. */
export async function startDeployment() {
  const { name, url, database } = await createTestDatabase();
  const server = await startTestProcess({ DATABASE_URL: url });
  const admin = new pg.Client(getDatabaseUrl('postgres'));
  await admin.connect();
  onTestFinished(() => admin.end());

  return {
    server,
    database,
    club: await seedClub(database, TEST_CLUB),
    restartServer: () => startTestProcess({ DATABASE_URL: url, PORT: server.port }),
    /** Returns when the connections have ended. Other databases keep theirs. */
    terminateConnections: () =>
      admin.query(
        'select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = $1',
        [name],
      ),
    setConnectionsAllowed: (isAllowed: boolean) =>
      admin.query(`alter database ${name} allow_connections ${String(isAllowed)}`),
  };
}
