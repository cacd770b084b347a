import { useState } from 'react';
import { SectionHeader, Skeleton } from '../../../shared/components';
import { CatalogDownloadState, MuscleSetsCard, useExercises } from '../../exercises';
import { listWeekDays, ProgramDayCard, WeekPager } from '../../programs';
import { DesignDayOverlay } from './DesignDayOverlay';

const MAX_MUSCLE_COUNT = 10;
const UNCOUNTED_CATEGORIES = ['cardio', 'mobility'];

function listStrengthSets(days, exercisesById) {
  return days
    .flatMap(({ items }) => items)
    .map(({ exerciseId, sets }) => ({ exercise: exercisesById[exerciseId], setCount: sets }))
    .filter(({ exercise }) => !UNCOUNTED_CATEGORIES.includes(exercise?.category));
}

/** One week of `design` at a time, with its sets per muscle. A day opens for swaps. */
export function DesignWeeks({ design, onSwap }) {
  const { exercisesById, hasCatalog, isPending } = useExercises();
  const [week, setWeek] = useState(1);
  const [openDayNumber, setOpenDayNumber] = useState(null);
  if (isPending) return <Skeleton heights={[44, 95, 95, 95]} />;
  if (!hasCatalog) return <CatalogDownloadState />;

  const days = listWeekDays(design.days, week);
  const openDay = days.find(({ day }) => day === openDayNumber);
  return (
    <>
      <WeekPager program={design} week={week} onChange={setWeek} />
      {days.map((day) => (
        <ProgramDayCard
          key={day.day}
          day={day}
          exercisesById={exercisesById}
          onPress={() => setOpenDayNumber(day.day)}
        />
      ))}
      <SectionHeader title="Muscles" detail={`week ${week}`} />
      <MuscleSetsCard
        items={listStrengthSets(days, exercisesById)}
        maxMuscleCount={MAX_MUSCLE_COUNT}
      />
      {openDay && (
        <DesignDayOverlay
          design={design}
          day={openDay}
          exercisesById={exercisesById}
          onSwap={onSwap}
          onClose={() => setOpenDayNumber(null)}
        />
      )}
    </>
  );
}
