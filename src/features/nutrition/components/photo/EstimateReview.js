import {
  Badge,
  Button,
  DiscardGuard,
  MedicalAdviceNotice,
  Row,
  Text,
} from '../../../../shared/components';
import { useSchemaForm } from '../../../../shared/hooks/useSchemaForm';
import { colors } from '../../../../shared/theme';
import { useAddMeals } from '../../hooks/useAddMeals';
import { usePendingPhotos } from '../../hooks/usePendingPhotos';
import { createMealSchema, toMealFormValues } from '../../utils/mealSchema';
import { MealFields } from '../meal/MealFields';
import { PhotoReviewLayout } from './PhotoReviewLayout';

export function EstimateReview({ photo }) {
  const { id, date, slot, photoKey } = photo;
  const { isSample, ...estimate } = photo.estimate;
  const meal = { ...estimate, id, date, slot, photoKey, source: 'photo', aiEstimated: true };
  const addMeals = useAddMeals();
  const { removePhoto } = usePendingPhotos();
  const { control, handleSubmit, formState } = useSchemaForm(
    createMealSchema(meal),
    toMealFormValues(meal),
  );

  async function saveMeal(values) {
    if (await addMeals([{ ...meal, ...values }])) await removePhoto(id);
  }

  return (
    <PhotoReviewLayout
      photo={photo}
      footer={<Button label="Save meal" onPress={handleSubmit(saveMeal)} />}
    >
      <Row gap="sm">
        <Badge label="Estimate" color={colors.amber} />
        {isSample && <Badge label="Sample" color={colors.teal} />}
      </Row>
      <Text variant="caption">
        Photo estimates are approximations. Check the name and portion before you save.
      </Text>
      <MealFields control={control} meal={meal} canRename />
      <MedicalAdviceNotice />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </PhotoReviewLayout>
  );
}
