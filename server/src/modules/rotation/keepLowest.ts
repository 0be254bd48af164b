/** Maps an option to a cost. Lower is better. */
export type Criterion<T> = (option: T) => number;

/** Keeps the options with the lowest cost, in order. Each criterion breaks the ties of the last. */
export function keepLowest<T>(options: T[], criteria: Criterion<T>[]): T[] {
  return criteria.reduce((remainingOptions, getCost) => {
    const costs = remainingOptions.map(getCost);
    const lowestCost = costs.reduce((lowest, cost) => Math.min(lowest, cost), Infinity);
    return remainingOptions.filter((_, index) => costs[index] === lowestCost);
  }, options);
}
