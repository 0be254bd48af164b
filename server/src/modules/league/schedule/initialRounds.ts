import { createRoundRobinDesign, expandDesign, findDoublesDesign } from './cyclicRounds.js';
import type { ScheduleShape } from './scheduleState.js';

function listPlayers(playerCount: number): number[] {
  return Array.from({ length: playerCount }, (_, player) => player);
}

/** The rounds of a cyclic design for `shape`, or undefined when none fits. */
export function createCyclicRounds(
  { playerCount, playersPerSide, gamesPerRound }: ScheduleShape,
  roundCount: number,
): number[][] | undefined {
  const design =
    playersPerSide === 1 ? createRoundRobinDesign(playerCount) : findDoublesDesign(playerCount);
  if (design?.baseRound.length !== gamesPerRound) return undefined;
  // The set appends the players with a bye to those who play.
  return expandDesign(design, roundCount).map((games) => [
    ...new Set([...games.flat(), ...listPlayers(playerCount)]),
  ]);
}

/** Rounds that each take the players with the fewest games, whoever their partners are. */
export function createFewestGamesRounds(
  { playerCount, playersPerSide, gamesPerRound }: ScheduleShape,
  roundCount: number,
  initialGameCounts: number[],
): number[][] {
  const gameCounts = [...initialGameCounts];
  const getGameCount = (player: number) => gameCounts[player] ?? 0;
  return Array.from({ length: roundCount }, () => {
    const round = listPlayers(playerCount).sort(
      (first, second) => getGameCount(first) - getGameCount(second),
    );
    for (const player of round.slice(0, gamesPerRound * playersPerSide * 2)) {
      gameCounts[player] = getGameCount(player) + 1;
    }
    return round;
  });
}
