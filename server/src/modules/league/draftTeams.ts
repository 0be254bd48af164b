import { getGradeValue } from '../rotation/gradeValue.js';
import type { Grade } from '../rotation/rotation.types.js';

export interface DraftInput {
  players: { id: string; rating: number; grade: Grade }[];
  teamCount: number;
}

/** Snake draft by rating, then grade, then id. Returns the user ids of each team in pick order. */
export function draftTeams({ players, teamCount }: DraftInput): string[][] {
  const rankedIds = players
    .toSorted(
      (first, second) =>
        second.rating - first.rating ||
        getGradeValue(second.grade) - getGradeValue(first.grade) ||
        (first.id < second.id ? -1 : 1),
    )
    .map((player) => player.id);

  const getTeamIndex = (pickIndex: number) => {
    const isReversed = Math.floor(pickIndex / teamCount) % 2 === 1;
    return isReversed ? teamCount - 1 - (pickIndex % teamCount) : pickIndex % teamCount;
  };

  return Array.from({ length: teamCount }, (_, teamIndex) =>
    rankedIds.filter((_id, pickIndex) => getTeamIndex(pickIndex) === teamIndex),
  );
}
