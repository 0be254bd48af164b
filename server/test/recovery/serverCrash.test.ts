import { expect, test } from 'vitest';
import { expectAcknowledgedScores, scoreUntilFault } from '../harness/durability.js';
import { openBoard } from '../harness/fixtures.js';
import { startDeployment } from './deployment.js';

test('SIGKILL in the middle of a game loses no acknowledged score', async () => {
  const { server, club, restartServer } = await startDeployment();
  const scorer = (await openBoard(server, club)).createScorer(1);

  await scoreUntilFault(scorer, () => server.stop('SIGKILL'));

  await expectAcknowledgedScores(await openBoard(await restartServer(), club), scorer, 1);
});

test('SIGKILL straight after a finish keeps the result, the queue and the ratings', async () => {
  const { server, club, database, restartServer } = await startDeployment();
  const device = await openBoard(server, club);

  const event = await device.finishGame(1);
  await server.stop('SIGKILL');

  const snapshot = await (await openBoard(await restartServer(), club)).readSnapshot();
  expect(snapshot.games).toContainEqual(event.payload.games?.[0]);
  expect(snapshot.queue.waitingUserIds).toEqual(event.payload.queue?.waitingUserIds);
  const { rows } = await database.execute(
    'select rating from users where rating <> 1500 order by 1',
  );
  expect(rows.map(({ rating }) => rating)).toEqual([1488, 1488, 1512, 1512]);
});
