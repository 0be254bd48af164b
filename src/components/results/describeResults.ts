import { i18n } from '@/locales';
import type { GameResult, RankingRow, SessionDetail } from '@/services/api/types';
import { formatLongDate } from '@/utils/dates';
import { formatPair, formatSigned } from '@/utils/numbers';
import { formatScore, getWinningSide } from '@/utils/scoring';
import { joinDetails } from '@/utils/text';

import { describeGame, getRosterLabel, type Roster } from './roster';

export function listCountedGames(games: GameResult[]): GameResult[] {
  return games.filter(({ status }) => status === 'finished');
}

export function countPoints({ scoreA, scoreB }: GameResult): number {
  return scoreA + scoreB;
}

/** Among games played to the end, the smallest margin, and then the most points. */
export function findClosestGame(games: GameResult[]): GameResult | undefined {
  const getMargin = ({ scoreA, scoreB }: GameResult) => Math.abs(scoreA - scoreB);
  return listCountedGames(games)
    .filter((game) => getWinningSide(game) !== null)
    .sort((a, b) => getMargin(a) - getMargin(b) || countPoints(b) - countPoints(a))[0];
}

export function describeResult(roster: Roster, game: GameResult): string {
  return describeGame(roster, { ...game, score: formatScore(game) });
}

interface SessionOutcome {
  session: SessionDetail;
  /** Newest first. */
  games: GameResult[];
  rankings: RankingRow[];
  roster: Roster;
}

/** The ranking and the games, in playing order, as a message for the club's chat. */
export function buildResultsMessage({ session, games, rankings, roster }: SessionOutcome): string {
  return [
    joinDetails(session.groupName, formatLongDate(session.startsAt)),
    '',
    i18n.t('results.view.ranking'),
    ...rankings.map(({ rank, player, wins, losses, pointDifference }) =>
      i18n.t('results.rankingLine', {
        rank,
        name: getRosterLabel(roster, player.id),
        record: formatPair(wins, losses),
        difference: formatSigned(pointDifference),
      }),
    ),
    '',
    i18n.t('results.view.games'),
    ...listCountedGames(games)
      .reverse()
      .map((game) => describeResult(roster, game)),
  ].join('\n');
}
