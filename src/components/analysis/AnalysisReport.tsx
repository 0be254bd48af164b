import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import type { Schemas } from '@/services/api/types';
import { formatPercent } from '@/utils/numbers';

import { getRatingTicks, getWinRateTicks } from './chartTicks';
import { PlayerRecords } from './PlayerRecords';
import { RecentGames } from './RecentGames';
import { SessionChart } from './SessionChart';
import { StatTiles } from './StatTiles';
import { TrendChart } from './TrendChart';
import { UpgradePrompt } from './UpgradePrompt';

/** The number of games behind each win rate in the server's timeline. */
const WIN_RATE_WINDOW_GAMES = 20;

const formatRating = (rating: number) => rating.toFixed(0);

/** The analysis of a user with at least one game. */
export function AnalysisReport({ analysis }: { analysis: Schemas['Analysis'] }) {
  const { t } = useTranslation();
  const { timeline, isLimited, totalGameCount, sessions } = analysis;
  const latest = timeline.at(-1);

  return (
    <>
      <StatTiles analysis={analysis} />
      <TrendChart
        title={t('analysis.winRateChart.title')}
        headline={
          analysis.gameCount > WIN_RATE_WINDOW_GAMES && (
            <Text variant="caption" color="textSecondary">
              {t('analysis.winRateChart.window', { count: WIN_RATE_WINDOW_GAMES })}
            </Text>
          )
        }
        points={timeline.flatMap(({ finishedAt, winRate }) =>
          winRate === null ? [] : { date: finishedAt, value: winRate },
        )}
        getTicks={getWinRateTicks}
        formatValue={formatPercent}
      />
      <PlayerRecords analysis={analysis} />
      {isLimited && <UpgradePrompt totalGameCount={totalGameCount} />}
      <TrendChart
        title={t('analysis.ratingChart.title')}
        headline={
          latest && (
            <Text variant="heading" weight="extrabold" color="primary">
              {formatRating(latest.rating)}
            </Text>
          )
        }
        points={timeline.map(({ finishedAt, rating }) => ({ date: finishedAt, value: rating }))}
        getTicks={getRatingTicks}
        formatValue={formatRating}
      />
      <SessionChart sessions={sessions} />
      <RecentGames />
    </>
  );
}
