import minBy from 'lodash/minBy';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { countDaysBetween, fromDayNumber, toDayNumber } from '@/domain/dates';
import { formatCompactNumber } from '@/domain/numbers';
import { formatDate, formatShortDate, formatWeekdayDate } from '../format/dates';
import { useCurrentDate } from '../hooks/useCalendar';
import { colors, spacing } from '../theme';
import { calculateTicks, createScale, positionPoints } from './chartGeometry';
import { ChartTooltip } from './ChartTooltip';
import { SeriesDrawing } from './SeriesDrawing';
import { Text } from './Text';

const AXIS_WIDTH = 38;
const DAYS_PER_YEAR = 365;
const PLOT_PADDING = 9;
const AXIS_MAX_FONT_SCALE = 1.2;
// The width that a screen and a card take from the chart, so that its first frame is already right.
const USUAL_MARGINS = 2 * (spacing.page + spacing.lg + 1);
const LEGEND_SYMBOLS = { line: '—', dashed: '- -', dots: '•' };

function calculateLayout({ series, startDate, endDate, minSpan, width, height }) {
  const ticks = calculateTicks(
    series.flatMap(({ points }) => points.map((point) => point.value)),
    minSpan,
  );
  const dayRange = [toDayNumber(startDate), toDayNumber(endDate)];
  const scaleDay = createScale(dayRange, [AXIS_WIDTH, width - PLOT_PADDING]);
  const scaleValue = createScale([ticks[0], ticks.at(-1)], [height - PLOT_PADDING, PLOT_PADDING]);
  const middleDate = fromDayNumber(Math.round((dayRange[0] + dayRange[1]) / 2));
  return {
    ticks: ticks.map((value) => ({ value, y: scaleValue(value) })),
    axisDates: [...new Set([startDate, middleDate, endDate])],
    positionedSeries: series
      .filter(({ points }) => points.length > 0)
      .map((item) => ({ ...item, points: positionPoints(item.points, scaleDay, scaleValue) })),
  };
}

/**
 * A chart of values by date from `startDate` through `endDate`. Touching it shows the nearest
 * date, and its values in place of the legend. `summary` is what a screen reader says.
 *
 * Each of `series` is `{ label, color, kind: 'line' | 'dashed' | 'dots', points, maxGapDays?,
 * hasMarkers? }`, and `points` are `{ date, value }`, oldest first, in the user's unit. At least
 * one series needs a point. The value axis spans at least `minSpan`, so that noise looks small.
 */
export function TimeSeriesChart({
  series,
  startDate,
  endDate,
  formatValue,
  summary,
  minSpan = 2,
  height = 150,
}) {
  const currentDate = useCurrentDate();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - USUAL_MARGINS);
  const [inspectedDate, setInspectedDate] = useState(null);
  const { ticks, axisDates, positionedSeries } = useMemo(
    () => calculateLayout({ series, startDate, endDate, minSpan, width, height }),
    [series, startDate, endDate, minSpan, width, height],
  );
  const drawings = useMemo(
    () => positionedSeries.map((item) => <SeriesDrawing key={item.label} {...item} />),
    [positionedSeries],
  );
  const inspectedPoints = positionedSeries.flatMap(({ label, color, points }) => {
    const point = points.find(({ date }) => date === inspectedDate);
    return point ? [{ ...point, label, color }] : [];
  });

  // Within the past year, a day and a month are unambiguous.
  const isRecent = countDaysBetween(startDate, currentDate) < DAYS_PER_YEAR;
  const formatAxisDate = (date) =>
    isRecent ? formatDate(date, 'd MMM') : formatShortDate(date, currentDate);

  function inspectNearestPoint({ nativeEvent }) {
    const allPoints = positionedSeries.flatMap(({ points }) => points);
    setInspectedDate(minBy(allPoints, ({ x }) => Math.abs(x - nativeEvent.locationX)).date);
  }

  return (
    <View style={styles.chart}>
      <View style={styles.legend}>
        {inspectedPoints.map(({ label, color, value }) => (
          <Text key={label} variant="caption" color={color}>
            {label} {formatValue(value)}
          </Text>
        ))}
        {inspectedPoints.length === 0 &&
          positionedSeries.map(({ label, color, kind }) => (
            <Text key={label} variant="caption">
              <Text variant="captionStrong" color={color}>
                {LEGEND_SYMBOLS[kind]}
              </Text>{' '}
              {label}
            </Text>
          ))}
      </View>

      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={inspectNearestPoint}
        onResponderMove={inspectNearestPoint}
        // The scroll view took the touch, so the user was scrolling rather than inspecting.
        onResponderTerminate={() => setInspectedDate(null)}
        style={[styles.plot, { height }]}
      >
        <Svg width={width} height={height} style={styles.overlay}>
          <Path
            d={ticks.map(({ y }) => `M${AXIS_WIDTH} ${y}H${width}`).join('')}
            stroke={colors.input}
          />
          {drawings}
          {inspectedPoints.length > 0 && (
            <Path d={`M${inspectedPoints[0].x} 0V${height}`} stroke={colors.label} />
          )}
          {inspectedPoints.map(({ label, color, x, y }) => (
            <Circle
              key={label}
              cx={x}
              cy={y}
              r={5}
              fill={color}
              stroke={colors.card}
              strokeWidth={2}
            />
          ))}
        </Svg>
        {ticks.map(({ value, y }) => (
          <Text
            key={value}
            variant="figureSmall"
            color={colors.label}
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            style={[styles.overlay, { top: y - PLOT_PADDING }]}
          >
            {formatCompactNumber(value)}
          </Text>
        ))}
        {inspectedPoints.length > 0 && (
          <ChartTooltip
            text={formatWeekdayDate(inspectedDate, currentDate)}
            x={inspectedPoints[0].x}
            y={inspectedPoints[0].y}
            chartWidth={width}
            chartHeight={height}
          />
        )}
      </View>

      <View aria-hidden style={[styles.dateAxis, axisDates.length === 1 && styles.singleDate]}>
        {axisDates.map((date) => (
          <Text
            key={date}
            variant="caption"
            color={colors.label}
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
          >
            {formatAxisDate(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  legend: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: spacing.xs,
  },
  // Children must not become the touch target, or locationX would be relative to them.
  plot: { pointerEvents: 'box-only' },
  overlay: { position: 'absolute' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  singleDate: { justifyContent: 'center' },
});
