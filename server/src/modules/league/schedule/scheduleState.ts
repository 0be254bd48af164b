import { PairCosts } from './pairCosts.js';

/** The weights of the schedule cost. docs/algorithms.md explains each term. */
const WEIGHTS = {
  repeatedPartner: 12,
  repeatedOpponent: 1,
  opponentOverBound: 3,
  consecutiveBye: 1,
};

export interface ScheduleShape {
  playerCount: number;
  playersPerSide: number;
  gamesPerRound: number;
  /** The lowest possible value of the largest opponent count. */
  opponentBound: number;
}

/** Pairs of player indexes that met before the first round, one entry per meeting. */
export interface PreviousPairs {
  partners: [number, number][];
  opponents: [number, number][];
}

/**
 * A schedule whose cost is updated as players swap slots. Each round is a permutation of the
 * player indexes: side A then side B of each game, then the players with a bye.
 */
export class ScheduleState {
  cost = 0;
  readonly roundCount: number;
  readonly playerCount: number;
  /** The slots from this index on are byes. */
  readonly playingSlotCount: number;

  private readonly playersPerSide: number;
  private readonly playerBySlot: Int32Array;
  private readonly slotByPlayer: Int32Array;
  private readonly partners: PairCosts;
  private readonly opponents: PairCosts;

  constructor(rounds: number[][], shape: ScheduleShape, previousPairs: PreviousPairs) {
    const { playerCount, playersPerSide, gamesPerRound, opponentBound } = shape;
    this.roundCount = rounds.length;
    this.playerCount = playerCount;
    this.playersPerSide = playersPerSide;
    this.playingSlotCount = gamesPerRound * playersPerSide * 2;
    this.playerBySlot = Int32Array.from(rounds.flat());
    this.slotByPlayer = Int32Array.from(
      rounds.flatMap((round) => round.map((_, player) => round.indexOf(player))),
    );
    const getPartnerCost = (count: number) => WEIGHTS.repeatedPartner * count;
    const getOpponentCost = (count: number) => {
      const excess = Math.max(0, count + 1 - opponentBound);
      return WEIGHTS.repeatedOpponent * count + WEIGHTS.opponentOverBound * excess * excess;
    };
    this.partners = new PairCosts(playerCount, getPartnerCost);
    this.opponents = new PairCosts(playerCount, getOpponentCost);
    for (const pair of previousPairs.partners) this.cost += this.partners.updatePair(...pair, 1);
    for (const pair of previousPairs.opponents) this.cost += this.opponents.updatePair(...pair, 1);
    for (let round = 0; round < this.roundCount; round++) this.addRound(round);
  }

  /** No schedule of this shape costs less. */
  computeLowerBound(): number {
    const byeCount = this.playerCount - this.playingSlotCount;
    const forcedConsecutiveByeCount =
      Math.max(0, byeCount - this.playingSlotCount) * (this.roundCount - 1);
    return (
      this.partners.computeLowerBound() +
      this.opponents.computeLowerBound() +
      WEIGHTS.consecutiveBye * forcedConsecutiveByeCount
    );
  }

  getPlayer(round: number, slot: number): number {
    return this.playerBySlot[round * this.playerCount + slot] ?? 0;
  }

  getSlot(round: number, player: number): number {
    return this.slotByPlayer[round * this.playerCount + player] ?? 0;
  }

  hasBye(round: number, player: number): boolean {
    const isScheduled = round >= 0 && round < this.roundCount;
    return isScheduled && this.getSlot(round, player) >= this.playingSlotCount;
  }

  /** The rounds, concatenated. */
  copySlots(): Int32Array {
    return this.playerBySlot.slice();
  }

  /** Swaps the slots of two players in one round. A second call undoes it. */
  swapPlayers(round: number, firstPlayer: number, secondPlayer: number): void {
    const firstSlot = this.getSlot(round, firstPlayer);
    const secondSlot = this.getSlot(round, secondPlayer);
    this.updateSlotCost(round, firstSlot, secondSlot, -1);
    this.updateSlotCost(round, secondSlot, firstSlot, -1);
    this.setPlayer(round, firstSlot, secondPlayer);
    this.setPlayer(round, secondSlot, firstPlayer);
    this.updateSlotCost(round, firstSlot, secondSlot, 1);
    this.updateSlotCost(round, secondSlot, firstSlot, 1);
  }

  private setPlayer(round: number, slot: number, player: number): void {
    this.playerBySlot[round * this.playerCount + slot] = player;
    this.slotByPlayer[round * this.playerCount + player] = slot;
  }

  private addRound(round: number): void {
    for (let slot = 0; slot < this.playingSlotCount; slot++) {
      const gameStartSlot = slot - (slot % (this.playersPerSide * 2));
      for (let otherSlot = gameStartSlot; otherSlot < slot; otherSlot++) {
        this.updatePairCost(round, slot, otherSlot, 1);
      }
    }
    for (let slot = this.playingSlotCount; slot < this.playerCount; slot++) {
      if (this.hasBye(round - 1, this.getPlayer(round, slot))) this.cost += WEIGHTS.consecutiveBye;
    }
  }

  /** Adds or removes the cost of the player in `slot`, except for the pair with `ignoredSlot`. */
  private updateSlotCost(round: number, slot: number, ignoredSlot: number, change: 1 | -1): void {
    if (slot >= this.playingSlotCount) {
      const player = this.getPlayer(round, slot);
      if (this.hasBye(round - 1, player)) this.cost += change * WEIGHTS.consecutiveBye;
      if (this.hasBye(round + 1, player)) this.cost += change * WEIGHTS.consecutiveBye;
      return;
    }
    const slotsPerGame = this.playersPerSide * 2;
    const gameStartSlot = slot - (slot % slotsPerGame);
    for (let otherSlot = gameStartSlot; otherSlot < gameStartSlot + slotsPerGame; otherSlot++) {
      if (otherSlot !== slot && otherSlot !== ignoredSlot) {
        this.updatePairCost(round, slot, otherSlot, change);
      }
    }
  }

  /** Both slots belong to one game. In doubles, partners' slots differ only in the lowest bit. */
  private updatePairCost(round: number, slot: number, otherSlot: number, change: 1 | -1): void {
    const isSameSide = this.playersPerSide === 2 && (slot ^ otherSlot) === 1;
    this.cost += (isSameSide ? this.partners : this.opponents).updatePair(
      this.getPlayer(round, slot),
      this.getPlayer(round, otherSlot),
      change,
    );
  }
}
