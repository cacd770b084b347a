import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../shared/components';
import { useUnits } from '../../profile';
import { formatSessionTotals } from '../../sessions';

/** The totals of a completed `session`, which open its detail. */
export function SessionLink({ session }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { id, date, title } = session;
  return (
    <ListCard>
      <ListRow
        title={title}
        metric={formatSessionTotals(session, units)}
        onPress={() => navigation.navigate('SessionDetail', { sessionId: id, date })}
      />
    </ListCard>
  );
}
