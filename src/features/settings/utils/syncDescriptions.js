import { formatDay } from '../../../shared/utils/days';
import { formatCount } from '../../../shared/utils/numbers';

const RECORD_NAMES = {
  profiles: 'Profile',
  checkIns: 'Check-in',
  bodyEntries: 'Body entry',
  sessions: 'Workout',
  setEntries: 'Set',
  exerciseSettings: 'Exercise note',
  customExercises: 'Exercise',
  programs: 'Program',
  meals: 'Meal',
  customFoods: 'Food',
  nutritionTargets: 'Nutrition targets',
  assessmentResults: 'Assessment',
  supplementItems: 'Supplement',
  supplementLogs: 'Supplement tick',
  coachMessages: 'Message',
  coachCheckIns: 'Weekly check-in',
};

export function describeSyncStatus({ failedCount, pendingCount, isSyncing, error }) {
  if (failedCount > 0) return 'Needs attention';
  if (isSyncing) return 'Syncing';
  if (pendingCount > 0)
    return `${formatCount(pendingCount, 'entry', 'entries')} saved on this phone`;
  return error ? "Can't reach Tercet right now" : 'Everything is synced';
}

/** Returns `{ title, cause }` for a refused outbox entry. */
export function describeFailedEntry({ collection, record, failureCode }) {
  const details = record
    ? [record.name ?? record.title, record.date && formatDay(record.date, 'D MMM')]
    : ['deleted'];
  return {
    title: [RECORD_NAMES[collection] ?? 'Entry', ...details].filter(Boolean).join(' · '),
    cause:
      failureCode === 'not_found'
        ? 'It belongs to something that is no longer in your account.'
        : "Tercet couldn't accept it. It is still on this phone.",
  };
}

/** Returns a warning about what exists only on this phone, or an empty text when nothing does. */
export function describeSignOutLoss({ unsyncedCount, mealPhotoCount }) {
  return [
    unsyncedCount > 0 &&
      `${formatCount(unsyncedCount, 'entry has', 'entries have')} not synced yet and will be lost. Connect to the internet first to keep everything.`,
    mealPhotoCount > 0 &&
      `${formatCount(mealPhotoCount, 'meal photo is', 'meal photos are')} still waiting in the Food tab and will be lost.`,
  ]
    .filter(Boolean)
    .join(' ');
}
