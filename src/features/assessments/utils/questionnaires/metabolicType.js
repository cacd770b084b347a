import { colors } from '../../../../shared/theme';
import { countChoices, listChoiceQuestions } from '../questions';

const MIN_LEAD_ANSWER_COUNT = 3;

const SCALES = {
  protein: {
    label: 'Protein',
    color: colors.blue,
    explanation: 'You tend to feel best after hearty, savoury meals.',
    suggestion: 'Notice whether a savoury breakfast carries you further into the day.',
  },
  carb: {
    label: 'Carb',
    color: colors.amber,
    explanation: 'You tend to feel best after lighter meals built on grains and fruit.',
    suggestion: 'Notice whether a light meal before training suits you best.',
  },
  mixed: {
    label: 'Mixed',
    color: colors.violet,
    explanation: 'Your answers show no clear lean toward hearty or light meals.',
    suggestion: 'Enjoy the variety, and let your appetite and training guide each meal.',
  },
};

const QUESTIONS = listChoiceQuestions(SCALES, {
  breakfast: [
    'Which breakfast keeps you going longest?',
    'Eggs or something savoury',
    'Oats, toast or fruit',
    'Either works',
  ],
  morningHunger: [
    'How hungry are you an hour after waking?',
    'Ready for a full plate',
    'Hardly at all',
    'It varies',
  ],
  lunch: [
    'Which lunch leaves you sharpest?',
    'Meat, fish or tofu',
    'Rice, pasta or a sandwich',
    'I notice no difference',
  ],
  snack: [
    'What do you pack for a long journey?',
    'Nuts or cheese',
    'Fruit or crackers',
    'A bit of both',
  ],
  lateMeal: [
    'Dinner is two hours late. How are you?',
    'Irritable or shaky',
    'I barely notice',
    'Hungry, but fine',
  ],
  beforeTraining: [
    'What sits best before training?',
    'Something with protein',
    'A banana or bread',
    'Either works',
  ],
  afterTraining: [
    'What do you want after a hard workout?',
    'Something rich and savoury',
    'Something starchy or sweet',
    'Anything at all',
  ],
  richMeal: [
    'How do you feel after a rich, creamy meal?',
    'Satisfied',
    'Heavy and slow',
    'Much as usual',
  ],
  pasta: [
    'How do you feel after a big bowl of plain pasta?',
    'Sleepy, or soon hungry',
    'Full of energy',
    'Much as usual',
  ],
  juice: [
    'What does juice on an empty stomach do?',
    'Lifts me, then drops me',
    'Keeps me going',
    'Not much',
  ],
  buffet: [
    'Where do you start at a buffet?',
    'The roast or the grill',
    'The bread and salads',
    'A little of everything',
  ],
  dessert: [
    'How would you end a meal out?',
    'With cheese',
    'With sorbet or fruit',
    'It depends on the day',
  ],
  salad: ['Is a vegetable salad enough for lunch?', 'Not nearly', 'Yes, easily', 'Sometimes'],
  supper: [
    'After which dinner do you sleep best?',
    'A filling one',
    'A light one',
    'It makes no difference',
  ],
  busyDay: [
    'How much do you think about food on a busy day?',
    'A lot',
    'I can forget to eat',
    'Around mealtimes',
  ],
});

function getOutcome({ protein, carb, mixed }) {
  if (protein - Math.max(carb, mixed) >= MIN_LEAD_ANSWER_COUNT) return 'protein';
  if (carb - Math.max(protein, mixed) >= MIN_LEAD_ANSWER_COUNT) return 'carb';
  return 'mixed';
}

export const metabolicType = {
  version: 1,
  title: 'Metabolic type',
  summary: 'Which meals you feel best after',
  instruction: 'Choose what is true for you, not what seems healthiest.',
  caution:
    "Metabolic typing is an unvalidated framework for reflection. It doesn't measure your metabolism or change your targets, and it is not medical advice.",
  color: colors.blue,
  questions: QUESTIONS,
  scales: SCALES,
  chartType: 'ring',
  scoreUnit: '',

  scoreAnswers(answers) {
    const scores = countChoices(SCALES, answers);
    const outcome = getOutcome(scores);
    return { outcome, leadingKeys: [outcome], scores };
  },

  describeResult({ outcome }) {
    const { label, color, explanation, suggestion } = SCALES[outcome];
    return {
      title: `${label} type`,
      color,
      explanation,
      suggestions: [
        suggestion,
        'For a week, compare what you ate with your energy the next morning.',
      ],
    };
  },

  describeScore: () => ({ maxScore: QUESTIONS.length }),
};
