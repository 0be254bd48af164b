/**
 * Schedules that repeat one base round: round `r` adds `r` to each index modulo `modulus`, and an
 * index equal to `modulus` stays fixed. A game lists the indexes of side A, then those of side B.
 */
export interface CyclicDesign {
  modulus: number;
  baseRound: number[][];
  /** The amount that each round adds, where adding `r` would not rotate the byes evenly. */
  shifts?: number[];
}

/**
 * Doubles designs by player count. Over `modulus` rounds no pair partners twice or opposes more
 * than twice. All but the one for 10 players are whist tournaments.
 */
// prettier-ignore
const DOUBLES_DESIGNS: Partial<Record<number, CyclicDesign>> = {
  4: { modulus: 3, baseRound: [[0, 1, 2, 3]] },
  5: { modulus: 5, baseRound: [[3, 2, 1, 4]] },
  8: { modulus: 7, baseRound: [[5, 1, 2, 3], [7, 0, 6, 4]] },
  10: { modulus: 10, baseRound: [[7, 1, 8, 5], [4, 6, 3, 2]],
    shifts: [0, 2, 4, 6, 8, 1, 3, 5, 7, 9] },
  12: { modulus: 11, baseRound: [[6, 7, 11, 2], [5, 9, 0, 8], [3, 1, 4, 10]] },
  13: { modulus: 13, baseRound: [[7, 5, 10, 9], [2, 8, 4, 1], [3, 12, 6, 11]] },
  16: { modulus: 15, baseRound: [[0, 1, 12, 15], [2, 7, 9, 13], [8, 11, 14, 6], [3, 5, 4, 10]] },
  17: { modulus: 17, baseRound: [[3, 16, 11, 5], [2, 1, 6, 9], [12, 10, 8, 13], [7, 15, 4, 14]] },
  20: { modulus: 19, baseRound: [
    [5, 14, 8, 1], [13, 2, 12, 19], [9, 6, 4, 10], [7, 3, 17, 15], [0, 18, 16, 11],
  ] },
  21: { modulus: 21, baseRound: [
    [19, 1, 14, 7], [8, 6, 17, 5], [16, 20, 13, 3], [4, 12, 2, 18], [15, 9, 10, 11],
  ] },
  24: { modulus: 23, baseRound: [
    [10, 13, 18, 7], [21, 4, 5, 0], [15, 11, 1, 22],
    [23, 8, 14, 6], [2, 12, 17, 3], [16, 9, 19, 20],
  ] },
};

export function findDoublesDesign(playerCount: number): CyclicDesign | undefined {
  return DOUBLES_DESIGNS[playerCount];
}

/** The circle method: over `modulus` rounds every two of `entrantCount` entrants meet once. */
export function createRoundRobinDesign(entrantCount: number): CyclicDesign {
  const isEven = entrantCount % 2 === 0;
  const modulus = isEven ? entrantCount - 1 : entrantCount;
  const baseRound = Array.from({ length: (modulus - 1) / 2 }, (_, index) => [
    index + 1,
    modulus - 1 - index,
  ]);
  return { modulus, baseRound: isEven ? [[0, modulus], ...baseRound] : baseRound };
}

export function expandDesign(design: CyclicDesign, roundCount: number): number[][][] {
  const { modulus, baseRound, shifts } = design;
  return Array.from({ length: roundCount }, (_, roundIndex) => {
    const shift = shifts?.[roundIndex % modulus] ?? roundIndex;
    return baseRound.map((game) =>
      game.map((index) => (index === modulus ? index : (index + shift) % modulus)),
    );
  });
}
