// A lift is [exerciseId, sets, repsTarget, first weight in kg, increase in kg every second week].
// `dayOffset` counts from the first day of its week.

export const FULL_BODY_PROGRAM = {
  title: 'Full Body Foundations',
  status: 'archived',
  weeks: 9,
  deloadWeeks: [],
  startDaysAgo: 82,
  days: [
    {
      title: 'Full Body A',
      dayOffset: 0,
      lifts: [
        ['back-squat', 3, '5-6', 85, 2.5],
        ['bench-press', 3, '5-6', 65, 2.5],
        ['barbell-row', 3, '8-10', 52.5, 2.5],
        ['lateral-raise', 3, '12-15', 6, 0.5],
        ['plank', 3, '45s', 0, 0],
      ],
    },
    {
      title: 'Full Body B',
      dayOffset: 2,
      lifts: [
        ['deadlift', 3, '4-5', 110, 5],
        ['overhead-press', 3, '5-6', 37.5, 2.5],
        ['lat-pulldown', 3, '10-12', 50, 2.5],
        ['leg-press', 3, '10-12', 120, 10],
        ['dumbbell-curl', 3, '10-12', 10, 1],
      ],
    },
    {
      title: 'Full Body C',
      dayOffset: 4,
      lifts: [
        ['front-squat', 3, '6-8', 55, 2.5],
        ['incline-dumbbell-press', 3, '8-10', 20, 1],
        ['pull-up', 3, '5-7', 0, 0],
        ['romanian-deadlift', 3, '8-10', 70, 2.5],
        ['triceps-pushdown', 3, '10-12', 20, 2.5],
      ],
    },
  ],
};

/** Day 3 of week 3 falls on today, and is left to do. */
export const UPPER_LOWER_PROGRAM = {
  title: 'Upper / Lower Strength',
  status: 'active',
  weeks: 8,
  deloadWeeks: [4, 8],
  startDaysAgo: 18,
  days: [
    {
      title: 'Lower Volume',
      dayOffset: 0,
      lifts: [
        ['deadlift', 3, '5-6', 130, 5],
        ['leg-press', 4, '10-12', 160, 10],
        ['leg-extension', 3, '12-15', 45, 2.5],
        ['standing-calf-raise', 3, '10-12', 60, 5],
        ['hanging-knee-raise', 3, '10-12', 0, 0],
      ],
    },
    {
      title: 'Upper Volume',
      dayOffset: 2,
      supersetIds: ['dumbbell-curl', 'triceps-pushdown'],
      lifts: [
        ['incline-dumbbell-press', 3, '8-10', 24, 2],
        ['lat-pulldown', 3, '10-12', 60, 2.5],
        ['seated-cable-row', 3, '10-12', 55, 2.5],
        ['lateral-raise', 3, '12-15', 8, 1],
        ['dumbbell-curl', 3, '10-12', 14, 1],
        ['triceps-pushdown', 3, '10-12', 30, 2.5],
      ],
    },
    {
      title: 'Lower Strength',
      dayOffset: 4,
      lifts: [
        ['back-squat', 4, '4-6', 100, 2.5],
        ['romanian-deadlift', 3, '6-8', 87.5, 2.5],
        ['walking-lunge', 3, '10-12', 18, 2],
        ['seated-leg-curl', 3, '10-12', 42.5, 2.5],
        ['plank', 3, '60s', 0, 0],
      ],
    },
    {
      title: 'Upper Strength',
      dayOffset: 5,
      lifts: [
        ['bench-press', 4, '4-6', 77.5, 2.5],
        ['barbell-row', 3, '6-8', 67.5, 2.5],
        ['overhead-press', 3, '4-6', 50, 2.5],
        ['pull-up', 3, '6-8', 0, 0],
        ['face-pull', 2, '12-15', 20, 2.5],
      ],
    },
  ],
};
