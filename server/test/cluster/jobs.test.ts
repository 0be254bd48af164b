import { readMigrationFiles } from 'drizzle-orm/migrator';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { games, sessions } from '../../src/db/schema.js';
import { TEST_CLUB } from '../harness/fixtures.js';
import { seedClubs } from '../harness/seedClubs.js';
import { startCluster } from './cluster.js';

/** Enough sessions that the job runs of the two processes overlap. */
const CLUB_COUNT = 150;

/** Starts a cluster with `CLUB_COUNT` live sessions. */
async function startBusyCluster() {
  const { first, second, database } = await startCluster();
  await seedClubs(database, TEST_CLUB, CLUB_COUNT - 1);
  return {
    database,
    /** A graceful shutdown waits for the jobs that are running. */
    stopServers: () => Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')]),
    countSessionsWrittenOnce: () => database.$count(sessions, eq(sessions.sequenceNumber, 1)),
  };
}

test('processes that start together apply each migration once', async () => {
  const { database } = await startCluster();

  const { rows } = await database.execute(
    'select hash from drizzle.__drizzle_migrations order by id',
  );

  const migrations = readMigrationFiles({ migrationsFolder: 'migrations' });
  expect(rows).toEqual(migrations.map(({ hash }) => ({ hash })));
});

test('a due session starts once and publishes one weekly repeat', async () => {
  const { database, stopServers, countSessionsWrittenOnce } = await startBusyCluster();

  await database.update(sessions).set({ status: 'published', isRepeatedWeekly: true });
  await expect.poll(() => database.$count(sessions, eq(sessions.status, 'live'))).toBe(CLUB_COUNT);
  await stopServers();

  expect(await database.$count(sessions, eq(sessions.status, 'published'))).toBe(CLUB_COUNT);
  expect(await countSessionsWrittenOnce()).toBe(CLUB_COUNT);
});

test('a free automatic court is filled once', async () => {
  const { database, stopServers, countSessionsWrittenOnce } = await startBusyCluster();
  const countNewGames = () => database.$count(games, eq(games.court, 3));

  await database
    .update(sessions)
    .set({ courts: [1, 2, 3], isAutoFillEnabled: true, autoFillDueAt: new Date() });
  await expect.poll(countNewGames).toBe(CLUB_COUNT);
  await stopServers();

  expect(await countNewGames()).toBe(CLUB_COUNT);
  expect(await countSessionsWrittenOnce()).toBe(CLUB_COUNT);
});
