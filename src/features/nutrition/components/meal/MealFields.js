import { Controller } from 'react-hook-form';
import { FormField } from '../../../../shared/components';
import { NutrientFields } from '../NutrientFields';
import { PortionFields } from './PortionFields';
import { SlotPicker } from './SlotPicker';

/** The inputs of a form from `createMealSchema(meal)`. `canRename` applies to a meal with a weight. */
export function MealFields({ control, meal, canRename }) {
  const renderNameField = (placeholder) => (
    <FormField
      control={control}
      name="name"
      label="Name"
      placeholder={placeholder}
      enterKeyHint="done"
    />
  );

  return (
    <>
      {meal.grams ? (
        <>
          {canRename && renderNameField()}
          <PortionFields control={control} meal={meal} />
        </>
      ) : (
        <>
          <NutrientFields control={control} shouldAutoFocus={meal.kcal === undefined} />
          {renderNameField('Optional')}
        </>
      )}
      <Controller
        control={control}
        name="slot"
        render={({ field }) => <SlotPicker value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
