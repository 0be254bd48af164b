import { getOpponentPairs, getPartnerPairs } from '../rotation/gameHistory.js';
import { getPlayerIds } from '../rotation/lineUp.js';
import type { LineUp } from '../rotation/rotation.types.js';
import { annealSchedule } from './schedule/annealSchedule.js';
import { createCyclicRounds, createFewestGamesRounds } from './schedule/initialRounds.js';
import { ScheduleState, type PreviousPairs } from './schedule/scheduleState.js';

export interface IndividualScheduleInput {
  playerIds: string[];
  /** 1 for singles, 2 for doubles. */
  playersPerSide: number;
  courtCount: number;
  /** The number of rounds to generate, not counting those of `previousGames`. */
  roundCount: number;
  /** Games already played. They may name players who are no longer in `playerIds`. */
  previousGames?: LineUp[];
}

/**
 * The game count from which each player starts. A gap that byes and unfinished rounds explain is
 * made up. A late arrival instead starts level with the lowest count of the other players.
 */
function getInitialGameCounts(playerIds: string[], previousGames: LineUp[]): number[] {
  const playedIds = previousGames.flatMap(getPlayerIds);
  const gameCounts = playerIds.map((id) => playedIds.filter((other) => other === id).length);
  const highestCount = Math.max(...gameCounts);
  const isLateArrival = (count: number) => highestCount - count > (count === 0 ? 1 : 2);
  const lowestCount = Math.min(...gameCounts.filter((count) => !isLateArrival(count)));
  return gameCounts.map((count) => Math.max(count, lowestCount));
}

/** The meetings in `previousGames` between current players, as indexes into `playerIds`. */
function getPreviousPairs(playerIds: string[], previousGames: LineUp[]): PreviousPairs {
  const convertToIndexes = (pairs: [string, string][]) =>
    pairs
      .map(([first, second]): [number, number] => [
        playerIds.indexOf(first),
        playerIds.indexOf(second),
      ])
      .filter((pair) => !pair.includes(-1));
  return {
    partners: convertToIndexes(previousGames.flatMap(getPartnerPairs)),
    opponents: convertToIndexes(previousGames.flatMap(getOpponentPairs)),
  };
}

/**
 * A rotating-partner round robin, as one array of games per round. Nobody plays twice in a round,
 * and byes rotate so that game counts differ by at most 1 after every round. Deterministic.
 * Returns no rounds when `playerIds` or `courtCount` is too small for one game.
 */
export function generateIndividualSchedule({
  playerIds,
  playersPerSide,
  courtCount,
  roundCount,
  previousGames = [],
}: IndividualScheduleInput): LineUp[][] {
  const playerCount = playerIds.length;
  const playersPerGame = playersPerSide * 2;
  const gamesPerRound = Math.min(courtCount, Math.floor(playerCount / playersPerGame));
  if (gamesPerRound < 1 || roundCount < 1) return [];

  const previousPairs = getPreviousPairs(playerIds, previousGames);
  const oppositionCount =
    previousPairs.opponents.length + roundCount * gamesPerRound * playersPerSide ** 2;
  const opponentBound = Math.ceil(oppositionCount / ((playerCount * (playerCount - 1)) / 2));
  const shape = { playerCount, playersPerSide, gamesPerRound, opponentBound };

  const initialGameCounts = getInitialGameCounts(playerIds, previousGames);
  const cyclicRounds =
    previousGames.length === 0 ? createCyclicRounds(shape, roundCount) : undefined;
  const initialRounds =
    cyclicRounds ?? createFewestGamesRounds(shape, roundCount, initialGameCounts);
  const slots = annealSchedule(
    new ScheduleState(initialRounds, shape, previousPairs),
    initialGameCounts,
  );

  const slotIds = Array.from(slots).flatMap((player) => playerIds[player] ?? []);
  return Array.from({ length: roundCount }, (_round, roundIndex) =>
    Array.from({ length: gamesPerRound }, (_game, gameIndex) => {
      const startSlot = roundIndex * playerCount + gameIndex * playersPerGame;
      return {
        sideA: slotIds.slice(startSlot, startSlot + playersPerSide),
        sideB: slotIds.slice(startSlot + playersPerSide, startSlot + playersPerGame),
      };
    }),
  );
}
