import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { DetailHeader, IconButton, Row, Screen, Stack, Text } from '../../../shared/components';
import { colors, spacing } from '../../../shared/theme';
import { useExercises } from '../../exercises';
import {
  DayDisc,
  formatWeekLabel,
  ProgramDayOverview,
  ProgramFallbackScreen,
  useProgramProgress,
} from '../../programs';
import { ProgramDayActions } from '../components/ProgramDayActions';

const STATUS_LABELS = { done: 'Done', skipped: 'Skipped', next: 'Up next', upcoming: 'Planned' };

export function ProgramDayScreen({ navigation, route }) {
  const { programId, dayId } = route.params;
  const { data: progress, isPending: isProgramPending } = useProgramProgress(programId);
  const { exercisesById, isPending: isCatalogPending } = useExercises();
  const isPending = isProgramPending || isCatalogPending;
  const day = progress?.program.days.find(({ id }) => id === dayId);
  if (isPending || !day) return <ProgramFallbackScreen isPending={isPending} />;

  const { program, statusByDayId } = progress;
  const isDone = statusByDayId[dayId] === 'done';
  const header = (
    <DetailHeader title={formatWeekLabel(program, day.week)} subtitle={program.title}>
      {!isDone && (
        <IconButton
          icon={Pencil}
          label="Edit program"
          onPress={() => navigation.navigate('ProgramEditor', { programId, week: day.week })}
        />
      )}
    </DetailHeader>
  );

  return (
    <Screen header={header} footer={<ProgramDayActions progress={progress} day={day} />}>
      <Row style={styles.heading}>
        <DayDisc dayNumber={day.day} />
        <Stack gap="none" isFlexible>
          <Text variant="label" color={isDone ? colors.green : undefined}>
            {STATUS_LABELS[statusByDayId[dayId]]}
          </Text>
          <Text variant="headline" role="heading">
            {day.title}
          </Text>
        </Stack>
      </Row>
      <ProgramDayOverview
        day={day}
        exercisesById={exercisesById}
        onPressExercise={({ id }) => navigation.navigate('ExerciseDetail', { exerciseId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
