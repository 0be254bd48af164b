/** How often each pair of player indexes meets in one role (partners or opponents). */
export class PairCosts {
  private readonly counts: Int32Array;

  /** `getMeetingCost` prices one more meeting of a pair that already has `meetingCount`. */
  constructor(
    private readonly playerCount: number,
    private readonly getMeetingCost: (meetingCount: number) => number,
  ) {
    this.counts = new Int32Array(playerCount * playerCount);
  }

  /** Adds or removes one meeting, and returns the change in cost. */
  updatePair(first: number, second: number, change: 1 | -1): number {
    const index = Math.min(first, second) * this.playerCount + Math.max(first, second);
    const count = this.counts[index] ?? 0;
    this.counts[index] = count + change;
    return change === 1 ? this.getMeetingCost(count) : -this.getMeetingCost(count - 1);
  }
}
