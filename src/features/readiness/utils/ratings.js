/** `stepNames` name the ratings 1 to 5. */
export const RATINGS = {
  sleepQuality: {
    label: 'Sleep quality',
    shortLabel: 'Sleep',
    stepNames: ['Awful', 'Poor', 'Okay', 'Good', 'Great'],
  },
  energy: { label: 'Energy', stepNames: ['Drained', 'Low', 'Okay', 'Good', 'High'] },
  soreness: { label: 'Soreness', stepNames: ['None', 'Slight', 'Some', 'Sore', 'Very sore'] },
  stress: { label: 'Stress', stepNames: ['None', 'Low', 'Some', 'High', 'Very high'] },
  mood: { label: 'Mood', stepNames: ['Very low', 'Low', 'Okay', 'Good', 'Great'] },
};

export function getStepName(field, rating) {
  return RATINGS[field].stepNames[rating - 1];
}
