import { setImmediate } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Device } from './fixtures.js';
import { getScoreAtVersion, type Scorer } from './scorer.js';

const VERSION_BEFORE_FAULT = 10;

/** Scores back to back until a write fails, and calls `injectFault` in the middle of that. */
export async function scoreUntilFault(scorer: Scorer, injectFault: () => Promise<unknown>) {
  async function scoreWithoutEnd(): Promise<never> {
    for (;;) await scorer.scorePoint();
  }
  let failure: unknown;
  scoreWithoutEnd().catch((error: unknown) => (failure = error));
  await expect.poll(() => scorer.game.version).toBeGreaterThan(VERSION_BEFORE_FAULT);
  // A fault that falls between two writes fails neither, so it is repeated.
  while (failure === undefined) {
    await injectFault();
    await setImmediate();
  }
}

/** The write that was in flight at the fault may have been committed without an acknowledgement. */
export async function expectAcknowledgedScores(device: Device, scorer: Scorer, court: number) {
  const game = await device.readGame(court);
  expect(game.version).toBeOneOf([scorer.game.version, scorer.game.version + 1]);
  expect(game).toMatchObject(getScoreAtVersion(game.version));
}
