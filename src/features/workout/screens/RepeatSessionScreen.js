import Play from 'lucide-react-native/icons/play';
import {
  DetailHeader,
  ListCard,
  ListRow,
  PageHeading,
  Screen,
  Skeleton,
} from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { MuscleSetsCard, useExercises } from '../../exercises';
import { DeletedSessionState, getExercise, groupSetsByExercise, useSession } from '../../sessions';
import { StartWorkoutButton } from '../components/StartWorkoutButton';
import { buildRepeatPlan, countPlannedSets } from '../utils/plans';

function describeItem(item) {
  const setCount = countPlannedSets(item);
  return item.repsTarget
    ? `${setCount} × ${item.repsTarget.replace('-', '–')}`
    : formatCount(setCount, 'set');
}

export function RepeatSessionScreen({ route }) {
  const { data: detail } = useSession(route.params);
  const { exercisesById, isPending } = useExercises();
  const header = <DetailHeader title="Repeat workout" />;
  if (!detail || isPending) {
    return (
      <Screen header={header}>
        {detail === null ? <DeletedSessionState /> : <Skeleton heights={[90, 280]} />}
      </Screen>
    );
  }

  const plan = buildRepeatPlan(detail.session, groupSetsByExercise(detail.sets));
  const exerciseSets = plan.items.map((item) => ({
    exercise: getExercise(exercisesById, item.exerciseId),
    setCount: countPlannedSets(item),
  }));

  return (
    <Screen
      header={header}
      footer={<StartWorkoutButton plan={plan} icon={Play} color={colors.red} />}
    >
      <PageHeading
        title={plan.title}
        message="The same exercises and sets, with weights from your latest training."
      />
      <ListCard>
        {plan.items.map((item, index) => (
          <ListRow
            key={index}
            title={getExercise(exercisesById, item.exerciseId).name}
            value={describeItem(item)}
          />
        ))}
      </ListCard>
      <MuscleSetsCard items={exerciseSets} />
    </Screen>
  );
}
