import { maxBy, meanBy, partition } from 'lodash-es';
import { sanitizeUserText } from '../../language-model/promptText.js';
import { NUTRIENT_FIELDS } from './dailyLogQueries.js';
import { describeTraining } from './describeTraining.js';
import { convertWeight, formatDay, getWeightUnit } from './formatting.js';

// With the instructions and the reply, this leaves about 400 of the 4,000 tokens for earlier turns.
const MAX_INPUT_BYTES = 6300;

/** The lists that can be shortened, and the relative share of the space that each keeps. */
const LIST_SHARES = { recentSessions: 3, programExercises: 2, personalRecords: 1 };

const countBytes = (value) => Buffer.byteLength(JSON.stringify(value));

function averageIntakes(intakes) {
  if (intakes.length === 0) return null;
  return Object.fromEntries(
    NUTRIENT_FIELDS.map((field) => [field, Math.round(meanBy(intakes, field))]),
  );
}

/** Today is reported apart, because its log is incomplete. A day without meals is not a zero. */
function describeNutrition({ nutritionTarget, minKcal, dailyIntakes, today }) {
  const [todayIntakes, earlierIntakes] = partition(dailyIntakes, { date: today });
  return {
    target: nutritionTarget ?? null,
    minKcal: (nutritionTarget && minKcal) ?? null,
    todaySoFar: averageIntakes(todayIntakes),
    recentDailyAverage: averageIntakes(earlierIntakes),
    averagedDayCount: earlierIntakes.length,
  };
}

function describeReadiness(athlete) {
  const { checkIns, today } = athlete;
  const todayCheckIn = checkIns.find(({ date }) => date === today);
  return {
    today: todayCheckIn?.readiness ?? null,
    sleepHours: todayCheckIn?.sleepHours ?? null,
    byDay: Object.fromEntries(
      checkIns.map(({ date, readiness }) => [formatDay(date, athlete), readiness]),
    ),
  };
}

function describeBodyWeight(athlete) {
  const { latestWeight, weeklyWeights } = athlete;
  if (!latestWeight) return null;
  return {
    latest: convertWeight(latestWeight.weightKg, athlete),
    date: formatDay(latestWeight.date, athlete),
    averageByWeek: Object.fromEntries(
      weeklyWeights.map(({ weekStart, weightKg }) => [
        formatDay(weekStart, athlete),
        convertWeight(weightKg, athlete),
      ]),
    ),
  };
}

/** Drops entries from the end of the list that most exceeds its share, until `input` fits. */
function limitInputSize(input) {
  const listNames = Object.keys(LIST_SHARES).filter((name) => input[name].length > 0);
  if (countBytes(input) <= MAX_INPUT_BYTES || listNames.length === 0) return input;
  const name = maxBy(listNames, (listName) => countBytes(input[listName]) / LIST_SHARES[listName]);
  return limitInputSize({ ...input, [name]: input[name].slice(0, -1) });
}

/** Returns the prompt's input for the result of `readAthleteData`, in the user's days and units. */
export function buildPromptInput(questionText, athlete) {
  const { profile, today } = athlete;
  return limitInputSize({
    today: formatDay(today, athlete),
    weightUnit: getWeightUnit(athlete),
    goal: profile?.goal,
    experience: profile?.experience,
    ...describeTraining(athlete),
    readiness: describeReadiness(athlete),
    nutrition: describeNutrition(athlete),
    bodyWeight: describeBodyWeight(athlete),
    question: sanitizeUserText(questionText, profile?.name),
  });
}
