import { StyleSheet } from 'react-native';
import { Button, ListCard, Row, Screen, Skeleton, Stack, Text } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../shared/theme';
import { addDays } from '../../../shared/utils/days';
import { MuscleSetsCard } from '../../exercises';
import {
  countSetsByExercise,
  DeletedSessionState,
  findSessionRecords,
  findTopSet,
  formatSet,
  getExercise,
  getExerciseUnits,
  groupSetsByExercise,
  PersonalRecordCards,
  SessionStats,
  useCompletedSessions,
  useSession,
} from '../../sessions';
import { SessionNotesField } from '../components/SessionNotesField';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useWorkoutContext } from '../hooks/useWorkoutContext';
import { describeVolumeChange } from '../utils/describeVolumeChange';
import { getWorkoutAccent } from '../utils/labels';

const COMPARISON_DAY_COUNT = 90;

function TopSetList({ sets, context: { exercisesById, settingsById, units } }) {
  return (
    <ListCard>
      {groupSetsByExercise(sets).map((group) => {
        const exercise = getExercise(exercisesById, group.exerciseId);
        const topSet = { ...findTopSet(group.sets, exercise), rpe: null };
        return (
          <Row key={group.key} style={styles.topSet}>
            <Text variant="bodyStrong" isFlexible>
              {exercise.name}
            </Text>
            <Text variant="metric" color={colors.textSecondary}>
              {formatSet(topSet, exercise, getExerciseUnits(units, settingsById[exercise.id]))}
            </Text>
          </Row>
        );
      })}
    </ListCard>
  );
}

function Summary({ detail, history, context, accent }) {
  if (detail === null) return <DeletedSessionState />;
  if (!detail || !history || !context)
    return <Skeleton heights={[100, 70, 200, 170]} style={styles.heading} />;

  const { session, sets } = detail;
  const { exercisesById, summariesById, settingsById, units } = context;
  const records = findSessionRecords(detail, summariesById, exercisesById);
  return (
    <>
      <Stack gap="xs" align="center" style={styles.heading}>
        <Text variant="label">
          {session.isReducedLoad ? 'Lighter workout complete' : 'Workout complete'}
        </Text>
        <Text variant="headline" role="heading" color={accent} align="center" style={styles.title}>
          {session.title}
        </Text>
        <Text align="center">
          {describeVolumeChange(detail, history) ?? 'Saved to your history'}
        </Text>
      </Stack>
      <SessionStats session={session} units={units} />
      <PersonalRecordCards records={records} units={units} settingsById={settingsById} />
      <MuscleSetsCard items={countSetsByExercise(sets, exercisesById)} color={accent} />
      <TopSetList sets={sets} context={context} />
      <SessionNotesField session={session} />
    </>
  );
}

export function WorkoutSummaryScreen({ navigation, route }) {
  const context = useWorkoutContext();
  const { data: detail } = useSession(route.params);
  const { data: history } = useCompletedSessions({
    from: addDays(route.params.date, -COMPARISON_DAY_COUNT),
  });
  const accent = getWorkoutAccent(route.params);
  const isGuarded = useDoubleTapGuard(route.key, { isGuardedOnMount: true });

  return (
    <Screen
      footer={
        <Button label="Done" color={accent} disabled={isGuarded} onPress={navigation.popToTop} />
      }
    >
      <Summary detail={detail} history={history} context={context} accent={accent} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  title: { fontSize: 32, lineHeight: 38 },
  topSet: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
