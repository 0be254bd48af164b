import { i18n } from '@/locales';
import type { RankingRow, Season } from '@/services/api/types';
import { formatDateWithYear } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export type RankingScope = 'season' | 'session' | 'league';

export function getSeasonName({ name, number }: Season): string {
  return name ?? i18n.t('rankings.seasonName', { number });
}

export function describeSeasonDates({ startedAt, endedAt }: Season): string {
  const start = formatDateWithYear(startedAt);
  return endedAt
    ? i18n.t('rankings.seasonRange', { start, end: formatDateWithYear(endedAt) })
    : i18n.t('rankings.seasonSince', { start });
}

/** "23 wins · 14 losses" */
export function describeRecord({ wins, losses }: Pick<RankingRow, 'wins' | 'losses'>): string {
  return joinDetails(
    i18n.t('rankings.wins', { count: wins }),
    i18n.t('rankings.losses', { count: losses }),
  );
}

/** `rows` must be sorted by rank. */
export function isRankShared(rows: { rank: number }[], index: number): boolean {
  return [rows[index - 1], rows[index + 1]].some((row) => row && row.rank === rows[index]?.rank);
}
