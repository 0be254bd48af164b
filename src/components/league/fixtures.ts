import type { Schemas } from '@/services/api/types';
import type { Board } from '@/store/board/boardReducer';
import { getPlayerIds } from '@/store/board/boardSelectors';

type Game = Schemas['Game'];

/** A game of a confirmed league, or of a preview, which has no score or status. */
export interface LeagueGame extends Pick<Game, 'id' | 'sideA' | 'sideB' | 'teamA' | 'teamB'> {
  fixtureRound: number | null;
  status?: Game['status'];
}

/** The games of one pair of teams, or of one round of an individual league. */
export interface Fixture<FixtureGame = LeagueGame> {
  key: string;
  round: number;
  teamA: string | null;
  teamB: string | null;
  games: FixtureGame[];
}

/** In playing order. Omits a game cancelled on court, which the server queues again. */
export function listLeagueGames(games: Board['games']): Game[] {
  return Object.values(games)
    .filter(({ fixtureRound }) => fixtureRound !== null)
    .filter(({ status, finishedAt }) => status !== 'void' || finishedAt !== null)
    .sort(
      (a, b) =>
        (a.fixtureRound ?? 0) - (b.fixtureRound ?? 0) ||
        (a.queuePosition ?? 0) - (b.queuePosition ?? 0),
    );
}

/** A team's id is its index. */
export function listPreviewGames({ games }: Schemas['LeaguePreview']): LeagueGame[] {
  return games.map(({ round, teamIndexA, teamIndexB, sideA, sideB }, index) => ({
    id: String(index),
    fixtureRound: round,
    teamA: teamIndexA?.toString() ?? null,
    teamB: teamIndexB?.toString() ?? null,
    sideA,
    sideB,
  }));
}

export function groupFixtures<FixtureGame extends LeagueGame>(
  games: FixtureGame[],
): Fixture<FixtureGame>[] {
  const fixtures = new Map<string, Fixture<FixtureGame>>();
  for (const game of games) {
    const { teamA, teamB } = game;
    const round = game.fixtureRound ?? 0;
    const key = teamA === null ? `round-${round}` : `${teamA}-${teamB}`;
    const fixture = fixtures.get(key) ?? { key, round, teamA, teamB, games: [] };
    fixture.games.push(game);
    fixtures.set(key, fixture);
  }
  return [...fixtures.values()];
}

export function isPlayed({ status }: LeagueGame): boolean {
  return status === 'finished' || status === 'void';
}

export function hasPlayer(game: LeagueGame, userId: string | undefined): boolean {
  return userId !== undefined && getPlayerIds(game).includes(userId);
}

/** A row of a virtualised fixture list. `game` is null for the fixture's heading. */
export interface FixtureItem<FixtureGame> {
  key: string;
  fixture: Fixture<FixtureGame>;
  game: FixtureGame | null;
  /** The row's index among the fixture's `rowCount` rows. */
  index: number;
  rowCount: number;
}

/** Omits a fixture when `isVisible` rejects all of its games. */
export function flattenFixtures<FixtureGame extends LeagueGame>(
  fixtures: Fixture<FixtureGame>[],
  isVisible: (game: FixtureGame) => boolean = () => true,
): FixtureItem<FixtureGame>[] {
  return fixtures.flatMap((fixture) => {
    const games = fixture.games.filter(isVisible);
    if (games.length === 0) return [];
    return [null, ...games].map((game, index) => ({
      key: game?.id ?? fixture.key,
      fixture,
      game,
      index,
      rowCount: games.length + 1,
    }));
  });
}
