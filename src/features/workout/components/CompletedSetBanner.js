import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Badge, Button, playHaptic, Row, Stack, Text, Touchable } from '../../../shared/components';
import { colors, radius, spacing } from '../../../shared/theme';
import { describePersonalRecord, formatSet, toSetDraft } from '../../sessions';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { reopenSet, selectSet } from '../utils/setTransitions';

/**
 * The set that was logged last, with any record that it broke. A tap opens it for correction.
 * `isNew` is false for a set logged before the screen opened, whose record was announced then.
 */
export function CompletedSetBanner({ resolvedSet, isNew, isCompact }) {
  const { applyTransition } = useWorkoutStore();
  const { set, exercise, units, fields, records } = resolvedSet;
  const setText = formatSet(set.values, exercise, units);
  const record = records.find((candidate) => candidate.set.id === set.id);
  const recordLabel = record && describePersonalRecord(record, units).label;

  useEffect(() => {
    if (!isNew || !recordLabel) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`New record. ${recordLabel}`);
  }, [set.id, isNew, recordLabel]);

  return (
    <Row gap="none" style={styles.banner}>
      <Touchable
        label={`Correct ${setText}`}
        onPress={() => applyTransition(selectSet, set.id)}
        style={styles.summary}
      >
        {record ? (
          <Trophy size={18} color={colors.amber} />
        ) : (
          <Check size={18} color={colors.green} />
        )}
        <Stack gap="none" isFlexible>
          <Text variant="metric" color={colors.textPrimary} style={styles.setText}>
            {setText}
          </Text>
          {record && (
            <Text variant="caption" color={colors.amber} numberOfLines={1}>
              {recordLabel}
            </Text>
          )}
        </Stack>
        {record && !isCompact && <Badge label="Record" color={colors.amber} />}
      </Touchable>
      <Button
        label="Undo"
        variant="plain"
        onPress={() => applyTransition(reopenSet, set.id, toSetDraft(fields, set.values))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.row, backgroundColor: colors.inset },
  summary: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.md + 2,
  },
  setText: { fontSize: 14 },
});
