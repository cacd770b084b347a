import { randomUUID } from 'node:crypto';
import { mapValues, range, sum, times } from 'lodash-es';
import {
  assessmentResults,
  supplementItems,
  supplementLogs,
} from '../../src/modules/wellness/collections.js';
import { HISTORY_DAY_COUNT } from './createDemoContext.js';

const INTAKE_QUESTION_COUNTS = {
  symptoms: 6,
  disease: 3,
  bloodPressure: 2,
  medication: 2,
  injuries: 2,
  pregnancy: 2,
  history: 2,
};

const LIFESTYLE_ASSESSMENTS = [
  {
    daysAgo: 70,
    outcome: 'high',
    leadingKeys: ['sleep', 'stress', 'mealTiming', 'food', 'hydration', 'movement'],
    answersByScale: {
      food: [3, 3, 4, 2],
      stress: [4, 4, 3, 4],
      sleep: [5, 4, 4, 4],
      mealTiming: [3, 4, 3, 3],
      digestion: [2, 1, 2, 4],
      movement: [4, 3, 1, 2],
      hydration: [3, 3, 3, 2],
    },
  },
  {
    daysAgo: 6,
    outcome: 'high',
    leadingKeys: ['stress', 'sleep', 'mealTiming'],
    answersByScale: {
      food: [2, 2, 3, 1],
      stress: [4, 4, 3, 3],
      sleep: [3, 3, 3, 3],
      mealTiming: [2, 3, 3, 2],
      digestion: [2, 1, 2, 4],
      movement: [3, 2, 1, 2],
      hydration: [2, 3, 2, 2],
    },
  },
];

const SUPPLEMENTS = [
  { name: 'Creatine', dose: 5, unit: 'g', time: 'morning', takenFraction: 0.97 },
  { name: 'Vitamin D', dose: 1000, unit: 'IU', time: 'morning', takenFraction: 0.92 },
  { name: 'Zinc', dose: 15, unit: 'mg', time: 'evening', takenFraction: 0.8 },
];

/** Returns the answers by question id, such as `sleep2`. */
function flattenAnswers(answersByScale) {
  return Object.fromEntries(
    Object.entries(answersByScale).flatMap(([scaleKey, answers]) =>
      answers.map((answer, index) => [`${scaleKey}${index + 1}`, answer]),
    ),
  );
}

function seedAssessments({ getDay, saveRecords }) {
  const getTakenAt = (daysAgo) => `${getDay(daysAgo)}T09:15:00.000Z`;
  const intake = {
    type: 'intake',
    version: 1,
    answers: {
      isActive: true,
      ...flattenAnswers(mapValues(INTAKE_QUESTION_COUNTS, (count) => times(count, () => false))),
    },
    result: {
      outcome: 'ready',
      leadingKeys: [],
      scores: mapValues(INTAKE_QUESTION_COUNTS, () => 0),
    },
    takenAt: getTakenAt(HISTORY_DAY_COUNT),
  };
  const lifestyleAssessments = LIFESTYLE_ASSESSMENTS.map(
    ({ daysAgo, answersByScale, ...result }) => ({
      type: 'hlc',
      version: 1,
      answers: flattenAnswers(answersByScale),
      result: {
        ...result,
        scores: mapValues(
          answersByScale,
          (answers) => ((sum(answers) - answers.length) / (4 * answers.length)) * 100,
        ),
      },
      takenAt: getTakenAt(daysAgo),
    }),
  );
  return saveRecords(assessmentResults, [intake, ...lifestyleAssessments]);
}

/** Today, only the morning doses are taken. */
async function seedSupplements({ getDay, getRandomNumber, saveRecords }) {
  for (const { time, takenFraction, ...fields } of SUPPLEMENTS) {
    const itemId = randomUUID();
    const startDate = getDay(HISTORY_DAY_COUNT - 1);
    const logs = range(HISTORY_DAY_COUNT)
      .filter((daysAgo) =>
        daysAgo === 0 ? time === 'morning' : getRandomNumber(0, 1) < takenFraction,
      )
      .map(getDay)
      .map((date) => ({ id: `${itemId}_${date}_${time}`, itemId, date, time, taken: true }));
    await saveRecords(supplementItems, [
      { ...fields, id: itemId, times: [time], isStopped: false, startDate, pastSchedules: [] },
    ]);
    await saveRecords(supplementLogs, logs);
  }
}

export async function seedWellness(context) {
  await seedAssessments(context);
  await seedSupplements(context);
}
