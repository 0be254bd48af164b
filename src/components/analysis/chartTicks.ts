import { scaleLinear } from 'd3-scale';

/** Multiples of 25% that enclose `winRates` and 50%, and span at least 50 percentage points. */
export function getWinRateTicks(winRates: number[]): number[] {
  const lowest = Math.min(0.25, ...winRates);
  const highest = Math.max(0.75, ...winRates);
  return [0, 0.25, 0.5, 0.75, 1].filter((tick) => tick > lowest - 0.25 && tick < highest + 0.25);
}

const RATING_PADDING = 5;
const RATING_TICK_COUNT = 3;

/** Round ratings that enclose `ratings`, also when they are all equal. */
export function getRatingTicks(ratings: number[]): number[] {
  return scaleLinear()
    .domain([Math.min(...ratings) - RATING_PADDING, Math.max(...ratings) + RATING_PADDING])
    .nice(RATING_TICK_COUNT)
    .ticks(RATING_TICK_COUNT);
}
