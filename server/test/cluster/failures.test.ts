import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { sendRequest } from '../harness/device.js';
import { expectAcknowledgedScores, scoreUntilFault } from '../harness/durability.js';
import { createTestDatabase, openBoard, startTestProcess } from '../harness/fixtures.js';
import { createRedis, startCluster } from './cluster.js';

/** Keeps the scorer below its rate limit. */
const WRITE_INTERVAL_MS = 50;

test('killing one process loses no acknowledged score', async () => {
  const { first, second, club } = await startCluster();
  const scorer = (await openBoard(first, club)).createScorer(1);

  await scoreUntilFault(scorer, () => first.stop('SIGKILL'));

  await expectAcknowledgedScores(await openBoard(second, club), scorer, 1);
});

test('restarting Redis in the middle of a game fails no write and loses none', async () => {
  const { first, second, club, redis } = await startCluster();
  const scorer = (await openBoard(first, club)).createScorer(1);
  const viewer = await openBoard(second, club, 1);
  const restart = { isComplete: false };
  async function restartRedis() {
    await redis.kill();
    await redis.start();
    await redis.waitForServers();
    restart.isComplete = true;
  }
  async function scoreUntilRestarted() {
    while (!restart.isComplete) await Promise.all([scorer.scorePoint(), sleep(WRITE_INTERVAL_MS)]);
  }

  await Promise.all([scoreUntilRestarted(), restartRedis()]);
  const lastEvent = await scorer.scorePoint();

  await expect.poll(() => viewer.events).toContainEqual(lastEvent);
  expect(await viewer.readGame(1)).toMatchObject({ ...scorer.game, ...lastEvent.payload.score });
});

test.each(['kill', 'suspend'] as const)(
  'after a %s of Redis, a write reaches the devices on its own process',
  async (fault) => {
    const { first, club, redis } = await startCluster();
    const scorer = (await openBoard(first, club)).createScorer(1);
    const viewer = await openBoard(first, club, 1);

    await redis[fault]();
    const firstEvent = await scorer.scorePoint();
    await expect.poll(first.getOutput).toContain('Redis connection failed');
    const secondEvent = await scorer.scorePoint();

    // A broadcast precedes the reply to any later request.
    await viewer.readSnapshot();
    expect(viewer.events).toEqual([firstEvent, secondEvent]);
  },
);

test('while Redis is down, sync shows a device on the other process that it is behind', async () => {
  const { first, second, club, redis } = await startCluster();
  const scorer = (await openBoard(first, club)).createScorer(1);
  const viewer = await openBoard(second, club, 1);

  await redis.kill();
  const { sequenceNumber, sessionId } = await scorer.scorePoint();

  expect(await sendRequest(viewer.socket, 'sync', { sessionId })).toEqual({ sequenceNumber });
});

test('a process refuses to start while Redis is down', async () => {
  const { url } = await createTestDatabase();
  const redis = await createRedis();

  const start = startTestProcess({ DATABASE_URL: url, REDIS_URL: redis.url });

  await expect(start).rejects.toThrow(/exitCode=1.*Cannot connect to REDIS_URL.*ECONNREFUSED/s);
});

test('SIGTERM exits with status 0, with Redis running and with Redis down', async () => {
  const { first, second, redis } = await startCluster();

  expect(await first.stop('SIGTERM')).toBe(0);
  await redis.kill();
  expect(await second.stop('SIGTERM')).toBe(0);
});
