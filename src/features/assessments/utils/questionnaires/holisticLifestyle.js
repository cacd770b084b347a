import { colors } from '../../../../shared/theme';
import { formatList } from '../../../../shared/utils/formatList';
import {
  calculateScalePercents,
  FREQUENCY_OPTIONS,
  listKeysFromScore,
  listScaleQuestions,
} from '../questions';

const MIN_MODERATE_PERCENT = 35;
const MIN_HIGH_PERCENT = 60;
const TITLE_AREA_COUNT = 2;
const SUGGESTED_AREA_COUNT = 3;

const PRIORITIES = {
  low: { note: 'Low', color: colors.green },
  moderate: { note: 'Moderate', color: colors.amber },
  high: { note: 'High', color: colors.red },
};

const SCALES = {
  food: {
    label: 'Food',
    suggestion: 'Add a vegetable or a piece of fruit to one meal you already eat.',
    questionTexts: [
      'My main meal is a takeaway or comes from a packet.',
      'A whole day passes without vegetables or fruit.',
      'I reach for sweets to keep going.',
      'My meals have little or no protein in them.',
    ],
  },
  stress: {
    label: 'Stress',
    suggestion: 'Keep ten minutes a day free of screens and tasks.',
    questionTexts: [
      'I have more to do than I can manage.',
      'Worries follow me into my time off.',
      'Small things make me snap.',
      'A week passes with no time for something I enjoy.',
    ],
  },
  sleep: {
    label: 'Sleep',
    suggestion: 'Try getting up at the same time every day for a week.',
    questionTexts: [
      'I sleep less than seven hours.',
      'My bedtime moves by more than an hour.',
      'I lie awake for a long time at night.',
      'I start the day feeling unrested.',
    ],
  },
  mealTiming: {
    label: 'Meal timing',
    suggestion: 'Give one meal a regular time, and sit down for it.',
    questionTexts: [
      'I miss a meal without meaning to.',
      'I eat a large meal just before bed.',
      'I wait to eat until I am ravenous.',
      'My meals fall at very different times from day to day.',
    ],
  },
  digestion: {
    label: 'Digestion',
    suggestion: 'Slow down at meals, and see a doctor if discomfort keeps coming back.',
    questionTexts: [
      'I feel bloated after eating.',
      'I get heartburn or a sore stomach.',
      'My bowel habits are unpredictable.',
      'I finish a meal in a rush.',
    ],
  },
  movement: {
    label: 'Movement',
    suggestion: 'Take a ten-minute walk after one meal a day.',
    questionTexts: [
      'I sit for two hours without getting up.',
      'A day passes without a walk outside.',
      'A week passes without exercise that makes me breathe harder.',
      'I feel stiff doing everyday things.',
    ],
  },
  hydration: {
    label: 'Hydration',
    suggestion: 'Keep water within reach, and have a glass with each meal.',
    questionTexts: [
      'Half a day passes before I drink any water.',
      'I notice that I am very thirsty.',
      'My urine is dark by the afternoon.',
      'I train with nothing to drink.',
    ],
  },
};

const QUESTIONS = listScaleQuestions(SCALES, FREQUENCY_OPTIONS);

export function getPriority(percent) {
  if (percent >= MIN_HIGH_PERCENT) return 'high';
  return percent >= MIN_MODERATE_PERCENT ? 'moderate' : 'low';
}

export const holisticLifestyle = {
  version: 1,
  title: 'Holistic life coaching',
  summary: 'Which daily habit to work on first',
  instruction: 'How often was this true in the past month?',
  caution:
    'This reflects your own answers and is not medical advice. Talk to a doctor about sleep, mood or digestion problems that last.',
  color: colors.green,
  questions: QUESTIONS,
  scales: SCALES,
  chartType: 'radar',
  scoreUnit: '%',

  scoreAnswers(answers) {
    const scores = calculateScalePercents(QUESTIONS, answers);
    return {
      outcome: getPriority(Math.max(...Object.values(scores))),
      leadingKeys: listKeysFromScore(scores, MIN_MODERATE_PERCENT),
      scores,
    };
  },

  describeResult({ outcome, leadingKeys }) {
    const areas = leadingKeys.slice(0, SUGGESTED_AREA_COUNT).map((key) => SCALES[key]);
    const names = areas.slice(0, TITLE_AREA_COUNT).map(({ label }) => label.toLowerCase());
    return {
      title: outcome === 'low' ? 'Your habits look steady' : `Start with ${formatList(names)}`,
      explanation:
        'The higher an area scores, the higher its priority: it is where a small change could do the most.',
      suggestions: [
        ...areas.map(({ suggestion }) => suggestion),
        'Keep what already works, and change one thing at a time.',
        'Take this again in a month to see what has moved.',
      ],
    };
  },

  describeScore: (score) => ({ maxScore: 100, ...PRIORITIES[getPriority(score)] }),
};
