import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { Button, Card, Notice, Skeleton } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { formatCount } from '../../../shared/utils/numbers';
import { useRecords } from '../../../storage';
import { useNutritionTarget } from '../hooks/useNutritionTarget';
import { usePendingPhotos } from '../hooks/usePendingPhotos';
import { sumNutrients } from '../utils/nutrients';
import { NutritionSummary, SUMMARY_CARD_HEIGHT } from './NutritionSummary';

export function TodayNutritionCard({ today }) {
  const navigation = useNavigation();
  const { data: meals } = useRecords('meals', { from: today, to: today });
  const { data: target, isPending } = useNutritionTarget(today);
  const reviewCount = usePendingPhotos().photos.filter(({ status }) => status !== 'queued').length;

  if (!meals || isPending) return <Skeleton heights={[SUMMARY_CARD_HEIGHT]} />;

  const openFoodTab = () => navigation.navigate('Food', { date: null });
  const isEmpty = meals.length === 0;
  return (
    <Card onPress={isEmpty ? undefined : openFoodTab}>
      <NutritionSummary totals={sumNutrients(meals)} target={target} />
      {reviewCount > 0 && (
        <Notice
          icon={Camera}
          color={colors.amber}
          message={`${formatCount(reviewCount, 'meal photo')} to review`}
        />
      )}
      {isEmpty && <Button label="Log a meal" variant="outline" isCompact onPress={openFoodTab} />}
    </Card>
  );
}
