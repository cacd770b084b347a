export function buildDesignRequest(fields) {
  return {
    goal: 'strength',
    experience: 'intermediate',
    weeks: 8,
    daysPerWeek: 4,
    sessionMinutes: 60,
    equipment: ['barbell', 'dumbbell', 'bench', 'cable', 'machine', 'pull_up_bar'],
    variationIndex: 0,
    ...fields,
  };
}

export function buildDesignedProgram(fields) {
  const items = [{ exerciseId: 'back-squat', sets: 3, repsTarget: '5' }];
  return {
    title: 'Strength',
    weeks: 4,
    daysPerWeek: 2,
    days: [{ week: 1, day: 1, items }],
    ...fields,
  };
}

/** Returns the `input` of the prompt in a request that the model stub received. */
export function readPromptInput({ body }) {
  return JSON.parse(body.messages.at(-1).content);
}
