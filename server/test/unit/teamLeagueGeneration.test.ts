import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPlayerIds, measureSchedule } from '../../bench/league/measureSchedule.js';
import { draftTeams } from '../../src/modules/league/draftTeams.js';
import {
  generateTeamFixtures,
  type TeamFixture,
} from '../../src/modules/league/generateTeamFixtures.js';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';

function createTeams(teamSizes: number[]): string[][] {
  return teamSizes.map((size, teamIndex) =>
    createPlayerIds(size).map((id) => `${teamIndex}-${id}`),
  );
}

function listGames(fixtures: TeamFixture[]) {
  return fixtures.flatMap(({ games, teamIndexA, teamIndexB }) =>
    games.map((game) => ({ ...game, teamIndexA, teamIndexB })),
  );
}

describe('draftTeams', () => {
  const createRankedPlayers = (ids: string) =>
    ids.split('').map((id, index) => ({ id, rating: 2000 - index, grade: 'C' as const }));

  it('reverses the pick order in every second round', () => {
    const players = createRankedPlayers('abcdefgh').reverse();
    expect(draftTeams({ players, teamCount: 3 }).map((team) => team.join(''))).toEqual([
      'afg',
      'beh',
      'cd',
    ]);
  });

  it('orders equal ratings by grade', () => {
    const players = (['E', 'B', 'A', 'D'] as const).map((grade) => ({
      id: grade,
      rating: 1500,
      grade,
    }));
    expect(draftTeams({ players, teamCount: 2 })).toEqual([
      ['A', 'E'],
      ['B', 'D'],
    ]);
  });
});

describe('generateTeamFixtures', () => {
  const inputArbitrary = fc.record({
    teams: fc
      .array(fc.integer({ min: 2, max: 9 }), { minLength: 2, maxLength: 8 })
      .map(createTeams),
    playersPerSide: fc.constantFrom(1, 2),
  });

  function assertForAllTeams(assertFixtures: (fixtures: TeamFixture[], teams: string[][]) => void) {
    fc.assert(
      fc.property(inputArbitrary, (input) =>
        assertFixtures(generateTeamFixtures(input), input.teams),
      ),
      { seed: 1, numRuns: 50 },
    );
  }

  it('gives two doubles teams of four one fixture of two games', () => {
    const fixtures = generateTeamFixtures({ teams: createTeams([4, 4]), playersPerSide: 2 });
    expect(fixtures).toMatchObject([{ round: 1, teamIndexA: 0, teamIndexB: 1, games: [{}, {}] }]);
  });

  it('lists each pair of teams once', () => {
    assertForAllTeams((fixtures, teams) => {
      const expectedPairs = teams.flatMap((_, indexB) =>
        teams.slice(0, indexB).map((_team, indexA) => `${indexA}-${indexB}`),
      );
      const pairs = fixtures.map((fixture) => `${fixture.teamIndexA}-${fixture.teamIndexB}`);
      expect(pairs.sort()).toEqual(expectedPairs.sort());
    });
  });

  it('plays every team once in each round, except one bye for an odd team count', () => {
    assertForAllTeams((fixtures, teams) => {
      for (const { round } of fixtures) {
        const teamIndexes = fixtures
          .filter((fixture) => fixture.round === round)
          .flatMap((fixture) => [fixture.teamIndexA, fixture.teamIndexB]);
        expect(new Set(teamIndexes).size).toBe(teams.length - (teams.length % 2));
      }
    });
  });

  it('plays everyone of both teams in a fixture, on the side of their team', () => {
    assertForAllTeams((fixtures, teams) => {
      for (const { games, teamIndexA, teamIndexB } of fixtures) {
        expect(new Set(games.flatMap((game) => game.sideA))).toEqual(new Set(teams[teamIndexA]));
        expect(new Set(games.flatMap((game) => game.sideB))).toEqual(new Set(teams[teamIndexB]));
      }
    });
  });

  it('gives every fixture the same number of games', () => {
    assertForAllTeams((fixtures) => {
      expect(new Set(fixtures.map((fixture) => fixture.games.length)).size).toBe(1);
    });
  });

  it('keeps the game counts of teammates within 1', () => {
    assertForAllTeams((fixtures, teams) => {
      const spreads = teams.map(
        (team) => measureSchedule(team, [listGames(fixtures)]).gameCountSpread,
      );
      expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
    });
  });

  it('rotates teams of four through all their partnerships', () => {
    const teams = createTeams([4, 4, 4, 4]);
    const games = listGames(generateTeamFixtures({ teams, playersPerSide: 2 }));
    expect(measureSchedule(teams.flat(), [games]).repeatedPartnerCount).toBe(0);
  });

  describe('with previousGames', () => {
    const input = { teams: createTeams([4, 4, 4]), playersPerSide: 2 };
    const fixtures = generateTeamFixtures(input);
    const previousGames = listGames(fixtures).slice(0, 3);

    it('returns the unplayed games in their original fixtures', () => {
      expect(generateTeamFixtures({ ...input, previousGames })).toEqual([
        { ...fixtures[1], games: fixtures[1]?.games.slice(1) },
        fixtures[2],
      ]);
    });

    it('schedules no player who has left', () => {
      const teams = createTeams([3, 4, 4]);
      const games = listGames(generateTeamFixtures({ ...input, teams, previousGames }));
      expect(teams.flat()).toEqual(expect.arrayContaining(games.flatMap(getPlayerIds)));
    });

    it('omits the fixtures of a team that is too small for a side', () => {
      const teams = createTeams([4, 1, 4]);
      expect(generateTeamFixtures({ ...input, teams, previousGames })).toMatchObject([
        { round: 2, teamIndexA: 0, teamIndexB: 2 },
      ]);
    });

    it('keeps a completed fixture closed after a late arrival, given gamesPerFixture', () => {
      const teams = createTeams([4, 5, 4]);
      const remainingFixtures = generateTeamFixtures({
        ...input,
        teams,
        previousGames,
        gamesPerFixture: 2,
      });
      expect(remainingFixtures.map((fixture) => fixture.round)).toEqual([2, 3]);
    });
  });
});
