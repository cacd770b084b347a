import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Skeleton } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { addDays, getWeekStart } from '../../../shared/utils/days';
import { useRecordQuery } from '../../../storage';
import { useExercises } from '../../exercises';
import { useUnits } from '../../profile';
import { useCompletedSessions } from '../../sessions';
import { sumWeeks } from '../utils/progress';
import { MuscleSetsSection } from './MuscleSetsSection';
import { NoSessionsState } from './NoSessionsState';
import { OneRepMaxSection } from './OneRepMaxSection';
import { WeeklyVolumeCard } from './WeeklyVolumeCard';

const WEEK_COUNT = 12;

const HAS_SESSIONS_QUERY = {
  queryKey: ['hasCompletedSessions'],
  collections: ['sessions'],
  readData: async (recordStore) =>
    Boolean(await recordStore.findLatestRecord('sessions', ({ status }) => status === 'completed')),
};

/** Weekly volume, sets per muscle and estimated one-rep max, as cards for a scrolling Screen. */
export function ProgressOverview() {
  const today = useToday();
  const { weightUnit } = useUnits();
  const { exercisesById, isPending } = useExercises();
  const { data: hasSessions } = useRecordQuery(HAS_SESSIONS_QUERY);
  const { data: history } = useCompletedSessions({ from: addDays(today, -7 * WEEK_COUNT) });

  if (!history || isPending || hasSessions === undefined) return <Skeleton heights={[280, 240]} />;
  if (!hasSessions) {
    return (
      <NoSessionsState
        icon={TrendingUp}
        title="No progress to show yet"
        message="Your volume, sets per muscle and strength appear after your first workout."
      />
    );
  }

  const sessions = history.map(({ session }) => session);
  return (
    <>
      <WeeklyVolumeCard
        weeks={sumWeeks(sessions, getWeekStart(today), WEEK_COUNT)}
        weightUnit={weightUnit}
      />
      <MuscleSetsSection history={history} exercisesById={exercisesById} today={today} />
      <OneRepMaxSection exercisesById={exercisesById} today={today} />
    </>
  );
}
