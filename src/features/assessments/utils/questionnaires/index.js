import { dosha } from './dosha';
import { holisticLifestyle } from './holisticLifestyle';
import { intake } from './intake';
import { metabolicType } from './metabolicType';
import { tcmConstitution } from './tcmConstitution';

/**
 * @typedef {object} Questionnaire
 * @property {number} version Increase it whenever a question or a scoring rule changes.
 * @property {{ id: string, text: string, options: object[] }[]} questions
 * @property {Record<string, { label: string, color?: string }>} scales What a result scores.
 * @property {'radar' | 'ring'} [chartType] The chart above the score bars.
 * @property {string} scoreUnit
 * @property {Function} scoreAnswers `(answers)` returns `{ outcome, leadingKeys, scores }`.
 * @property {Function} describeResult `(result)` returns `{ title, explanation, suggestions, color? }`.
 * @property {Function} describeScore `(score, scaleKey)` returns `{ maxScore, note?, color? }`.
 */

/** @type {Record<string, Questionnaire>} By the `type` of an assessment. */
export const QUESTIONNAIRES = {
  intake,
  hlc: holisticLifestyle,
  metabolic: metabolicType,
  dosha,
  tcm: tcmConstitution,
};
