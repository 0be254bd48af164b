import type { LineUpOption } from './candidates.js';
import { GameHistory, getOpponentPairs, getPartnerPairs } from './gameHistory.js';
import { sumGradeValues } from './gradeValue.js';
import type { Criterion } from './keepLowest.js';
import { compareQueuePriority, getQueueGameCount } from './queueOrder.js';
import type { Selection, WaitingPlayer } from './rotation.types.js';

/** The cost of `minimizeRepeats`, per unit. docs/algorithms.md explains each term. */
const MIX_WEIGHTS = {
  earlierPartnership: 20,
  earlierGameWithSamePlayers: 50,
  gradeGap: 1,
  gradeGapAboveOne: 18,
  earlierOpposition: 1,
  gamePlayed: 15,
  minuteWaited: 0.6,
};

function sumBy<T>(items: T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function getGradeGap({ sideA, sideB }: LineUpOption): number {
  return Math.abs(sumGradeValues(sideA) - sumGradeValues(sideB));
}

function countPartnerships({ lineUp }: LineUpOption, history: GameHistory): number {
  return sumBy(getPartnerPairs(lineUp), (pair) => history.partners.getCount(...pair));
}

function countOppositions({ lineUp }: LineUpOption, history: GameHistory): number {
  return sumBy(getOpponentPairs(lineUp), (pair) => history.opponents.getCount(...pair));
}

function createFewestGamesCriteria(
  candidates: WaitingPlayer[],
  history: GameHistory,
): Criterion<LineUpOption>[] {
  // Exact ties share a rank, so the lowest sum of ranks takes everyone strictly ahead of the last
  // player needed and leaves the choice among ties to the later criteria.
  const queueRanks = new Map(
    candidates.map((player) => [
      player,
      candidates.filter((other) => compareQueuePriority(other, player, 'fewestGamesFirst') < 0)
        .length,
    ]),
  );
  return [
    ({ selectedPlayers }) => sumBy(selectedPlayers, (player) => queueRanks.get(player) ?? 0),
    ({ lineUp }) =>
      getPartnerPairs(lineUp).filter((pair) => history.partners.getCount(...pair) > 0).length,
    getGradeGap,
    (option) => countPartnerships(option, history),
    (option) => countOppositions(option, history),
  ];
}

function createMinimizeRepeatsCriteria(
  candidates: WaitingPlayer[],
  history: GameHistory,
  currentTime: Date,
): Criterion<LineUpOption>[] {
  const getGameCount = (player: WaitingPlayer) => getQueueGameCount(player, 'minimizeRepeats');
  const getMinutesWaited = (player: WaitingPlayer) =>
    (currentTime.getTime() - player.waitingSince.getTime()) / 60_000;

  const skipsQueueHead = ({ selectedPlayers }: LineUpOption) =>
    selectedPlayers.some((player) => player === candidates[0]) ? 0 : 1;

  const countSkippedWithTwoFewerGames = ({ selectedPlayers }: LineUpOption) => {
    const skippedPlayers = candidates.filter((player) => !selectedPlayers.includes(player));
    return sumBy(
      selectedPlayers,
      (player) =>
        skippedPlayers.filter((other) => getGameCount(other) <= getGameCount(player) - 2).length,
    );
  };

  const computeCost = (option: LineUpOption) =>
    MIX_WEIGHTS.earlierPartnership * countPartnerships(option, history) +
    MIX_WEIGHTS.earlierGameWithSamePlayers * history.countGamesWithSamePlayers(option.lineUp) +
    MIX_WEIGHTS.gradeGap * getGradeGap(option) +
    MIX_WEIGHTS.gradeGapAboveOne * Math.max(0, getGradeGap(option) - 1) +
    MIX_WEIGHTS.earlierOpposition * countOppositions(option, history) +
    MIX_WEIGHTS.gamePlayed * sumBy(option.selectedPlayers, getGameCount) -
    MIX_WEIGHTS.minuteWaited * sumBy(option.selectedPlayers, getMinutesWaited);

  return [skipsQueueHead, countSkippedWithTwoFewerGames, computeCost];
}

/** The criteria of `selectionMode`, most important first. */
export function createModeCriteria(
  candidates: WaitingPlayer[],
  { selectionMode, previousGames, currentTime }: Selection,
): Criterion<LineUpOption>[] {
  const history = new GameHistory(previousGames);
  return selectionMode === 'fewestGamesFirst'
    ? createFewestGamesCriteria(candidates, history)
    : createMinimizeRepeatsCriteria(candidates, history, currentTime);
}
