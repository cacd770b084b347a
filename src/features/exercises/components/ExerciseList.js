import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, EmptyState, Skeleton, Text } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { useExerciseRows } from '../hooks/useExerciseRows';
import { useExercises } from '../hooks/useExercises';
import { CatalogDownloadState } from './CatalogDownloadState';
import { ExerciseRow } from './ExerciseRow';

function NoMatchesState({ onCreate, onClearFilters }) {
  return (
    <EmptyState icon={SearchX} title="No matches" message="Try another name, or add it yourself.">
      <Button label="Create exercise" isCompact onPress={onCreate} />
      {onClearFilters && <Button label="Clear filters" variant="plain" onPress={onClearFilters} />}
    </EmptyState>
  );
}

export const ExerciseList = memo(function ExerciseList({
  query,
  filters,
  replacedExercise,
  availableEquipment,
  selectedExercises,
  onPress,
  onCreate,
  onClearFilters,
}) {
  const listRef = useRef(null);
  const { exercises, hasCatalog, isPending } = useExercises();
  const rows = useExerciseRows(exercises, { query, filters, replacedExercise, availableEquipment });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  function renderRow({ item: { type, title, exercise } }) {
    if (type === 'header') {
      return (
        <Text variant="label" role="heading" aria-level={2} style={styles.sectionTitle}>
          {title}
        </Text>
      );
    }
    const isSelected = selectedExercises?.some(({ id }) => id === exercise.id);
    return <ExerciseRow exercise={exercise} isSelected={isSelected} onPress={onPress} />;
  }

  function renderFooter() {
    if (!hasCatalog) return <CatalogDownloadState />;
    if (rows.length > 0) return null;
    return (
      <NoMatchesState onCreate={() => onCreate(query.trim())} onClearFilters={onClearFilters} />
    );
  }

  if (isPending) return <Skeleton heights={[48, 48, 48, 48, 48, 48]} style={styles.list} />;
  return (
    <FlashList
      // FlashList throws at a late layout event of a removed row (Shopify/flash-list#2291).
      // A new list for each row count never has a removed row.
      key={rows.length}
      ref={listRef}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListFooterComponent={renderFooter()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  sectionTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
