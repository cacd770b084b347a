import Check from 'lucide-react-native/icons/check';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Stack, Text, Touchable } from '../../../shared/components';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { applyOpacity, spacing } from '../../../shared/theme';
import { MuscleMap } from '../../exercises';
import { formatSet } from '../../sessions';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useWorkoutStore } from '../hooks/useWorkoutStore';
import { formatSetPosition } from '../utils/labels';
import { buildCompletion, isEmptySet } from '../utils/resolveItem';
import { isPending } from '../utils/selectors';
import { completeSet, selectSet } from '../utils/setTransitions';

const MAP_HEIGHT = 76;
const MAP_DELAY_MS = 200;

function UpNextContent({ resolvedSet, accent, isCompact }) {
  const { applyTransition } = useWorkoutStore();
  const { set, item, exercise, values, units, isValid } = resolvedSet;
  const setText = formatSet(values, exercise, units);
  const isGuarded = useDoubleTapGuard(set.id);
  // The muscle map has hundreds of paths, so it mounts last.
  const mappedExercise = useDebouncedValue(exercise, MAP_DELAY_MS, null);

  return (
    <>
      <Touchable
        label={`Up next: ${exercise.name}, ${setText}`}
        onPress={() => applyTransition(selectSet, set.id)}
        style={styles.summary}
      >
        <Stack gap="none" isFlexible>
          <Text variant="label" numberOfLines={1}>
            Next · {formatSetPosition(set, item)}
          </Text>
          <Text variant={isCompact ? 'subheading' : 'heading'} numberOfLines={2}>
            {exercise.name}
          </Text>
          <Text variant="metric">{setText}</Text>
        </Stack>
        {!isCompact && (
          <View aria-hidden style={styles.map}>
            {mappedExercise && (
              <MuscleMap
                primaryMuscles={mappedExercise.primaryMuscles}
                secondaryMuscles={mappedExercise.secondaryMuscles}
                color={accent}
                height={MAP_HEIGHT}
              />
            )}
          </View>
        )}
      </Touchable>
      {isPending(set) && isValid && !isEmptySet(resolvedSet) && (
        <IconButton
          icon={Check}
          label="Log next set"
          color={accent}
          haptic="impact"
          disabled={isGuarded}
          isPlain
          onPress={() => applyTransition(completeSet, buildCompletion(resolvedSet), Date.now())}
          style={{ backgroundColor: applyOpacity(accent, 0.14) }}
        />
      )}
    </>
  );
}

/**
 * The set after the rest. A tap opens its card, and the check logs it as suggested. The content
 * renders after the timer has been painted.
 */
export function UpNextCard(props) {
  const isContentVisible = useDeferredValue(true, false);
  return (
    <Card style={[styles.card, props.isCompact && styles.compactCard]}>
      {isContentVisible && <UpNextContent {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MAP_HEIGHT + 2 * (spacing.md + 1),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  compactCard: { minHeight: 82 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  map: { minWidth: MAP_HEIGHT, height: MAP_HEIGHT },
});
