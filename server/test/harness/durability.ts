import { setImmediate } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Device } from './fixtures.js';
import { getScoreAtVersion, type Scorer } from './scorer.js';

const WRITES_BEFORE_FAULT = 10;
/** Below the rate limit, so that only the fault can fail a write. */
const MAX_WRITES_DURING_FAULT = 200;

/** Scores back to back, and repeats `injectFault` in the middle of that until a write fails. */
export async function scoreUntilFault(scorer: Scorer, injectFault: () => Promise<unknown>) {
  async function scorePoints(count: number) {
    for (let index = 0; index < count; index++) await scorer.scorePoint();
  }
  await scorePoints(WRITES_BEFORE_FAULT);

  const controller = new AbortController();
  const stop = () => controller.abort();
  scorePoints(MAX_WRITES_DURING_FAULT).then(stop, stop);
  // A fault that falls between two writes fails neither.
  while (!controller.signal.aborted) {
    await setImmediate();
    await injectFault();
  }
}

/** The write that was in flight at the fault may have been committed without an acknowledgement. */
export async function expectAcknowledgedScores(device: Device, scorer: Scorer, court: number) {
  const game = await device.readGame(court);
  expect(game.version).toBeOneOf([scorer.game.version, scorer.game.version + 1]);
  expect(game).toMatchObject(getScoreAtVersion(game.version));
}
