import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, ListRow, Row, SectionHeader } from '../../../../shared/components';
import { colors, spacing } from '../../../../shared/theme';
import { formatNumber } from '../../../../shared/utils/numbers';
import { formatGrams } from '../../utils/nutrients';

const INITIAL_ROW_COUNT = 14;

/** Returns "105 kcal · 1 medium · 118 g". */
function formatServing({ kcal, grams, portions, aiEstimated }) {
  const kcalText = `${aiEstimated ? 'About ' : ''}${formatNumber(kcal)} kcal`;
  const portionLabel = portions?.find((portion) => portion.grams === grams)?.label;
  return [kcalText, portionLabel, grams && formatGrams(grams)].filter(Boolean).join(' · ');
}

function SearchResultRow({ draft, isLogged, onPress, onAdd }) {
  const servingText = formatServing(draft);
  return (
    <Row style={styles.row}>
      <ListRow
        label={`${draft.name}: ${servingText}`}
        title={draft.name}
        metric={servingText}
        accessory={isLogged ? <Check size={18} color={colors.green} /> : null}
        onPress={onPress}
        style={styles.details}
      />
      <IconButton icon={Plus} label={`Add ${draft.name}`} haptic="success" onPress={onAdd} />
    </Row>
  );
}

/** Lists `sections` from `useFoodSearch`. A food among `loggedMeals` has a check mark. */
export function SearchResultList({ query, sections, loggedMeals, footer, onSelect, onAdd }) {
  const listRef = useRef(null);
  const items = sections.flatMap(({ title, results }) => [
    { key: title, title },
    ...results.map((result) => ({ key: `${title}/${result.id}`, result })),
  ]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item: { title, result }, index }) {
    if (!result) {
      return (
        <View style={index > 0 && styles.laterSection}>
          <SectionHeader title={title} />
        </View>
      );
    }
    return (
      <SearchResultRow
        draft={result.draft}
        isLogged={loggedMeals.some(({ name }) => name === result.draft.name)}
        onPress={() => onSelect(result)}
        onAdd={() => onAdd(result.draft)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  laterSection: { paddingTop: spacing.md },
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  details: { flex: 1 },
});
