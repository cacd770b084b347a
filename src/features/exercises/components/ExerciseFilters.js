import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, Row, Sheet } from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import { EQUIPMENT_LABELS } from '../../profile';
import { CATEGORY_LABELS, toOptions } from '../utils/labels';

const EQUIPMENT_FILTER_LABELS = {
  any: 'Any equipment',
  available: 'My equipment',
  none: 'No equipment',
  ...EQUIPMENT_LABELS,
};

/** The equipment and category chips. `filters` is the input of `filterExercises`. */
export const ExerciseFilters = memo(function ExerciseFilters({ filters, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasEquipmentFilter = filters.equipment !== 'any';

  function selectEquipment(equipment) {
    setIsSheetOpen(false);
    onChange({ ...filters, equipment });
  }

  function toggleCategory(category) {
    onChange({ ...filters, category: category === filters.category ? null : category });
  }

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={SlidersHorizontal}
          label={hasEquipmentFilter ? EQUIPMENT_FILTER_LABELS[filters.equipment] : 'Equipment'}
          isSelected={hasEquipmentFilter}
          onPress={() => setIsSheetOpen(true)}
        />
        {toOptions(CATEGORY_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === filters.category}
            onPress={() => toggleCategory(value)}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <Sheet title="Equipment" onClose={() => setIsSheetOpen(false)}>
          <Row gap="sm" canWrap role="radiogroup" aria-label="Equipment">
            {toOptions(EQUIPMENT_FILTER_LABELS).map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === filters.equipment}
                onPress={() => selectEquipment(value)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
