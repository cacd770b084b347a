import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import { ListCard, ListRow } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { formatQuantity } from '../../../../shared/utils/units';
import { useLatestReadings } from '../../../body';
import { useUnits } from '../../../profile';
import { findSignificantWeightChangeKg } from '../../utils/targets';

function describeWeightChange(changeKg, weightUnit) {
  const changeText = formatQuantity(Math.abs(changeKg), weightUnit, 1);
  return `Your weight is ${changeKg < 0 ? 'down' : 'up'} ${changeText} since you set them.`;
}

/** Offers the calculator when there is no `target`, or when the user's weight has moved since. */
export function TargetPrompt({ target }) {
  const navigation = useNavigation();
  const { weightUnit } = useUnits();
  const changeKg = findSignificantWeightChangeKg(target, useLatestReadings().data?.weightKg);

  if (target && changeKg === null) return null;
  return (
    <ListCard>
      <ListRow
        icon={Calculator}
        iconColor={colors.teal}
        title={target ? 'Recalculate your targets' : 'Set your targets'}
        subtitle={
          target ? describeWeightChange(changeKg, weightUnit) : 'See how much to eat for your goal.'
        }
        onPress={() => navigation.navigate('NutritionTargets')}
      />
    </ListCard>
  );
}
