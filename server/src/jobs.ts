import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context.js';
import { describeError } from './errors.js';
import { purgeExpiredCodes } from './modules/auth/auth.service.js';
import { purgeExpiredTokens } from './modules/auth/token.service.js';
import { regenerateStaleSchedules } from './modules/league/regeneration.service.js';
import { fillDueCourts, transitionDueSessions } from './modules/session/session.jobs.js';

const ONE_SECOND_MS = 1_000;
const ONE_HOUR_MS = 3_600_000;

// Each job selects what is due from the database and checks again under the session's row lock,
// so it catches up after downtime and is safe in several processes at once.
const JOBS = [
  { run: transitionDueSessions, intervalMs: ONE_SECOND_MS },
  { run: fillDueCourts, intervalMs: ONE_SECOND_MS },
  { run: regenerateStaleSchedules, intervalMs: ONE_SECOND_MS },
  { run: purgeExpiredCodes, intervalMs: ONE_HOUR_MS },
  { run: purgeExpiredTokens, intervalMs: ONE_HOUR_MS },
];

/** Returns a function that stops the jobs and waits for those that are running. */
export function startJobs(context: Context): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  const loops = JOBS.map(async ({ run, intervalMs }) => {
    while (!signal.aborted) {
      await run(context).catch((error: unknown) => {
        context.logger.error({ job: run.name, ...describeError(error) }, 'Job failed');
      });
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  });

  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
