import { scaleBand, scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import type { Schemas } from '@/services/api/types';
import { formatPastDate } from '@/utils/dates';

import { ChartCard, ChartLabel, PLOT_BOTTOM } from './Chart';

type SessionRecord = Schemas['SessionRecord'];

const PLOT_TOP = 18;
const MAX_BAR_WIDTH = 36;
/** Narrower bands label only the first and the last session. */
const MIN_DATED_BAND_WIDTH = 76;

/** One bar per session, filled to the games won. `sessions` is oldest first and not empty. */
export function SessionChart({ sessions }: { sessions: SessionRecord[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gameCount = sessions.reduce((sum, session) => sum + session.gameCount, 0);
  const title = t('analysis.sessionChart.title');
  const sentences = sessions.map((session) =>
    t('analysis.sessionChart.summary', {
      date: formatPastDate(session.playedAt),
      games: t('analysis.gameCount', { count: session.gameCount }),
      wins: session.wins,
    }),
  );

  return (
    <ChartCard
      title={title}
      summary={`${title}. ${sentences.join(' ')}`}
      footer={
        <Row gap="md" isWrapping>
          <LegendItem color={colors.chartBar} label={t('analysis.outcomes.won')} />
          <LegendItem color={colors.borderStrong} label={t('analysis.sessionChart.played')} />
          <Text variant="caption" color="textSecondary" align="right" style={styles.mean}>
            {t('analysis.sessionChart.mean', {
              mean: Math.round((10 * gameCount) / sessions.length) / 10,
            })}
          </Text>
        </Row>
      }
    >
      {(width) => <Bars sessions={sessions} width={width} />}
    </ChartCard>
  );
}

function Bars({ sessions, width }: { sessions: SessionRecord[]; width: number }) {
  const { colors } = useTheme();
  const xScale = scaleBand(
    sessions.map(({ sessionId }) => sessionId),
    [0, width],
  );
  const heightScale = scaleLinear(
    [0, Math.max(...sessions.map(({ gameCount }) => gameCount))],
    [0, PLOT_BOTTOM - PLOT_TOP],
  );
  const bandWidth = xScale.bandwidth();
  const barWidth = Math.min(bandWidth * 0.7, MAX_BAR_WIDTH);

  function renderBar(count: number, fill: string) {
    return (
      <Rect
        x={(bandWidth - barWidth) / 2}
        y={PLOT_BOTTOM - heightScale(count)}
        width={barWidth}
        height={heightScale(count)}
        rx={barWidth / 6}
        fill={fill}
      />
    );
  }

  function renderDate(playedAt: string, index: number) {
    const date = formatPastDate(playedAt);
    if (bandWidth >= MIN_DATED_BAND_WIDTH) {
      return (
        <ChartLabel x={bandWidth / 2} anchor="middle">
          {date}
        </ChartLabel>
      );
    }
    if (index > 0 && index < sessions.length - 1) return null;
    return (
      <ChartLabel x={index === 0 ? 0 : bandWidth} anchor={index === 0 ? 'start' : 'end'}>
        {date}
      </ChartLabel>
    );
  }

  return (
    <>
      <Line x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.chartGrid} />
      {sessions.map(({ sessionId, playedAt, gameCount, wins }, index) => (
        <G key={sessionId} transform={`translate(${xScale(sessionId)} 0)`}>
          {renderBar(gameCount, colors.borderStrong)}
          {renderBar(wins, colors.chartBar)}
          <ChartLabel
            x={bandWidth / 2}
            y={PLOT_BOTTOM - heightScale(gameCount) - 5}
            anchor="middle"
            fontSize={Math.min(12, bandWidth * 0.75)}
          >
            {String(gameCount)}
          </ChartLabel>
          {renderDate(playedAt, index)}
        </G>
      ))}
    </>
  );
}

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  mean: { flexGrow: 1 },
});
