import { bodyEntries } from '../../src/modules/body/collections.js';
import { nutritionTargets } from '../../src/modules/nutrition/collections.js';
import { PROFILE_ID, profiles } from '../../src/modules/profile/collections.js';
import { HISTORY_DAY_COUNT } from './createDemoContext.js';

/** Writes what onboarding writes: the profile, a body weight and a nutrition target. */
export async function seedProfile({ name, today, getDay, saveRecords }) {
  await saveRecords(profiles, [
    {
      id: PROFILE_ID,
      name,
      sex: 'male',
      birthYear: 1996,
      heightCm: 180,
      goal: 'strength',
      experience: 'intermediate',
      equipment: ['barbell', 'dumbbell', 'bench', 'cable', 'machine', 'pull_up_bar'],
      activityLevel: 'moderate',
      units: 'metric',
      healthSyncEnabled: false,
    },
  ]);
  await saveRecords(bodyEntries, [{ date: today, weightKg: 80.2 }]);
  await saveRecords(nutritionTargets, [
    {
      id: getDay(HISTORY_DAY_COUNT),
      kcal: 2630,
      proteinG: 144,
      carbsG: 349,
      fatG: 73,
      method: 'manual',
    },
  ]);
}
