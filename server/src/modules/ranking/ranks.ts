import type { GameRow, TeamRow } from '../../db/schema.js';
import type { TeamStanding } from './ranking.schema.js';

const LEAGUE_POINTS_PER_WIN = 2;

/** Sorts by wins, then point difference. Equal rows share a rank and keep their input order. */
export function assignRanks<Row extends { wins: number; pointDifference: number }>(
  rows: Row[],
): (Row & { rank: number })[] {
  const compareRows = (a: Row, b: Row) => b.wins - a.wins || b.pointDifference - a.pointDifference;
  const sortedRows = rows.toSorted(compareRows);
  let rank = 0;
  return sortedRows.map((row, index) => {
    const previousRow = sortedRows[index - 1];
    if (!previousRow || compareRows(previousRow, row) !== 0) rank = index + 1;
    return { ...row, rank };
  });
}

export function computeTeamStandings(
  teams: Omit<TeamRow, 'sessionId'>[],
  finishedGames: Pick<GameRow, 'teamA' | 'teamB' | 'scoreA' | 'scoreB'>[],
): TeamStanding[] {
  const rows = teams.map((team) => {
    const margins = finishedGames
      .filter(({ teamA, teamB }) => teamA === team.id || teamB === team.id)
      .map(({ teamA, scoreA, scoreB }) => (teamA === team.id ? scoreA - scoreB : scoreB - scoreA));
    const wins = margins.filter((margin) => margin > 0).length;
    return {
      team,
      gameCount: margins.length,
      wins,
      losses: margins.filter((margin) => margin < 0).length,
      pointDifference: margins.reduce((sum, margin) => sum + margin, 0),
      leaguePoints: wins * LEAGUE_POINTS_PER_WIN,
    };
  });
  return assignRanks(rows);
}
