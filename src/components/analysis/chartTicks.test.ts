import fc from 'fast-check';

import { getRatingTicks, getWinRateTicks } from './chartTicks';

test.each([
  { winRates: [0.4, 0.7], expected: [0.25, 0.5, 0.75] },
  { winRates: [1], expected: [0.25, 0.5, 0.75, 1] },
  { winRates: [0.1, 0.5], expected: [0, 0.25, 0.5, 0.75] },
])('winRates=$winRates have ticks=$expected', ({ winRates, expected }) => {
  expect(getWinRateTicks(winRates)).toEqual(expected);
});

test('at most six whole rating ticks enclose any ratings', () => {
  const ratingsArbitrary = fc.array(fc.double({ min: 600, max: 2600, noNaN: true }), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(ratingsArbitrary, (ratings) => {
      const ticks = getRatingTicks(ratings);
      expect(Math.min(...ticks)).toBeLessThan(Math.min(...ratings));
      expect(Math.max(...ticks)).toBeGreaterThan(Math.max(...ratings));
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(ticks.every(Number.isInteger)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
