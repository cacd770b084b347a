import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import { ListRow } from '../../../shared/components';
import { colors } from '../../../shared/theme';
import { useDoses } from '../hooks/useDoses';
import { countTakenDoses } from '../utils/doses';

export function SupplementsLink({ today }) {
  const navigation = useNavigation();
  const { doses = [] } = useDoses(today);
  return (
    <ListRow
      icon={Pill}
      iconColor={colors.green}
      title="Supplements"
      subtitle={
        doses.length > 0
          ? `${countTakenDoses(doses)} of ${doses.length} today`
          : 'Plan and tick off'
      }
      onPress={() => navigation.navigate('Supplements')}
    />
  );
}
