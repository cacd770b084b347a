import { groupBy, map, uniq } from 'lodash-es';
import moment from 'moment-timezone';
import { customExercises } from '../../exercises/collections.js';
import { listExercises } from '../../exercises/repository.js';
import { findProfile } from '../../profile/repository.js';
import { listSuitableExercises } from '../../program-design/rules/selectExercises.js';
import { findRecords } from '../../records/repository.js';
import { calculateMinKcal } from './calculateMinKcal.js';
import {
  findLatestWeight,
  findNutritionTarget,
  listCheckIns,
  listDailyIntakes,
  listWeeklyWeights,
} from './dailyLogQueries.js';
import {
  findActiveProgram,
  listHeaviestSets,
  listRecentSessions,
  listWorkingSets,
  sumSessions,
} from './trainingQueries.js';

const DAY_FORMAT = 'YYYY-MM-DD';
const RECENT_DAY_COUNT = 7;
const WEIGHT_WEEK_COUNT = 4;
const ALTERNATIVE_COUNT = 3;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const addDays = (day, dayCount) => moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);

function getLocalCalendar(timeZone) {
  const now = moment.tz(timeZone && moment.tz.zone(timeZone) ? timeZone : 'UTC');
  return {
    year: now.year(),
    today: now.format(DAY_FORMAT),
    weekStart: now.clone().startOf('isoWeek').format(DAY_FORMAT),
  };
}

/** Groups the catalog exercises of the remaining days by movement, with possible replacements. */
function listProgramExercises(program, profile, catalog) {
  const items = program?.remainingDays.flatMap((day) => day.items) ?? [];
  const plannedExercises = uniq(map(items, 'exerciseId')).flatMap(
    (exerciseId) => catalog.find(({ id }) => id === exerciseId) ?? [],
  );
  const alternatives = (profile ? listSuitableExercises(catalog, profile) : []).filter(
    (exercise) => !plannedExercises.includes(exercise),
  );
  const alternativesByPattern = groupBy(alternatives, 'movementPattern');
  return map(groupBy(plannedExercises, 'movementPattern'), (exercises, pattern) => ({
    plannedIds: map(exercises, 'id'),
    alternativeIds: map(alternativesByPattern[pattern], 'id').slice(0, ALTERNATIVE_COUNT),
  }));
}

async function readTraining(database, userId, { profile, weekStart }) {
  const [catalog, program, sessions, thisWeek, lastWeek] = await Promise.all([
    listExercises(database),
    findActiveProgram(database, userId),
    listRecentSessions(database, userId),
    sumSessions(database, userId, [weekStart, addDays(weekStart, 6)]),
    sumSessions(database, userId, [addDays(weekStart, -7), addDays(weekStart, -1)]),
  ]);
  const sets = await listWorkingSets(database, userId, map(sessions, 'id'));
  const exerciseIds = uniq(map(sets, 'exerciseId'));
  const customIds = exerciseIds.filter((id) => UUID_PATTERN.test(id));
  const [ownExercises, heaviestSets] = await Promise.all([
    findRecords(database, customExercises, userId, customIds),
    listHeaviestSets(database, userId, exerciseIds),
  ]);
  return {
    program,
    sessions,
    thisWeek,
    lastWeek,
    sets,
    heaviestSets,
    exercisesById: new Map(
      [...catalog, ...ownExercises].map((exercise) => [exercise.id, exercise]),
    ),
    programExercises: listProgramExercises(program, profile, catalog),
  };
}

async function readDailyLogs(database, userId, { profile, year, today, weekStart }) {
  const recentDays = [addDays(today, -RECENT_DAY_COUNT), today];
  const [checkIns, dailyIntakes, nutritionTarget, latestWeight, weeklyWeights] = await Promise.all([
    listCheckIns(database, userId, recentDays),
    listDailyIntakes(database, userId, recentDays),
    findNutritionTarget(database, userId, today),
    findLatestWeight(database, userId),
    listWeeklyWeights(database, userId, [addDays(weekStart, -7 * WEIGHT_WEEK_COUNT), today]),
  ]);
  const minKcal =
    profile &&
    latestWeight &&
    calculateMinKcal({ ...profile, ...latestWeight, ageYears: year - profile.birthYear });
  return { checkIns, dailyIntakes, nutritionTarget, latestWeight, weeklyWeights, minKcal };
}

/** Reads what the coach knows about `userId`. No query reads more as the history grows. */
export async function readAthleteData(database, userId) {
  const profile = await findProfile(database, userId);
  const basics = { profile, ...getLocalCalendar(profile?.timeZone) };
  return {
    ...basics,
    ...(await readTraining(database, userId, basics)),
    ...(await readDailyLogs(database, userId, basics)),
  };
}
