import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Row, Text } from '../../../shared/components';
import { colors, radius } from '../../../shared/theme';
import { formatSignedNumber } from '../../../shared/utils/numbers';
import { getPointsColor } from '../utils/bands';
import { NEUTRAL_SCORE } from '../utils/calculateReadiness';
import { listBreakdownRows } from '../utils/explainReadiness';

const FULL_BAR_POINTS = 10;
const NARROW_SCREEN_WIDTH = 360;

function BreakdownRow({ label, detail, points }) {
  const { width, fontScale } = useWindowDimensions();
  const color = points === 0 ? colors.textTertiary : getPointsColor(points);
  const barStyle = {
    width: `${Math.min(Math.abs(points) / FULL_BAR_POINTS, 1) * 50}%`,
    backgroundColor: color,
  };
  return (
    <Row gap="sm" accessible>
      <Text variant="bodyStrong" style={{ minWidth: 72 * Math.min(fontScale, 1.4) }}>
        {label}
      </Text>
      <Text variant="caption" color={colors.textSecondary} isFlexible>
        {detail}
      </Text>
      <View style={[styles.track, width < NARROW_SCREEN_WIDTH && styles.narrowTrack]}>
        <View
          style={[styles.bar, points > 0 ? styles.positiveBar : styles.negativeBar, barStyle]}
        />
      </View>
      <Text variant="numberSmall" color={color} align="right" style={styles.points}>
        {formatSignedNumber(points)}
      </Text>
    </Row>
  );
}

export function BreakdownCard({ scoredCheckIn }) {
  return (
    <Card>
      <Row>
        <Text variant="label" isFlexible>
          What moved it
        </Text>
        <Text variant="caption">from a neutral {NEUTRAL_SCORE}</Text>
      </Row>
      {listBreakdownRows(scoredCheckIn).map((row) => (
        <BreakdownRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { width: 72, height: 6, borderRadius: radius.full, backgroundColor: colors.selected },
  narrowTrack: { width: 40 },
  bar: { position: 'absolute', height: 6, borderRadius: radius.full },
  positiveBar: { left: '50%' },
  negativeBar: { right: '50%' },
  points: { minWidth: 30 },
});
