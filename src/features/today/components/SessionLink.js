import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/numbers';
import { formatQuantity } from '../../../shared/utils/units';
import { useUnits } from '../../profile';
import { formatSessionDuration } from '../../sessions';

/** The totals of a completed `session`, which open its detail. */
export function SessionLink({ session }) {
  const navigation = useNavigation();
  const { weightUnit } = useUnits();
  const { id, date, title, setCount, volumeKg } = session;
  const totals = [
    formatSessionDuration(session),
    formatCount(setCount, 'set'),
    volumeKg > 0 && formatQuantity(volumeKg, weightUnit, 0),
  ];
  return (
    <ListCard>
      <ListRow
        title={title}
        metric={totals.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: id, date })}
      />
    </ListCard>
  );
}
