// A day lists keys of SLOTS by importance: a short session keeps only the first ones.
const FULL_BODY_A = [
  'squat',
  'benchPress',
  'row',
  'hinge',
  'lateralRaise',
  'plank',
  'curl',
  'calfRaise',
];
const FULL_BODY_B = [
  'deadlift',
  'overheadPress',
  'pullUp',
  'lunge',
  'chestPress',
  'legCurl',
  'crunch',
  'pushdown',
];
const FULL_BODY_C = [
  'legPress',
  'inclinePress',
  'supportedRow',
  'hipThrust',
  'rearDelt',
  'legExtension',
  'sidePlank',
  'hammerCurl',
  'tricepsExtension',
];
const UPPER_A = [
  'benchPress',
  'row',
  'chestPress',
  'pulldown',
  'lateralRaise',
  'pushdown',
  'curl',
  'rearDelt',
];
const UPPER_B = [
  'overheadPress',
  'pullUp',
  'inclinePress',
  'supportedRow',
  'chestFly',
  'rearDelt',
  'hammerCurl',
  'tricepsExtension',
];
const LOWER_A = ['squat', 'hinge', 'lunge', 'legCurl', 'calfRaise', 'plank', 'legExtension'];
const LOWER_B = [
  'deadlift',
  'legPress',
  'crunch',
  'hipThrust',
  'legExtension',
  'legCurl',
  'calfRaise',
  'sidePlank',
];
const PUSH_A = [
  'benchPress',
  'shoulderPress',
  'pushdown',
  'chestPress',
  'lateralRaise',
  'chestFly',
  'sidePlank',
];
const PUSH_B = [
  'overheadPress',
  'inclinePress',
  'tricepsExtension',
  'chestFly',
  'lateralRaise',
  'pushdown',
  'plank',
];
const PULL_A = ['row', 'pulldown', 'curl', 'rearDelt', 'pullover', 'shrug', 'crunch', 'hammerCurl'];
const PULL_B = ['pullUp', 'supportedRow', 'hammerCurl', 'rearDelt', 'pullover', 'shrug', 'curl'];

/** The split for each number of days a week. `slotsByTitle` lists its days in order. */
export const SPLITS = {
  2: {
    title: 'Full Body',
    description: 'Both days train your whole body. Leave two or three days between them.',
    slotsByTitle: { 'Full Body A': FULL_BODY_A, 'Full Body B': FULL_BODY_B },
  },
  3: {
    title: 'Full Body',
    description: 'Every day has a leg lift, a push and a pull. Leave a rest day between sessions.',
    slotsByTitle: {
      'Full Body A': FULL_BODY_A,
      'Full Body B': FULL_BODY_B,
      'Full Body C': FULL_BODY_C,
    },
  },
  4: {
    title: 'Upper / Lower',
    description: 'Upper and lower days alternate, so each half trains twice and rests in between.',
    slotsByTitle: {
      'Upper A': UPPER_A,
      'Lower A': LOWER_A,
      'Upper B': UPPER_B,
      'Lower B': LOWER_B,
    },
  },
  5: {
    title: 'Five-Day',
    description: 'An upper and a lower day, then push, pull and legs, train everything twice.',
    slotsByTitle: { Upper: UPPER_A, Lower: LOWER_A, Push: PUSH_B, Pull: PULL_B, Legs: LOWER_B },
  },
  6: {
    title: 'Push / Pull / Legs',
    description: 'Push, pull and legs run twice, so each group rests while the others work.',
    slotsByTitle: {
      'Push A': PUSH_A,
      'Pull A': PULL_A,
      'Legs A': LOWER_A,
      'Push B': PUSH_B,
      'Pull B': PULL_B,
      'Legs B': LOWER_B,
    },
  },
};
