import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTimerDeadline, useTimerNotification } from './hooks/useTimerEffects';
import { useWorkoutState, useWorkoutStore } from './hooks/useWorkoutStore';
import { isIdle } from './utils/selectors';

function TimerTasks({ workout }) {
  useTimerDeadline(workout.timer);
  useTimerNotification(workout);
  return null;
}

/** Reopens the workout after a launch, and runs its timer on every screen. */
export function BackgroundTasks() {
  const navigation = useNavigation();
  const store = useWorkoutStore();
  const { workout, isLoaded } = useWorkoutState();

  useEffect(() => {
    const restoredWorkout = isLoaded && store.getState().workout;
    if (restoredWorkout && (!restoredWorkout.isMinimized || isIdle(restoredWorkout, Date.now()))) {
      navigation.navigate('Workout');
    }
  }, [isLoaded, store, navigation]);

  return workout && <TimerTasks workout={workout} />;
}
