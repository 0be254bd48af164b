import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from './context.js';
import { AdvisoryLock } from './db/advisoryLocks.js';
import { runTransaction } from './db/transaction.js';
import { describeError } from './errors.js';
import { purgeExpiredCodes } from './modules/auth/auth.service.js';
import { purgeExpiredTokens } from './modules/auth/token.service.js';
import { regenerateStaleSchedules } from './modules/league/regeneration.service.js';
import { fillDueCourts, transitionDueSessions } from './modules/session/session.jobs.js';
import { disconnectRevokedSockets } from './socket/accessCheck.js';

interface Job {
  run: (context: Context) => Promise<void>;
  intervalMs: number;
  /** A `cluster` job runs in one process at a time, a `process` job in every process. */
  scope: 'cluster' | 'process';
}

const ONE_SECOND_MS = 1_000;
const ONE_HOUR_MS = 3_600_000;

// Each job selects what is due from the database, so it catches up after downtime.
const JOBS: Job[] = [
  { run: transitionDueSessions, intervalMs: ONE_SECOND_MS, scope: 'cluster' },
  { run: fillDueCourts, intervalMs: ONE_SECOND_MS, scope: 'cluster' },
  { run: regenerateStaleSchedules, intervalMs: ONE_SECOND_MS, scope: 'cluster' },
  { run: purgeExpiredCodes, intervalMs: ONE_HOUR_MS, scope: 'cluster' },
  { run: purgeExpiredTokens, intervalMs: ONE_HOUR_MS, scope: 'cluster' },
  { run: disconnectRevokedSockets, intervalMs: 5 * ONE_SECOND_MS, scope: 'process' },
];

/** The lock only saves duplicate work: each write checks again under the session's row lock. */
function runJob(context: Context, { run, scope }: Job): Promise<void> {
  if (scope === 'process') return run(context);
  return runTransaction(context.database, async ({ database }) => {
    const { rowCount } = await database.execute(
      sql`select where pg_try_advisory_xact_lock(${AdvisoryLock.jobs}, hashtext(${run.name}))`,
    );
    if (rowCount === 1) await run(context);
  });
}

/** Returns a function that stops the jobs and waits for those that are running. */
export function startJobs(context: Context): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  const loops = JOBS.map(async (job) => {
    while (!signal.aborted) {
      await runJob(context, job).catch((error: unknown) => {
        context.logger.error({ job: job.run.name, ...describeError(error) }, 'Job failed');
      });
      await sleep(job.intervalMs, undefined, { signal }).catch(() => undefined);
    }
  });

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
