import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { Card, EmptyState, Text } from '../../../../shared/components';
import { colors } from '../../../../shared/theme';
import { formatRelativeDay } from '../../../../shared/utils/days';
import { useClientCheckIns } from '../../hooks/useClientCheckIns';
import { CheckInContent } from '../check-in/CheckInContent';
import { QueryFallback } from '../QueryFallback';
import { NextPageButton } from './NextPageButton';

export function ClientCheckIns({ client, today }) {
  const query = useClientCheckIns(client);
  const checkIns = query.data;

  if (!checkIns)
    return <QueryFallback query={query} title="Couldn't load the check-ins" heights={[160, 160]} />;
  if (checkIns.length === 0) {
    return (
      <EmptyState
        icon={ClipboardCheck}
        color={colors.teal}
        title="No check-ins yet"
        message="Tercet asks them each week for their weight and how the plan went."
      />
    );
  }
  return (
    <>
      {checkIns.map((checkIn, index) => (
        <Card key={checkIn.id}>
          <Text variant="label">{formatRelativeDay(checkIn.date, today)}</Text>
          <CheckInContent checkIn={checkIn} previousCheckIn={checkIns[index + 1]} />
        </Card>
      ))}
      <NextPageButton query={query} />
    </>
  );
}
