import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Text as SvgText } from 'react-native-svg';
import { applyOpacity, colors, fonts } from '../../../shared/theme';

const WIDTH = 320;
const HEIGHT = 212;
const RADIUS = 80;
const LABEL_FRACTION = 1.12;
const GRID_FRACTIONS = [0.25, 0.5, 0.75, 1];
const FONT_SIZE = 12;

function getTextAnchor(x) {
  if (Math.round(x) === 0) return 'middle';
  return x > 0 ? 'start' : 'end';
}

/** Draws score `rows` on one axis each. Compared scores are a dashed outline. */
export function RadarChart({ rows, color }) {
  function getPoint(index, fraction) {
    const angle = (2 * Math.PI * index) / rows.length;
    return [Math.sin(angle) * RADIUS * fraction, -Math.cos(angle) * RADIUS * fraction];
  }

  const formatPoints = (getFraction) =>
    rows
      .map((row, index) => getPoint(index, getFraction(row)).map((value) => value.toFixed(1)))
      .join(' ');

  function renderLabel({ key, label }, index) {
    const [x, y] = getPoint(index, LABEL_FRACTION);
    return (
      <SvgText
        key={key}
        x={x}
        y={y + FONT_SIZE / 3}
        textAnchor={getTextAnchor(x)}
        fill={colors.textSecondary}
        fontFamily={fonts.regular}
        fontSize={FONT_SIZE}
      >
        {label}
      </SvgText>
    );
  }

  return (
    <View aria-hidden style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
        {GRID_FRACTIONS.map((fraction) => (
          <Polygon
            key={fraction}
            points={formatPoints(() => fraction)}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {rows[0].comparedScore !== undefined && (
          <Polygon
            points={formatPoints((row) => row.comparedScore / row.maxScore)}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        <Polygon
          points={formatPoints((row) => row.score / row.maxScore)}
          fill={applyOpacity(color, 0.22)}
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {rows.map(renderLabel)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
