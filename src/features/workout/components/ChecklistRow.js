import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text, Touchable } from '../../../shared/components';
import { applyOpacity, colors, radius, spacing } from '../../../shared/theme';
import { CHECKLIST_ROW_HEIGHT } from '../hooks/useWorkoutLayout';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { selectItem } from '../utils/itemTransitions';
import { isCompleted, isPending, isWarmUp } from '../utils/selectors';

const DISC_SIZE = 24;

function SetDots({ sets, accent }) {
  return sets.map((set) => (
    <View
      key={set.id}
      style={[
        styles.dot,
        isWarmUp(set) && styles.warmUpDot,
        set.status === 'skipped' && styles.skippedDot,
        isCompleted(set) && { backgroundColor: accent },
      ]}
    />
  ));
}

/** The name opens the exercise's card, and the dots open its list of sets. */
export const ChecklistRow = memo(function ChecklistRow({
  item,
  name,
  number,
  accent,
  isCurrent,
  onOpenSheet,
}) {
  const { applyTransition } = useWorkoutStore();
  const completedCount = item.sets.filter(isCompleted).length;
  const isFinished = completedCount > 0 && !item.sets.some(isPending);
  const highlight = {
    borderColor: applyOpacity(accent, 0.3),
    backgroundColor: applyOpacity(accent, 0.1),
  };

  return (
    <Row gap="none" align="stretch" style={styles.row}>
      {isCurrent && <View style={[StyleSheet.absoluteFill, styles.highlight, highlight]} />}
      {item.isLinkedToNext && <View style={styles.supersetLink} />}
      <Touchable
        label={`Go to ${name}`}
        haptic="selection"
        onPress={() => applyTransition(selectItem, item.id)}
        style={styles.exercise}
      >
        <View
          style={[
            styles.disc,
            isCurrent && { borderColor: accent },
            isFinished && { borderColor: accent, backgroundColor: accent },
          ]}
        >
          {isFinished ? (
            <Check size={14} strokeWidth={3} color={colors.background} />
          ) : (
            <Text variant="metric" color={isCurrent && accent} allowFontScaling={false}>
              {number}
            </Text>
          )}
        </View>
        <Text
          variant="bodyStrong"
          color={!isCurrent && colors.textSecondary}
          numberOfLines={1}
          isFlexible
        >
          {name}
        </Text>
      </Touchable>
      <Touchable
        label={`Sets of ${name}, ${completedCount} of ${item.sets.length} done`}
        onPress={() => onOpenSheet({ name: 'sets', itemId: item.id })}
        style={styles.dots}
      >
        <SetDots sets={item.sets} accent={accent} />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { height: CHECKLIST_ROW_HEIGHT },
  highlight: { borderRadius: radius.inset + 2, borderWidth: 1 },
  exercise: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  supersetLink: {
    position: 'absolute',
    left: spacing.md + DISC_SIZE / 2 - 1,
    top: (CHECKLIST_ROW_HEIGHT + DISC_SIZE) / 2,
    width: 2,
    height: CHECKLIST_ROW_HEIGHT - DISC_SIZE,
    backgroundColor: colors.teal,
  },
  dots: {
    minWidth: 64,
    maxWidth: 110,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  warmUpDot: { width: 4, height: 4 },
  skippedDot: { height: 2 },
});
