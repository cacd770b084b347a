import { useNavigation } from '@react-navigation/native';
import { playHaptic } from '../../../shared/components';
import { useWorkoutStore } from './useWorkoutStore';

/** Returns the two ways to leave the workout screen for good. After a failed write it stays open. */
export function useEndWorkout() {
  const navigation = useNavigation();
  const store = useWorkoutStore();

  async function finishWorkout(endedAtMs = Date.now()) {
    const workout = await store.finishWorkout(endedAtMs);
    if (!workout) return;
    playHaptic('success');
    const { sessionId, date, dayNumber } = workout;
    navigation.replace('WorkoutSummary', { sessionId, date, dayNumber });
  }

  async function discardWorkout() {
    if (await store.discardWorkout()) navigation.popToTop();
  }

  return { finishWorkout, discardWorkout };
}
