import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import type { Game } from '../support/responses.js';
import type { TestSession } from '../support/session.js';

export function previewTeams(session: TestSession, teamCount: number) {
  return session.call('previewLeague', { body: { format: 'teamLeague', teamCount } });
}

export function confirmTeams(session: TestSession, indexesByTeam: number[][]) {
  const teams = indexesByTeam.map((indexes) => session.getIds(...indexes));
  return session.call('confirmLeague', { body: { format: 'teamLeague', teams } });
}

export function confirmRounds(session: TestSession, roundCount: number) {
  return session.call('confirmLeague', { body: { format: 'individualLeague', roundCount } });
}

/** Plays queued games in order, all of them by default. The side of `winnerId` wins 21–15. */
export async function playQueuedGames(
  session: TestSession,
  { gameCount, winnerId = '' }: { gameCount?: number; winnerId?: string } = {},
): Promise<Game[]> {
  const playedGames: Game[] = [];
  const totalCount = gameCount ?? (await session.listQueuedGames()).length;
  while (playedGames.length < totalCount) {
    const game = await session.autoFill();
    playedGames.push(
      await session.finish(game, game.sideB.includes(winnerId) ? [15, 21] : [21, 15]),
    );
  }
  return playedGames;
}

export function countGamesOf(userId: string, games: Pick<Game, 'sideA' | 'sideB'>[]): number {
  return games.filter((game) => getPlayerIds(game).includes(userId)).length;
}
