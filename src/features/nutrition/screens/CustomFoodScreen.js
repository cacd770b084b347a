import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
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
import { useLeaveAfterSave } from '../../../shared/hooks/useLeaveAfterSave';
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
  const { isSaved, saveAndLeave } = useLeaveAfterSave((writeFood) => writeFood());

  async function createFood(values) {
    const savedFood = await saveRecord('customFoods', values);
    if (savedFood) setDraft(createFoodDraft(savedFood, 'manual'));
  }

  const updateFood = (values) =>
    saveAndLeave(() => saveRecord('customFoods', { ...food, ...values }));
  const deleteFood = () =>
    saveAndLeave(() => deleteRecord('customFoods', food, { undoMessage: 'Food deleted' }));

  const header = (
    <DetailHeader title={food.id ? 'Edit food' : 'New food'}>
      {food.id && (
        <IconButton icon={Trash} label="Delete food" color={colors.red} onPress={deleteFood} />
      )}
    </DetailHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button label="Save food" onPress={handleSubmit(food.id ? updateFood : createFood)} />
      }
    >
      {!food.id && food.barcode && (
        <Notice message="Enter this product from its label once, and your next scan will find it. Only you can see it." />
      )}
      <FormField control={control} name="name" label="Name" enterKeyHint="done" />
      <FormField control={control} name="barcode" label="Barcode" isNumeric inputMode="numeric" />
      <FormField
        control={control}
        name="servingGrams"
        label="Serving size (optional)"
        unit="g"
        isNumeric
      />
      <Controller control={control} name="isPerServing" render={renderBasisControl} />
      <NutrientFields control={control} />
      <DiscardGuard hasUnsavedInput={formState.isDirty && !draft && !isSaved} />
      {draft && (
        <AddMealSheet draft={draft} destination={destination} onClose={navigation.goBack} />
      )}
    </Screen>
  );
}
