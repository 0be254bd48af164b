import { GameHistory } from '../rotation/gameHistory.js';
import { keepLowest } from '../rotation/keepLowest.js';
import type { LineUp } from '../rotation/rotation.types.js';
import { createRoundRobinDesign, expandDesign } from './schedule/cyclicRounds.js';

interface TeamPair {
  teamIndexA: number;
  teamIndexB: number;
}

export interface TeamFixture extends TeamPair {
  /** Starts at 1. No team has two fixtures in a round. */
  round: number;
  games: LineUp[];
}

export interface TeamFixturesInput {
  /** The user ids of each team. Keep an emptied team in the array, so that the indexes hold. */
  teams: string[][];
  playersPerSide: number;

  previousGames?: (LineUp & TeamPair)[];
  /**
   * Defaults to enough games for everyone in the largest team. When regenerating, pass the
   * original number, so that a change of team size neither reopens nor shortens a fixture.
   */
  gamesPerFixture?: number;
}

interface Histories {
  fixture: GameHistory;
  league: GameHistory;
}

function listRoundRobinFixtures(teamCount: number): Omit<TeamFixture, 'games'>[] {
  const design = createRoundRobinDesign(teamCount);
  return expandDesign(design, design.modulus).flatMap((pairs, roundIndex) =>
    pairs.map((pair) => ({
      round: roundIndex + 1,
      teamIndexA: Math.min(...pair),
      teamIndexB: Math.max(...pair),
    })),
  );
}

function isSameTeamPair(first: TeamPair, { teamIndexA, teamIndexB }: TeamPair): boolean {
  return [first.teamIndexA, first.teamIndexB].every(
    (teamIndex) => teamIndex === teamIndexA || teamIndex === teamIndexB,
  );
}

/** Takes those with the fewest games, then prefers new partners, then new opponents. */
function selectSide(
  team: string[],
  playersPerSide: number,
  opponentIds: string[],
  { fixture, league }: Histories,
): string[] {
  const side: string[] = [];
  for (let slotIndex = 0; slotIndex < playersPerSide; slotIndex++) {
    const bestIds = keepLowest(
      team.filter((id) => !side.includes(id)),
      [
        (id) => fixture.countGames(id),
        (id) => league.countGames(id),
        (id) => side.reduce((sum, otherId) => sum + league.partners.getCount(id, otherId), 0),
        (id) => opponentIds.filter((otherId) => league.opponents.getCount(id, otherId) > 0).length,
      ],
    );
    side.push(...bestIds.slice(0, 1));
  }
  return side;
}

/**
 * One fixture per pair of teams, each with the same number of games so that every team can earn
 * the same league points. Returns only the games that `previousGames` leaves to play, and omits
 * the fixtures of a team with fewer than `playersPerSide` players.
 */
export function generateTeamFixtures({
  teams,
  playersPerSide,
  previousGames = [],
  gamesPerFixture = Math.ceil(Math.max(...teams.map((team) => team.length)) / playersPerSide),
}: TeamFixturesInput): TeamFixture[] {
  const league = new GameHistory(previousGames);

  return listRoundRobinFixtures(teams.length).flatMap((fixture) => {
    const teamA = teams[fixture.teamIndexA] ?? [];
    const teamB = teams[fixture.teamIndexB] ?? [];
    if (Math.min(teamA.length, teamB.length) < playersPerSide) return [];

    const playedGames = previousGames.filter((game) => isSameTeamPair(game, fixture));
    const histories = { fixture: new GameHistory(playedGames), league };
    const games: LineUp[] = [];
    while (playedGames.length + games.length < gamesPerFixture) {
      const sideA = selectSide(teamA, playersPerSide, [], histories);
      const game = { sideA, sideB: selectSide(teamB, playersPerSide, sideA, histories) };
      histories.fixture.addGame(game);
      league.addGame(game);
      games.push(game);
    }
    return games.length > 0 ? [{ ...fixture, games }] : [];
  });
}
