import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

const STAPLE_POPULARITY = 5;

function buildSection(title, exercises) {
  if (exercises.length === 0) return [];
  const rows = exercises.map((exercise) => ({
    type: 'exercise',
    key: `${title}/${exercise.id}`,
    exercise,
  }));
  return [{ type: 'header', key: title, title }, ...rows];
}

/** Returns the list rows for search results, which keep their order. */
export function buildResultRows(exercises) {
  return buildSection('Best matches', exercises);
}

/**
 * Returns the list rows without a query: `swaps`, own exercises, staples, then A to Z. Only A to Z
 * repeats an exercise.
 */
export function buildBrowseRows(exercises, swaps) {
  const [customExercises, catalogExercises] = partition(exercises, 'isCustom');
  const staples = catalogExercises.filter(({ popularity }) => popularity === STAPLE_POPULARITY);
  const exercisesByInitial = groupBy(catalogExercises, ({ name }) => name[0].replace(/\d/, '#'));
  return [
    ...buildSection('Suggested swaps', swaps),
    ...buildSection(
      'Your exercises',
      sortBy(differenceBy(customExercises, swaps, 'id'), ({ name }) => name.toLowerCase()),
    ),
    ...buildSection('Popular', differenceBy(staples, swaps, 'id')),
    ...Object.entries(exercisesByInitial).flatMap(([title, group]) => buildSection(title, group)),
  ];
}
