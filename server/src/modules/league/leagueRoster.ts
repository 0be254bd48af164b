import { listSeatedAttendances, type Board } from '../board/board.state.js';

export function isLeagueConfirmed({ session }: Board): boolean {
  return session.leagueRoundCount !== null;
}

/** Every attendee who has not left, checked in or not, in a stable order. */
export function listLeaguePlayerIds(board: Board): string[] {
  return listSeatedAttendances(board)
    .map(({ userId }) => userId)
    .sort();
}

/** Each team's members who have not left. */
export function listTeamRosters(board: Board): string[][] {
  const playerIds = new Set(listLeaguePlayerIds(board));
  return board.teams.map(({ memberIds }) => memberIds.filter((userId) => playerIds.has(userId)));
}

export function markScheduleStale(board: Board): void {
  if (isLeagueConfirmed(board)) board.session.isScheduleStale = true;
}

/** In a team league, a late arrival joins the smallest team. */
export function addToLeague(board: Board, userId: string): void {
  markScheduleStale(board);
  if (board.teams.some(({ memberIds }) => memberIds.includes(userId))) return;
  const teamSizes = listTeamRosters(board).map((roster) => roster.length);
  board.teams[teamSizes.indexOf(Math.min(...teamSizes))]?.memberIds.push(userId);
}
