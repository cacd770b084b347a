import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Notice, Skeleton } from '../../../shared/components';
import { colors, sizes } from '../../../shared/theme';
import { useExercises } from '../../exercises';
import { formatOrigin } from '../utils/formatting';
import { listWeekDays } from '../utils/programDays';
import { ProgramDayCard } from './ProgramDayCard';
import { WeekPager } from './WeekPager';

const DAY_CARD_HEIGHT = 95;

function PagedWeek({ progress: { program, statusByDayId }, initialWeek }) {
  const navigation = useNavigation();
  const { exercisesById, isPending } = useExercises();
  const [selectedWeek, setSelectedWeek] = useState(initialWeek);
  const week = Math.min(selectedWeek, program.weeks);
  const days = listWeekDays(program.days, week);
  if (isPending)
    return <Skeleton heights={[...days.map(() => DAY_CARD_HEIGHT), sizes.touchTarget]} />;

  return (
    <>
      {days.map((day) => (
        <ProgramDayCard
          key={day.id}
          day={day}
          exercisesById={exercisesById}
          status={statusByDayId[day.id]}
          onPress={() =>
            navigation.navigate('ProgramDay', { programId: program.id, dayId: day.id })
          }
        />
      ))}
      {days.length === 0 && <Notice message="Nothing is planned for this week." />}
      <WeekPager program={program} week={week} onChange={setSelectedWeek} />
    </>
  );
}

/** The days of a ProgramProgress, a week at a time. It follows the week of the next day. */
export function ProgramWeeks({ progress }) {
  const { program, nextDay } = progress;
  const currentWeek = nextDay?.week ?? program.weeks;
  return (
    <>
      {program.source === 'coach' && (
        <Notice icon={UserRound} color={colors.blue} message={formatOrigin(program)} />
      )}
      <PagedWeek
        key={`${program.id}/${currentWeek}`}
        progress={progress}
        initialWeek={currentWeek}
      />
    </>
  );
}
