import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

export const FREQUENCY_OPTIONS = [
  { value: 1, label: 'Never' },
  { value: 2, label: 'Rarely' },
  { value: 3, label: 'Sometimes' },
  { value: 4, label: 'Often' },
  { value: 5, label: 'Almost always' },
];

/** Returns the `questionTexts` of each of `scales` as questions with ids such as `sleep2`. */
export function listScaleQuestions(scales, options) {
  return Object.entries(scales).flatMap(([scaleKey, { questionTexts }]) =>
    questionTexts.map((text, index) => ({
      id: `${scaleKey}${index + 1}`,
      scaleKey,
      text,
      options,
    })),
  );
}

/** Returns a question for each `id: [text, …labels]`, whose labels follow the order of `scales`. */
export function listChoiceQuestions(scales, textsById) {
  return Object.entries(textsById).map(([id, [text, ...labels]]) => ({
    id,
    text,
    options: Object.keys(scales).map((value, index) => ({ value, label: labels[index] })),
  }));
}

/** Returns (sum − n) / 4n × 100 for each scale, from its n answers of 1 to 5. */
export function calculateScalePercents(questions, answers) {
  return mapValues(groupBy(questions, 'scaleKey'), (scaleQuestions) => {
    const answerCount = scaleQuestions.length;
    const sum = sumBy(scaleQuestions, ({ id }) => answers[id]);
    return ((sum - answerCount) / (4 * answerCount)) * 100;
  });
}

/** Returns how many of `answers` chose each of `scales`. */
export function countChoices(scales, answers) {
  const counts = countBy(answers);
  return mapValues(scales, (_scale, scaleKey) => counts[scaleKey] ?? 0);
}

/** Returns the keys of `scores` that reach `minScore`, highest first. */
export function listKeysFromScore(scores, minScore) {
  const scaleKeys = Object.keys(scores).filter((key) => scores[key] >= minScore);
  return sortBy(scaleKeys, (key) => -scores[key]);
}
