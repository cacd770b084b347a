import isEqual from 'lodash/isEqual';
import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseList } from './ExerciseList';

const DEFAULT_FILTERS = { category: null, equipment: 'any' };

/**
 * Search, filters and results, filling a non-scrolling Screen. It calls `onPress(exercise)` and
 * `onCreate(name)`. With `selectedExercises`, rows are checkboxes.
 */
export function ExerciseBrowser(listProps) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  // The opening screen or a keystroke paints first. The memoized list follows in a later render.
  const deferredQuery = useDeferredValue(query, null);
  const clearFilters = useCallback(() => setFilters(DEFAULT_FILTERS), []);

  return (
    <>
      <SearchField
        label="Search exercises"
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      <ExerciseFilters filters={filters} onChange={setFilters} />
      {deferredQuery !== null && (
        <ExerciseList
          query={deferredQuery}
          filters={filters}
          onClearFilters={isEqual(filters, DEFAULT_FILTERS) ? null : clearFilters}
          {...listProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
