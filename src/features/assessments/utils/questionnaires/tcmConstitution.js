import { colors } from '../../../../shared/theme';
import { formatList } from '../../../../shared/utils/formatList';
import {
  calculateScalePercents,
  FREQUENCY_OPTIONS,
  listKeysFromScore,
  listScaleQuestions,
} from '../questions';
import { TCM_SCALES } from './tcmScales';

const MIN_TENDENCY_SCORE = 30;
const MIN_TYPE_SCORE = 40;
const MIN_BALANCED_SCORE = 60;
const DESCRIBED_TYPE_COUNT = 3;

const QUESTIONS = listScaleQuestions(TCM_SCALES, FREQUENCY_OPTIONS);

/** Returns the `outcome` of the nine `scores`, and the unbalanced types behind it, highest first. */
export function classifyConstitution({ balanced, ...unbalancedScores }) {
  const typeKeys = listKeysFromScore(unbalancedScores, MIN_TYPE_SCORE);
  if (typeKeys.length > 0) return { outcome: 'unbalanced', leadingKeys: typeKeys };

  const leadingKeys = listKeysFromScore(unbalancedScores, MIN_TENDENCY_SCORE);
  const hasTendency = leadingKeys.length > 0;
  if (balanced >= MIN_BALANCED_SCORE) {
    return { outcome: hasTendency ? 'mostly_balanced' : 'balanced', leadingKeys };
  }
  return { outcome: hasTendency ? 'tendency' : 'inconclusive', leadingKeys };
}

function getTitle(outcome, leadingType) {
  if (outcome === 'unbalanced') return leadingType.label;
  if (outcome === 'tendency') return `${leadingType.label} tendency`;
  if (outcome === 'mostly_balanced') return 'Mostly balanced';
  return outcome === 'balanced' ? 'Balanced' : 'No clear type';
}

export const tcmConstitution = {
  version: 1,
  title: 'TCM constitution',
  summary: 'Nine types from Chinese tradition',
  instruction: 'How often was this true in the past year?',
  caution:
    "Constitution types are a traditional framework for reflection, not a diagnosis. The result doesn't change your targets. See a doctor about any symptom that lasts.",
  color: colors.violet,
  questions: QUESTIONS,
  scales: TCM_SCALES,
  chartType: 'radar',
  scoreUnit: '',

  scoreAnswers(answers) {
    const scores = calculateScalePercents(QUESTIONS, answers);
    return { ...classifyConstitution(scores), scores };
  },

  describeResult({ outcome, leadingKeys }) {
    const types = leadingKeys.slice(0, DESCRIBED_TYPE_COUNT).map((key) => TCM_SCALES[key]);
    const patterns = types.map(({ label, traits }) => `${traits} (${label.toLowerCase()})`);
    return {
      title: getTitle(outcome, types[0]),
      explanation:
        types.length > 0
          ? `In this tradition's terms, your answers lean toward ${formatList(patterns)}.`
          : "None of this tradition's eight unbalanced types stands out in your answers.",
      suggestions: [
        ...types.map(({ suggestion }) => suggestion),
        'Regular sleep, meals and movement suit every type.',
        'Take this again in another season and compare.',
      ],
    };
  },

  describeScore(score, scaleKey) {
    const maxScore = 100;
    if (scaleKey === 'balanced') return { maxScore, color: colors.green };
    if (score >= MIN_TYPE_SCORE) return { maxScore, note: 'Applies', color: colors.violet };
    if (score >= MIN_TENDENCY_SCORE) return { maxScore, note: 'Tendency', color: colors.blue };
    return { maxScore, color: colors.textTertiary };
  },
};
