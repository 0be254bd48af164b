import { expect, test } from 'vitest';
import { openBoard } from '../harness/fixtures.js';
import { startCluster } from './cluster.js';

const WRITES_PER_COURT = 30;

test('devices on different processes receive the same events from concurrent scorers', async () => {
  const { first, second, club } = await startCluster();
  const devices = [await openBoard(first, club, 0), await openBoard(second, club, 1)];

  const eventsByCourt = await Promise.all(
    devices.map(async (device, index) => {
      const scorer = device.createScorer(index + 1);
      const events = [];
      while (events.length < WRITES_PER_COURT) events.push(await scorer.scorePoint());
      return events;
    }),
  );

  const expectedEvents = eventsByCourt.flat().sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  for (const { events } of devices) {
    await expect
      .poll(() => events.toSorted((a, b) => a.sequenceNumber - b.sequenceNumber))
      .toEqual(expectedEvents);
  }
});

test('an event with nested dates arrives unchanged on the other process', async () => {
  const { first, second, club } = await startCluster();
  const leader = await openBoard(first, club);
  const viewer = await openBoard(second, club, 1);

  const event = await leader.finishGame(1);

  expect(event.payload.games?.[0]?.finishedAt).toMatch(/^\d{4}-.*Z$/);
  await expect.poll(() => viewer.events).toEqual([event]);
});

test('a process does not write on top of a cached board that the other has changed', async () => {
  const { first, second, club } = await startCluster();
  const staleScorer = (await openBoard(first, club)).createScorer(1);
  await staleScorer.scorePoint();
  await (await openBoard(second, club, 1)).createScorer(1).scorePoint();

  await expect(staleScorer.scorePoint()).rejects.toThrow('STALE_VERSION');
});
