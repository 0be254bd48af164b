/** The cost of one more meeting of a pair that already has `meetingCount`. Must not decrease. */
export type MeetingCost = (meetingCount: number) => number;

/** How often each pair of player indexes meets in one role: as partners, or as opponents. */
export class PairCosts {
  private readonly counts: Int32Array;

  constructor(
    private readonly playerCount: number,
    private readonly getMeetingCost: MeetingCost,
  ) {
    this.counts = new Int32Array(playerCount * playerCount);
  }

  /** Adds or removes one meeting, and returns the change in cost. */
  updatePair(first: number, second: number, change: 1 | -1): number {
    const index = first * this.playerCount + second;
    const count = this.counts[index] ?? 0;
    this.counts[index] = count + change;
    this.counts[second * this.playerCount + first] = count + change;
    return change * this.getMeetingCost(change === 1 ? count : count - 1);
  }

  /** The cost that the current number of meetings would have if spread evenly over all pairs. */
  computeLowerBound(): number {
    const pairCount = (this.playerCount * (this.playerCount - 1)) / 2;
    const meetingCount = this.counts.reduce((sum, count) => sum + count, 0) / 2;
    let cost = 0;
    for (let meetingIndex = 0; meetingIndex < meetingCount; meetingIndex++) {
      cost += this.getMeetingCost(Math.floor(meetingIndex / pairCount));
    }
    return cost;
  }
}
