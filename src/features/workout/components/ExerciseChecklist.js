import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text, Touchable } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { getExercise } from '../../sessions';
import { CHECKLIST_ROW_HEIGHT } from '../hooks/useWorkoutLayout';
import { getWorkoutAccent } from '../utils/labels';
import { findItemOfSet } from '../utils/selectors';
import { ChecklistRow } from './ChecklistRow';

function AddExerciseRow({ onPress }) {
  return (
    <Touchable label="Add another exercise" onPress={onPress} style={styles.addRow}>
      <Plus size={20} color={colors.textTertiary} />
      <Text color={colors.textTertiary}>Add another exercise</Text>
    </Touchable>
  );
}

function OverflowFade() {
  return (
    <View style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="checklistFade" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0.9} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#checklistFade)" />
      </Svg>
    </View>
  );
}

/** The workout's exercises. Beyond `maxRowCount` the list scrolls, and follows the current one. */
export const ExerciseChecklist = memo(function ExerciseChecklist({
  workout,
  exercisesById,
  maxRowCount,
  onOpenSheet,
}) {
  const scrollRef = useRef(null);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const { items } = workout;
  const currentIndex = items.indexOf(findItemOfSet(workout, workout.currentSetId));
  const leadingRowCount = maxRowCount > 2 ? 1 : 0;

  useEffect(() => {
    if (currentIndex < 0) return undefined;
    const y = Math.max(0, currentIndex - leadingRowCount) * CHECKLIST_ROW_HEIGHT;
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollTo({ y }));
    return () => cancelAnimationFrame(frame);
  }, [currentIndex, leadingRowCount]);

  function handleScroll({ nativeEvent }) {
    setFirstVisibleIndex(Math.round(nativeEvent.contentOffset.y / CHECKLIST_ROW_HEIGHT));
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        bounces={false}
        snapToInterval={CHECKLIST_ROW_HEIGHT}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={Number.isFinite(maxRowCount) && { maxHeight: maxRowCount * CHECKLIST_ROW_HEIGHT }}
      >
        {items.map((item, index) => (
          <ChecklistRow
            key={item.id}
            item={item}
            name={getExercise(exercisesById, item.exerciseId).name}
            number={index + 1}
            accent={getWorkoutAccent(workout)}
            isCurrent={index === currentIndex}
            onOpenSheet={onOpenSheet}
          />
        ))}
        <AddExerciseRow onPress={() => onOpenSheet({ name: 'addExercise' })} />
      </ScrollView>
      {firstVisibleIndex + maxRowCount < items.length && <OverflowFade />}
    </View>
  );
});

const styles = StyleSheet.create({
  addRow: {
    height: CHECKLIST_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingLeft: spacing.md + 2,
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 34, pointerEvents: 'none' },
});
