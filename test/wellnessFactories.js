export function buildSupplementItem(fields) {
  return {
    id: 'creatine',
    name: 'Creatine',
    dose: 5,
    unit: 'g',
    times: ['morning'],
    isStopped: false,
    startDate: '2020-01-01',
    pastSchedules: [],
    ...fields,
  };
}

export function buildSupplementLog({
  itemId = 'creatine',
  date = '2027-01-08',
  time = 'morning',
  taken = true,
} = {}) {
  return { id: `${itemId}_${date}_${time}`, itemId, date, time, taken };
}

/** Answers every question of `questionnaire` with `defaultAnswer`, except the ids in `overrides`. */
export function buildAnswers({ questions }, defaultAnswer, overrides) {
  return { ...Object.fromEntries(questions.map(({ id }) => [id, defaultAnswer])), ...overrides };
}
