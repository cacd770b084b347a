import { lowerCase, uniq } from 'lodash-es';

const EXCLUSION_PATTERN = /\b(?:no|avoid|without|hate) (\w+?)(?:e?s)?\b/g;

/** Replaces one exercise a day that `preferenceText` excludes, as in "no deadlifts". */
export function createReply({ preferenceText, week, shortlist, experience, sessionMinutes }) {
  const excludedWords = [...preferenceText.toLowerCase().matchAll(EXCLUSION_PATTERN)].map(
    ([, word]) => word,
  );
  const isExcluded = (exerciseId) => excludedWords.some((word) => exerciseId.includes(word));

  function findChange({ day, setsById }) {
    const exerciseId = Object.keys(setsById).find(isExcluded);
    const replacementId = Object.values(shortlist)
      .find((ids) => ids.includes(exerciseId))
      ?.find((id) => !isExcluded(id) && !setsById[id]);
    return replacementId ? { day, exerciseId, replacementId, sets: setsById[exerciseId] } : [];
  }

  const changes = week.flatMap(findChange);
  const descriptions = changes.map(
    ({ exerciseId, replacementId }) => `${lowerCase(exerciseId)} for ${lowerCase(replacementId)}`,
  );
  return {
    changes,
    reasoning:
      changes.length > 0
        ? `As you asked, I swapped ${uniq(descriptions).join(', and ')}.`
        : `These ${week.length} sessions of ${sessionMinutes} minutes suit ${experience} lifters, so I changed nothing.`,
  };
}
