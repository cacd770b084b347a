import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconButton, Row, Text, Touchable } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../shared/theme';
import { getExerciseUnits } from '../utils/formatting';
import { getExercise, getSetMarker, groupSetsByExercise } from '../utils/sets';
import { SetRow } from './SetRow';

function ExerciseCard({ exercise, sets, units, records, onSelectExercise, onSelectSet, onAddSet }) {
  const Title = onSelectExercise ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Title
          style={styles.title}
          {...(onSelectExercise && {
            label: exercise.name,
            onPress: () => onSelectExercise(exercise),
          })}
        >
          <Text variant="subheading">{exercise.name}</Text>
          {exercise.loadType === 'per_dumbbell' && (
            <Text variant="caption">Weight per dumbbell</Text>
          )}
        </Title>
        {typeof sets[0].supersetGroup === 'number' && (
          <Badge label="Superset" color={colors.teal} />
        )}
        {onAddSet && (
          <IconButton
            icon={Plus}
            label={`Add set to ${exercise.name}`}
            color={colors.textSecondary}
            isPlain
            onPress={() => onAddSet(sets.at(-1))}
            style={styles.addButton}
          />
        )}
      </Row>
      {sets.map((set) => (
        <SetRow
          key={set.id}
          set={set}
          marker={getSetMarker(set, sets)}
          exercise={exercise}
          units={units}
          isRecord={records?.some((record) => record.set.id === set.id)}
          accessory={onSelectSet && <ChevronRight size={18} color={colors.textTertiary} />}
          onPress={onSelectSet && (() => onSelectSet(set))}
        />
      ))}
    </Card>
  );
}

/**
 * One card for each exercise in a session's `sets`. It reads no data, so it also shows another
 * user's session. Only `sets`, `exercisesById` and `units` are required.
 *
 * @param props.records The PersonalRecords to mark.
 * @param props.onAddSet Receives the exercise's last set.
 */
export function SessionExerciseList({ sets, exercisesById, units, settingsById = {}, ...props }) {
  return groupSetsByExercise(sets).map((group) => (
    <ExerciseCard
      key={group.key}
      exercise={getExercise(exercisesById, group.exerciseId)}
      sets={group.sets}
      units={getExerciseUnits(units, settingsById[group.exerciseId])}
      {...props}
    />
  ));
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  addButton: { marginRight: -spacing.md },
});
