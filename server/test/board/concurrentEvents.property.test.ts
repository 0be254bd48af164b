import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { regenerateStaleSchedules } from '../../src/modules/league/regeneration.service.js';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import { fillDueCourts } from '../../src/modules/session/session.jobs.js';
import { getOutcome, requireDefined } from '../support/assertions.js';
import { expectRatingsToEqualReplay } from '../support/ratings.js';
import type { Broadcast, Game, Snapshot } from '../support/responses.js';
import { startTestServer } from '../support/server.js';
import {
  createAssignRequest,
  createMoveRequest,
  listActiveGames,
  TestSession,
  type SessionOptions,
} from '../support/session.js';

const server = await startTestServer();
const PLAYER_COUNT = 13;
const COURTS = [1, 2, 3];

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    ...([
      'autoFill',
      'lineUp',
      'moveToCourt',
      'swap',
      'wait',
      'rest',
      'score',
      'finish',
      'finish',
    ] as const),
    ...(['cancelGame', 'moveGame', 'reopenGame', 'voidGame', 'prepareGame', 'recordGame'] as const),
    ...(['leaveSession', 'joinSession', 'runJobs'] as const),
  ),
  court: fc.constantFrom(...COURTS),
  side: fc.constantFrom('A', 'B'),
  playerIndexes: fc.uniqueArray(fc.nat(PLAYER_COUNT - 1), { minLength: 4, maxLength: 4 }),
  choice: fc.nat(21),
});
const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 2, maxLength: 6 }), {
  minLength: 30,
  maxLength: 30,
});

type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Sends `command` with the versions of `snapshot`. Sends nothing if it has no game to act on. */
function sendCommand(
  session: TestSession,
  snapshot: Snapshot,
  command: Command,
): Promise<unknown> | undefined {
  const { type, court, side, playerIndexes, choice } = command;
  const { leader } = session;
  const userId = requireDefined(session.getIds(...playerIndexes)[0]);
  const choose = (games: Game[]) => games[choice % games.length];
  const activeGame = choose(listActiveGames(snapshot));
  const finishedGame = choose(snapshot.games.filter(({ status }) => status === 'finished'));
  const assign = (payload: object) =>
    leader.emit('assign', createAssignRequest(snapshot, court, payload));
  const move = (target: Parameters<typeof createMoveRequest>[2]) =>
    leader.emit('move', createMoveRequest(snapshot, userId, target));

  switch (type) {
    case 'autoFill':
      return assign({ mode: 'auto' });
    case 'lineUp':
      return assign({ mode: 'lineUp', ...session.getLineUp(playerIndexes) });
    case 'moveToCourt':
      return move({ type: 'court', court, side, replacedUserId: null });
    case 'swap':
      return (
        activeGame &&
        move({
          type: 'court',
          court: activeGame.court ?? court,
          side,
          replacedUserId: getPlayerIds(activeGame)[choice % 4] ?? null,
        })
      );
    case 'wait':
      return move({ type: 'waiting' });
    case 'rest':
      return move({ type: 'resting' });
    case 'score':
    case 'finish':
      return activeGame && leader.emit(type, session.createScoreRequest(activeGame, [choice, 10]));
    case 'cancelGame':
    case 'moveGame':
      return activeGame && session.changeGame(type, activeGame, { court });
    case 'reopenGame':
    case 'voidGame':
      return finishedGame && session.changeGame(type, finishedGame);
    case 'prepareGame':
      return session.call(type, { body: { mode: 'auto' } });
    case 'recordGame':
      return session.recordGame(playerIndexes);
    case 'leaveSession':
    case 'joinSession':
      return session.call(type, { userId });
    case 'runJobs':
      return Promise.all([fillDueCourts(server.context), regenerateStaleSchedules(server.context)]);
  }
}

function expectInvariants(snapshot: Snapshot): void {
  const activeGames = listActiveGames(snapshot);
  const activeUserIds = activeGames.flatMap(getPlayerIds);
  expect(new Set(activeGames.map(({ court }) => court)).size).toBe(activeGames.length);
  expect(new Set(activeUserIds).size).toBe(activeUserIds.length);
  for (const game of activeGames)
    expect(game.status === 'onCourt').toBe(getPlayerIds(game).length === 4);

  const finishedUserIds = snapshot.games
    .filter(({ finishedAt }) => finishedAt)
    .flatMap(getPlayerIds);
  for (const { userId, state, gamesPlayed } of snapshot.attendances) {
    expect(state === 'playing').toBe(activeUserIds.includes(userId));
    expect(gamesPlayed).toBe(finishedUserIds.filter((id) => id === userId).length);
  }
}

/** What a device shows after it has applied `broadcasts` to `snapshot`. */
function computeDeviceState(snapshot: Snapshot, broadcasts: Broadcast[] = []) {
  let { sequenceNumber, session, queue } = snapshot;
  const games = new Map(snapshot.games.map((game) => [game.id, game]));
  const attendances = new Map(snapshot.attendances.map((row) => [row.userId, row]));
  for (const { payload, gameId, version, ...broadcast } of broadcasts) {
    expect(broadcast.sequenceNumber).toBe(++sequenceNumber);
    session = payload.session ?? session;
    queue = payload.queue ?? queue;
    for (const row of payload.attendances ?? []) attendances.set(row.userId, row);
    for (const game of payload.games ?? []) games.set(game.id, game);
    for (const id of payload.deletedGameIds ?? []) games.delete(id);
    if (payload.score && gameId)
      games.set(gameId, { ...requireDefined(games.get(gameId)), ...payload.score, version });
  }
  // The estimates depend on the time at which they are computed.
  return {
    sequenceNumber,
    session,
    games,
    attendances,
    queue: { ...queue, estimatedStartTimes: {} },
  };
}

describe('random concurrent board events keep the invariants, and their broadcasts rebuild the board', () => {
  it.each<SessionOptions>([
    { format: 'single', selectionMode: 'fewestGamesFirst', isAutoFillEnabled: false },
    { format: 'single', selectionMode: 'minimizeRepeats', isAutoFillEnabled: true },
    { format: 'individualLeague', selectionMode: 'fewestGamesFirst', isAutoFillEnabled: true },
  ])('with $format, $selectionMode, isAutoFillEnabled=$isAutoFillEnabled', async (options) => {
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const session = await TestSession.create(server, {
        ...options,
        courts: COURTS,
        players: PLAYER_COUNT,
      });
      if (options.format === 'individualLeague') {
        await session.call('confirmLeague', { body: { format: options.format, roundCount: 3 } });
      }
      const viewer = await session.group.addMember();
      const earlySnapshot = await session.getSnapshot(viewer);

      let snapshot = earlySnapshot;
      for (const commands of batches) {
        server.clock.advance({ seconds: 15 });
        const requests = commands.map((command) => sendCommand(session, snapshot, command));
        await Promise.all(requests.filter((request) => request !== undefined).map(getOutcome));
        snapshot = await session.getSnapshot(viewer);
        expectInvariants(snapshot);
      }

      expect(snapshot.sequenceNumber - earlySnapshot.sequenceNumber).toBeGreaterThan(10);
      expect(computeDeviceState(earlySnapshot, viewer.listBroadcasts())).toEqual(
        computeDeviceState(snapshot),
      );
      await session.close();
    });
    await fc.assert(property, { seed: 20_300_108, numRuns: 3, endOnFailure: true });
    await expectRatingsToEqualReplay(server.database);
  });
});
