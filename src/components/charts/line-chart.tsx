import { type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';
import { addLocalDays, countDaysBetween, formatLocalDate, type LocalDate } from '@/domain/dates';
import { findMaxBy } from '@/domain/lists';

import { getAxisRange } from './chart-scale';

const MARGINS = { top: 10, right: 38, bottom: 28, left: 6 };
const SPARKLINE_MARGINS = { top: 5, right: 5, bottom: 5, left: 5 };
const LABEL_PROPS = { fill: colors.textMuted, fontFamily: fonts.regular, fontSize: 12 };

/** Beyond this many days, the time axis names months instead of days. */
const MAX_DAY_LABEL_SPAN = 120;

export interface ChartPoint {
  date: LocalDate;
  value: number;
}

interface LineChartProps {
  /** Summarizes the chart for screen readers. */
  label: string;
  /** Oldest first; at least one. */
  points: readonly ChartPoint[];
  startDate: LocalDate;
  today: LocalDate;
  height: number;
  selectedDate?: LocalDate;
  /** Called with the point nearest to a touch. Without it the chart is a sparkline with no axes. */
  onSelect?: (date: LocalDate) => void;
}

export function LineChart({
  label,
  points,
  startDate,
  today,
  height,
  selectedDate,
  onSelect,
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const margins = onSelect ? MARGINS : SPARKLINE_MARGINS;
  const [right, bottom] = [width - margins.right, height - margins.bottom];
  const dayCount = Math.max(countDaysBetween(startDate, today), 1);
  const dayIndexes = useMemo(
    () => points.map(({ date }) => countDaysBetween(startDate, date)),
    [points, startDate],
  );
  const axis = getAxisRange(points.map(({ value }) => value));

  const getX = (dayIndex: number): number =>
    margins.left + Math.min(dayIndex / dayCount, 1) * (right - margins.left);
  const getY = (value: number): number =>
    bottom - ((value - axis.min) / (axis.max - axis.min)) * (bottom - margins.top);
  const positions = points.map(({ date, value }, index) => ({
    date,
    x: getX(dayIndexes[index] ?? 0),
    y: getY(value),
  }));
  const linePath = `M${positions.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const marker = positions.findLast(({ date }) => date === selectedDate) ?? positions.at(-1);
  const middleDayIndex = Math.round(dayCount / 2);
  const datePattern = dayCount > MAX_DAY_LABEL_SPAN ? 'MMM yyyy' : 'd MMM';

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const nearest = findMaxBy(positions, ({ x }) => -Math.abs(x - nativeEvent.locationX));
    if (nearest) onSelect?.(nearest.date);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, { height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onSelect !== undefined}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
    >
      {width > 0 && marker && (
        <Svg width={width} height={height}>
          {onSelect && (
            <G>
              {Object.values(axis).map((value: number) => (
                <G key={value}>
                  <Line
                    x1={0}
                    x2={right + margins.left}
                    y1={getY(value)}
                    y2={getY(value)}
                    stroke={colors.displayBorder}
                  />
                  <SvgText x={width} y={getY(value) + 4} textAnchor="end" {...LABEL_PROPS}>
                    {value}
                  </SvgText>
                </G>
              ))}
              <SvgText x={0} y={height - 4} {...LABEL_PROPS}>
                {formatLocalDate(startDate, datePattern)}
              </SvgText>
              <SvgText x={getX(middleDayIndex)} y={height - 4} textAnchor="middle" {...LABEL_PROPS}>
                {formatLocalDate(addLocalDays(startDate, middleDayIndex), datePattern)}
              </SvgText>
              <SvgText x={right + margins.left} y={height - 4} textAnchor="end" {...LABEL_PROPS}>
                Today
              </SvgText>
              <Path
                d={`${linePath}V${bottom}H${positions[0]?.x}Z`}
                fill={colors.accent}
                fillOpacity={0.1}
              />
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={marker.y}
                y2={bottom}
                stroke={colors.accentMuted}
                strokeDasharray="2 4"
              />
            </G>
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={points.length > 100 ? 1.5 : 2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={marker.x} cy={marker.y} r={onSelect ? 5 : 3.5} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}

// With `box-only`, `locationX` is relative to the chart and not to the shape under the touch.
const styles = StyleSheet.create({ chart: { pointerEvents: 'box-only' } });
