import Svg, { Circle, Polyline } from 'react-native-svg';
import { Stack, Text } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { countDaysBetween } from '../../../../shared/utils/days';

const WIDTH = 64;
const HEIGHT = 28;
const DOT_RADIUS = 3;
const SPAN_DAYS = 13;
const MAX_SCORE = 100;

function toPoint({ date, readiness }, today) {
  // A client in a later time zone can be a day ahead of the coach.
  const ageFraction = Math.max(0, countDaysBetween(date, today)) / SPAN_DAYS;
  return {
    x: DOT_RADIUS + (1 - ageFraction) * (WIDTH - 2 * DOT_RADIUS),
    y: DOT_RADIUS + (1 - readiness / MAX_SCORE) * (HEIGHT - 2 * DOT_RADIUS),
  };
}

/** The latest of two weeks of `scores`, above their line. */
export function ReadinessSparkline({ scores, today }) {
  if (scores.length === 0) return <Text variant="caption">No scores</Text>;

  const points = scores.map((score) => toPoint(score, today));
  const { readiness, band } = scores.at(-1);

  return (
    <Stack
      gap="none"
      align="flex-end"
      role="img"
      aria-label={`Readiness ${readiness}, ${band.label}`}
    >
      <Text variant="numberSmall" color={band.color}>
        {readiness}
      </Text>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.textTertiary}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={DOT_RADIUS} fill={band.color} />
      </Svg>
    </Stack>
  );
}
