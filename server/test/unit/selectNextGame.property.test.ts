import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeMetricMean,
  METRICS,
  simulateSessions,
} from '../../bench/rotation/measureFairness.js';
import { selectMinimizeRepeats } from '../../bench/rotation/selectors.js';
import { simulateSession } from '../../bench/rotation/simulateSession.js';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import {
  compareQueuePriority,
  getQueueGameCount,
  sortWaitingPlayers,
} from '../../src/modules/rotation/queueOrder.js';
import type {
  PairingConstraint,
  SelectionMode,
} from '../../src/modules/rotation/rotation.types.js';
import { selectNextGame } from '../../src/modules/rotation/selectNextGame.js';
import { createPlayer, parseGame, selectGame, subtractMinutes } from './rotationFixtures.js';

const PARAMETERS = { seed: 1, numRuns: 100 };
const IDS = 'abcdefghijklmnopqrst'.split('');

const inputArbitrary = fc.record({
  playersPerSide: fc.constantFrom(1, 2),
  waitingPlayers: fc
    .uniqueArray(
      fc.record({
        id: fc.constantFrom(...IDS),
        grade: fc.constantFrom('A', 'B', 'C', 'D', 'E'),
        gamesPlayed: fc.nat(3),
        gameCountOffset: fc.nat(1),
        waitingSince: fc.nat(2).map(subtractMinutes),
      }),
      { minLength: 4, maxLength: 16, size: 'max', selector: (player) => player.id },
    )
    .map((players) => players.map((player) => createPlayer(player.id, player))),
  previousGames: fc.array(
    fc
      .shuffledSubarray(IDS, { minLength: 4, maxLength: 4 })
      .map((ids) => parseGame(ids.toSpliced(2, 0, '-').join(''))),
    { maxLength: 30, size: 'max' },
  ),
});

type Input = typeof inputArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertForAllInputs(assertInput: (input: Input) => void): void {
  fc.assert(fc.property(inputArbitrary, assertInput), PARAMETERS);
}

function partitionQueue(input: Input, selectionMode: SelectionMode) {
  const game = selectGame({ ...input, selectionMode });
  const selectedIds = game ? getPlayerIds(game) : [];
  const queue = sortWaitingPlayers(input.waitingPlayers, selectionMode);
  const selectedPlayers = queue.filter((player) => selectedIds.includes(player.id));
  const skippedPlayers = queue.filter((player) => !selectedIds.includes(player.id));
  return { queue, selectedPlayers, skippedPlayers };
}

describe.each(['fewestGamesFirst', 'minimizeRepeats'] as const)('%s', (selectionMode) => {
  it('fills every slot with a different waiting player', () => {
    assertForAllInputs((input) => {
      const { selectedPlayers } = partitionQueue(input, selectionMode);
      expect(selectedPlayers).toHaveLength(input.playersPerSide * 2);
    });
  });

  it('does not depend on the order of waitingPlayers', () => {
    assertForAllInputs((input) => {
      const waitingPlayers = input.waitingPlayers.toReversed();
      expect(selectGame({ ...input, selectionMode, waitingPlayers })).toEqual(
        selectGame({ ...input, selectionMode }),
      );
    });
  });

  it('starves nobody in a session with contradictory constraints', () => {
    const pairingConstraints: PairingConstraint[] = [
      { type: 'together', userIds: ['player-0', 'player-1'] },
      { type: 'apart', userIds: ['player-0', 'player-1'] },
      { type: 'together', userIds: ['player-2', 'player-3'] },
      { type: 'together', userIds: ['player-2', 'player-4'] },
      { type: 'together', userIds: ['player-5', 'player-6'] },
    ];
    const { players } = simulateSession(
      { playerCount: 18, courtCount: 3, seed: 1, hasTurnover: false },
      (input) => selectNextGame({ ...input, selectionMode, pairingConstraints }),
    );
    const gameCounts = players.map((player) => player.gamesPlayed);
    const meanGameCount = gameCounts.reduce((sum, count) => sum + count) / players.length;
    expect(Math.min(...gameCounts)).toBeGreaterThan(meanGameCount - 2);
  });
});

describe('fewestGamesFirst', () => {
  it('never skips a player who is strictly ahead of a selected one', () => {
    assertForAllInputs((input) => {
      const { selectedPlayers, skippedPlayers } = partitionQueue(input, 'fewestGamesFirst');
      const overtakenPlayers = skippedPlayers.filter((skipped) =>
        selectedPlayers.some(
          (selected) => compareQueuePriority(skipped, selected, 'fewestGamesFirst') < 0,
        ),
      );
      expect(overtakenPlayers).toEqual([]);
    });
  });
});

describe('minimizeRepeats', () => {
  it('always takes the head of the queue', () => {
    assertForAllInputs((input) => {
      const { queue, selectedPlayers } = partitionQueue(input, 'minimizeRepeats');
      expect(selectedPlayers).toContain(queue[0]);
    });
  });

  it('takes players only from the first 12', () => {
    assertForAllInputs((input) => {
      const { queue, selectedPlayers } = partitionQueue(input, 'minimizeRepeats');
      expect(queue.slice(0, 12)).toEqual(expect.arrayContaining(selectedPlayers));
    });
  });

  it('never skips a player with two fewer games than a selected one', () => {
    assertForAllInputs((input) => {
      const { selectedPlayers, skippedPlayers } = partitionQueue(input, 'minimizeRepeats');
      const getGameCounts = (players: typeof selectedPlayers) =>
        players.map((player) => getQueueGameCount(player, 'minimizeRepeats'));
      expect(
        Math.max(...getGameCounts(selectedPlayers)) - Math.min(...getGameCounts(skippedPlayers)),
      ).toBeLessThan(2);
    });
  });

  it('meets the fairness targets over simulated sessions of 24 players on 4 courts', () => {
    const sizes = [{ playerCount: 24, courtCount: 4 }];
    const sessions = simulateSessions(sizes, 10, selectMinimizeRepeats);
    const missedMetrics = METRICS.filter(
      (metric) => computeMetricMean(metric, sessions) > metric.target,
    );
    expect(missedMetrics.map((metric) => metric.label)).toEqual([]);
  });
});
