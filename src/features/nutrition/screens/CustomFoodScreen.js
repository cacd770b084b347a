import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  Button,
  DetailHeader,
  DiscardGuard,
  FormField,
  IconButton,
  Notice,
  Screen,
  SegmentedControl,
} from '../../../shared/components';
import { useSchemaForm } from '../../../shared/hooks/useSchemaForm';
import { colors } from '../../../shared/theme';
import { useRecordWriter } from '../../../storage';
import { AddMealSheet } from '../components/meal/AddMealSheet';
import { NutrientFields } from '../components/NutrientFields';
import { customFoodSchema, toCustomFoodFormValues } from '../utils/customFoodSchema';
import { createFoodDraft } from '../utils/mealDrafts';

const BASIS_OPTIONS = [
  { value: false, label: 'Per 100 g' },
  { value: true, label: 'Per serving' },
];

function renderBasisControl({ field: { value, onChange } }) {
  return (
    <SegmentedControl
      label="Values are"
      options={BASIS_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

/** Edits the route's `food`. A food without an id is created, and then offered for `destination`. */
export function CustomFoodScreen({ navigation, route }) {
  const { food, destination } = route.params;
  const { saveRecord, deleteRecord } = useRecordWriter();
  const { control, handleSubmit, formState } = useSchemaForm(
    customFoodSchema,
    toCustomFoodFormValues(food),
  );
  const [draft, setDraft] = useState(null);
  const [isFinished, setIsFinished] = useState(false);

  // Leaving from an effect lets DiscardGuard see first that nothing is unsaved.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveFood(values) {
    Keyboard.dismiss();
    const savedFood = await saveRecord('customFoods', { ...values, id: food.id });
    if (!savedFood) return;
    if (food.id) setIsFinished(true);
    else setDraft(createFoodDraft(savedFood, 'manual'));
  }

  async function deleteFood() {
    if (await deleteRecord('customFoods', food, { undoMessage: 'Food deleted' }))
      setIsFinished(true);
  }

  const header = (
    <DetailHeader title={food.id ? 'Edit food' : 'New food'}>
      {food.id && (
        <IconButton icon={Trash} label="Delete food" color={colors.red} onPress={deleteFood} />
      )}
    </DetailHeader>
  );

  return (
    <Screen header={header} footer={<Button label="Save food" onPress={handleSubmit(saveFood)} />}>
      {!food.id && food.barcode && (
        <Notice message="We didn't find this product. Enter it from the label once, and your next scan will. Only you can see it." />
      )}
      <FormField control={control} name="name" label="Name" enterKeyHint="done" />
      <FormField control={control} name="barcode" label="Barcode" isNumeric inputMode="numeric" />
      <FormField control={control} name="servingGrams" label="Serving size" unit="g" isNumeric />
      <Controller control={control} name="isPerServing" render={renderBasisControl} />
      <NutrientFields control={control} />
      <DiscardGuard hasUnsavedInput={formState.isDirty && !draft && !isFinished} />
      {draft && !isFinished && (
        <AddMealSheet draft={draft} destination={destination} onClose={() => setIsFinished(true)} />
      )}
    </Screen>
  );
}
