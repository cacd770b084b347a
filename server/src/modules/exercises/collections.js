export const customExercises = { name: 'customExercises', path: '/custom-exercises' };
