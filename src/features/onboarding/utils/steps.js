/** `inputs` are the controls of a step; `fields` are the form values that it validates. */
export const STEPS = [
  {
    title: 'What should we call you?',
    message: 'A few questions set up your targets and training.',
    inputs: ['name'],
  },
  {
    title: 'Which units do you use?',
    message: 'You can switch at any time in Settings.',
    inputs: ['units'],
  },
  {
    title: 'A little about you',
    message: 'Sex and age change how much energy you use at rest.',
    inputs: ['sex', 'birthYear'],
  },
  {
    title: 'Your height and weight',
    message: 'This weight starts your trend on the Body tab.',
    inputs: ['height', 'weight'],
    fields: ['heightCm', 'heightFeet', 'heightInches', 'weightKg'],
  },
  {
    title: "What's your main goal?",
    message: 'It shapes your calories and your programs.',
    inputs: ['goal'],
  },
  {
    title: 'How long have you trained?',
    message: 'This sets how much work your programs start with.',
    inputs: ['experience'],
  },
  {
    title: 'What can you train with?',
    message: 'Programs and swaps use only what you have.',
    inputs: ['equipment'],
  },
  {
    title: 'How active is your week?',
    message: 'Count work, walking and training together.',
    inputs: ['activityLevel'],
  },
  {
    type: 'targets',
    title: 'Your daily targets',
    message: 'A starting point. You can change them on the Food tab.',
  },
  {
    type: 'health',
    title: 'Add sleep and HRV?',
    message: 'Optional. Your readiness score works without them.',
  },
];
