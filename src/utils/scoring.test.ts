import {
  getWinningSide,
  isGamePoint,
  isReachableScore,
  MAX_SCORE,
  type Score,
  type ScoringRules,
} from './scoring';

// Loaded at run time, so that the app's type check does not need the server's packages.
const serverRules = jest.requireActual<{
  getWinningSide: typeof getWinningSide;
  isReachableScore: (game: Score & ScoringRules) => boolean;
}>('../../server/src/modules/game/scoring.ts');

const TO_21 = { targetPoints: 21, maxPoints: 30 };

test.each([
  [21, 30, 20, 0, null],
  [21, 30, 21, 19, 'A'],
  [21, 30, 21, 20, null],
  [21, 30, 20, 22, 'B'],
  [21, 30, 29, 29, null],
  [21, 30, 30, 29, 'A'],
  [15, 21, 18, 17, null],
  [15, 21, 20, 20, null],
  [15, 21, 21, 20, 'A'],
  [15, null, 21, 20, null],
])(
  'targetPoints=%i maxPoints=%s: the winner at %i–%i is %s',
  (targetPoints, maxPoints, scoreA, scoreB, side) => {
    expect(getWinningSide({ targetPoints, maxPoints, scoreA, scoreB })).toBe(side);
  },
);

test.each([
  [0, 0, true],
  [24, 22, true],
  [29, 30, true],
  [25, 10, false],
  [30, 30, false],
  [31, 29, false],
])('a game to 21 can reach %i–%i: %s', (scoreA, scoreB, isReachable) => {
  expect(isReachableScore({ scoreA, scoreB }, TO_21)).toBe(isReachable);
});

test.each([
  [20, 19, ['A']],
  [20, 20, []],
  [29, 29, ['A', 'B']],
])('at %i–%i the sides with game point are %j', (scoreA, scoreB, expectedSides) => {
  const sides = (['A', 'B'] as const).filter((side) =>
    isGamePoint({ scoreA, scoreB }, TO_21, side),
  );
  expect(sides).toEqual(expectedSides);
});

test.each([
  [11, null],
  [11, 15],
  [15, null],
  [15, 21],
  [21, 30],
])('targetPoints=%i maxPoints=%s: the server agrees on every score', (targetPoints, maxPoints) => {
  const points = Array.from({ length: MAX_SCORE + 1 }, (_, index) => index);
  const games = points.flatMap((scoreA) =>
    points.map((scoreB) => ({ scoreA, scoreB, targetPoints, maxPoints })),
  );
  const disagreements = games.filter(
    (game) =>
      getWinningSide(game) !== serverRules.getWinningSide(game) ||
      isReachableScore(game, game) !== serverRules.isReachableScore(game),
  );
  expect(disagreements).toEqual([]);
});
