import { getPlayerIds } from './lineUp.js';
import type { LineUp } from './rotation.types.js';

/** Counts unordered pairs of user ids. */
class PairCounter {
  private readonly countsByUserId = new Map<string, Map<string, number>>();

  getCount(firstId: string, secondId: string): number {
    return this.countsByUserId.get(firstId)?.get(secondId) ?? 0;
  }

  addPair(firstId: string, secondId: string): void {
    this.incrementCount(firstId, secondId);
    this.incrementCount(secondId, firstId);
  }

  private incrementCount(userId: string, otherId: string): void {
    const counts = this.countsByUserId.get(userId) ?? new Map<string, number>();
    this.countsByUserId.set(userId, counts.set(otherId, (counts.get(otherId) ?? 0) + 1));
  }
}

/** Two pairs in doubles, none in singles. */
export function getPartnerPairs({ sideA, sideB }: LineUp): [string, string][] {
  const pairs: [string, string][] = [];
  for (const [firstId, secondId] of [sideA, sideB]) {
    if (firstId !== undefined && secondId !== undefined) pairs.push([firstId, secondId]);
  }
  return pairs;
}

/** Four pairs in doubles, one in singles. */
export function getOpponentPairs({ sideA, sideB }: LineUp): [string, string][] {
  const pairs: [string, string][] = [];
  for (const firstId of sideA) {
    for (const secondId of sideB) pairs.push([firstId, secondId]);
  }
  return pairs;
}

/** Who has played with and against whom, and how often. */
export class GameHistory {
  readonly partners = new PairCounter();
  readonly opponents = new PairCounter();
  private readonly gamesByUserId = new Map<string, LineUp[]>();

  constructor(games: LineUp[] = []) {
    for (const game of games) this.addGame(game);
  }

  addGame(game: LineUp): void {
    for (const pair of getPartnerPairs(game)) this.partners.addPair(...pair);
    for (const pair of getOpponentPairs(game)) this.opponents.addPair(...pair);
    for (const userId of getPlayerIds(game)) {
      this.gamesByUserId.set(userId, [...this.getGames(userId), game]);
    }
  }

  countGames(userId: string): number {
    return this.getGames(userId).length;
  }

  /** The number of games between the players of `lineUp`, on whichever sides. */
  countGamesWithSamePlayers(lineUp: LineUp): number {
    const [firstId, ...otherIds] = getPlayerIds(lineUp);
    if (firstId === undefined) return 0;
    return this.getGames(firstId).filter(({ sideA, sideB }) =>
      otherIds.every((userId) => sideA.includes(userId) || sideB.includes(userId)),
    ).length;
  }

  private getGames(userId: string): LineUp[] {
    return this.gamesByUserId.get(userId) ?? [];
  }
}
