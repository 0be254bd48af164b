import { getCandidates, listLineUpOptions, type LineUpOption } from './candidates.js';
import { keepLowest, type Criterion } from './keepLowest.js';
import { findUnmetConstraints } from './pairingConstraints.js';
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

/**
 * Constraints outrank the mode's criteria, with one exception that prevents starvation: an empty
 * court takes the head of the queue, even if that player's constraints cannot be met.
 */
function createConstraintCriteria(
  [queueHead]: WaitingPlayer[],
  { pairingConstraints, placedPlayers }: Selection,
): Criterion<LineUpOption>[] {
  if (pairingConstraints.length === 0) return [];
  const countUnmetConstraints = ({ lineUp }: LineUpOption) =>
    findUnmetConstraints(lineUp, pairingConstraints).length;
  const skipsQueueHead = ({ selectedPlayers }: LineUpOption) =>
    selectedPlayers.some((player) => player === queueHead) ? 0 : 1;
  const isCourtEmpty = placedPlayers.sideA.length + placedPlayers.sideB.length === 0;
  return isCourtEmpty ? [skipsQueueHead, countUnmetConstraints] : [countUnmetConstraints];
}

/**
 * Chooses the players and sides for one court. Returns null when `waitingPlayers` cannot fill it
 * under `genderMode`. The result does not depend on the order of `waitingPlayers`.
 */
export function selectNextGame(input: SelectionInput): LineUp | null {
  const selection = applyDefaults(input);
  const candidates = getCandidates(selection);
  const [bestOption] = keepLowest(listLineUpOptions(candidates, selection), [
    ...createConstraintCriteria(candidates, selection),
    ...createModeCriteria(candidates, selection),
  ]);
  return bestOption?.lineUp ?? null;
}
