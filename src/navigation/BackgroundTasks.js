import { useState } from 'react';
import { BackgroundTasks as AuthTasks } from '../features/auth/BackgroundTasks';
import { BackgroundTasks as CoachingTasks } from '../features/coaching/BackgroundTasks';
import { BackgroundTasks as ExercisesTasks } from '../features/exercises/BackgroundTasks';
import { BackgroundTasks as NutritionTasks } from '../features/nutrition/BackgroundTasks';
import { BackgroundTasks as ProfileTasks } from '../features/profile/BackgroundTasks';
import { BackgroundTasks as ReadinessTasks } from '../features/readiness/BackgroundTasks';
import { BackgroundTasks as SessionsTasks } from '../features/sessions/BackgroundTasks';
import { BackgroundTasks as SubscriptionTasks } from '../features/subscription/BackgroundTasks';
import { BackgroundTasks as SupplementsTasks } from '../features/supplements/BackgroundTasks';
import { BackgroundTasks as WorkoutTasks } from '../features/workout/BackgroundTasks';
import { useRecordStore } from '../storage';
import { useHasLaunchSettled } from './useHasLaunchSettled';

function DeferredTasks() {
  return (
    <>
      <AuthTasks />
      <CoachingTasks />
      <ExercisesTasks />
      <NutritionTasks />
      <ProfileTasks />
      <ReadinessTasks />
      <SessionsTasks />

      <SubscriptionTasks />
      <SupplementsTasks />
    </>
  );
}

/** Work that runs whichever screen is open. Only the workout's is needed at launch. */
export function BackgroundTasks() {
  const hasLaunchSettled = useHasLaunchSettled();
  // Right after a sign-in the tier and the catalog are not cached, so their tasks cannot wait.
  const { storage } = useRecordStore();
  const [isFirstLaunch] = useState(() => storage.listKeys('values/').length === 0);
  return (
    <>
      <WorkoutTasks />
      {(isFirstLaunch || hasLaunchSettled) && <DeferredTasks />}
    </>
  );
}
