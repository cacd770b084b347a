import { keyBy } from 'lodash-es';
import { allocateSets } from './allocateSets.js';
import { completeDay } from './completeDay.js';
import { prescribeLift } from './prescribeLift.js';
import { listSuitableExercises, selectExercises } from './selectExercises.js';
import { SPLITS } from './splits.js';

const CARDIO_FRACTIONS = { strength: 0, muscle_gain: 0, fat_loss: 0.27, general_fitness: 0.25 };
const MIN_SESSION_MINUTES_WITH_CARDIO = 40;
const MAX_OVERRUN_SEC = 60;

function getMaxLiftingDurationSec({ goal, sessionMinutes }) {
  const hasCardio = sessionMinutes >= MIN_SESSION_MINUTES_WITH_CARDIO;
  const cardioFraction = hasCardio ? CARDIO_FRACTIONS[goal] : 0;
  return sessionMinutes * 60 * (1 - cardioFraction) + MAX_OVERRUN_SEC;
}

/**
 * Drafts the first week for a ProgramDesignRequest from the training rules.
 *
 * @returns {{ day: number, title: string, items: object[] }[]} Each item is a ProgramItem with a
 *   `role`: one of LIFT_ROLES, 'cardio' or 'stretch'.
 */
export function buildWeekTemplate(request, catalog) {
  const { slotsByTitle } = SPLITS[request.daysPerWeek];
  const suitableExercisesById = keyBy(listSuitableExercises(catalog, request), 'id');
  const candidateDays = Object.values(slotsByTitle).map((slots) =>
    selectExercises(slots, request, suitableExercisesById).map(({ exercise, isMainSlot }) => ({
      exercise,
      item: prescribeLift(exercise, request, isMainSlot),
    })),
  );
  const liftDays = allocateSets(candidateDays, {
    experience: request.experience,
    maxDurationSec: getMaxLiftingDurationSec(request),
  });

  return Object.keys(slotsByTitle).map((title, index) => ({
    day: index + 1,
    title,
    items: completeDay(liftDays[index], request, catalog),
  }));
}
