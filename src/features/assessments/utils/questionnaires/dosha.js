import mapValues from 'lodash/mapValues';
import { colors } from '../../../../shared/theme';
import { countChoices, listChoiceQuestions, listKeysFromScore } from '../questions';
import { DOSHA_QUESTION_TEXTS } from './doshaQuestions';

/** A dosha shares the lead when it is at most this many answers behind the highest. */
const MARGIN_ANSWER_COUNT = 2;
const OUTCOMES_BY_LEADING_COUNT = { 1: 'single', 2: 'dual', 3: 'balanced' };

const SCALES = {
  vata: {
    label: 'Vata',
    color: colors.violet,
    explanation: 'Ayurveda describes vata as quick, light and changeable.',
    suggestion: 'See whether regular times for meals and sleep make you feel steadier.',
  },
  pitta: {
    label: 'Pitta',
    color: colors.amber,
    explanation: 'Ayurveda describes pitta as warm, focused and driven.',
    suggestion: 'See how it feels to leave one workout a week easy and unmeasured.',
  },
  kapha: {
    label: 'Kapha',
    color: colors.teal,
    explanation: 'Ayurveda describes kapha as calm, steady and enduring.',
    suggestion: 'See whether a new activity or a training partner lifts your energy.',
  },
};

const QUESTIONS = listChoiceQuestions(SCALES, DOSHA_QUESTION_TEXTS);

export const dosha = {
  version: 1,
  title: 'Ayurveda dosha',
  summary: 'Your mix of vata, pitta and kapha',
  instruction: 'Choose what has been closest for most of your life.',
  caution:
    "Doshas are a traditional framework for reflection, not a validated test. The result doesn't change your targets, and it is not medical advice.",
  color: colors.amber,
  questions: QUESTIONS,
  scales: SCALES,
  chartType: 'ring',
  scoreUnit: '%',

  scoreAnswers(answers) {
    const counts = countChoices(SCALES, answers);
    const highestCount = Math.max(...Object.values(counts));
    const leadingKeys = listKeysFromScore(counts, highestCount - MARGIN_ANSWER_COUNT);
    return {
      outcome: OUTCOMES_BY_LEADING_COUNT[leadingKeys.length],
      leadingKeys,
      scores: mapValues(counts, (count) => Math.round((count / QUESTIONS.length) * 100)),
    };
  },

  describeResult({ outcome, leadingKeys }) {
    const doshas = leadingKeys.map((key) => SCALES[key]);
    const suggestions = [
      ...doshas.map(({ suggestion }) => suggestion),
      'Keep what rings true, and leave the rest.',
    ];
    if (outcome === 'balanced') {
      const explanation = 'Your answers are spread almost evenly over vata, pitta and kapha.';
      return { title: 'Balanced', explanation, suggestions };
    }
    return {
      title: doshas.map(({ label }) => label).join('-'),
      color: doshas[0].color,
      explanation: doshas.map(({ explanation }) => explanation).join(' '),
      suggestions,
    };
  },

  describeScore: () => ({ maxScore: 100 }),
};
