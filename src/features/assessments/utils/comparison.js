/** Returns the other `assessments` that answered the same version of the questionnaire. */
export function listComparableAssessments(assessment, assessments) {
  return assessments.filter(
    ({ id, version }) => id !== assessment.id && version === assessment.version,
  );
}

/** Returns a chart row for each scale of `result`. `comparedScore` needs a `comparedResult`. */
export function listScoreRows({ scales, describeScore }, result, comparedResult) {
  return Object.entries(scales)
    .filter(([key]) => key in result.scores)
    .map(([key, { label, color }]) => ({
      key,
      label,
      color,
      score: Math.round(result.scores[key]),
      comparedScore: comparedResult && Math.round(comparedResult.scores[key]),
      ...describeScore(result.scores[key], key),
    }));
}
