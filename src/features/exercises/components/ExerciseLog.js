import ChartLine from 'lucide-react-native/icons/chart-line';
import { EmptyState, Skeleton } from '../../../shared/components';
import { useUnits } from '../../profile';
import { getExerciseUnits, useExerciseHistory, useExerciseSetting } from '../../sessions';
import { ExerciseHistory } from './ExerciseHistory';
import { ExerciseRecords } from './ExerciseRecords';

/** The user's results for `exercise`. `section` is 'records' or 'history'. */
export function ExerciseLog({ exercise, section, color }) {
  const { data: history } = useExerciseHistory(exercise);
  const { setting } = useExerciseSetting(exercise.id);
  const units = getExerciseUnits(useUnits(), setting);

  if (!history) return <Skeleton heights={[180, 260]} />;
  if (history.length === 0) {
    return (
      <EmptyState
        icon={ChartLine}
        color={color}
        title="No sets yet"
        message="Add it to a workout. Your sets, records and charts will appear here."
      />
    );
  }
  if (section === 'history') {
    return <ExerciseHistory exercise={exercise} history={history} units={units} />;
  }
  return <ExerciseRecords exercise={exercise} history={history} units={units} color={color} />;
}
