import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card, Row, Stack, Text } from '../../../shared/components';
import { applyOpacity, colors, radius, spacing } from '../../../shared/theme';
import { formatPercent } from '../utils/formatMeasures';
import { getRangeColor } from '../utils/getRangeColor';
import { LIFT_GUIDES } from '../utils/liftGuides';
import { isShortRep } from '../utils/summarizeSet';

const MIN_BAR_COUNT = 5;
const MAX_LABELLED_BAR_COUNT = 6;

function getVerdict(rep, rangeName) {
  if (!rep) return { text: '' };
  if (rep.romPct === null) return { text: 'Needs a side view', color: colors.textSecondary };
  return { text: isShortRep(rep) ? 'Short rep' : `Good ${rangeName}`, color: getRangeColor(rep) };
}

function RepBar({ rep, hasLabel }) {
  const fillStyle = rep && { height: `${rep.romPct ?? 100}%`, backgroundColor: getRangeColor(rep) };
  return (
    <Stack gap="xs" isFlexible>
      <View style={styles.track}>
        <View style={[styles.fill, fillStyle]} />
      </View>
      {hasLabel && (
        <Text variant="metric" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatPercent(rep?.romPct ?? null)}
        </Text>
      )}
    </Stack>
  );
}

export function RepBarsCard({ store, liftId }) {
  const reps = useStore(store, (state) => state.reps);
  const { rangeName } = LIFT_GUIDES[liftId];
  const barCount = Math.max(MIN_BAR_COUNT, reps.length);
  const hasLabels = barCount <= MAX_LABELLED_BAR_COUNT;
  const verdict = getVerdict(reps.at(-1), rangeName);
  return (
    <Card style={styles.card}>
      <Row gap="xs" justify="space-between" style={styles.heading}>
        <Text variant="label">{rangeName} per rep</Text>
        <Text variant="captionStrong" color={verdict.color} style={styles.verdict}>
          {verdict.text}
        </Text>
      </Row>
      <Row gap={hasLabels ? 'sm' : 'xs'} align="stretch" style={styles.bars}>
        {range(barCount).map((index) => (
          <RepBar key={index} rep={reps[index]} hasLabel={hasLabels} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    backgroundColor: applyOpacity(colors.card, 0.9),
  },
  heading: { minHeight: 20 },
  verdict: { flexShrink: 1 },
  bars: { height: 68, overflow: 'hidden' },
  track: {
    flex: 1,
    justifyContent: 'flex-end',
    borderRadius: radius.inset,
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.inset },
});
