export const INITIAL_RATING = 1500;
const K_FACTOR = 24;

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the points that each winner gains and each loser loses. */
export function computeRatingDelta(winnerRatings: number[], loserRatings: number[]): number {
  const expectedScore =
    1 / (1 + 10 ** ((computeMean(loserRatings) - computeMean(winnerRatings)) / 400));
  return K_FACTOR * (1 - expectedScore);
}

export interface RatedGame {
  sideA: string[];
  sideB: string[];
  scoreA: number;
  scoreB: number;
}

/** `ratingsBefore` follows `sideA`, then `sideB`. A level score changes no rating. */
export function computeRatingDeltaA(game: RatedGame, ratingsBefore: number[]): number {
  const ratingsA = ratingsBefore.slice(0, game.sideA.length);
  const ratingsB = ratingsBefore.slice(game.sideA.length);
  if (game.scoreA === game.scoreB) return 0;
  return game.scoreA > game.scoreB
    ? computeRatingDelta(ratingsA, ratingsB)
    : -computeRatingDelta(ratingsB, ratingsA);
}

/** Writes each player's rating after the game into `ratingsByUserId`. */
export function applyRatingDelta(
  ratingsByUserId: Map<string, number>,
  game: RatedGame,
  ratingsBefore: number[],
  ratingDeltaA: number,
): void {
  [...game.sideA, ...game.sideB].forEach((userId, index) => {
    const delta = index < game.sideA.length ? ratingDeltaA : -ratingDeltaA;
    ratingsByUserId.set(userId, (ratingsBefore[index] ?? INITIAL_RATING) + delta);
  });
}
