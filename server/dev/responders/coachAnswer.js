import { lowerCase, maxBy, round } from 'lodash-es';

const LOW_READINESS = 40;
const KCAL_STEP = 200;
const PROTEIN_STEP_G = 10;

const formatNumber = (value) => value.toLocaleString('en-US');
const formatSessionCount = (count) => `${count} ${count === 1 ? 'session' : 'sessions'}`;

function answerTraining({ thisWeek, lastWeek, recentSessions, weightUnit }) {
  const [latestSession] = recentSessions;
  if (!latestSession)
    return { text: "You haven't logged a session yet. Finish one and ask again." };

  const { title, date, topSets } = latestSession;
  const topSetText = topSets.length > 0 ? `, led by ${topSets[0]}` : '';
  return {
    text:
      `You logged ${formatSessionCount(thisWeek.sessionCount)} this week and lifted ` +
      `${formatNumber(thisWeek.volume)} ${weightUnit}, after ` +
      `${formatSessionCount(lastWeek.sessionCount)} last week.\n\n` +
      `Your latest was ${title} on ${date}${topSetText}.`,
  };
}

function answerReadiness({ readiness, program }) {
  if (readiness.today === null) return { text: "Do today's check-in first, then ask me again." };
  const workoutTitle = program?.nextWorkout?.title ?? 'your workout';
  const advice =
    readiness.today < LOW_READINESS
      ? `Keep ${workoutTitle} light`
      : `Do ${workoutTitle} as planned`;
  return { text: `Your readiness is ${readiness.today} today. ${advice}.` };
}

function answerNutrition({ nutrition: { target, minKcal, recentDailyAverage }, goal }) {
  if (!minKcal) return { text: 'Set a calorie target and log your weight, then ask me again.' };
  const kcal = Math.max(minKcal, target.kcal + (goal === 'fat_loss' ? -KCAL_STEP : KCAL_STEP));
  const intakeText = recentDailyAverage
    ? `You've averaged ${formatNumber(round(recentDailyAverage.kcal, -1))} kcal a day`
    : "You haven't logged a full day";
  return {
    text: `${intakeText} against a target of ${formatNumber(target.kcal)}. For your goal, I'd try ${formatNumber(kcal)}.`,
    proposal: {
      type: 'nutrition_target',
      kcal,
      proteinG: target.proteinG + PROTEIN_STEP_G,
      fatG: target.fatG,
    },
  };
}

function answerSwap({ programExercises, question }) {
  const swaps = programExercises.flatMap(({ plannedIds, alternativeIds: [replacementId] }) =>
    replacementId ? plannedIds.map((exerciseId) => ({ exerciseId, replacementId })) : [],
  );
  const isMentioned = ({ exerciseId }) => lowerCase(question).includes(lowerCase(exerciseId));
  const swap = maxBy(swaps.filter(isMentioned), 'exerciseId.length') ?? swaps[0];
  if (!swap) return { text: 'Start a program first, then I can suggest a swap.' };
  return {
    text: `Try ${lowerCase(swap.replacementId)} in place of ${lowerCase(swap.exerciseId)}. It trains the same movement with your equipment.`,
    proposal: { type: 'exercise_swap', ...swap },
  };
}

const TOPICS = [
  { pattern: /swap|replace|instead/i, answerQuestion: answerSwap },
  { pattern: /\beat|calorie|macro|protein|target/i, answerQuestion: answerNutrition },
  { pattern: /read(y|iness)|recover|sleep|today/i, answerQuestion: answerReadiness },
];

export function createReply(input) {
  const topic = TOPICS.find(({ pattern }) => pattern.test(input.question));
  return (topic?.answerQuestion ?? answerTraining)(input);
}
