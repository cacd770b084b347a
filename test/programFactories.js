export function buildProgramItem(fields) {
  return { exerciseId: 'back-squat', sets: 3, repsTarget: '5', restSec: 120, ...fields };
}

/** Returns a day whose id and title name its position, such as "w2d1". */
export function buildProgramDay(week, day, fields) {
  const id = `w${week}d${day}`;
  return { id, week, day, title: id, isDeload: false, items: [buildProgramItem()], ...fields };
}

/** Returns an active program of two weeks with two days each. */
export function buildProgram(fields) {
  return {
    id: 'program',
    title: 'Basics',
    status: 'active',
    weeks: 2,
    daysPerWeek: 2,
    days: [1, 2].flatMap((week) => [1, 2].map((day) => buildProgramDay(week, day))),
    skippedDayIds: [],
    createdAt: '2026-12-01T09:00:00.000Z',
    ...fields,
  };
}

export function buildDaySession(programDayId, date = '2027-01-04', fields) {
  const startedAt = `${date}T09:00:00.000Z`;
  return { programDayId, date, startedAt, status: 'completed', ...fields };
}
