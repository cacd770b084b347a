import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { colors, fonts } from '../theme';
import { countDaysBetween, formatDay } from '../utils/days';
import { formatNumber } from '../utils/numbers';
import { Text } from './Text';

const MAX_DAYS_WITHOUT_YEAR = 300;

const CHART_THEME = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.border,
  axis: colors.border,
  text: colors.textPrimary,
  mutedText: colors.textTertiary,
  typography: { fontFamily: fonts.mono, axisLabelSize: 11 },
};

const SERIES_STYLES = {
  line: { strokeWidth: 2.5, dot: false },
  area: { strokeWidth: 2.5, dot: false, area: true, areaFill: { fromOpacity: 0.22, toOpacity: 0 } },
  dottedLine: { strokeWidth: 2.5, dot: { radius: 3, fill: 'series', strokeWidth: 0 } },
  markers: {
    strokeOpacity: 0,
    dot: { radius: 3.5, fill: colors.card, stroke: 'series', strokeWidth: 1.5 },
  },
  dots: { strokeOpacity: 0, dot: { radius: 2, fill: 'series', strokeWidth: 0 } },
};

/** chart-kit pads a constant series by half its value, which flattens the axis. */
function getValueDomain(points, series) {
  const values = series.flatMap(({ key }) => points.flatMap((point) => point[key] ?? []));
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (values.length === 0 || max - min >= 1) return { includeZero: false, nice: true };
  return { min: Math.max(0, Math.floor(min) - 1), max: Math.ceil(max) + 1 };
}

/**
 * A chart on a true time axis. A tap shows that day and `formatReadout(point)` above the plot.
 *
 * @param props.points `{ day, …values }` in ascending order. A null value is a gap.
 * @param props.series `{ key, color, type }`, where type is a key of SERIES_STYLES.
 * @param props.caption Shown above the plot until a point is tapped. It names the unit.
 * Other props, such as `yDomain` and `referenceBands`, pass to chart-kit's LineChart.
 */
export function TimeChart({
  label,
  caption,
  points,
  series,
  formatReadout,
  height = 180,
  yDomain,
  ...props
}) {
  const [width, setWidth] = useState(0);
  const [selectedDay, setSelectedDay] = useState(null);
  const data = useMemo(
    () => points.map((point) => ({ ...point, time: new Date(point.day) })),
    [points],
  );
  const selectedIndex = points.findIndex(({ day }) => day === selectedDay);
  const hasSelection = selectedIndex >= 0;
  const spanDays = points.length > 0 ? countDaysBetween(points[0].day, points.at(-1).day) : 0;
  const axisPattern = spanDays > MAX_DAYS_WITHOUT_YEAR ? 'MMM YYYY' : 'D MMM';

  return (
    <View
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      <Text
        variant="metric"
        color={hasSelection ? colors.textPrimary : undefined}
        numberOfLines={1}
        aria-live="polite"
      >
        {hasSelection
          ? `${formatDay(selectedDay, 'D MMM YYYY')} · ${formatReadout(points[selectedIndex])}`
          : caption}
      </Text>
      <View style={{ height }}>
        {width > 0 && (
          <LineChart
            accessibilityLabel={label}
            data={data}
            xKey="time"
            series={series.map(({ key, color, type = 'line' }) => ({
              key: `${key}-${type}`,
              yKey: key,
              color,
              ...SERIES_STYLES[type],
            }))}
            width={width}
            height={height}
            theme={CHART_THEME}
            curve="monotone"
            legend={false}
            showHorizontalGridLines
            yDomain={yDomain ?? getValueDomain(points, series)}
            labelStrategy="skip"
            labelMinGap={28}
            edgeLabelPolicy="shift"
            formatXLabel={(time) => formatDay(time.toISOString(), axisPattern)}
            formatYLabel={(value) => formatNumber(value, 1)}
            selectedIndex={hasSelection ? selectedIndex : points.length - 1}
            activeDot={{ radius: 4.5, fill: 'series', stroke: colors.card, strokeWidth: 2 }}
            crosshair={hasSelection && { color: colors.textTertiary }}
            interaction={{
              mode: 'tap',
              deselectOnOutsidePress: false,
              onSelect: ({ index }) => setSelectedDay(points[index].day),
            }}
            {...props}
          />
        )}
      </View>
    </View>
  );
}
