export const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric', description: 'Kilograms and centimetres' },
  { value: 'imperial', label: 'Imperial', description: 'Pounds, feet and inches' },
];

export const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other or prefer not to say' },
];

export const GOAL_OPTIONS = [
  { value: 'fat_loss', label: 'Lose fat', description: 'Get leaner and keep your muscle' },
  {
    value: 'muscle_gain',
    label: 'Build muscle',
    description: 'More volume and a little more food',
  },
  { value: 'strength', label: 'Get stronger', description: 'Heavier lifts for fewer reps' },
  { value: 'general_fitness', label: 'General fitness', description: 'Feel good and stay capable' },
];

export const EXPERIENCE_OPTIONS = [
  { value: 'beginner', label: 'Beginner', description: 'Less than a year of regular lifting' },
  { value: 'intermediate', label: 'Intermediate', description: 'One to three years' },
  { value: 'advanced', label: 'Advanced', description: 'More than three years' },
];

export const ACTIVITY_OPTIONS = [
  { value: 'sedentary', label: 'Mostly sitting', description: 'Little or no exercise' },
  { value: 'light', label: 'Lightly active', description: 'Exercise 1 to 2 days a week' },
  { value: 'moderate', label: 'Moderately active', description: 'Exercise 3 to 5 days a week' },
  { value: 'active', label: 'Very active', description: 'Hard exercise 6 or 7 days a week' },
  {
    value: 'very_active',
    label: 'Extremely active',
    description: 'A physical job and daily training',
  },
];

export const EQUIPMENT_LABELS = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbells',
  kettlebell: 'Kettlebell',
  bench: 'Bench',
  cable: 'Cables',
  machine: 'Machines',
  pull_up_bar: 'Pull-up bar',
  dip_bars: 'Dip bars',
  resistance_band: 'Bands',
  cardio_machine: 'Cardio machines',
  medicine_ball: 'Medicine ball',
  stability_ball: 'Stability ball',
  suspension_trainer: 'Suspension straps',
  plyo_box: 'Box',
  ab_wheel: 'Ab wheel',
  jump_rope: 'Jump rope',
  foam_roller: 'Foam roller',
};

export const EQUIPMENT_OPTIONS = Object.entries(EQUIPMENT_LABELS).map(([value, label]) => ({
  value,
  label,
}));
