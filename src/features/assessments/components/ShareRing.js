import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../shared/components';

const SIZE = 168;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 4;

/** Draws score `rows` as shares of one ring, around the largest share. */
export function ShareRing({ rows }) {
  const visibleRows = rows.filter(({ score }) => score > 0);
  const largestRow = maxBy(rows, 'score');
  const getArcLength = (arcRows) =>
    (sumBy(arcRows, 'score') / sumBy(rows, 'score')) * CIRCUMFERENCE;

  return (
    <View aria-hidden style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.arcs]}>
        <Svg width={SIZE} height={SIZE}>
          {visibleRows.map((row, index) => (
            <Circle
              key={row.key}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={row.color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                getArcLength([row]) - GAP_LENGTH,
                CIRCUMFERENCE - getArcLength([row]) + GAP_LENGTH,
              ]}
              strokeDashoffset={getArcLength(visibleRows.slice(index))}
            />
          ))}
        </Svg>
      </View>
      <Text variant="numberLarge">
        {Math.round((largestRow.score / largestRow.maxScore) * 100)}%
      </Text>
      <Text variant="label" color={largestRow.color}>
        {largestRow.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  arcs: { transform: [{ rotate: '-90deg' }] },
});
