import { expect, test } from 'vitest';
import { expectAcknowledgedScores, scoreUntilFault } from '../harness/durability.js';
import { openBoard } from '../harness/fixtures.js';
import type { ServerProcess } from '../harness/serverProcess.js';
import { startDeployment } from './deployment.js';

const getStatus = async (server: ServerProcess, path: string) =>
  (await fetch(server.url + path)).status;

test('terminated connections in the middle of a game lose no acknowledged score', async () => {
  const { server, club, terminateConnections } = await startDeployment();
  const device = await openBoard(server, club);
  const scorer = device.createScorer(1);

  await scoreUntilFault(scorer, terminateConnections);

  await expectAcknowledgedScores(device, scorer, 1);
});

test('a write is refused during an outage, and accepted on the same socket afterwards', async () => {
  const { server, club, terminateConnections, setConnectionsAllowed } = await startDeployment();
  const scorer = (await openBoard(server, club)).createScorer(1);
  const viewer = await openBoard(server, club, 1);

  await setConnectionsAllowed(false);
  await terminateConnections();
  await expect(scorer.scorePoint()).rejects.toThrow('INTERNAL_ERROR');
  await setConnectionsAllowed(true);
  const event = await scorer.scorePoint();

  await expect.poll(() => viewer.events).toEqual([event]);
});

test('an outage fails readiness with 503 and leaves health at 200', async () => {
  const { server, terminateConnections, setConnectionsAllowed } = await startDeployment();

  await setConnectionsAllowed(false);
  await terminateConnections();
  expect(await getStatus(server, '/ready')).toBe(503);
  expect(await getStatus(server, '/health')).toBe(200);

  await setConnectionsAllowed(true);
  expect(await getStatus(server, '/ready')).toBe(200);
});
