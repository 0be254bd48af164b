import { i18n } from '@/locales';
import type { Board, Game } from '@/store/board/boardReducer';
import { getTagLabel } from '@/store/board/boardSelectors';
import { joinDetails } from '@/utils/text';

/** "Daniel O. and Mei Lin" */
export function describeSide(board: Board, userIds: string[]): string {
  const [first = '', second] = userIds.map((userId) => getTagLabel(board, userId));
  return second === undefined ? first : i18n.t('board.pair', { first, second });
}

/** "Round 2 · Team 1 v Team 3"; null for a game outside the league. */
export function describeFixture({ teams }: Board, game: Game): string | null {
  if (game.fixtureRound === null) return null;
  const [first, second] = [game.teamA, game.teamB].map(
    (teamId) => teams.find(({ id }) => id === teamId)?.name,
  );
  return joinDetails(
    i18n.t('board.round', { round: game.fixtureRound }),
    first && second && i18n.t('board.versus', { first, second }),
  );
}

/** "With Sam K. against Yuki and Omar", from the point of view of `userId`. */
export function describeMatchup(board: Board, game: Game, userId: string): string {
  const [ownSide, otherSide] = game.sideA.includes(userId)
    ? [game.sideA, game.sideB]
    : [game.sideB, game.sideA];
  const partner = describeSide(
    board,
    ownSide.filter((id) => id !== userId),
  );
  const opponents = describeSide(board, otherSide);
  return partner
    ? i18n.t('board.matchup.doubles', { partner, opponents })
    : i18n.t('board.matchup.singles', { opponents });
}
