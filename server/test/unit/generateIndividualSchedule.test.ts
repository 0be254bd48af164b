import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createPlayerIds,
  formatQuality,
  measureSchedule,
} from '../../bench/league/measureSchedule.js';
import { REFERENCE_CASES } from '../../bench/league/referenceCases.js';
import {
  generateIndividualSchedule,
  type IndividualScheduleInput,
} from '../../src/modules/league/generateIndividualSchedule.js';
import { GameHistory } from '../../src/modules/rotation/gameHistory.js';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';

function createInput(playerCount: number, courtCount: number, roundCount: number) {
  return { playerIds: createPlayerIds(playerCount), playersPerSide: 2, courtCount, roundCount };
}

function measureInput(input: IndividualScheduleInput) {
  return measureSchedule(input.playerIds, generateIndividualSchedule(input));
}

describe('doubles', () => {
  it.each(REFERENCE_CASES)(
    'reaches its target for $playerCount players, $courtCount courts and $roundCount rounds',
    ({ playerCount, courtCount, roundCount, optimum, target = optimum }) => {
      const quality = measureInput(createInput(playerCount, courtCount, roundCount));
      expect(formatQuality(quality)).toBe(target);
    },
  );

  it.each([
    [4, 3],
    [5, 5],
    [17, 17],
    [20, 19],
    [21, 21],
    [24, 23],
  ])('is a whist tournament for %i players in %i rounds', (playerCount, roundCount) => {
    expect(formatQuality(measureInput(createInput(playerCount, 20, roundCount)))).toBe('0/2/0');
  });

  it('repeats no partner when the same four could alternate on one court', () => {
    expect(measureInput(createInput(8, 1, 12)).repeatedPartnerCount).toBe(0);
  });

  it('gives nobody two byes in a row', () => {
    const input = createInput(11, 2, 8);
    const rounds = generateIndividualSchedule(input).map((round) => round.flatMap(getPlayerIds));
    const idsWithConsecutiveByes = input.playerIds.filter((id) =>
      rounds.slice(1).some((round, index) => !round.includes(id) && !rounds[index]?.includes(id)),
    );
    expect(idsWithConsecutiveByes).toEqual([]);
  });

  it('is deterministic', () => {
    const input = createInput(14, 3, 4);
    expect(generateIndividualSchedule(input)).toEqual(generateIndividualSchedule(input));
  });

  it('returns no rounds for three players', () => {
    expect(generateIndividualSchedule(createInput(3, 1, 5))).toEqual([]);
  });
});

describe('singles', () => {
  it.each([
    [2, 1, 1],
    [7, 3, 7],
    [12, 6, 11],
    [6, 1, 15],
    [9, 3, 12],
  ])(
    'pairs each two of %i players once on %i courts in %i rounds',
    (playerCount, courtCount, roundCount) => {
      const input = { ...createInput(playerCount, courtCount, roundCount), playersPerSide: 1 };
      expect(formatQuality(measureInput(input))).toBe('0/1/0');
    },
  );
});

describe('any size', () => {
  const randomInputs = fc.sample(
    fc.record({
      playerIds: fc
        .oneof(fc.integer({ min: 4, max: 24 }), fc.integer({ min: 25, max: 200 }))
        .map(createPlayerIds),
      playersPerSide: fc.constantFrom(1, 2),
      courtCount: fc.integer({ min: 1, max: 20 }),
      roundCount: fc.integer({ min: 1, max: 40 }),
    }),
    { seed: 1, numRuns: 12 },
  );
  const cases = [...randomInputs, createInput(10, 2, 12), createInput(13, 3, 20)].map((input) => ({
    ...input,
    playerCount: input.playerIds.length,
  }));

  describe.each(cases)(
    '$playerCount players, $playersPerSide a side, $courtCount courts, $roundCount rounds',
    (input) => {
      const rounds = generateIndividualSchedule(input);

      it('fills every usable court of every round with different players', () => {
        const slotsPerGame = input.playersPerSide * 2;
        const gameCount = Math.min(input.courtCount, Math.floor(input.playerCount / slotsPerGame));
        expect(rounds.map((round) => new Set(round.flatMap(getPlayerIds)).size)).toEqual(
          Array.from({ length: input.roundCount }, () => gameCount * slotsPerGame),
        );
      });

      it('keeps game counts within 1 after every round', () => {
        const spreads = rounds.map(
          (_, index) =>
            measureSchedule(input.playerIds, rounds.slice(0, index + 1)).gameCountSpread,
        );
        expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
      });
    },
  );
});

describe('after one of 8 players leaves with 2 rounds played', () => {
  const playedRounds = generateIndividualSchedule(createInput(8, 2, 7)).slice(0, 2);
  const input = { ...createInput(7, 2, 5), previousGames: playedRounds.flat() };
  const rounds = generateIndividualSchedule(input);
  const quality = measureSchedule(input.playerIds, [...playedRounds, ...rounds]);

  it('schedules only the remaining players', () => {
    expect(new Set(rounds.flat().flatMap(getPlayerIds))).toEqual(new Set(input.playerIds));
  });

  it('repeats no earlier partnership', () => {
    expect(quality.repeatedPartnerCount).toBe(0);
  });

  it('keeps the total game counts within 1', () => {
    expect(quality.gameCountSpread).toBeLessThanOrEqual(1);
  });
});

describe('regeneration', () => {
  it('makes up the games of an unfinished round', () => {
    const previousGames = generateIndividualSchedule(createInput(10, 2, 3))
      .flat()
      .slice(0, 3);
    const input = { ...createInput(10, 2, 5), previousGames };
    const rounds = [input.previousGames, ...generateIndividualSchedule(input)];
    expect(measureSchedule(input.playerIds, rounds).gameCountSpread).toBe(1);
  });

  it('gives a late arrival the same share of the remaining games as everyone else', () => {
    const previousGames = generateIndividualSchedule(createInput(8, 2, 4)).flat();
    const input = { ...createInput(9, 1, 9), previousGames };
    const history = new GameHistory(generateIndividualSchedule(input).flat());
    expect(new Set(input.playerIds.map((id) => history.countGames(id)))).toEqual(new Set([4]));
  });
});
