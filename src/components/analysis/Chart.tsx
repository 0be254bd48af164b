import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { Card, Row, Text } from '@/components/ui';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const CHART_HEIGHT = 140;
/** The y coordinate of the x axis. The date labels sit below it. */
export const PLOT_BOTTOM = CHART_HEIGHT - 22;

interface ChartCardProps {
  title: string;
  /** Shown opposite the title. */
  headline?: ReactNode;
  /** The text alternative of the drawing. */
  summary: string;
  footer?: ReactNode;
  /** Draws the SVG elements once the width is known. */
  children: (width: number) => ReactNode;
}

export function ChartCard({ title, headline, summary, footer, children }: ChartCardProps) {
  const [width, setWidth] = useState(0);
  return (
    <Card>
      <Row isWrapping style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {headline}
      </Row>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {children(width)}
          </Svg>
        )}
      </View>
      {footer}
    </Card>
  );
}

interface ChartLabelProps {
  x: number;
  /** Defaults to the line below the x axis. */
  y?: number;
  anchor: 'start' | 'middle' | 'end';
  fontSize?: number;
  children: string;
}

export function ChartLabel({
  x,
  y = CHART_HEIGHT - 4,
  anchor,
  fontSize = 12,
  children,
}: ChartLabelProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fonts.regular}
      fontSize={fontSize}
      fill={colors.textSecondary}
    >
      {children}
    </SvgText>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', rowGap: 0 },
  canvas: { height: CHART_HEIGHT },
});
