import mapValues from 'lodash/mapValues';
import { colors } from '../../../../shared/theme';
import { listScaleQuestions } from '../questions';

const OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const SCALES = {
  symptoms: {
    label: 'Warning symptoms',
    suggestion: 'Note when the symptom comes and how long it lasts, and tell your doctor.',
    questionTexts: [
      'Do you get pain, pressure or tightness in your chest, at rest or when you move?',
      'Do you get unusually short of breath at rest, lying down or with light effort?',
      'In the past year, have you fainted or come close to it?',
      'Does your heart ever race, pound or skip for no clear reason?',
      'Do your ankles swell without an injury?',
      'Does walking bring on calf pain that eases when you stop?',
    ],
  },
  disease: {
    label: 'Known conditions',
    suggestion: 'Ask your doctor how hard you can train, and what should make you stop.',
    questionTexts: [
      'Have you been diagnosed with a heart or blood vessel condition, or had a stroke?',
      'Do you have diabetes or another metabolic disease?',
      'Do you have kidney disease?',
    ],
  },
  bloodPressure: {
    label: 'Blood pressure',
    suggestion:
      'Have your blood pressure checked before heavy lifting, and breathe through every rep.',
    questionTexts: [
      'Have you been told that your blood pressure is high?',
      'Have you been told that your blood pressure is low?',
    ],
  },
  medication: {
    label: 'Medication',
    suggestion:
      'Ask a pharmacist whether your medication affects your pulse or balance in training.',
    questionTexts: [
      'Do you take a prescribed medicine regularly?',
      'Has any of your medication changed in the past three months?',
    ],
  },
  injuries: {
    label: 'Injuries',
    suggestion: 'Swap any exercise that hurts. A physiotherapist can help you build back up.',
    questionTexts: [
      'Does pain in a joint, a muscle or your back limit how you move?',
      'Have you had surgery or a serious injury in the past year?',
    ],
  },
  pregnancy: {
    label: 'Pregnancy',
    suggestion: 'Go through your training plan with your midwife or doctor.',
    questionTexts: [
      'Are you pregnant, or could you be?',
      'Have you given birth in the past six months?',
    ],
  },
  history: {
    label: 'Other history',
    suggestion: 'Tell your doctor about your training, and about your lung or family history.',
    questionTexts: [
      'Do you have asthma or another lung condition?',
      'Did a parent or sibling have serious heart trouble before the age of 60?',
    ],
  },
};

const QUESTIONS = [
  {
    id: 'isActive',
    text: 'For the past three months, have you exercised for half an hour on three or more days a week?',
    options: OPTIONS,
  },
  ...listScaleQuestions(SCALES, OPTIONS),
];

const OUTCOMES = {
  see_doctor: {
    title: 'See a doctor first',
    explanation:
      'You reported a symptom that a doctor should look at before you start or continue training.',
    clearanceAdvice: 'Your intake advises seeing a doctor before you train.',
    color: colors.red,
  },
  clearance_first: {
    title: 'Get clearance first',
    explanation:
      "You have a known condition and aren't exercising regularly yet. Get your doctor's go-ahead before you start.",
    clearanceAdvice: "Your intake advises getting a doctor's clearance before you start training.",
    color: colors.amber,
  },
  clearance_for_vigorous: {
    title: 'Get clearance for hard training',
    explanation:
      'You have a known condition and are already active. Keep to moderate effort until your doctor clears you for more.',
    clearanceAdvice: "Your intake advises getting a doctor's clearance before vigorous training.",
    color: colors.amber,
  },
  ready_with_precautions: {
    title: 'Train with some care',
    explanation: 'You reported no warning symptoms, but there is something to plan around.',
    color: colors.teal,
  },
  ready: {
    title: 'Ready to train',
    explanation: 'Nothing you reported calls for a medical check before training.',
    color: colors.green,
  },
};

const GENERAL_SUGGESTIONS = [
  'Whenever you train, start lighter than you need to and build up over a few weeks.',
  'Take this again whenever your health changes.',
];

function getOutcome(scores, isActive) {
  if (scores.symptoms > 0) return 'see_doctor';
  if (scores.disease > 0) return isActive ? 'clearance_for_vigorous' : 'clearance_first';
  return Object.values(scores).some(Boolean) ? 'ready_with_precautions' : 'ready';
}

/** Returns a sentence when an intake `result` advises a doctor or clearance, otherwise undefined. */
export function getClearanceAdvice({ outcome }) {
  return OUTCOMES[outcome].clearanceAdvice;
}

export const intake = {
  version: 1,
  title: 'Intake',
  summary: 'A health check before you train',
  instruction: 'Answer as well as you can.',
  caution:
    'This is a screening, not a diagnosis or a medical clearance. For chest pain, severe breathlessness or fainting, call emergency services.',
  color: colors.teal,
  questions: QUESTIONS,
  scales: SCALES,
  scoreUnit: '',

  scoreAnswers(answers) {
    const scores = mapValues(
      SCALES,
      (_scale, key) =>
        QUESTIONS.filter(({ id, scaleKey }) => scaleKey === key && answers[id]).length,
    );
    const leadingKeys = Object.keys(SCALES).filter((key) => scores[key] > 0);
    return { outcome: getOutcome(scores, answers.isActive), leadingKeys, scores };
  },

  describeResult: ({ outcome, leadingKeys }) => ({
    ...OUTCOMES[outcome],
    suggestions: [...leadingKeys.map((key) => SCALES[key].suggestion), ...GENERAL_SUGGESTIONS],
  }),

  describeScore: (score, scaleKey) => ({
    maxScore: SCALES[scaleKey].questionTexts.length,
    note: score > 0 ? 'Reported' : undefined,
    color: scaleKey === 'symptoms' ? colors.red : colors.amber,
  }),
};
