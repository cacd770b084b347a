import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, IconButton, ListCard, Row, Text } from '../../../../shared/components';
import { colors, spacing } from '../../../../shared/theme';
import { formatNumber } from '../../../../shared/utils/numbers';
import { useAddMeals } from '../../hooks/useAddMeals';
import { formatGrams, sumNutrients } from '../../utils/nutrients';
import { SLOT_LABELS } from '../../utils/slots';
import { MealRow } from './MealRow';
import { PendingPhotoRow } from './PendingPhotoRow';

function FrequentFoodChips({ drafts, destination }) {
  const addMeals = useAddMeals();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {drafts.map((draft) => {
        const label = draft.grams ? `${draft.name} · ${formatGrams(draft.grams)}` : draft.name;
        return (
          <Chip
            key={draft.name}
            label={label}
            aria-label={`Add ${label}`}
            icon={Repeat}
            iconColor={colors.textTertiary}
            haptic="success"
            onPress={() => addMeals([{ ...draft, ...destination }])}
            style={styles.chip}
          />
        );
      })}
    </ScrollView>
  );
}

export function SlotCard({ destination, meals, pendingPhotos, frequentFoods, onEditMeal, onCopy }) {
  const navigation = useNavigation();
  const title = SLOT_LABELS[destination.slot];
  const copyLabel = `Copy ${title.toLowerCase()}`;

  return (
    <ListCard role="group" aria-label={title}>
      <Row gap="none" style={styles.header}>
        <Text variant="subheading" role="heading" aria-level={2} numberOfLines={1} isFlexible>
          {title}
        </Text>
        {meals.length > 0 && (
          <>
            <Text variant="metric">{formatNumber(sumNutrients(meals).kcal)} kcal</Text>
            <IconButton
              icon={Copy}
              label={copyLabel}
              color={colors.textTertiary}
              isPlain
              onPress={() => onCopy({ title: copyLabel, meals })}
            />
          </>
        )}
        <IconButton
          icon={CirclePlus}
          label={`Add to ${title.toLowerCase()}`}
          isPlain
          onPress={() => navigation.navigate('FoodSearch', { destination })}
        />
      </Row>
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} onPress={() => onEditMeal(meal)} />
      ))}
      {pendingPhotos.map((photo) => (
        <PendingPhotoRow key={photo.id} photo={photo} />
      ))}
      {frequentFoods.length > 0 && (
        <FrequentFoodChips drafts={frequentFoods} destination={destination} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -10, paddingVertical: 2 },
  chipScroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  chip: { maxWidth: 280 },
});
