import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { formatPastDate } from '@/utils/dates';

import { ChartCard, ChartLabel, PLOT_BOTTOM } from './Chart';

const PLOT_TOP = 8;
const PLOT_LEFT = 40;
const MARKER_RADIUS = 4.5;

interface TrendChartProps {
  title: string;
  headline?: ReactNode;
  /** Oldest first. They are spaced evenly, since games cluster on a few evenings. */
  points: { date: string; value: number }[];
  /** Returns ascending ticks that enclose the values. */
  getTicks: (values: number[]) => number[];
  formatValue: (value: number) => string;
}

/** A line chart. It renders nothing without a point. */
export function TrendChart({ title, headline, points, getTicks, formatValue }: TrendChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const values = points.map(({ value }) => value);
  const ticks = getTicks(values);
  const firstDate = formatPastDate(first.date);
  const lastDate = formatPastDate(last.date);
  const summary = t('analysis.trendSummary', {
    count: points.length,
    title,
    firstDate,
    lastDate,
    first: formatValue(first.value),
    last: formatValue(last.value),
    lowest: formatValue(Math.min(...values)),
    highest: formatValue(Math.max(...values)),
  });

  return (
    <ChartCard
      title={title}
      headline={headline}
      summary={summary}
      footer={
        points.length === 1 && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('analysis.singlePointHint')}
          </Text>
        )
      }
    >
      {(width) => {
        const plotRight = width - MARKER_RADIUS - 1;
        // A domain of one index maps to the middle of the range.
        const xScale = scaleLinear([0, values.length - 1], [PLOT_LEFT, plotRight]);
        const yScale = scaleLinear(
          [Math.min(...ticks), Math.max(...ticks)],
          [PLOT_BOTTOM, PLOT_TOP],
        );
        const shape = area<number>((_, index) => xScale(index), PLOT_BOTTOM, yScale).curve(
          curveMonotoneX,
        );
        return (
          <>
            {ticks.map((tick) => (
              <G key={tick} transform={`translate(0 ${yScale(tick)})`}>
                <Line x1={PLOT_LEFT} x2={width} stroke={colors.chartGrid} />
                <ChartLabel x={PLOT_LEFT - 7} y={4} anchor="end">
                  {formatValue(tick)}
                </ChartLabel>
              </G>
            ))}
            <Path d={shape(values) ?? ''} fill={colors.chartArea} />
            <Path
              d={shape.lineY1()(values) ?? ''}
              fill="none"
              stroke={colors.chartLine}
              strokeWidth={2.25}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={xScale(values.length - 1)}
              cy={yScale(last.value)}
              r={MARKER_RADIUS}
              fill={colors.chartLine}
            />
            {firstDate === lastDate ? (
              <ChartLabel x={(PLOT_LEFT + plotRight) / 2} anchor="middle">
                {lastDate}
              </ChartLabel>
            ) : (
              <>
                <ChartLabel x={PLOT_LEFT} anchor="start">
                  {firstDate}
                </ChartLabel>
                <ChartLabel x={width} anchor="end">
                  {lastDate}
                </ChartLabel>
              </>
            )}
          </>
        );
      }}
    </ChartCard>
  );
}
