/** A finished game from one player's point of view. */
export interface PlayedGame {
  id: string;
  sessionId: string;
  finishedAt: Date;
  partnerIds: string[];
  opponentIds: string[];
  pointsFor: number;
  pointsAgainst: number;
  ratingChange: number;
  ratingAfter: number;
}

const WIN_RATE_WINDOW_GAMES = 20;
const MAX_TIMELINE_POINTS = 100;
const MAX_SESSION_RECORDS = 20;
const MAX_PLAYER_RECORDS = 50;

export function computeRecord(games: PlayedGame[]) {
  const wins = games.filter((game) => game.pointsFor > game.pointsAgainst).length;
  const losses = games.filter((game) => game.pointsFor < game.pointsAgainst).length;
  const totalMargin = games.reduce((sum, game) => sum + game.pointsFor - game.pointsAgainst, 0);
  return {
    gameCount: games.length,
    wins,
    losses,
    winRate: wins + losses > 0 ? wins / (wins + losses) : null,
    meanMargin: games.length > 0 ? totalMargin / games.length : null,
  };
}

/** `games` is oldest first. The newest game is always a point. */
export function computeTimeline(games: PlayedGame[]) {
  const step = Math.ceil(games.length / MAX_TIMELINE_POINTS);
  return games.flatMap(({ finishedAt, ratingAfter }, index) => {
    if ((games.length - 1 - index) % step !== 0) return [];
    const { winRate } = computeRecord(
      games.slice(Math.max(0, index + 1 - WIN_RATE_WINDOW_GAMES), index + 1),
    );
    return [{ finishedAt, winRate, rating: ratingAfter }];
  });
}

function groupGames(games: PlayedGame[], getKeys: (game: PlayedGame) => string[]) {
  const groups = new Map<string, { firstFinishedAt: Date; games: PlayedGame[] }>();
  for (const game of games) {
    for (const key of getKeys(game)) {
      const group = groups.get(key) ?? { firstFinishedAt: game.finishedAt, games: [] };
      group.games.push(game);
      groups.set(key, group);
    }
  }
  return [...groups];
}

export function computeSessionRecords(games: PlayedGame[]) {
  return groupGames(games, ({ sessionId }) => [sessionId])
    .slice(-MAX_SESSION_RECORDS)
    .map(([sessionId, group]) => ({
      sessionId,
      playedAt: group.firstFinishedAt,
      ...computeRecord(group.games),
    }));
}

export function computePlayerRecords(games: PlayedGame[], relation: 'partnerIds' | 'opponentIds') {
  return groupGames(games, (game) => game[relation])
    .map(([userId, group]) => ({ userId, ...computeRecord(group.games) }))
    .sort((a, b) => b.gameCount - a.gameCount || b.wins - a.wins)
    .slice(0, MAX_PLAYER_RECORDS);
}
