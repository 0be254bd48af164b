import type { Grade } from './rotation.types.js';

const GRADE_VALUES: Record<Grade, number> = { A: 5, B: 4, C: 3, D: 2, E: 1 };

export function getGradeValue(grade: Grade): number {
  return GRADE_VALUES[grade];
}

export function sumGradeValues(players: { grade: Grade }[]): number {
  return players.reduce((sum, player) => sum + getGradeValue(player.grade), 0);
}
