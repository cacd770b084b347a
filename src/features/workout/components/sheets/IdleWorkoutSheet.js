import moment from 'moment';
import { useState } from 'react';
import { ConfirmSheet } from '../../../../shared/components';
import { formatTimeOfDay } from '../../../../shared/formatTimeOfDay';
import { useOnResume } from '../../../../shared/hooks/useOnResume';
import { useEndWorkout } from '../../hooks/useEndWorkout';
import { useWorkout, useWorkoutStore } from '../../hooks/useWorkoutStore';
import { getWorkoutAccent } from '../../utils/labels';
import { getLastSetTimeMs, hasCompletedSets, isIdle } from '../../utils/selectors';
import { DiscardSheet } from './EndWorkoutSheets';

/** Opens by itself when the user returns to a workout that was left open for hours. */
export function IdleWorkoutSheet() {
  const workout = useWorkout();
  const { updateWorkout } = useWorkoutStore();
  const { finishWorkout } = useEndWorkout();
  const [openedAtMs, setOpenedAtMs] = useState(Date.now);
  useOnResume(() => setOpenedAtMs(Date.now()));
  if (!isIdle(workout, openedAtMs)) return null;

  const resumeWorkout = () => updateWorkout({ resumedAtMs: openedAtMs });
  if (!hasCompletedSets(workout)) return <DiscardSheet workout={workout} onClose={resumeWorkout} />;

  const lastSetTime = moment(getLastSetTimeMs(workout));
  return (
    <ConfirmSheet
      title="Forgot to finish?"
      message={`Your last set was ${lastSetTime.from(openedAtMs)}. Finish at that time to keep the workout's length right.`}
      confirmLabel={`Finish at ${formatTimeOfDay(lastSetTime)}`}
      cancelLabel="Keep training"
      color={getWorkoutAccent(workout)}
      onConfirm={() => finishWorkout(lastSetTime.valueOf())}
      onClose={resumeWorkout}
    />
  );
}
