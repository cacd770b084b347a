import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import {
  DetailHeader,
  Notice,
  Screen,
  ScreenOverlay,
  showToast,
  Stack,
} from '../../../shared/components';
import { ExercisePicker } from '../../exercises';
import { formatWeekLabel, ProgramDayOverview } from '../../programs';

/** One `day` of an unsaved design. It calls `onSwap(dayNumber, previousExercise, nextExercise)`. */
export function DesignDayOverlay({ design, day, exercisesById, onSwap, onClose }) {
  const [replacedExercise, setReplacedExercise] = useState(null);

  function swapExercise([exercise]) {
    if (day.items.some(({ exerciseId }) => exerciseId === exercise.id)) {
      showToast({ message: `${exercise.name} is already in this workout`, isError: true });
      return;
    }
    onSwap(day.day, replacedExercise, exercise);
    setReplacedExercise(null);
  }

  const header = (
    <DetailHeader title={day.title} metric={formatWeekLabel(design, day.week)} onBack={onClose} />
  );
  return (
    <>
      <ScreenOverlay label={day.title} onClose={onClose}>
        <Stack aria-hidden={replacedExercise !== null} isFlexible>
          <Screen header={header}>
            <Notice icon={ArrowLeftRight} message="Tap an exercise to swap it in every week." />
            <ProgramDayOverview
              day={day}
              exercisesById={exercisesById}
              onPressExercise={setReplacedExercise}
            />
          </Screen>
        </Stack>
      </ScreenOverlay>
      {replacedExercise && (
        <ExercisePicker
          replacedExercise={replacedExercise}
          availableEquipment={design.request.equipment}
          onSelect={swapExercise}
          onClose={() => setReplacedExercise(null)}
        />
      )}
    </>
  );
}
