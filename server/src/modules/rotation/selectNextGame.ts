import { getCandidates, isCourtEmpty, listLineUpOptions, type LineUpOption } from './candidates.js';
import { getPlayerIds } from './lineUp.js';
import { keepLowest, type Criterion } from './keepLowest.js';
import { findUnmetConstraints } from './pairingConstraints.js';
import { compareQueuePriority } from './queueOrder.js';
import type { LineUp, Selection, SelectionInput, WaitingPlayer } from './rotation.types.js';
import { createModeCriteria } from './selectionCriteria.js';

function applyDefaults(input: SelectionInput): Selection {
  const {
    placedPlayers = { sideA: [], sideB: [] },
    genderMode = 'any',
    pairingConstraints = [],
  } = input;
  return {
    ...input,
    placedPlayers,
    genderMode,
    // Singles has no partners, so a `together` constraint could only delay its players.
    pairingConstraints: pairingConstraints.filter(
      ({ type }) => type === 'apart' || input.playersPerSide > 1,
    ),
  };
}

/** Drops the games and constraints that involve nobody who can be in this game, for speed. */
function narrowToCandidates(selection: Selection, candidates: WaitingPlayer[]): Selection {
  const { placedPlayers, previousGames, pairingConstraints } = selection;
  const userIds = new Set(
    [...candidates, ...placedPlayers.sideA, ...placedPlayers.sideB].map((player) => player.id),
  );
  const includesCandidate = (ids: string[]) => ids.some((id) => userIds.has(id));
  return {
    ...selection,
    previousGames: previousGames.filter((game) => includesCandidate(getPlayerIds(game))),
    pairingConstraints: pairingConstraints.filter((entry) => includesCandidate(entry.userIds)),
  };
}

/**
 * Constraints outrank the mode's criteria, with one exception that prevents starvation: an empty
 * court takes `queueHead` or a player tied with it, even if that leaves a constraint unmet.
 */
function createConstraintCriteria(
  queueHead: WaitingPlayer | undefined,
  { pairingConstraints, placedPlayers, selectionMode }: Selection,
): Criterion<LineUpOption>[] {
  if (!queueHead || pairingConstraints.length === 0) return [];
  const isFirstInQueue = (player: WaitingPlayer) =>
    compareQueuePriority(player, queueHead, selectionMode) === 0;
  const skipsFirstInQueue = ({ selectedPlayers }: LineUpOption) =>
    selectedPlayers.some(isFirstInQueue) ? 0 : 1;
  const countUnmetConstraints = ({ lineUp }: LineUpOption) =>
    findUnmetConstraints(lineUp, pairingConstraints).length;
  return isCourtEmpty(placedPlayers)
    ? [skipsFirstInQueue, countUnmetConstraints]
    : [countUnmetConstraints];
}

/**
 * Chooses the players and sides for one court. Returns null when `waitingPlayers` cannot fill it
 * under `genderMode`. The result does not depend on the order of `waitingPlayers`.
 */
export function selectNextGame(input: SelectionInput): LineUp | null {
  const fullSelection = applyDefaults(input);
  const candidates = getCandidates(fullSelection);
  const selection = narrowToCandidates(fullSelection, candidates);
  const [bestOption] = keepLowest(listLineUpOptions(candidates, selection), [
    ...createConstraintCriteria(candidates[0], selection),
    ...createModeCriteria(candidates, selection),
  ]);
  return bestOption?.lineUp ?? null;
}
