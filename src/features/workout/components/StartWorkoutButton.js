import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button } from '../../../shared/components';
import { useTrainingAdvice } from '../../readiness';
import { useWorkoutState, useWorkoutStore } from '../hooks/useWorkoutStore';
import { createWorkout } from '../utils/createWorkout';
import { buildDayPlan, EMPTY_PLAN } from '../utils/plans';
import { ActiveWorkoutSheet } from './sheets/ActiveWorkoutSheet';
import { ReducedLoadSheet } from './sheets/ReducedLoadSheet';

/**
 * Starts `day` of `program`, or `plan`, or else an empty workout. It first settles a workout that
 * is in progress, and offers a reduced load when readiness is low. Other props pass to Button.
 */
export function StartWorkoutButton({
  program,
  day,
  plan = day ? buildDayPlan(program, day) : EMPTY_PLAN,
  label = 'Start workout',
  ...buttonProps
}) {
  const navigation = useNavigation();
  const advice = useTrainingAdvice();
  const store = useWorkoutStore();
  const isLoaded = useWorkoutState((state) => state.isLoaded);
  const isDayActive = useWorkoutState(
    ({ workout }) => Boolean(day) && workout?.programDayId === day.id,
  );
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function openWorkout() {
    closeSheet();
    navigation.navigate('Workout');
  }

  function startPlan(chosenPlan) {
    store.startWorkout(createWorkout(chosenPlan, { createId: randomUUID, nowMs: Date.now() }));
    openWorkout();
  }

  function offerPlan() {
    if (advice && plan.items.length > 0) setSheetName('reducedLoad');
    else startPlan(plan);
  }

  function handlePress() {
    const { workout } = store.getState();
    if (!workout) offerPlan();
    // A workout that is not minimized was started by the first press of a double tap.
    else if (isDayActive || !workout.isMinimized) openWorkout();
    else setSheetName('activeWorkout');
  }

  return (
    <>
      <Button
        label={isDayActive ? 'Resume workout' : label}
        isDisabled={!isLoaded}
        onPress={handlePress}
        {...buttonProps}
      />
      {sheetName === 'activeWorkout' && (
        <ActiveWorkoutSheet onResume={openWorkout} onEnded={offerPlan} onClose={closeSheet} />
      )}
      {sheetName === 'reducedLoad' && advice && (
        <ReducedLoadSheet plan={plan} advice={advice} onStart={startPlan} onClose={closeSheet} />
      )}
    </>
  );
}
